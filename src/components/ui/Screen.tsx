import { useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';
import { FLOATING_ACTION_CLEARANCE, layoutStyles, useBottomInset } from './layout';
import { ScreenBannerContext } from './ScreenBannerContext';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

type Props = {
  children: ReactNode;
  /** Omit it in a nested tab, whose parent screen already covers the top inset. */
  header?: ReactNode;
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Scrolls `children` with the screen gutter and the gap between cards. */
  scroll?: boolean;
  onRefresh?: RefreshHandler;
};

export default function Screen({
  children,
  header,
  footer,
  floatingAction,
  scroll = false,
  onRefresh,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeBottomInset = useBottomInset();
  const banner = useContext(ScreenBannerContext);
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = footer ? 0 : safeBottomInset;
  const paddingBottom = bottomInset + (floatingAction ? FLOATING_ACTION_CLEARANCE : spacing.xxl);

  return (
    <View style={styles.screen}>
      {header ? (
        <View style={{ paddingTop: insets.top }}>
          <View style={layoutStyles.readableWidth}>{header}</View>
          {banner}
        </View>
      ) : null}
      <View style={[layoutStyles.fill, layoutStyles.readableWidth]}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {floatingAction ? (
          <View style={[styles.floatingAction, { bottom: bottomInset + spacing.lg }]}>
            {floatingAction}
          </View>
        ) : null}
      </View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  floatingAction: { position: 'absolute', end: spacing.xl },
}));
