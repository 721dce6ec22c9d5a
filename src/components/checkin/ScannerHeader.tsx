import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { GuestCacheSnapshot } from '../../offline/checkin/EventCheckIn';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { fontFamilies, spacing } from '../../theme';
import { joinDetails } from '../../utils/bidi';
import { AppText, IconButton, Row, Touchable } from '../ui';

type Props = {
  capacity: number;
  cache: GuestCacheSnapshot;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onEditDeviceName: () => void;
};

export default function ScannerHeader({
  capacity,
  cache: { counts, isTodayOnly, unsyncedCount },
  isTorchOn,
  onToggleTorch,
  onEditDeviceName,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const deviceName = usePreferencesStore((state) => state.deviceName);
  const status = joinDetails([
    isOnline ? (deviceName ?? t('checkin.device.title')) : t('checkin.scanner.offline'),
    unsyncedCount > 0
      ? t('checkin.scanner.unsynced', { count: unsyncedCount })
      : t('checkin.scanner.all_synced'),
  ]);
  const arrivals = t(`checkin.scanner.${isTodayOnly ? 'arrived_today' : 'arrived'}`, {
    arrived: counts.checkedIn,
    capacity,
  });

  return (
    <Row style={styles.header}>
      <IconButton
        icon="close"
        variant="onBrand"
        label={t('checkin.scanner.close')}
        onPress={() => navigation.goBack()}
      />
      <Touchable
        aria-label={`${arrivals}. ${status}`}
        accessibilityHint={t('checkin.device.title')}
        onPress={onEditDeviceName}
        style={styles.summary}
      >
        <AppText variant="title" align="center" maxFontSizeMultiplier={1.3}>
          {formatNumber(counts.checkedIn)}
          <AppText variant="title" color="textSecondary" style={styles.capacity}>
            {t('checkin.scanner.capacity', { capacity })}
          </AppText>
          {isTodayOnly && <AppText color="textSecondary">{t('checkin.scanner.today')}</AppText>}
        </AppText>
        <AppText variant="small" align="center" numberOfLines={2}>
          {status}
        </AppText>
      </Touchable>
      <IconButton
        icon="flashlight"
        variant="onBrand"
        color={isTorchOn ? 'scanWarning' : 'onBrand'}
        label={isTorchOn ? t('checkin.scanner.torch_off') : t('checkin.scanner.torch_on')}
        onPress={onToggleTorch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  summary: { flex: 1 },
  capacity: { fontFamily: fontFamilies.regular },
});
