import { useEffect } from 'react';

export const MAX_PAGE_SIZE = 200;

type PagedResult = { isLoadingMore: boolean; error: unknown; onEndReached: () => void };

/** Loads every page of a `useApiList` result, for a view that groups the whole list. */
export function useRemainingPages({ isLoadingMore, error, onEndReached }: PagedResult): void {
  useEffect(() => {
    if (!isLoadingMore && !error) onEndReached();
  }, [isLoadingMore, error, onEndReached]);
}
