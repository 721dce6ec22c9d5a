import { useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type RequestBody, type Schemas } from './sendRequest';
import { useTokenMutation } from './useTokenMutation';

export type Role = Schemas['Member']['role'];
export type TeamMember = Schemas['TeamMember'];
export type Invitation = Schemas['Invitation'];

export function useTeam() {
  return useApiQuery('/team', {});
}

export function useChangeRole(memberId: string) {
  return useApiMutation((role: Role) =>
    sendRequest('patch', '/members/{member_id}', { path: { member_id: memberId }, body: { role } }),
  );
}

export function useRemoveMember(memberId: string) {
  return useApiMutation((reassignTo: string) =>
    sendRequest('delete', '/members/{member_id}', {
      path: { member_id: memberId },
      query: { reassignTo },
    }),
  );
}

export function useTransferOwnership(workspaceId: string) {
  return useApiMutation((memberId: string) =>
    sendRequest('post', '/workspaces/{workspace_id}/transfer-ownership', {
      path: { workspace_id: workspaceId },
      body: { memberId },
    }),
  );
}

export function useLeaveWorkspace() {
  return useTokenMutation(() => sendRequest('post', '/workspace/leave'));
}

export function useInviteMember() {
  return useApiMutation((body: RequestBody<'post', '/invitations'>) =>
    sendRequest('post', '/invitations', { body }),
  );
}

export function useResendInvitation(invitationId: string) {
  return useApiMutation(() =>
    sendRequest('post', '/invitations/{invitation_id}/resend', {
      path: { invitation_id: invitationId },
    }),
  );
}

export function useRevokeInvitation(invitationId: string) {
  return useApiMutation(() =>
    sendRequest('delete', '/invitations/{invitation_id}', {
      path: { invitation_id: invitationId },
    }),
  );
}

export function useReceivedInvitations() {
  return useApiQuery('/me/invitations', {}, { isPersisted: false });
}

export function useAcceptInvitation(invitationId: string) {
  return useTokenMutation(() =>
    sendRequest('post', '/me/invitations/{invitation_id}/accept', {
      path: { invitation_id: invitationId },
    }),
  );
}

export function useDeclineInvitation(invitationId: string) {
  return useApiMutation(() =>
    sendRequest('post', '/me/invitations/{invitation_id}/decline', {
      path: { invitation_id: invitationId },
    }),
  );
}
