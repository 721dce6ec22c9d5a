import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useContact } from '../../api/contacts';
import { useEvent } from '../../api/events';
import {
  useExpenseCategories,
  useExpenseMutations,
  type Expense,
  type ExpenseFields,
} from '../../api/expenses';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { useRefusedEntry } from '../../offline/mutations/hooks';
import { pickChangedFields } from '../../offline/mutations/requests';
import type { MutationOutcome } from '../../offline/mutations/types';
import { toIsoDate } from '../../utils/dates';
import { generateId } from '../../utils/ids';
import ContactSelectField from '../contacts/ContactSelectField';
import EventSelectField from '../events/EventSelectField';
import { FormDateField, FormScreen, FormSuggestionField, FormTextField } from '../form';
import { useRefusalErrors } from '../sync/useRefusalErrors';
import { useSaveToast } from '../sync/useSaveToast';
import { Banner } from '../ui';
import ExpenseAmountFields from './ExpenseAmountFields';
import { STANDARD_CATEGORIES } from './expenseCategories';
import {
  createExpenseSchema,
  toExpenseFormValues,
  type ExpenseFormOutput,
} from './expenseFormValues';
import ReceiptField from './ReceiptField';

type Props = { expense?: Expense; eventId?: string; mutationId?: string };

export default function ExpenseForm({ expense, eventId = '', mutationId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSaveToast = useSaveToast();
  const { currency, timezone } = useWorkspace();
  const { formatAmount } = useFormatters();
  const usedCategories = useExpenseCategories();
  const { createExpense, updateExpense, saveReceipt } = useExpenseMutations(mutationId);
  const refusedEntry = useRefusedEntry(mutationId);
  const [expenseId] = useState(() => expense?.id ?? generateId());
  const [defaultValues] = useState(() =>
    toExpenseFormValues(
      { eventId, expenseDate: toIsoDate(new Date(), timezone) },
      (amount) => formatAmount(amount, currency),
      expense,
    ),
  );
  const schema = createExpenseSchema(currency);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { control } = form;
  const event = useEvent(useWatch({ control, name: 'eventId' })).data;
  const vendor = useContact(useWatch({ control, name: 'vendorId' }) || undefined).data;
  useRefusalErrors(form, mutationId);
  // An expense that the server refused to create is still new, so its event can be changed.
  const existingExpense = refusedEntry?.action === 'create' ? undefined : expense;

  async function saveFields(eventId: string, fields: ExpenseFields): Promise<MutationOutcome> {
    const context = {
      id: expenseId,
      eventId,
      eventName: event?.name ?? '',
      vendor: vendor ?? null,
    };
    if (!existingExpense) return createExpense(context, fields);

    const changes = pickChangedFields(schema.parse(defaultValues), fields);
    const needsRequest =
      Object.keys(changes).length > 0 ||
      existingExpense.status === 'rejected' ||
      refusedEntry?.resource === 'expense';
    const updatedVendor = 'vendorId' in changes ? context.vendor : existingExpense.vendor;
    return needsRequest
      ? updateExpense({ ...existingExpense, vendor: updatedVendor }, changes)
      : 'saved';
  }

  async function saveExpense({ eventId, receipt, ...fields }: ExpenseFormOutput) {
    const outcome = await saveFields(eventId, fields);
    if (receipt !== 'unchanged') {
      await saveReceipt(expenseId, fields.category, receipt === 'removed' ? null : receipt);
    }
    showSaveToast(outcome, t('expenses.form.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={existingExpense ? t('expenses.form.edit_title') : t('expenses.form.new_title')}
      subtitle={event?.name}
      submitLabel={t('expenses.form.save')}
      onSubmit={saveExpense}
    >
      {existingExpense?.approverName && <Banner message={t('expenses.form.resets_approval')} />}
      {!existingExpense && eventId === '' && (
        <EventSelectField control={control} name="eventId" label={t('expenses.fields.event')} />
      )}
      <ExpenseAmountFields form={form} />
      <FormSuggestionField
        control={control}
        name="category"
        label={t('expenses.fields.category')}
        suggestions={[
          ...usedCategories,
          ...STANDARD_CATEGORIES.map((category) => t(`expenses.categories.${category}`)),
        ]}
      />
      <ContactSelectField
        control={control}
        name="vendorId"
        label={t('expenses.fields.vendor')}
        kind="vendor"
        optional
      />
      <ReceiptField control={control} expense={expense} />
      <FormDateField control={control} name="expenseDate" label={t('expenses.fields.date')} />
      <FormTextField
        control={control}
        name="supplierInvoiceNumber"
        label={t('expenses.fields.supplier_invoice_number')}
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="description"
        optional
      />
      <FormTextField
        control={control}
        name="description"
        label={t('expenses.fields.description')}
        kind="multiline"
        optional
      />
    </FormScreen>
  );
}
