import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { LiveFigures } from '../../api/checkin';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { AppText, Card, Row } from '../ui';
import { layoutStyles } from '../ui/layout';

const RING_SIZE = 112;
const RING_WIDTH = 11;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_CENTER = RING_SIZE / 2;

type Props = { figures: LiveFigures };

export default function CapacityCard({ figures }: Props) {
  const { capacity, arrivedCount, registeredCount, isTodayOnly } = figures;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isRtl } = useServices().layoutDirection;
  const { formatNumber, formatPercent } = useFormatters();
  const share = arrivedCount / capacity;
  const ring = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH };
  const arrived = formatNumber(arrivedCount);
  const arrivedLabel = t(`checkin.command_center.${isTodayOnly ? 'arrived_today' : 'arrived'}`, {
    count: arrivedCount,
  });

  return (
    <Card>
      <Row gap="xl">
        <View accessible style={styles.ring}>
          <View style={[StyleSheet.absoluteFill, isRtl ? styles.rtlArc : styles.ltrArc]}>
            <Svg width={RING_SIZE} height={RING_SIZE} fill="none">
              <Circle {...ring} stroke={colors.surfaceVariant} />
              {share > 0 && (
                <Circle
                  {...ring}
                  stroke={colors.chartAccent}
                  strokeLinecap="round"
                  strokeDasharray={[Math.min(share, 1) * RING_LENGTH, RING_LENGTH]}
                />
              )}
            </Svg>
          </View>
          <AppText variant="title" align="center" maxFontSizeMultiplier={1.2}>
            {formatPercent(share.toFixed(2))}
          </AppText>
          <AppText variant="tiny" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
            {t('checkin.command_center.of_capacity')}
          </AppText>
        </View>
        <View style={layoutStyles.fill}>
          <View accessible role="group" aria-label={`${arrived} ${arrivedLabel}`}>
            <AppText variant="display">{arrived}</AppText>
            <AppText color="textSecondary">{arrivedLabel}</AppText>
          </View>
          <AppText variant="small" color="textSecondary">
            {t('checkin.command_center.expected', {
              expected: Math.max(0, registeredCount - arrivedCount),
            })}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, justifyContent: 'center' },
  ltrArc: { transform: [{ rotate: '-90deg' }] },
  rtlArc: { transform: [{ scaleX: -1 }, { rotate: '-90deg' }] },
});
