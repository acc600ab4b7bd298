import type { DataChange, Topic } from '@bellwether/contract/topics';
import type { Query, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** What the query reads. One without topics looks after its own freshness. */
      topics?: Topic[];
      locationId?: unknown;
      /** It is never written to the device. */
      isTransient?: boolean;
    };
  }
}

function isAffected({ meta }: Query, changes: DataChange[]): boolean {
  const reads = meta?.topics;
  if (!reads) return false;
  return (
    changes.length === 0 ||
    changes.some(({ topics, locationId }) => {
      const isElsewhere = locationId && meta.locationId && locationId !== meta.locationId;
      return topics.includes('access') || (!isElsewhere && topics.some((topic) => reads.includes(topic)));
    })
  );
}

/** Marks stale what these changes touch, or everything if none is given. Only what is on screen is fetched now. */
export async function refreshQueries(client: QueryClient, ...changes: DataChange[]): Promise<void> {
  const predicate = (query: Query): boolean => isAffected(query, changes);
  // An answer already on its way may be older than the change, so it can't stand in for a new one.
  const underWay = client.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  await Promise.all([
    client.invalidateQueries({ predicate, fetchStatus: 'idle' }),
    ...underWay.map(async ({ promise, queryKey }) => {
      await Promise.allSettled([promise]);
      await client.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    }),
  ]);
}
