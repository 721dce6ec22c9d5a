import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { createQueryClient } from '../../api/queryClient';
import { selectStorageScope, useSessionStore } from '../../stores/sessionStore';
import { getScopeKeyPrefix } from '../../stores/storageScope';
import WorkspaceProviders from './WorkspaceProviders';

type Props = { children: ReactNode };

/** Remounts everything below it when the user or the workspace changes, so no state carries over. */
export default function SessionProvider({ children }: Props) {
  const scope = useSessionStore(useShallow(selectStorageScope));
  const tokenFingerprint = useSessionStore((state) => state.tokenFingerprint);

  return scope ? (
    <WorkspaceProviders key={getScopeKeyPrefix(scope)} scope={scope}>
      {children}
    </WorkspaceProviders>
  ) : (
    <InMemoryQueryProvider key={tokenFingerprint}>{children}</InMemoryQueryProvider>
  );
}

function InMemoryQueryProvider({ children }: Props) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
