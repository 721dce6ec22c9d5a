import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { CachedGuest } from '../../offline/checkin/types';
import { AppText, Icon, ListRow, Row, StatusBadge } from '../ui';
import GuestAvatar from './GuestAvatar';
import { getRsvpStatus } from './rsvp';
import RsvpBadge from './RsvpBadge';

type Props = {
  guest: CachedGuest;
  /** From `useGuestSubtitle`. */
  subtitle: string;
  timeZone: string;
  onPress?: () => void;
  /** A button at the end, which takes the place of the status. */
  control?: ReactNode;
};

export default function GuestRow({ guest, subtitle, timeZone, onPress, control }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  function renderStatus() {
    const rsvpStatus = getRsvpStatus(guest);
    if (guest.status === 'cancelled' && !rsvpStatus) {
      return <StatusBadge label={t('guests.status.cancelled')} tone="danger" />;
    }
    if (guest.checkedInAt && guest.status === 'registered') {
      const time = formatTime(guest.checkedInAt, timeZone);
      return (
        <Row gap="xs" accessible aria-label={t('guests.status.checked_in_at', { time })}>
          <Icon name="check-circle" color="success" size={16} />
          <AppText variant="label" color="success">
            {time}
          </AppText>
        </Row>
      );
    }
    if (guest.paymentDue && (rsvpStatus ?? 'accepted') === 'accepted') {
      return <StatusBadge label={t('guests.status.unpaid')} tone="warning" />;
    }
    return rsvpStatus && <RsvpBadge status={rsvpStatus} />;
  }

  return (
    <ListRow
      title={guest.name}
      subtitle={subtitle}
      subtitleLines={1}
      leading={<GuestAvatar guest={guest} />}
      trailing={control ? undefined : renderStatus()}
      control={control}
      showChevron={false}
      onPress={onPress}
    />
  );
}
