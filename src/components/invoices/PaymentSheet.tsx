import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRecordPayment, useRecordRefund, type Invoice } from '../../api/invoices';
import { useWorkspace } from '../../hooks/useSession';
import { toIsoDate, toIsoInstant } from '../../utils/dates';
import { useWorkspaceMoney } from '../documents/useWorkspaceMoney';
import {
  FormDateField,
  FormMoneyField,
  FormSheet,
  FormTextField,
  optionalText,
  requiredAmount,
  requiredText,
} from '../form';
import { useToast } from '../ui';
import FormPaymentMethodField, { PAYMENT_METHODS } from './FormPaymentMethodField';

const MAX_NOTE_LENGTH = 500;

function createPaymentSchema(currency: string, isRefund: boolean) {
  return z.object({
    amount: requiredAmount(currency),
    method: z.enum(PAYMENT_METHODS),
    paidAt: requiredText(),
    note: isRefund ? requiredText(MAX_NOTE_LENGTH) : optionalText(MAX_NOTE_LENGTH),
  });
}

type PaymentValues = z.output<ReturnType<typeof createPaymentSchema>>;

type Props = { invoice: Invoice; kind: 'payment' | 'refund'; onClose: () => void };

export default function PaymentSheet({ invoice, kind, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { timezone } = useWorkspace();
  const { currency, formatAmount, formatMoney } = useWorkspaceMoney();
  const recordPayment = useRecordPayment(invoice.id);
  const recordRefund = useRecordRefund(invoice.id);
  const isRefund = kind === 'refund';
  const maxAmount = isRefund ? invoice.refundDue : invoice.balance;
  const today = toIsoDate(new Date(), timezone);
  const form = useForm({
    resolver: zodResolver(createPaymentSchema(currency, isRefund)),
    defaultValues: { amount: '', method: 'transfer' as const, paidAt: today, note: '' },
  });

  async function savePayment({ paidAt: day, note, ...values }: PaymentValues) {
    // Today's payment takes the server's time, and an earlier day's is dated at noon.
    const paidAt = day === today ? undefined : toIsoInstant(day, '12:00', timezone);
    await (isRefund
      ? recordRefund.mutateAsync({ ...values, paidAt, reason: note ?? '' })
      : recordPayment.mutateAsync({ ...values, paidAt, note }));
    showToast(t(`invoices.${kind}.done`));
    onClose();
  }

  function fillMaxAmount() {
    form.setValue('amount', formatAmount(maxAmount), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      title={t(`invoices.${kind}.record`)}
      subtitle={t(`invoices.${kind}.maximum`, { amount: formatMoney(maxAmount) })}
      submitLabel={t(`invoices.${kind}.record`)}
      onSubmit={savePayment}
      onClose={onClose}
    >
      <FormMoneyField
        control={form.control}
        name="amount"
        label={t('invoices.payment.amount')}
        currency={currency}
        action={{ label: t(`invoices.${kind}.full_amount`), onPress: fillMaxAmount }}
      />
      <FormPaymentMethodField control={form.control} name="method" />
      <FormDateField control={form.control} name="paidAt" label={t('invoices.payment.date')} />
      <FormTextField
        control={form.control}
        name="note"
        label={isRefund ? t('finance.form.reason') : t('invoices.payment.note')}
        placeholder={isRefund ? undefined : t('invoices.payment.note_placeholder')}
        optional={!isRefund}
      />
    </FormSheet>
  );
}
