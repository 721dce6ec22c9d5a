import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/events';
import { useGuest } from '../../api/guests';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermissions } from '../../hooks/usePermissions';
import type { CachedGuest } from '../../offline/checkin/types';
import BadgeSheet from '../badges/BadgeSheet';
import GuestCheckInButton from '../checkin/GuestCheckInButton';
import GuestScanHistory from '../checkin/GuestScanHistory';
import TicketPaymentCard from '../registration/TicketPaymentCard';
import { ActionMenu, Banner, Button, Footer, IconButton, Screen, ScreenHeader } from '../ui';
import GuestDetailsCard from './GuestDetailsCard';
import GuestInvitationSection from './GuestInvitationSection';
import GuestProfile from './GuestProfile';
import GuestTicketCard from './GuestTicketCard';
import { useGuestActions } from './useGuestActions';

type Props = { event: Event; guest: CachedGuest; onRefresh: () => Promise<unknown> };

export default function GuestDetailView({ event, guest, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManageEvents } = usePermissions();
  const { isPending, cancelGuest, eraseGuest, restoreGuest } = useGuestActions(guest);
  const [isBadgeOpen, setIsBadgeOpen] = useState(false);
  const offlineReason = useIsOnline() ? undefined : t('guests.needs_connection');
  const isCancelled = guest.status === 'cancelled';
  const isDeclined = guest.rsvpStatus === 'declined';
  const { contactId } = useGuest(guest.id).data ?? {};

  const headerActions = (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('guests.form.edit_title')}
        onPress={() => navigation.navigate('GuestForm', { eventId: event.id, guestId: guest.id })}
      />
      <ActionMenu
        title={guest.name}
        actions={[
          !!contactId && {
            label: t('guests.detail.open_contact'),
            icon: 'card-account-details-outline',
            onPress: () => navigation.navigate('ContactDetail', { contactId }),
          },
          !isCancelled && {
            label: t('guests.cancel.action'),
            icon: 'close-circle-outline',
            destructive: true,
            disabledReason: guest.checkedInAt ? t('guests.cancel.checked_in') : offlineReason,
            onPress: cancelGuest,
          },
          canManageEvents && {
            label: t('guests.erase.action'),
            icon: 'delete-outline',
            destructive: true,
            disabledReason: offlineReason,
            onPress: eraseGuest,
          },
        ]}
      />
    </>
  );

  const footer = isCancelled ? (
    <Footer note={offlineReason}>
      <Button
        label={t('guests.restore.action')}
        icon="restore"
        busy={isPending}
        disabled={!!offlineReason}
        onPress={restoreGuest}
      />
    </Footer>
  ) : (
    <Footer>
      <Button
        label={t('badges.print')}
        icon="printer-outline"
        variant="secondary"
        onPress={() => setIsBadgeOpen(true)}
      />
      <GuestCheckInButton eventId={event.id} guest={guest} />
    </Footer>
  );

  return (
    <Screen
      scroll
      header={<ScreenHeader actions={headerActions} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      <GuestProfile guest={guest} timeZone={event.timezone} />
      {isCancelled ? (
        <Banner
          icon="ticket-outline"
          message={t(
            isDeclined ? 'guests.detail.declined_notice' : 'guests.detail.cancelled_notice',
          )}
        />
      ) : (
        <GuestTicketCard event={event} guest={guest} />
      )}
      <TicketPaymentCard guest={guest} />
      <GuestInvitationSection event={event} guest={guest} />
      <GuestDetailsCard event={event} guest={guest} />
      <GuestScanHistory eventId={event.id} guestId={guest.id} timeZone={event.timezone} />
      <BadgeSheet
        visible={isBadgeOpen}
        eventId={event.id}
        guest={guest}
        onClose={() => setIsBadgeOpen(false)}
      />
    </Screen>
  );
}
