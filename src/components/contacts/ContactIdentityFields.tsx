import { useTranslation } from 'react-i18next';

import { FormTextField } from '../form';
import type { ContactFormControl } from './useContactForm';

type Props = { control: ContactFormControl };

// Autofill is off, because it would offer the user's own details.
export default function ContactIdentityFields({ control }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('contacts.fields.name')}
        kind="name"
        nextField="company"
      />
      <FormTextField
        control={control}
        name="company"
        label={t('contacts.fields.company')}
        kind="name"
        nextField="phone"
        optional
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('contacts.fields.phone')}
        kind="phone"
        autoComplete="off"
        nextField="email"
        optional
      />
      <FormTextField
        control={control}
        name="email"
        label={t('contacts.fields.email')}
        kind="email"
        autoComplete="off"
        optional
      />
    </>
  );
}
