import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { previewCreditNote, useIssueCreditNote, type Invoice } from '../../api/invoices';
import { isolateLtr } from '../../utils/bidi';
import { useConfirmIssue } from './useConfirmIssue';
import { useLegalDetailsPrompt } from '../documents/useLegalDetailsPrompt';
import { useWorkspaceMoney } from '../documents/useWorkspaceMoney';
import { FormMoneyField, FormScreen, FormSegmentedField, FormTextField } from '../form';
import { Card, LabelValueRow, useToast } from '../ui';
import { createCreditNoteSchema, CREDIT_SCOPES } from './creditNoteSchema';

type Props = { invoice: Invoice; onIssued: (creditNote: Invoice) => void };

export default function CreditNoteForm({ invoice, onIssued }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmIssue = useConfirmIssue();
  const { currency, formatAmount, formatMoney } = useWorkspaceMoney();
  const issue = useIssueCreditNote(invoice.id);
  const { issueWithLegalDetails, legalDetailsSheet } = useLegalDetailsPrompt();
  const uncreditedAmounts = invoice.uncreditedAmounts.map(({ netAmount }) => netAmount);
  const schema = createCreditNoteSchema(currency, uncreditedAmounts);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: '', scope: 'whole' as const, amounts: invoice.lines.map(() => '') },
  });
  const scope = useWatch({ control: form.control, name: 'scope' });

  async function issueCreditNote(body: z.output<typeof schema>) {
    const { total } = await previewCreditNote(invoice.id, body);
    await confirmIssue('credit_note', total);
    const creditNote = await issueWithLegalDetails(() => issue.mutateAsync(body), invoice.clientId);
    showToast(t('invoices.issued', { number: isolateLtr(creditNote.number) }));
    onIssued(creditNote);
  }

  function renderAmountField(uncreditedAmount: string, index: number) {
    if (Big(uncreditedAmount).eq(0)) return null;
    const name = `amounts.${index}` as const;
    const maximum = formatAmount(uncreditedAmount);
    return (
      <FormMoneyField
        key={name}
        control={form.control}
        name={name}
        label={invoice.lines[index]?.description ?? ''}
        hint={t('invoices.credit_note.line_hint', { amount: maximum })}
        currency={currency}
        action={{
          label: t('invoices.credit_note.whole_line'),
          onPress: () => form.setValue(name, maximum, { shouldDirty: true, shouldValidate: true }),
        }}
      />
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('invoices.title.credit_note')}
      subtitle={invoice.number}
      submitLabel={t('invoices.credit_note.issue')}
      onSubmit={issueCreditNote}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('finance.form.reason')}
        hint={t('invoices.credit_note.reason_hint')}
      />
      <FormSegmentedField
        control={form.control}
        name="scope"
        label={t('invoices.credit_note.scope')}
        options={CREDIT_SCOPES.map((value) => ({
          value,
          label: t(`invoices.credit_note.${value}`),
        }))}
      />
      {scope === 'partial' ? (
        uncreditedAmounts.map(renderAmountField)
      ) : (
        <Card>
          <LabelValueRow
            label={t('invoices.credit_note.total')}
            value={formatMoney(invoice.payableTotal)}
            emphasized
          />
        </Card>
      )}
      {legalDetailsSheet}
    </FormScreen>
  );
}
