import { createContext, useContext } from 'react';

import type { WorkspaceCheckIn } from './WorkspaceCheckIn';

export const CheckInContext = createContext<WorkspaceCheckIn | null>(null);

export function useWorkspaceCheckIn(): WorkspaceCheckIn {
  const checkIn = useContext(CheckInContext);
  if (!checkIn) {
    throw new Error('useWorkspaceCheckIn was called outside CheckInProvider.');
  }
  return checkIn;
}
