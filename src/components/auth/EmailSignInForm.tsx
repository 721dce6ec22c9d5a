import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useRequestCode } from '../../api/accounts';
import { useSessionStore } from '../../stores/sessionStore';
import { FormTextField, requiredEmail } from '../form';
import { AppText, Banner, Button } from '../ui';

const emailSchema = z.object({ email: requiredEmail() });

type Props = { onCodeSent: (email: string) => void };

export default function EmailSignInForm({ onCodeSent }: Props) {
  const { t } = useTranslation();
  const endReason = useSessionStore((state) => state.endReason);
  const requestCode = useRequestCode();
  const form = useForm({ resolver: zodResolver(emailSchema), defaultValues: { email: '' } });

  const submit = form.handleSubmit(({ email }) => {
    if (requestCode.isPending) {
      return;
    }
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) =>
        form.setError('email', { message: error.fieldErrors.email ?? error.message }),
    });
  });

  return (
    <>
      <View>
        <AppText role="heading" variant="subtitle">
          {t('auth.sign_in.title')}
        </AppText>
        <AppText color="textSecondary">{t('auth.sign_in.subtitle')}</AppText>
      </View>
      {endReason && <Banner tone="info" message={t(`auth.sign_in.${endReason}`)} />}
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.sign_in.email')}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('auth.sign_in.submit')} busy={requestCode.isPending} onPress={submit} />
    </>
  );
}
