import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { components } from '../api/generated/schema';
import type { StorageScope } from './storageScope';

/** The key of the session token in secure storage. */
export const SESSION_TOKEN_KEY = 'session_token';

export type User = components['schemas']['Profile'];
export type Workspace = components['schemas']['Workspace'];

interface SessionState {
  /** Held in memory and in secure storage, never in AsyncStorage. */
  token: string | null;
  /** Identifies the token that `user` and `workspace` were loaded with. */
  tokenFingerprint: string | null;
  /** The server's last answers, persisted so that a cold start needs no connection. */
  user: User | null;
  workspace: Workspace | null;
  /** The scopes that have data on this phone. The list outlives an expired session. */
  storedScopes: StorageScope[];
  /** Why the server ended the last session. The sign-in screen explains it. */
  endReason: 'expired' | 'membership_revoked' | null;
}

/** Only `api/session.ts` and `api/accounts.ts` write to this store. */
export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      token: null,
      tokenFingerprint: null,
      user: null,
      workspace: null,
      storedScopes: [],
      endReason: null,
    }),
    {
      name: 'session',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      partialize: ({ tokenFingerprint, user, workspace, storedScopes }) => ({
        tokenFingerprint,
        user,
        workspace,
        storedScopes,
      }),
    },
  ),
);

export function selectStorageScope({ user, workspace }: SessionState): StorageScope | null {
  return user && workspace ? { userId: user.id, workspaceId: workspace.id } : null;
}

export function getActiveScope(): StorageScope | null {
  return selectStorageScope(useSessionStore.getState());
}

export type SessionStage =
  | 'signed_out'
  | 'loading'
  | 'needs_name'
  | 'needs_first_workspace'
  | 'needs_workspace_choice'
  | 'ready';

export function selectSessionStage({ token, user, workspace }: SessionState): SessionStage {
  if (!token) return 'signed_out';
  if (!user) return 'loading';
  if (!user.name) return 'needs_name';
  if (workspace) return 'ready';
  return user.memberships.length > 0 ? 'needs_workspace_choice' : 'needs_first_workspace';
}
