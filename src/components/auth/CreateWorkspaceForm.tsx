import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars, getLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateWorkspace } from '../../api/accounts';
import type { Schemas } from '../../api/sendRequest';
import { useLanguage } from '../../hooks/useLanguage';
import {
  FormScreen,
  FormSegmentedField,
  FormSelectField,
  FormTextField,
  requiredText,
} from '../form';
import ReceivedInvitationList from '../team/ReceivedInvitationList';
import { AppText } from '../ui';
import AccountActions from './AccountActions';
import { getRegionOptions } from './regionOptions';
import { useLanguageOptions } from './useLanguageOptions';

const SAUDI_ARABIA = 'SA';

const workspaceSchema = z.object({
  name: requiredText(100),
  country: requiredText(2),
  currency: requiredText(3),
  locale: z.enum(['ar', 'en']),
});

type Props = { regions: Schemas['Regions']; isFirstWorkspace: boolean };

export default function CreateWorkspaceForm({ regions, isFirstWorkspace }: Props) {
  const { t } = useTranslation();
  const { language, changeLanguage } = useLanguage();
  const languageOptions = useLanguageOptions();
  const createWorkspace = useCreateWorkspace();

  const findCountry = (code?: string | null) =>
    regions.countries.find((item) => item.code === code);
  // The time zone comes first, because many phones keep the region of their English locale.
  const defaultCountry =
    regions.countries.find(({ timezone }) => timezone === getCalendars()[0]?.timeZone) ??
    findCountry(getLocales()[0]?.regionCode) ??
    findCountry(SAUDI_ARABIA);
  const form = useForm({
    resolver: zodResolver(workspaceSchema),
    defaultValues: {
      name: '',
      country: defaultCountry?.code ?? '',
      currency: defaultCountry?.currency ?? '',
      locale: language,
    },
  });
  const country = findCountry(useWatch({ control: form.control, name: 'country' }));
  const isSaudi = country?.code === SAUDI_ARABIA;

  useEffect(() => {
    if (country) {
      form.setValue('currency', country.currency);
    }
  }, [form, country]);

  async function submitWorkspace(values: z.output<typeof workspaceSchema>) {
    await createWorkspace.mutateAsync(values);
    await changeLanguage(values.locale);
  }

  return (
    <FormScreen
      form={form}
      title={t('auth.create_workspace.title')}
      onBack={isFirstWorkspace ? null : undefined}
      submitLabel={t('auth.create_workspace.submit')}
      onSubmit={submitWorkspace}
    >
      {isFirstWorkspace && <ReceivedInvitationList />}
      <AppText color="textSecondary">{t('auth.create_workspace.intro')}</AppText>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.create_workspace.name')}
        hint={t('auth.create_workspace.name_hint')}
        autoComplete="organization"
        kind="name"
      />
      <FormSelectField
        control={form.control}
        name="country"
        label={t('auth.create_workspace.country')}
        hint={t('auth.create_workspace.country_hint')}
        options={getRegionOptions(regions.countries)}
      />
      <FormSelectField
        control={form.control}
        name="currency"
        label={t('auth.create_workspace.currency')}
        hint={isSaudi ? t('auth.create_workspace.saudi_currency_hint') : undefined}
        options={getRegionOptions(regions.currencies)}
        disabled={isSaudi}
      />
      <FormSegmentedField
        control={form.control}
        name="locale"
        label={t('auth.create_workspace.language')}
        options={languageOptions}
      />
      {isFirstWorkspace && <AccountActions />}
    </FormScreen>
  );
}
