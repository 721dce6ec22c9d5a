import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Expense } from '../../api/expenses';
import { useRecordImage } from '../../offline/uploads/hooks';
import ImageInput from '../media/ImageInput';
import type { ExpenseFormOutput, ExpenseFormValues } from './expenseFormValues';

type Props = {
  control: Control<ExpenseFormValues, unknown, ExpenseFormOutput>;
  expense?: Expense;
};

/** Holds the chosen photo in the form. It joins the upload queue when the expense is saved. */
export default function ReceiptField({ control, expense }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'receipt' });
  const savedReceipt = useRecordImage('receipt', expense?.id, expense?.receiptId ?? null);
  const isUnchanged = field.value === 'unchanged';
  const pickedSource = typeof field.value === 'object' ? { uri: field.value.uri } : null;
  const emptyValue = savedReceipt.source ? 'removed' : 'unchanged';

  return (
    <ImageInput
      label={t('expenses.fields.receipt')}
      purpose="receipt"
      source={isUnchanged ? savedReceipt.source : pickedSource}
      isUploadPending={isUnchanged && savedReceipt.isUploadPending}
      error={isUnchanged ? savedReceipt.refusalMessage : undefined}
      onChange={(file) => field.onChange(file ?? emptyValue)}
      optional
    />
  );
}
