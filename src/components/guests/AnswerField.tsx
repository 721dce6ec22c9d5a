import type { Control } from 'react-hook-form';

import type { FormField } from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalizedText } from '../../utils/localizedText';
import { FormSelectField, FormSwitchField, FormTextField } from '../form';
import type { GuestFormOutput, GuestFormValues } from './guestFormValues';

type Props = {
  control: Control<GuestFormValues, unknown, GuestFormOutput>;
  field: FormField;
  /** Stays selectable even when the field no longer offers it. */
  savedAnswer: unknown;
};

/** One question of the registration form. The team may leave any of them blank. */
export default function AnswerField({ control, field, savedAnswer }: Props) {
  const { language } = useFormatters();
  const label = getLocalizedText(field.label, language);
  const fieldProps = { control, label, name: `answers.${field.id}` } as const;

  if (field.kind === 'checkbox') return <FormSwitchField {...fieldProps} />;
  if (field.kind === 'select') {
    const values = new Set([...field.options, ...(savedAnswer ? [String(savedAnswer)] : [])]);
    const options = [...values].map((value) => ({ value, label: value }));
    return <FormSelectField {...fieldProps} options={options} optional />;
  }
  return <FormTextField {...fieldProps} kind={field.kind} autoComplete="off" optional />;
}
