import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelectField } from '../form';
import type { FormFieldProps } from '../form/types';

export const DEFAULT_PAYMENT_TERM_DAYS = 14;

const PAYMENT_TERM_DAYS = [0, 7, DEFAULT_PAYMENT_TERM_DAYS, 30, 45, 60, 90];

type Props<Values extends FieldValues, Output> = Pick<
  FormFieldProps<Values, Output>,
  'control' | 'name'
>;

/** Stores the number of days from an invoice's issue to its due date, as text. */
export default function FormPaymentTermField<Values extends FieldValues, Output>({
  control,
  name,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const selectedDays = Number(useWatch({ control, name }));

  function formatTerm(dayCount: number) {
    return dayCount === 0
      ? t('finance.form.due_on_receipt')
      : t('finance.form.due_within', { count: dayCount });
  }

  return (
    <FormSelectField
      control={control}
      name={name}
      label={t('finance.form.payment_terms')}
      options={PAYMENT_TERM_DAYS.map((days) => ({ value: String(days), label: formatTerm(days) }))}
      selectedLabel={formatTerm(selectedDays)}
    />
  );
}
