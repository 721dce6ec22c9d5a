import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Field, { type FieldProps } from './Field';
import PickerButton from './PickerButton';
import SelectSheet, { type SelectListProps } from './SelectSheet';

export type SelectFieldProps<Value extends string> = FieldProps &
  SelectListProps<Value> & {
    placeholder?: string;
    /** The displayed text when `value` is not among `options`, as with a server-side search. */
    selectedLabel?: string;
    trailing?: ReactNode;
    disabled?: boolean;
  };

export default function SelectField<Value extends string>({
  label,
  optional,
  hint,
  error,
  containerStyle,
  placeholder,
  selectedLabel,
  trailing,
  disabled,
  ...listProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = listProps.options.find((option) => option.value === listProps.value);

  return (
    <Field
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      containerStyle={containerStyle}
    >
      <PickerButton
        label={label}
        valueText={selectedOption?.label ?? (listProps.value ? selectedLabel : undefined)}
        placeholder={placeholder ?? t('common.form.select_placeholder')}
        icon="chevron-down"
        trailing={trailing}
        invalid={!!error}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...listProps} visible={isOpen} title={label} onClose={() => setIsOpen(false)} />
    </Field>
  );
}
