import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useStorageScope } from '../../hooks/useSession';
import { useServices } from '../../services/ServicesContext';
import { useWorkspaceCheckIn } from '../checkin/CheckInContext';
import { MutationQueue } from './MutationQueue';
import { MutationQueueContext } from './MutationQueueContext';

type Props = { children: ReactNode };

/** Runs the open workspace's queue, and replays it on reconnect and on return to the foreground. */
export default function MutationQueueProvider({ children }: Props) {
  const scope = useStorageScope();
  const services = useServices();
  const queryClient = useQueryClient();
  const checkIn = useWorkspaceCheckIn();
  const [queue] = useState(
    () =>
      new MutationQueue(
        scope,
        services,
        () => queryClient.invalidateQueries(),
        () => checkIn.uploadWalkIns(),
      ),
  );

  useEffect(() => {
    const { recordError } = services.crashReporter;
    const replayQueue = () => void queue.replay().catch(recordError);
    queue.start().catch(recordError);
    const unsubscribeFromNetwork = onlineManager.subscribe(replayQueue);
    const unsubscribeFromFocus = focusManager.subscribe(replayQueue);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      queue.stop();
    };
  }, [queue, services]);

  return <MutationQueueContext value={queue}>{children}</MutationQueueContext>;
}
