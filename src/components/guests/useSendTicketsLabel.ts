import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/events';

/** The label of the switch that emails new guests, who get an invitation if the event needs one. */
export function useSendTicketsLabel(eventId: string): string {
  const { t } = useTranslation();
  const isInvitationOnly = useEvent(eventId).data?.isInvitationOnly;
  return t(isInvitationOnly ? 'guests.send_invitations' : 'guests.send_tickets');
}
