import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { CachedGuest } from '../../offline/checkin/types';
import { AppText, Avatar, Icon, ListRow, Row, StatusBadge } from '../ui';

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
    if (guest.status === 'cancelled') {
      return <StatusBadge label={t('guests.status.cancelled')} tone="danger" />;
    }
    if (guest.checkedInAt) {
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
    return guest.paymentDue && <StatusBadge label={t('guests.status.unpaid')} tone="warning" />;
  }

  return (
    <ListRow
      title={guest.name}
      subtitle={subtitle}
      subtitleLines={1}
      leading={<Avatar name={guest.name} />}
      trailing={control ? undefined : renderStatus()}
      control={control}
      showChevron={false}
      onPress={onPress}
    />
  );
}
