import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { createPersistOptions, createQueryClient } from '../../api/queryClient';
import CheckInProvider from '../../offline/checkin/CheckInProvider';
import MutationQueueProvider from '../../offline/mutations/MutationQueueProvider';
import { useServices } from '../../services/ServicesContext';
import type { StorageScope } from '../../stores/storageScope';

type Props = { scope: StorageScope; children: ReactNode };

/** The providers that live while one workspace is open: its query cache and its offline queues. */
export default function WorkspaceProviders({ scope, children }: Props) {
  const { fileStorage } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(fileStorage, scope));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <CheckInProvider>
        <MutationQueueProvider>{children}</MutationQueueProvider>
      </CheckInProvider>
    </PersistQueryClientProvider>
  );
}
