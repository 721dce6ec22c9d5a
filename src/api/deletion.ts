import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { useApiQuery } from './hooks';
import { sendRequest, type Schemas } from './sendRequest';
import { eraseSession } from './session';
import { useTokenMutation } from './useTokenMutation';

export type SoleOwnedWorkspace = Schemas['SoleOwnedWorkspace'];

export function useSoleOwnedWorkspaces() {
  return useApiQuery('/me/sole-owned-workspaces', {}, { isPersisted: false, staleTime: 0 });
}

export function useDeleteWorkspace(workspaceId: string) {
  return useTokenMutation(() =>
    sendRequest('delete', '/workspaces/{workspace_id}', { path: { workspace_id: workspaceId } }),
  );
}

export function useDeleteAccount(userId: string) {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      await sendRequest('delete', '/me');
      await eraseSession(services, userId);
    },
  });
}
