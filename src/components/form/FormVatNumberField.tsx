import type { FieldValues } from 'react-hook-form';
import { formatWithMask } from 'react-native-mask-input';

import { toAsciiDigits } from '../../utils/digits';
import FormTextField, { type FormTextFieldProps } from './FormTextField';

const SAUDI_VAT_NUMBER_MASK = Array.from({ length: 15 }, () => /\d/);

// The mask drops Arabic-Indic digits, so they are converted first.
function maskSaudiVatNumber(text: string): string {
  return formatWithMask({ text: toAsciiDigits(text), mask: SAUDI_VAT_NUMBER_MASK }).unmasked;
}

type Props<Values extends FieldValues, Output> = FormTextFieldProps<Values, Output> & {
  /** An ISO country code. Only Saudi numbers are masked; other countries' may hold letters. */
  country?: string;
};

export default function FormVatNumberField<Values extends FieldValues, Output>({
  country = 'SA',
  ...textFieldProps
}: Props<Values, Output>) {
  if (country !== 'SA') {
    return (
      <FormTextField
        kind="digits"
        inputMode="text"
        autoCapitalize="characters"
        {...textFieldProps}
      />
    );
  }
  return <FormTextField kind="digits" transformText={maskSaudiVatNumber} {...textFieldProps} />;
}
