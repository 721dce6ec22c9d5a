import { useTranslation } from 'react-i18next';

import { useFormFields } from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalizedText } from '../../utils/localizedText';
import { isCompanyField } from '../guests/guestFormValues';

export const IGNORED_TARGET = 'ignore';

const GUEST_TARGETS = [
  IGNORED_TARGET,
  'name',
  'first_name',
  'middle_name',
  'last_name',
  'email',
  'phone',
  'company',
  'ticket_type',
  'note',
  'vip',
  'companion_allowance',
  'status',
] as const;

/** What a column can fill: the guest's own details, then the registration form's questions. */
export function useTargetOptions(eventId: string): { value: string; label: string }[] {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const formFields = useFormFields(eventId).data?.items ?? [];
  const asksCompany = formFields.some(isCompanyField);

  return [
    ...GUEST_TARGETS.filter((target) => target !== 'company' || !asksCompany).map((value) => ({
      value,
      label: t(`guest_import.targets.${value}`),
    })),
    ...formFields.map(({ id, label }) => ({ value: id, label: getLocalizedText(label, language) })),
  ];
}
