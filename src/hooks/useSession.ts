import { useShallow } from 'zustand/react/shallow';

import {
  selectStorageScope,
  useSessionStore,
  type User,
  type Workspace,
} from '../stores/sessionStore';
import type { StorageScope } from '../stores/storageScope';

export type CurrentMember = NonNullable<User['member']>;

function requireValue<Value>(value: Value | null | undefined, hookName: string): Value {
  if (value === null || value === undefined) {
    throw new Error(`${hookName} was called before the session provided its value.`);
  }
  return value;
}

export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  return requireValue(user, 'useCurrentUser');
}

/** The signed-in user's membership of the open workspace. */
export function useCurrentMember(): CurrentMember {
  const member = useSessionStore(useShallow((state) => state.user?.member));
  return requireValue(member, 'useCurrentMember');
}

export function useWorkspace(): Workspace {
  const workspace = useSessionStore(useShallow((state) => state.workspace));
  return requireValue(workspace, 'useWorkspace');
}

/** The open user and workspace. The object keeps its identity while they stay open. */
export function useStorageScope(): StorageScope {
  const scope = useSessionStore(useShallow(selectStorageScope));
  return requireValue(scope, 'useStorageScope');
}
