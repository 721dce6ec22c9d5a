import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState, ListSkeleton, Screen } from '../ui';

type Props<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
  /** The header of the screen that is shown while there is no data. */
  header?: ReactNode;
  errorTitle?: string;
  skeleton?: ReactNode;
  /** Renders the whole screen for the loaded data. */
  children: (data: Data) => ReactNode;
};

/**
 * Shows a loading or error screen until `query` has data. Saved data stays on screen when a
 * refetch fails, unless the server has answered that the record is gone or forbidden.
 */
export default function QueryScreen<Data>({
  query: { data, error, refetch },
  header,
  errorTitle,
  skeleton = <ListSkeleton variant="cards" />,
  children,
}: Props<Data>) {
  const isRefused = error?.status === 403 || error?.status === 404;
  if (data !== undefined && !isRefused) {
    return children(data);
  }
  return (
    <Screen header={header} scroll>
      {error ? (
        <ErrorState title={errorTitle} message={error.message} onRetry={refetch} />
      ) : (
        skeleton
      )}
    </Screen>
  );
}
