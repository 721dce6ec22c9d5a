import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import { toAsciiDigits } from '../../utils/digits';
import TextField, { type TextFieldProps } from '../ui/TextField';
import { useFocusField } from './FocusFieldContext';
import type { FormFieldProps } from './types';

const VERBATIM_PROPS = { ltr: true, autoCapitalize: 'none', autoCorrect: false } as const;

const KIND_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM_PROPS, inputMode: 'email', autoComplete: 'email' },
  phone: { ...VERBATIM_PROPS, inputMode: 'tel', autoComplete: 'tel' },
  url: { ...VERBATIM_PROPS, inputMode: 'url' },
  digits: { ...VERBATIM_PROPS, inputMode: 'numeric' },
  multiline: { multiline: true, enterKeyHint: 'enter' },
} satisfies Record<string, Partial<TextFieldProps>>;

export type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> &
  Omit<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'ref'> & {
    kind?: keyof typeof KIND_PROPS;
    /** The field that the return key focuses, inside a FormScreen or FormSheet. */
    nextField?: FieldPath<Values>;
    /** Rewrites the typed text before it is stored. */
    transformText?: (text: string) => string;
  };

export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  kind = 'text',
  nextField,
  transformText = kind === 'phone' || kind === 'digits' ? toAsciiDigits : undefined,
  onBlur,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  const focusField = useFocusField();
  const returnKeyProps: Partial<TextFieldProps> = nextField
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => focusField(nextField),
      }
    : { enterKeyHint: 'done' };

  return (
    <TextField
      {...returnKeyProps}
      {...KIND_PROPS[kind]}
      {...textFieldProps}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(transformText ? transformText(text) : text)}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
