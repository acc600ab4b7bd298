import type { Page } from '@bellwether/contract/primitives';
import type { Input, Output, Route } from '@bellwether/contract/route';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsOnScreen } from './use-is-on-screen';
import { useServices } from './use-services';

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
}

type ItemOf<R extends Route> = Output<R> extends Page<infer Item> ? Item : never;
export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

/** The whole input is in the key, so a late answer for one location can never show under another. */
export function cacheEntryFor<R extends Route>(
  route: R,
  input: Input<R>,
): { queryKey: QueryKey; meta: QueryMeta } {
  return {
    queryKey: [route.url, input],
    meta: { topics: route.config.topics, locationId: (input as { locationId?: unknown }).locationId },
  };
}

/** A GET route's answer: cached on the device, and live while its screen is in front. */
export function useRead<R extends Route>(
  route: R,
  input: Input<R>,
  options?: ReadOptions,
): UseQueryResult<Output<R>> {
  const { api } = useServices();
  return useQuery({
    ...cacheEntryFor(route, input),
    ...options,
    subscribed: useIsOnScreen(),
    queryFn: () => api.call(route, input),
  });
}

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

const apartFromSearch = ([url, input]: QueryKey): string =>
  hashKey([url, { ...(input as object), search: undefined }]);

/** The same for a list route, whose `data` is the items of every page fetched so far. */
export function usePages<R extends Route>(
  route: R,
  input: Input<R>,
  options?: ReadOptions,
): Pages<ItemOf<R>> {
  const { api } = useServices();
  const { queryKey, meta } = cacheEntryFor(route, input);
  return useInfiniteQuery({
    ...options,
    meta,
    queryKey: [...queryKey, 'pages'],
    subscribed: useIsOnScreen(),
    queryFn: async ({ pageParam }) =>
      (await api.call(route, { ...input, cursor: pageParam ?? undefined })) as Page<ItemOf<R>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    // A list stays in place while a search is typed, and for no other change.
    placeholderData: (shown, query) =>
      query && apartFromSearch(query.queryKey) === apartFromSearch(queryKey) ? shown : undefined,
  });
}

/** One record by id, starting from its row in a cached list, so that it opens at once and offline too. */
export function useListedRecord<R extends Route>(
  route: R,
  list: Route,
  id: string,
): UseQueryResult<Output<R>> {
  const client = useQueryClient();
  const findRow = (): unknown =>
    client
      .getQueriesData<InfiniteData<Page<{ id: string }>>>({ queryKey: [list.url, {}, 'pages'] })
      .flatMap(([, cached]) => (cached ? allItems(cached) : []))
      .find((row) => row.id === id);
  return useRead(
    route,
    { id } as object as Input<R>,
    { initialData: findRow, initialDataUpdatedAt: 0 } as ReadOptions,
  );
}
