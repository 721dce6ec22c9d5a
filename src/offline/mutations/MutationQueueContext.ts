import { createContext } from 'react';

import type { MutationQueue } from './MutationQueue';

/** Null while no workspace is open. */
export const MutationQueueContext = createContext<MutationQueue | null>(null);
