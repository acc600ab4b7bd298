import { getMe } from '@bellwether/contract/auth/routes';
import type { Me, MeToday } from '@bellwether/contract/auth/schemas';
import { can } from '@bellwether/contract/permissions';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { CODE_KEY } from '@/src/api/code';
import { refreshQueries } from '@/src/api/refresh-queries';
import { deviceLanguage, i18n } from '@/src/i18n';
import { cacheEntryFor } from './use-read';
import { useServices } from './use-services';

function hasLostAccess(before: Me, now: Me): boolean {
  if (before.isAdmin) return !now.isAdmin;
  return before.grants.some(({ locationId, permissions }) =>
    permissions.some((permission) => !can(now, permission, locationId)),
  );
}

function isNewDay(before: Me, now: Me): boolean {
  const lastSeen = new Map(before.locations.map(({ id, today }) => [id, today]));
  return now.locations.some(({ id, today }) => (lastSeen.get(id) ?? today) !== today);
}

/** The signed-in person, and what follows from a change in them: their language, lost access, a new day. */
export function useLiveMe(): UseQueryResult<Me> {
  const { api } = useServices();
  const client = useQueryClient();
  const query = useQuery({
    ...cacheEntryFor(getMe, {}),
    queryFn: () => api.call(getMe, {}),
    refetchInterval: ({ state }) => (state.data && !state.error ? state.data.nextDayInMs + 500 : 30_000),
    // The countdown differs in every answer, and would draw every screen again.
    select: withoutCountdown,
  });
  const me = query.data;
  const previous = useRef(me);

  useEffect(() => {
    const before = previous.current;
    previous.current = me;
    if (!before || !me) return;
    if (hasLostAccess(before, me))
      void client.resetQueries({
        predicate: ({ queryKey }) => queryKey[0] !== getMe.url && queryKey[0] !== CODE_KEY,
      });
    else if (isNewDay(before, me)) void refreshQueries(client);
  }, [client, me]);

  const language = me?.language ?? deviceLanguage;
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  return query;
}

function withoutCountdown({ nextDayInMs: _countdown, ...me }: MeToday): Me {
  return me;
}
