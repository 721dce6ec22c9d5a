import type { ReactNode } from 'react';

type Props = { children: ReactNode };

export default function MutationQueueProvider({ children }: Props) {
  return children;
}
