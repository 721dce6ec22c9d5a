import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import OfflineBanner from '../../components/app/OfflineBanner';
import EmailSignInForm from '../../components/auth/EmailSignInForm';
import SignInHero from '../../components/auth/SignInHero';
import SingleSignOnButton from '../../components/auth/SingleSignOnButton';
import { useBottomInset } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';

/** Keeps the button under the email field above the keyboard too. */
const KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.lg;

export default function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.screen}
    >
      {isFocused && <StatusBar style="light" />}
      <SignInHero />
      <View style={[styles.panel, { paddingBottom: bottomInset }]}>
        <OfflineBanner />
        <View style={styles.form}>
          <EmailSignInForm onCodeSent={(email) => navigation.navigate('VerifyCode', { email })} />
          <SingleSignOnButton
            onCodeSent={(email, ssoGrant) => navigation.navigate('VerifyCode', { email, ssoGrant })}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flexGrow: 1 },
  panel: {
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  form: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.lg,
    padding: spacing.xxl,
    paddingBottom: 2 * spacing.xxl,
  },
}));
