import { useTranslation } from 'react-i18next';

import { useUpdateUser } from '../../api/accounts';
import SignOutButton from '../../components/auth/SignOutButton';
import { useNameForm } from '../../components/auth/useNameForm';
import { FormScreen, FormTextField } from '../../components/form';
import { useLanguage } from '../../hooks/useLanguage';

export default function EnterNameScreen() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const updateUser = useUpdateUser();
  const form = useNameForm();

  return (
    <FormScreen
      form={form}
      title={t('auth.name.title')}
      onBack={null}
      submitLabel={t('common.actions.continue')}
      onSubmit={({ name }) => updateUser.mutateAsync({ name, locale: language })}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.name.label')}
        hint={t('auth.name.hint')}
        autoComplete="name"
        kind="name"
        autoFocus
      />
      <SignOutButton />
    </FormScreen>
  );
}
