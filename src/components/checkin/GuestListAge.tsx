import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { GuestCacheSnapshot } from '../../offline/checkin/EventCheckIn';
import { AppText } from '../ui';
import { useNow } from './useNow';

const CURRENT_AGE_MS = 10_000;
const OLD_AGE_MS = 5 * 60_000;

type Props = { cache: GuestCacheSnapshot };

export default function GuestListAge({ cache: { syncedAt } }: Props) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const isOnline = useIsOnline();
  const now = useNow(1_000);
  if (syncedAt === null) return null;

  const age = now - syncedAt;
  const ageText =
    age < CURRENT_AGE_MS
      ? t('checkin.list.just_updated')
      : t('checkin.list.age', { age: formatRelativeTime(syncedAt, now) });
  return (
    <AppText variant="small" color={age < OLD_AGE_MS ? 'textSecondary' : 'warning'} align="center">
      {isOnline && age < CURRENT_AGE_MS ? t('checkin.list.current') : ageText}
    </AppText>
  );
}
