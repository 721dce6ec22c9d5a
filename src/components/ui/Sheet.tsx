import { useContext, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import IconButton from './IconButton';
import { layoutStyles } from './layout';
import { OverlayStateContext, useOverlayActions } from './overlay/OverlayContext';
import OverlayHost from './overlay/OverlayHost';
import { useSheetTransition } from './overlay/useSheetTransition';
import Row from './Row';

type Props = {
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Runs once the sheet has gone, when another sheet or a system picker can be presented. */
  onClosed?: () => void;
  /** Buttons that stay above the keyboard. */
  footer?: ReactNode;
  /** A banner above the footer's buttons. */
  notice?: ReactNode;
  /** `form` scrolls with a gutter, `rows` scrolls without one, `list` is full height for a list. */
  layout?: 'form' | 'rows' | 'list';
  children: ReactNode;
};

export default function Sheet({
  visible = true,
  title,
  subtitle,
  onClose,
  onClosed,
  footer,
  notice,
  layout = 'form',
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const { confirmation } = useContext(OverlayStateContext);
  const { resolveConfirmation } = useOverlayActions();
  const { isMounted, scrimStyle, panelStyle, dragHandlers } = useSheetTransition({
    visible,
    onClose,
    onClosed,
  });

  if (!isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => (confirmation ? resolveConfirmation(false) : onClose())}
    >
      <OverlayHost hostId={hostId}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
            {/* Not a Pressable, which would take the sheet's initial focus. */}
            <View
              style={layoutStyles.fill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => onClose()}
            />
          </Animated.View>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              layoutStyles.readableWidth,
              styles.panel,
              layout === 'list' && layoutStyles.fill,
              { paddingBottom: insets.bottom + spacing.md },
              !visible && styles.closing,
              panelStyle,
            ]}
          >
            <View {...dragHandlers}>
              <View style={styles.handle} />
              <Row style={styles.header}>
                <View style={layoutStyles.fill}>
                  <AppText role="heading" variant="subtitle" numberOfLines={2}>
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="small" color="textSecondary">
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
              </Row>
            </View>
            {layout === 'list' ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={layout === 'form' && styles.form}
              >
                {children}
              </ScrollView>
            )}
            {footer ? (
              <View style={styles.footer}>
                {notice || null}
                <ButtonRow>{footer}</ButtonRow>
              </View>
            ) : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </OverlayHost>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  closing: { pointerEvents: 'none' },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: { paddingStart: spacing.lg, paddingEnd: spacing.sm, paddingVertical: spacing.sm },
  form: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
