import { useTranslation } from 'react-i18next';

import type { EventStatus } from '../../api/events';
import { StatusBadge } from '../ui';
import { EVENT_STATUS_TONES } from './eventOptions';

type Props = { status: EventStatus };

export default function EventStatusBadge({ status }: Props) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`events.status.${status}`)} tone={EVENT_STATUS_TONES[status]} />;
}
