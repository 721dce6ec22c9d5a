import type { FieldValues } from 'react-hook-form';

import { toAsciiDigits } from '../../utils/digits';
import FormTextField, { type FormTextFieldProps } from './FormTextField';

type Props<Values extends FieldValues, Output> = FormTextFieldProps<Values, Output> & {
  decimal?: boolean;
};

/** Stores text. Validate it with `requiredInteger` or `requiredDecimal`. */
export default function FormNumberField<Values extends FieldValues, Output>({
  decimal = false,
  ...textFieldProps
}: Props<Values, Output>) {
  return (
    <FormTextField
      kind="digits"
      inputMode={decimal ? 'decimal' : 'numeric'}
      maxLength={18}
      transformText={(text) => toAsciiDigits(text).replace(/٫/g, '.')}
      {...textFieldProps}
    />
  );
}
