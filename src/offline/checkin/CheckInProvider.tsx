import type { ReactNode } from 'react';

type Props = { children: ReactNode };

export default function CheckInProvider({ children }: Props) {
  return children;
}
