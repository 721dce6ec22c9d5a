import { useReceivedInvitations } from '../../api/team';
import ReceivedInvitationCard from './ReceivedInvitationCard';

/** The user's open invitations; nothing when there is none. */
export default function ReceivedInvitationList() {
  const { data } = useReceivedInvitations();

  return data?.items.map((invitation) => (
    <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
  ));
}
