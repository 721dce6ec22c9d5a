import { useTranslation } from 'react-i18next';

import { useResendInvitation, useRevokeInvitation, type Invitation } from '../../api/team';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { isolateLtr, joinDetails } from '../../utils/bidi';
import { ActionMenu, ListRow, useConfirm, useToast } from '../ui';

type Props = { invitation: Invitation };

export default function InvitationRow({ invitation }: Props) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { timezone } = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const resendInvitation = useResendInvitation(invitation.id);
  const revokeInvitation = useRevokeInvitation(invitation.id);
  const email = isolateLtr(invitation.email);
  const onError = (error: Error) => showToast(error.message, 'danger');

  function resend() {
    resendInvitation.mutate(undefined, {
      onSuccess: () => showToast(t('team.invite.sent', { email })),
      onError,
    });
  }

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: t('team.invitations.revoke_title'),
      message: t('team.invitations.revoke_message', { email }),
      confirmLabel: t('team.invitations.revoke'),
      destructive: true,
    });
    if (isConfirmed) {
      revokeInvitation.mutateAsync().then(() => showToast(t('team.invitations.revoked')), onError);
    }
  }

  return (
    <ListRow
      icon="email-outline"
      tone="warning"
      title={email}
      subtitle={joinDetails([
        t(`auth.roles.${invitation.role}`),
        t('team.invitations.sent_on', { date: formatShortDate(invitation.sentAt, timezone) }),
      ])}
      control={
        <ActionMenu
          title={email}
          label={t('team.actions_for', { name: invitation.email })}
          actions={[
            { label: t('team.invitations.resend'), icon: 'email-fast-outline', onPress: resend },
            {
              label: t('team.invitations.revoke'),
              icon: 'email-remove-outline',
              destructive: true,
              onPress: confirmRevocation,
            },
          ]}
        />
      }
    />
  );
}
