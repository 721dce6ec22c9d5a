import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSaveQuotation, type Quotation } from '../../api/quotations';
import { useWorkspace } from '../../hooks/useSession';
import ContactSelectField from '../contacts/ContactSelectField';
import { getDateFromToday } from '../documents/documentDates';
import FormLinesField from '../documents/FormLinesField';
import FormPaymentTermField, { DEFAULT_PAYMENT_TERM_DAYS } from '../documents/FormPaymentTermField';
import { requiredLines, toLineInput } from '../documents/lineForm';
import EventSelectField from '../events/EventSelectField';
import { FormDateField, FormScreen, FormTextField, optionalText, requiredText } from '../form';
import { Banner, useToast } from '../ui';

const DEFAULT_VALIDITY_DAYS = 14;

const quotationSchema = z.object({
  clientId: requiredText(),
  eventId: requiredText(),
  lines: requiredLines(),
  validUntil: requiredText(),
  paymentTermDays: requiredText().transform(Number),
  notes: optionalText(2000),
});

type Props = {
  /** Omit it to create a quotation. */
  quotation?: Quotation;
  eventId?: string;
  clientId?: string;
  onSaved: (quotation: Quotation) => void;
};

export default function QuotationForm({ quotation, eventId = '', clientId = '', onSaved }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { timezone } = useWorkspace();
  const save = useSaveQuotation(quotation?.id);
  const today = getDateFromToday(0, timezone);
  const form = useForm({
    resolver: zodResolver(quotationSchema),
    defaultValues: {
      clientId: quotation?.clientId ?? clientId,
      eventId: quotation?.eventId ?? eventId,
      lines: quotation?.lines.map(toLineInput) ?? [],
      validUntil:
        quotation && quotation.validUntil >= today
          ? quotation.validUntil
          : getDateFromToday(DEFAULT_VALIDITY_DAYS, timezone),
      paymentTermDays: String(quotation?.paymentTermDays ?? DEFAULT_PAYMENT_TERM_DAYS),
      notes: quotation?.notes ?? '',
    },
  });

  function fillClient(eventClientId: string | null) {
    if (eventClientId && !form.getValues('clientId')) {
      form.setValue('clientId', eventClientId, { shouldValidate: true });
    }
  }

  async function saveQuotation(values: z.output<typeof quotationSchema>) {
    const savedQuotation = await save.mutateAsync(values);
    showToast(t('quotations.form.saved'));
    onSaved(savedQuotation);
  }

  return (
    <FormScreen
      form={form}
      title={quotation ? t('quotations.form.edit_title') : t('quotations.new')}
      subtitle={quotation?.number}
      submitLabel={t('quotations.form.save')}
      onSubmit={saveQuotation}
    >
      {quotation && quotation.status !== 'draft' && (
        <Banner tone="warning" message={t('quotations.form.returns_to_draft')} />
      )}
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
        onSelect={(event) => fillClient(event.clientId)}
      />
      <FormLinesField control={form.control} name="lines" />
      <FormDateField
        control={form.control}
        name="validUntil"
        label={t('quotations.form.valid_until')}
        minimumDate={today}
      />
      <FormPaymentTermField control={form.control} name="paymentTermDays" />
      <FormTextField
        control={form.control}
        name="notes"
        label={t('finance.form.notes')}
        hint={t('finance.form.notes_hint')}
        kind="multiline"
        optional
      />
    </FormScreen>
  );
}
