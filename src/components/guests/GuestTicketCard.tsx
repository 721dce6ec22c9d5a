import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/events';
import { fetchTicketLink, useGuestAction } from '../../api/guests';
import type { CachedGuest } from '../../offline/checkin/types';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { isolateLtr } from '../../utils/bidi';
import { usePrintedGuestIds } from '../badges/printedBadges';
import { AppText, Button, ButtonRow, Card, QrCode, Row, StatusBadge, useToast } from '../ui';
import { useTicketTypeName } from './useTicketTypeName';

type Props = { event: Event; guest: CachedGuest };

export default function GuestTicketCard({ event, guest }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { shareService } = useServices();
  const ticketTypeName = useTicketTypeName(event.id)(guest.ticketTypeId);
  const isBadgePrinted = usePrintedGuestIds().has(guest.id) || guest.badgePrinted;
  const guestAction = useGuestAction(guest.id);
  const showError = (error: Error) => showToast(error.message, 'danger');
  const { email } = guest;
  // Until an invitee answers, their link and email are the invitation.
  const kind = guest.rsvpStatus === 'pending' ? 'invitation' : 'ticket';

  const shareTicket = useMutation({
    mutationFn: async () => {
      const { url } = await fetchTicketLink(guest.id);
      await shareService.shareText(t(`guests.${kind}.share_text`, { event: event.name, url }));
    },
    onError: showError,
  });

  function emailTicket(address: string) {
    guestAction.mutate('resend-ticket', {
      onSuccess: () => showToast(t(`guests.${kind}.emailed`, { email: isolateLtr(address) })),
      onError: showError,
    });
  }

  return (
    <Card>
      <Row gap="md">
        <View style={styles.texts}>
          <AppText variant="small" color="textSecondary">
            {t('guests.ticket.title')}
          </AppText>
          <AppText variant="subtitle">{ticketTypeName ?? event.name}</AppText>
          <Row gap="xs" wrap>
            {guest.paymentDue && (
              <StatusBadge label={t('guests.status.payment_due')} tone="warning" />
            )}
            <StatusBadge
              label={t(isBadgePrinted ? 'badges.printed' : 'badges.not_printed')}
              tone={isBadgePrinted ? 'success' : 'neutral'}
            />
          </Row>
        </View>
        <QrCode value={guest.qrToken} label={t('guests.ticket.qr_code')} size={112} />
      </Row>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          icon="share-variant-outline"
          label={t(`guests.${kind}.share`)}
          busy={shareTicket.isPending}
          onPress={() => shareTicket.mutate()}
        />
        {email ? (
          <Button
            compact
            variant="secondary"
            icon="email-outline"
            label={t(`guests.${kind}.email`)}
            busy={guestAction.isPending}
            onPress={() => emailTicket(email)}
          />
        ) : null}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs },
});
