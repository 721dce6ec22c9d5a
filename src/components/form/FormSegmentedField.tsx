import { useController, type FieldValues } from 'react-hook-form';

import Field from '../ui/Field';
import SegmentedControl from '../ui/SegmentedControl';
import type { FormFieldProps } from './types';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  options: readonly { value: string; label: string }[];
};

export default function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <SegmentedControl<string>
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
