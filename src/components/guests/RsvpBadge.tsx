import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../ui';
import { RSVP_TONES, type RsvpStatus } from './rsvp';

type Props = { status: RsvpStatus };

export default function RsvpBadge({ status }: Props) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`guests.rsvp.status.${status}`)} tone={RSVP_TONES[status]} />;
}
