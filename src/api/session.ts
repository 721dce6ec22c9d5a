import type { Services } from '../services/Services';
import { clearPendingCounts } from '../stores/pendingChangesStore';
import { getActiveScope, SESSION_TOKEN_KEY, useSessionStore } from '../stores/sessionStore';
import { eraseScopeData, isSameScope, type StorageScope } from '../stores/storageScope';
import type { ApiError } from './ApiError';
import { sendRequest } from './sendRequest';

type SessionServices = Pick<Services, 'fileStorage' | 'secureStorage'>;

const FINGERPRINT_LENGTH = 8;
const SIGN_OUT_TIMEOUT_MS = 3_000;
const SIGNED_OUT_STATE = { token: null, tokenFingerprint: null, user: null, workspace: null };

/** Keeps the stored user and workspace only when they were loaded with the same token. */
function activateToken(token: string): void {
  const tokenFingerprint = token.slice(-FINGERPRINT_LENGTH);
  const isKnownToken = tokenFingerprint === useSessionStore.getState().tokenFingerprint;
  useSessionStore.setState(
    isKnownToken ? { token } : { ...SIGNED_OUT_STATE, token, tokenFingerprint, endReason: null },
  );
}

async function eraseScopes(
  { fileStorage }: SessionServices,
  shouldErase: (scope: StorageScope) => boolean,
): Promise<void> {
  for (const scope of useSessionStore.getState().storedScopes.filter(shouldErase)) {
    await eraseScopeData(fileStorage, scope);
    clearPendingCounts(scope);
    useSessionStore.setState(({ storedScopes }) => ({
      storedScopes: storedScopes.filter((storedScope) => !isSameScope(storedScope, scope)),
    }));
  }
}

/** Restores the session at start-up, without a request. */
export async function restoreSession({ secureStorage }: SessionServices): Promise<void> {
  await useSessionStore.persist.rehydrate();
  const token = await secureStorage.getItem(SESSION_TOKEN_KEY);
  if (token) {
    activateToken(token);
  } else {
    useSessionStore.setState(SIGNED_OUT_STATE);
  }
}

/** Signs in with `token`, or moves to the workspace that it names. */
export async function startSession(services: SessionServices, token: string): Promise<void> {
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
  activateToken(token);
}

/** Reloads the user and the workspace, and erases the data of workspaces that the user has left. */
export async function refreshSession(
  services: SessionServices,
  signal?: AbortSignal,
): Promise<void> {
  const { token } = useSessionStore.getState();
  const user = await sendRequest('get', '/me', { signal });
  const workspace = user.member ? await sendRequest('get', '/workspace', { signal }) : null;
  if (token !== useSessionStore.getState().token) {
    return;
  }
  useSessionStore.setState({ user, workspace });

  const activeScope = getActiveScope();
  const { storedScopes } = useSessionStore.getState();
  if (activeScope && !storedScopes.some((scope) => isSameScope(scope, activeScope))) {
    useSessionStore.setState({ storedScopes: [...storedScopes, activeScope] });
  }
  const workspaceIds = user.memberships.map((membership) => membership.workspaceId);
  await eraseScopes(
    services,
    (scope) => scope.userId === user.id && !workspaceIds.includes(scope.workspaceId),
  );
}

/** Handles a 401. Queues and caches wait for the next sign-in, unless the member was removed. */
export async function expireSession(services: SessionServices, error: ApiError): Promise<void> {
  const activeScope = getActiveScope();
  const isRevoked = error.code === 'membership_revoked';
  useSessionStore.setState({
    ...SIGNED_OUT_STATE,
    endReason: isRevoked ? 'membership_revoked' : 'expired',
  });
  if (isRevoked) {
    await eraseScopes(services, (scope) => isSameScope(activeScope, scope));
  }
  await services.secureStorage.removeItem(SESSION_TOKEN_KEY);
}

/** Revokes the session and erases the user's data from the phone. It also works offline. */
export async function signOut(services: SessionServices): Promise<void> {
  const userId = useSessionStore.getState().user?.id;
  // When the server cannot be told, its session expires on its own and the token is gone anyway.
  await sendRequest('post', '/auth/sign-out', {
    retryCount: 0,
    timeoutMs: SIGN_OUT_TIMEOUT_MS,
  }).catch(() => undefined);
  await eraseSession(services, userId);
}

/** Forgets the token, and erases the data of the user `userId` from the phone. */
export async function eraseSession(services: SessionServices, userId?: string): Promise<void> {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, endReason: null });
  await services.secureStorage.removeItem(SESSION_TOKEN_KEY);
  await eraseScopes(services, (scope) => scope.userId === userId);
}
