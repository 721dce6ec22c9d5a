import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { fontFamilies, spacing } from '../../theme';
import { parseDecimal } from '../../utils/digits';
import { roundMoney } from '../../utils/money';
import Button, { type ButtonAction } from '../ui/Button';
import FormNumberField from './FormNumberField';
import type { FormTextFieldProps } from './FormTextField';

type Props<Values extends FieldValues, Output> = FormTextFieldProps<Values, Output> & {
  currency: string;
  /** A shortcut inside the input, such as "Full balance". */
  action?: ButtonAction;
};

/** Stores text such as `1,250.50`. Validate it with `requiredAmount`; read it with `parseDecimal`. */
export default function FormMoneyField<Values extends FieldValues, Output>({
  currency,
  action,
  ...textFieldProps
}: Props<Values, Output>) {
  const { formatAmount, getCurrencyLabel } = useFormatters();
  const { field, fieldState } = useController({
    control: textFieldProps.control,
    name: textFieldProps.name,
  });

  // Shows how the typed separators were read. An amount that would need rounding is left as typed.
  function formatEditedAmount() {
    const amount = fieldState.isDirty ? parseDecimal(field.value ?? '') : null;
    if (amount !== null && roundMoney(amount, currency).eq(amount)) {
      field.onChange(formatAmount(amount, currency));
    }
  }

  return (
    <FormNumberField
      decimal
      prefix={getCurrencyLabel(currency)}
      trailing={action && <Button {...action} variant="text" compact style={styles.action} />}
      style={styles.amount}
      onBlur={formatEditedAmount}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: fontFamilies.semibold },
  action: { marginEnd: -spacing.md },
});
