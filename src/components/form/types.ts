import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import type { FieldProps } from '../ui/Field';

/** `Values` is the form's input type, and `Output` what its schema transforms that to. */
export type FormFieldProps<Values extends FieldValues, Output> = Omit<FieldProps, 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
