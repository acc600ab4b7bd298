import { getToday, listPool } from '@bellwether/contract/today/routes';
import type { Call, Today } from '@bellwether/contract/today/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCan } from './use-me';
import { useOutbox } from './use-outbox';
import { usePages, useRead, type Pages } from './use-read';

export type CallList = 'mine' | 'pool';

export interface Day {
  query: UseQueryResult<Today>;
  poolPages: Pages<Call>;
  /** What is left to make. A log that is still on its way has cleared its call already. */
  calls: Record<CallList, Call[]>;
}

const POOL_PAGE_SIZE = 20;

export function useDay(locationId: string | undefined): Day {
  const seesPool = useCan('members.view') && locationId !== undefined;
  const query = useRead(getToday, { locationId });
  const poolPages = usePages(
    listPool,
    { locationId: locationId ?? '', limit: POOL_PAGE_SIZE },
    { enabled: seesPool },
  );
  const { entries } = useOutbox('contact_log');
  const isLeft = ({ memberId }: Call): boolean =>
    !entries.some(({ payload, refusal }) => payload.memberId === memberId && !refusal);
  return {
    query,
    poolPages,
    calls: { mine: query.data?.calls.filter(isLeft) ?? [], pool: poolPages.data?.filter(isLeft) ?? [] },
  };
}
