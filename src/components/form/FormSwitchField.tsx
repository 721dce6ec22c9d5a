import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import FieldError from '../ui/FieldError';
import SwitchRow from '../ui/SwitchRow';
import type { FormFieldProps } from './types';

type Props<Values extends FieldValues, Output> = Omit<
  FormFieldProps<Values, Output>,
  'optional'
> & { disabled?: boolean };

export default function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled,
  containerStyle,
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <View style={containerStyle}>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={Boolean(field.value)}
        onChange={field.onChange}
        disabled={disabled}
        padded={false}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
