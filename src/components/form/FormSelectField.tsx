import { useController, type FieldValues } from 'react-hook-form';

import SelectField, { type SelectFieldProps } from '../ui/SelectField';
import type { FormFieldProps } from './types';

type Props<Values extends FieldValues, Output, Value extends string> = FormFieldProps<
  Values,
  Output
> &
  Omit<SelectFieldProps<Value>, 'value' | 'onChange' | 'onClear' | 'error'> & {
    /** Runs after the user picks an option, for example to fill dependent fields. */
    onSelect?: (value: Value) => void;
  };

/** Stores the option's value, or '' for none. An `optional` field offers "None". */
export default function FormSelectField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  onSelect,
  ...selectProps
}: Props<Values, Output, Value>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <SelectField<Value>
      {...selectProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onSelect?.(value);
      }}
      onClear={selectProps.optional ? () => field.onChange('') : undefined}
    />
  );
}
