import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ApiError } from './ApiError';
import { sendHttpRequest } from './httpClient';
import {
  expandPath,
  type ApiPath,
  type RequestParameters,
  type ResponseBody,
  type UntypedParameters,
} from './sendRequest';

const TRANSIENT_CACHE_LIFETIME_MS = 60_000;

type GetPath = ApiPath<'get'>;
type GetBody<Path extends GetPath> = ResponseBody<'get', Path>;

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

type ListItem<Path extends GetPath> = GetBody<Path> extends Page<infer Item> ? Item : never;

interface CacheOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
  /** Shows the result for the previous parameters until the new one arrives. */
  keepsPreviousData?: boolean;
  /** Whether the result is kept for offline use. The default is true, except for a `search`. */
  isPersisted?: boolean;
}

type QueryOptions<Data> = CacheOptions &
  Pick<UseQueryOptions<Data, ApiError>, 'initialData' | 'initialDataUpdatedAt'>;

/** Derives the request and the React Query options that a query and a list have in common. */
function prepareQuery(
  kind: 'record' | 'list',
  template: string,
  parameters: UntypedParameters | null,
  { keepsPreviousData, isPersisted, ...options }: CacheOptions,
) {
  const url = parameters ? expandPath(template, parameters.path) : template;
  const query = parameters?.query ?? {};
  const shouldPersist = isPersisted ?? !('search' in query && query.search);
  const queryOptions = {
    queryKey: [url, kind, query],
    meta: { isPersisted: shouldPersist },
    ...(!shouldPersist && { gcTime: TRANSIENT_CACHE_LIFETIME_MS }),
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
    ...options,
  };
  return { url, query, queryOptions };
}

/** Loads a GET operation. Null `parameters` disable the query, as for an id that is absent. */
export function useApiQuery<Path extends GetPath>(
  template: Path,
  parameters: RequestParameters<'get', Path> | null,
  options: QueryOptions<GetBody<Path>> = {},
) {
  const { url, query, queryOptions } = prepareQuery('record', template, parameters, options);
  return useQuery<GetBody<Path>>({
    ...queryOptions,
    queryFn: parameters
      ? ({ signal }) =>
          sendHttpRequest({ method: 'get', url, query, signal }) as Promise<GetBody<Path>>
      : skipToken,
  });
}

/**
 * Loads a `{items, nextCursor}` operation page by page. Spread the result into `PagedList`.
 * `firstPage` carries any other fields of the response, such as counts.
 */
export function useApiList<Path extends GetPath>(
  template: Path,
  parameters: RequestParameters<'get', Path> | null,
  options: CacheOptions = {},
) {
  type ListPage = GetBody<Path> & Page<ListItem<Path>>;
  const { url, query, queryOptions } = prepareQuery('list', template, parameters, options);
  const result = useInfiniteQuery<
    ListPage,
    ApiError,
    InfiniteData<ListPage>,
    unknown[],
    string | undefined
  >({
    ...queryOptions,
    queryFn: parameters
      ? ({ pageParam: cursor, signal }) =>
          sendHttpRequest({
            method: 'get',
            url,
            query: { ...query, cursor },
            signal,
          }) as Promise<ListPage>
      : skipToken,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = result.data?.pages;
  const items = useMemo(
    () => pages?.flatMap((page: Page<ListItem<Path>>) => page.items) ?? [],
    [pages],
  );
  // The offline banner already explains why saved rows are not being refreshed.
  const isShowingSavedPages = pages !== undefined && result.error?.code === 'offline';

  return {
    items,
    firstPage: pages?.[0],
    isLoading: result.isPending && result.isEnabled,
    isLoadingMore: result.isFetchingNextPage,
    error: isShowingSavedPages ? null : result.error,
    onRefresh: () => result.refetch(),
    onRetry: () => void (result.isFetchNextPageError ? result.fetchNextPage() : result.refetch()),
    onEndReached: () => {
      if (result.hasNextPage) {
        void result.fetchNextPage();
      }
    },
  };
}

/** Returns a function that finds the record `id` in the loaded pages of the list at `url`. */
export function useCachedListItem<Item extends { id: string }>(url: GetPath, id?: string) {
  const queryClient = useQueryClient();
  return (): Item | undefined =>
    queryClient
      .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [url, 'list'] })
      .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
      .find((item) => item.id === id);
}

/**
 * Wraps a write. Afterwards every query is invalidated and those on screen refetch, so no feature
 * has to know which lists and totals a write affects. A refusal does the same, because it often
 * means that the record changed on the server.
 */
export function useApiMutation<Result, Variables = void>(
  sendWrite: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendWrite(variables),
    onSettled: (_result, error) => {
      if (error?.code !== 'offline') {
        void queryClient.invalidateQueries();
      }
    },
  });
}
