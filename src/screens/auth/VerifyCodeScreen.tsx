import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useVerifyCode } from '../../api/accounts';
import CodeInput, { CODE_LENGTH } from '../../components/auth/CodeInput';
import ResendCodeButton from '../../components/auth/ResendCodeButton';
import { AppText, Button, Screen, ScreenHeader, useBottomInset } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { isolateLtr } from '../../utils/bidi';

/** Keeps the error and the submit button under the code above the keyboard too. */
const KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.lg;

export default function VerifyCodeScreen({ route }: RootScreenProps<'VerifyCode'>) {
  const { email, ssoGrant } = route.params;
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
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
    <Screen header={<ScreenHeader />}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xxl }]}
      >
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
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
