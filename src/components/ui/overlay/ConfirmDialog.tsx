import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Platform, StyleSheet, View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../../theme';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import type { ConfirmOptions } from './OverlayContext';

type Props = ConfirmOptions & { onResolve: (isConfirmed: boolean) => void };

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onResolve,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onResolve(false);
      return true;
    });
    return () => subscription.remove();
  }, [onResolve]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={() => onResolve(false)}
        style={styles.dialog}
      >
        <View style={styles.texts}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
        </View>
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={() => onResolve(false)}
          />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onResolve(true)}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.sm },
}));
