import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { GuestCacheSnapshot } from '../../offline/checkin/EventCheckIn';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText, Icon, Row, Touchable } from '../ui';
import { layoutStyles } from '../ui/layout';
import GuestListAge from './GuestListAge';
import GuestListNotice from './GuestListNotice';
import ScannerHeader from './ScannerHeader';
import { getFeedbackKind, type ScanSession } from './useScanSession';
import Viewfinder from './Viewfinder';

/** Darkens the top and bottom of the camera image, so that text stays legible over any scene. */
const SHADE = {
  colors: ['#000000E6', '#000000B3', '#00000000', '#00000000', '#000000D9'],
  locations: [0, 0.16, 0.3, 0.6, 1],
} as const;

type Props = {
  capacity: number;
  cache: GuestCacheSnapshot;
  session: ScanSession;
  resultCard: ReactNode;
  isCameraAllowed: boolean;
  /** Ignores codes, as while a sheet covers the result. */
  isPaused: boolean;
  onCameraError: (error: Error) => void;
  onFindGuest: () => void;
  onAddWalkIn: () => void;
  onEditDeviceName: () => void;
};

export default function CameraScanner({
  capacity,
  cache,
  session,
  resultCard,
  isCameraAllowed,
  isPaused,
  onCameraError,
  onFindGuest,
  onAddWalkIn,
  onEditDeviceName,
}: Props) {
  const { t } = useTranslation();
  const { CameraView } = useServices().qrScanner;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setTorchOn] = useState(false);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && isCameraAllowed && (
        <CameraView
          isTorchOn={isTorchOn}
          onCodeRead={(code) => !isPaused && session.readCode(code)}
          onError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient {...SHADE} style={StyleSheet.absoluteFill} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          layoutStyles.readableWidth,
          styles.content,
          { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <ScannerHeader
          capacity={capacity}
          cache={cache}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setTorchOn(!isTorchOn)}
          onEditDeviceName={onEditDeviceName}
        />
        <GuestListNotice cache={cache} />
        <Viewfinder kind={session.result && getFeedbackKind(session.result.outcome)} />
        <View style={cache.status === 'ready' && styles.result}>
          {resultCard ?? (
            <View style={styles.hint}>
              <AppText variant="bodyStrong" align="center">
                {session.isDeciding ? t('checkin.scanner.checking') : t('checkin.scanner.hint')}
              </AppText>
            </View>
          )}
        </View>
        <Row style={styles.actions}>
          <Touchable onPress={onFindGuest} style={[styles.action, layoutStyles.fill]}>
            <Icon name="magnify" />
            <AppText style={layoutStyles.fill}>{t('checkin.scanner.search')}</AppText>
          </Touchable>
          <Touchable
            aria-label={t('checkin.walk_in.title')}
            onPress={onAddWalkIn}
            style={styles.action}
          >
            <Icon name="account-plus-outline" />
            <AppText>{t('checkin.walk_in.button')}</AppText>
          </Touchable>
        </Row>
        <GuestListAge cache={cache} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md },
  // The height of a result, so that the viewfinder does not move when one appears. While the list
  // is not ready, its notice needs that space.
  result: { minHeight: 200, justifyContent: 'flex-end' },
  hint: {
    alignSelf: 'center',
    marginBottom: 'auto',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.summaryCard,
    backgroundColor: colors.scrim,
  },
  actions: { alignItems: 'stretch' },
  action: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
