import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/events';
import type { CachedGuest } from '../../offline/checkin/types';
import { useGuestCache } from '../../offline/checkin/useGuestCache';
import { ListRow, RowGroup, SectionHeader } from '../ui';
import GuestRow from './GuestRow';
import { getRsvpStatus, RSVP_TONES } from './rsvp';
import RsvpSheet from './RsvpSheet';

const RSVP_ICONS = {
  accepted: 'email-check-outline',
  pending: 'email-outline',
  declined: 'email-remove-outline',
} as const;

type Props = { event: Event; guest: CachedGuest };

/** An invitee's answer and the rest of the guest's party. It renders nothing for other guests. */
export default function GuestInvitationSection({ event, guest }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cache = useGuestCache(event.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = guest.hostGuestId ? null : getRsvpStatus(guest);
  const otherMembers = cache.listParty(guest).filter(({ id }) => id !== guest.id);
  const recordAction = { label: t('guests.rsvp.record'), onPress: () => setIsSheetOpen(true) };

  function openGuest(guestId: string) {
    navigation.dispatch(StackActions.push('GuestDetail', { eventId: event.id, guestId }));
  }

  if (!status && otherMembers.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('guests.rsvp.title')} action={status ? recordAction : undefined} />
      <RowGroup>
        {status && (
          <ListRow
            icon={RSVP_ICONS[status]}
            tone={RSVP_TONES[status]}
            title={t(`guests.rsvp.summary.${status}`)}
            subtitle={
              guest.companionAllowance > 0
                ? t('guests.rsvp.allowance', { count: guest.companionAllowance })
                : t('guests.rsvp.no_allowance')
            }
          />
        )}
        {otherMembers.map((member) => (
          <GuestRow
            key={member.id}
            guest={member}
            subtitle={t(member.hostGuestId ? 'guests.rsvp.companion' : 'guests.rsvp.invitee')}
            timeZone={event.timezone}
            onPress={() => openGuest(member.id)}
          />
        ))}
      </RowGroup>
      {isSheetOpen && (
        <RsvpSheet
          invitee={guest}
          companions={otherMembers}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
