import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useConnectWhatsApp, useWhatsAppSettings } from '../../api/messages';
import { FormScreen, FormTextField, requiredText } from '../../components/form';
import { Banner, useToast } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';

const credentialsSchema = z.object({
  phoneNumberId: requiredText(32),
  businessAccountId: requiredText(32),
  accessToken: requiredText(1000),
  appSecret: requiredText(200),
});

const SECRET_FIELD_PROPS = {
  ltr: true,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export default function WhatsAppCredentialsScreen({
  navigation,
}: RootScreenProps<'WhatsAppCredentials'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const account = useWhatsAppSettings().data?.account;
  const connectWhatsApp = useConnectWhatsApp();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: {
      phoneNumberId: account?.phoneNumberId ?? '',
      businessAccountId: account?.businessAccountId ?? '',
      accessToken: '',
      appSecret: '',
    },
  });

  async function saveCredentials(values: z.output<typeof credentialsSchema>) {
    await connectWhatsApp.mutateAsync(values);
    showToast(t('messages.credentials.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('messages.credentials.title')}
      submitLabel={t('messages.credentials.submit')}
      disabledReason={isOnline ? undefined : t('messages.needs_connection')}
      onSubmit={saveCredentials}
    >
      <FormTextField
        control={form.control}
        name="phoneNumberId"
        kind="digits"
        label={t('messages.credentials.phone_number_id')}
        hint={t('messages.credentials.phone_number_id_hint')}
        nextField="businessAccountId"
      />
      <FormTextField
        control={form.control}
        name="businessAccountId"
        kind="digits"
        label={t('messages.credentials.business_account_id')}
        hint={t('messages.credentials.business_account_id_hint')}
        nextField="accessToken"
      />
      <FormTextField
        {...SECRET_FIELD_PROPS}
        control={form.control}
        name="accessToken"
        label={t('messages.credentials.access_token')}
        hint={t('messages.credentials.access_token_hint')}
        nextField="appSecret"
      />
      <FormTextField
        {...SECRET_FIELD_PROPS}
        control={form.control}
        name="appSecret"
        label={t('messages.credentials.app_secret')}
        hint={t('messages.credentials.app_secret_hint')}
      />
      <Banner icon="lock-outline" message={t('messages.credentials.privacy')} />
    </FormScreen>
  );
}
