import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVerifyCode } from '../../api/accounts';
import CodeInput, { CODE_LENGTH } from '../../components/auth/CodeInput';
import ResendCodeButton from '../../components/auth/ResendCodeButton';
import { AppText, Button, Screen, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { isolateLtr } from '../../utils/bidi';

export default function VerifyCodeScreen({ route }: RootScreenProps<'VerifyCode'>) {
  const { email, ssoGrant } = route.params;
  const { t } = useTranslation();
  const verifyCode = useVerifyCode(ssoGrant);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitCode(enteredCode: string) {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(t('auth.code.incomplete'));
      return;
    }
    verifyCode.mutate(
      { email, code: enteredCode },
      {
        onError: (error) => {
          setErrorMessage(error.fieldErrors.code ?? error.message);
          // A refused code is of no further use; one that never reached the server is.
          if (!error.isTransient) {
            setCode('');
          }
        },
      },
    );
  }

  function changeCode(enteredCode: string) {
    if (enteredCode === code || verifyCode.isPending) {
      return;
    }
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === CODE_LENGTH) {
      submitCode(enteredCode);
    }
  }

  return (
    <Screen header={<ScreenHeader />} scroll>
      <AppText role="heading" variant="title">
        {t('auth.code.title')}
      </AppText>
      <View>
        <AppText color="textSecondary">{t('auth.code.instructions')}</AppText>
        <AppText variant="bodyStrong">{isolateLtr(email)}</AppText>
      </View>
      <CodeInput
        label={t('auth.code.label')}
        value={code}
        error={errorMessage}
        onChange={changeCode}
      />
      <Button
        label={t('auth.code.submit')}
        busy={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton email={email} />
    </Screen>
  );
}
