import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useIssueInvoice } from '../../api/invoices';
import ContactSelectField from '../../components/contacts/ContactSelectField';
import { getDateFromToday } from '../../components/documents/documentDates';
import FormLinesField from '../../components/documents/FormLinesField';
import { DEFAULT_PAYMENT_TERM_DAYS } from '../../components/documents/FormPaymentTermField';
import { requiredLines } from '../../components/documents/lineForm';
import { useLegalDetailsPrompt } from '../../components/documents/useLegalDetailsPrompt';
import EventSelectField from '../../components/events/EventSelectField';
import {
  FormDateField,
  FormScreen,
  FormTextField,
  optionalText,
  requiredText,
} from '../../components/form';
import { useConfirmIssue } from '../../components/invoices/useConfirmIssue';
import { useToast } from '../../components/ui';
import { useWorkspace } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { isolateLtr } from '../../utils/bidi';
import { calculateTotals } from '../../utils/lineTotals';

const invoiceSchema = z.object({
  clientId: requiredText(),
  eventId: optionalText(),
  lines: requiredLines(),
  dueDate: requiredText(),
  supplyDate: optionalText().transform((date) => date ?? undefined),
  notes: optionalText(2000),
});

export default function InvoiceFormScreen({ route, navigation }: RootScreenProps<'InvoiceForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmIssue = useConfirmIssue();
  const { currency, timezone } = useWorkspace();
  const issue = useIssueInvoice();
  const { issueWithLegalDetails, legalDetailsSheet } = useLegalDetailsPrompt();
  const form = useForm({
    resolver: zodResolver(invoiceSchema),
    defaultValues: {
      clientId: route.params?.clientId ?? '',
      eventId: route.params?.eventId ?? '',
      lines: [],
      dueDate: getDateFromToday(DEFAULT_PAYMENT_TERM_DAYS, timezone),
      supplyDate: '',
      notes: '',
    },
  });

  async function issueInvoice(values: z.output<typeof invoiceSchema>) {
    await confirmIssue('invoice', calculateTotals(values.lines, currency).total);
    const invoice = await issueWithLegalDetails(() => issue.mutateAsync(values), values.clientId);
    showToast(t('invoices.issued', { number: isolateLtr(invoice.number) }));
    navigation.replace('InvoiceDetail', { invoiceId: invoice.id });
  }

  return (
    <FormScreen
      form={form}
      title={t('invoices.new')}
      submitLabel={t('invoices.form.issue')}
      onSubmit={issueInvoice}
    >
      <ContactSelectField
        control={form.control}
        name="clientId"
        kind="client"
        label={t('finance.form.client')}
      />
      <EventSelectField
        control={form.control}
        name="eventId"
        label={t('finance.form.event')}
        optional
      />
      <FormLinesField control={form.control} name="lines" />
      <FormDateField
        control={form.control}
        name="dueDate"
        label={t('invoices.form.due_date')}
        minimumDate={getDateFromToday(0, timezone)}
      />
      <FormDateField
        control={form.control}
        name="supplyDate"
        label={t('invoices.form.supply_date')}
        hint={t('invoices.form.supply_date_hint')}
        optional
      />
      <FormTextField
        control={form.control}
        name="notes"
        label={t('finance.form.notes')}
        hint={t('finance.form.notes_hint')}
        kind="multiline"
        optional
      />
      {legalDetailsSheet}
    </FormScreen>
  );
}
