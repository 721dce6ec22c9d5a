import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSegmentedField } from '../form';
import type { FormFieldProps } from '../form/types';

export const PAYMENT_METHODS = ['cash', 'transfer', 'card', 'other'] as const;

type Props<Values extends FieldValues, Output> = Pick<
  FormFieldProps<Values, Output>,
  'control' | 'name'
>;

export default function FormPaymentMethodField<Values extends FieldValues, Output>(
  fieldProps: Props<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormSegmentedField
      {...fieldProps}
      label={t('invoices.payment.method')}
      options={PAYMENT_METHODS.map((value) => ({ value, label: t(`invoices.method.${value}`) }))}
    />
  );
}
