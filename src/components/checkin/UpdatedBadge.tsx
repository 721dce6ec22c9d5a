import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { StatusBadge } from '../ui';
import { useNow } from './useNow';

const JUST_NOW_AGE_MS = 3_000;
/** More than two missed polls. */
const STALE_AGE_MS = 25_000;
/** On a narrower screen the full label would truncate the title. */
const MIN_FULL_LABEL_WIDTH = 360;

type Props = { updatedAt: number };

export default function UpdatedBadge({ updatedAt }: Props) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const now = useNow(1_000);
  const age = now - updatedAt;
  const ageText = formatRelativeTime(updatedAt, now);
  const fullLabel =
    age < JUST_NOW_AGE_MS
      ? t('checkin.command_center.updated_now')
      : t('checkin.command_center.updated', { age: ageText });

  return (
    <View accessible aria-label={fullLabel} style={styles.badge}>
      <StatusBadge
        tone={age < STALE_AGE_MS ? 'success' : 'warning'}
        label={width / fontScale < MIN_FULL_LABEL_WIDTH ? ageText : fullLabel}
      />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { paddingEnd: spacing.sm } });
