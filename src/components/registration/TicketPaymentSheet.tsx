import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRecordTicketPayment } from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import ContactSelectField from '../contacts/ContactSelectField';
import { useLegalDetailsPrompt } from '../documents/useLegalDetailsPrompt';
import { FormSheet, FormTextField, optionalText } from '../form';
import FormPaymentMethodField, { PAYMENT_METHODS } from '../invoices/FormPaymentMethodField';
import { LabelValueRow, useToast } from '../ui';

const schema = z.object({
  method: z.enum(PAYMENT_METHODS),
  clientId: optionalText(),
  note: optionalText(500),
});

type Props = {
  guestId: string;
  amountDue: string;
  /** True when an unpaid invoice exists, so the payment issues none. */
  hasInvoice: boolean;
  onClose: () => void;
};

export default function TicketPaymentSheet({ guestId, amountDue, hasInvoice, onClose }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency } = useWorkspace();
  const showToast = useToast();
  const recordPayment = useRecordTicketPayment(guestId);
  const { issueWithLegalDetails, legalDetailsSheet } = useLegalDetailsPrompt();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { method: 'transfer' as const, clientId: '', note: '' },
  });

  async function handleSubmit(values: z.output<typeof schema>) {
    await issueWithLegalDetails(() => recordPayment.mutateAsync(values));
    showToast(t('registration.payment.recorded'));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('registration.payment.record')}
      subtitle={hasInvoice ? undefined : t('registration.payment.record_hint')}
      submitLabel={t(hasInvoice ? 'registration.payment.record' : 'registration.payment.submit')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <LabelValueRow
        label={t('registration.payment.amount_due')}
        value={formatMoney(amountDue, currency)}
        emphasized
      />
      <FormPaymentMethodField control={form.control} name="method" />
      {!hasInvoice && (
        <ContactSelectField
          control={form.control}
          name="clientId"
          kind="client"
          label={t('registration.payment.client')}
          hint={t('registration.payment.client_hint')}
          optional
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('invoices.payment.note')}
        placeholder={t('invoices.payment.note_placeholder')}
        optional
      />
      {legalDetailsSheet}
    </FormSheet>
  );
}
