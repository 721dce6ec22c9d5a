import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { useSessionStore } from '../stores/sessionStore';
import { useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type RequestBody } from './sendRequest';
import { refreshSession } from './session';
import { exchangeGrant, type SsoGrant } from './sso';
import { useTokenMutation } from './useTokenMutation';

/** Keeps the session store current: at start-up, on focus, on reconnect and after each write. */
export function useSessionRefresh() {
  const services = useServices();
  const tokenFingerprint = useSessionStore((state) => state.tokenFingerprint);
  return useQuery({
    queryKey: ['session', tokenFingerprint],
    queryFn: ({ signal }) => refreshSession(services, signal).then(() => null),
    enabled: tokenFingerprint !== null,
    meta: { isPersisted: false },
    notifyOnChangeProps: ['error'],
  });
}

/** A repeat would send a second email, or spend another attempt on a code that works once. */
const SINGLE_ATTEMPT = { retryCount: 0 };

export function useRequestCode() {
  return useApiMutation((email: string) =>
    sendRequest('post', '/auth/email-code', { body: { email }, ...SINGLE_ATTEMPT }),
  );
}

/** With `ssoGrant`, the code also links that single sign-on identity to the account. */
export function useVerifyCode(ssoGrant?: SsoGrant) {
  return useTokenMutation<{ token: string | null }, RequestBody<'post', '/auth/verify'>>((body) =>
    ssoGrant
      ? exchangeGrant({ ...ssoGrant, emailCode: body.code })
      : sendRequest('post', '/auth/verify', { body, ...SINGLE_ATTEMPT }),
  );
}

export function useCreateWorkspace() {
  return useTokenMutation((body: RequestBody<'post', '/workspaces'>) =>
    sendRequest('post', '/workspaces', { body }),
  );
}

export function useSwitchWorkspace() {
  return useTokenMutation((workspaceId: string) =>
    sendRequest('post', '/auth/switch-workspace', { body: { workspaceId } }),
  );
}

export function useUpdateUser() {
  return useApiMutation(async (body: RequestBody<'patch', '/me'>) => {
    useSessionStore.setState({ user: await sendRequest('patch', '/me', { body }) });
  });
}

export function useUpdateWorkspace() {
  return useApiMutation(async (body: RequestBody<'patch', '/workspace'>) => {
    useSessionStore.setState({ workspace: await sendRequest('patch', '/workspace', { body }) });
  });
}

/** Countries, currencies and time zones, named in the user's language. */
export function useRegions() {
  return useApiQuery('/regions', {});
}
