import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { StatusBadge } from '../ui';
import { useNow } from './useNow';

const JUST_NOW_AGE_MS = 3_000;
/** More than two missed polls. */
const STALE_AGE_MS = 25_000;

type Props = { updatedAt: number };

export default function UpdatedBadge({ updatedAt }: Props) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const now = useNow(1_000);
  const age = now - updatedAt;

  return (
    <StatusBadge
      tone={age < STALE_AGE_MS ? 'success' : 'warning'}
      label={
        age < JUST_NOW_AGE_MS
          ? t('checkin.command_center.updated_now')
          : t('checkin.command_center.updated', { age: formatRelativeTime(updatedAt, now) })
      }
    />
  );
}
