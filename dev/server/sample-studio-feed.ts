import { daysBetween, shiftDay } from '@bellwether/contract/days';
import { SourceKind } from '@bellwether/contract/sources/mapping';
import { localDay } from '@bellwether/server/core/calendar';
import type { Clock } from '@bellwether/server/ports/clock';
import { FeedError, type StudioFeed } from '@bellwether/server/ports/studio-feed';
import { STUDIOS, type StudioKey } from '../seed/logins';
import { HISTORY_DAYS, sampleMembers, sampleSales, stateOf } from '../seed/sample-members';

export const SAMPLE_FEED_ORIGIN = 'https://booking.example.com';

function rowsOf(kind: SourceKind, studio: StudioKey, today: string, daysBack: number): object[] {
  if (kind === 'sales') {
    return Array.from({ length: daysBack + 1 }, (_unused, ago) => shiftDay(today, -ago)).flatMap((day) =>
      sampleSales(studio, day).map((amount) => ({ sale_date: day, amount })),
    );
  }
  return sampleMembers(studio).flatMap((member): object[] => {
    const { externalId, name, email, phone, plan, dues, joinedAgo, visitsAgo } = member;
    const person = { client_id: externalId, name };
    if (kind === 'visits')
      return visitsAgo
        .filter((ago) => ago <= daysBack)
        .map((ago) => ({ ...person, visit_date: shiftDay(today, -ago) }));
    const { standing, frozenUntil, lastVisit } = stateOf(member, today, 0);
    return [
      {
        ...person,
        email,
        phone,
        plan,
        dues,
        status: standing,
        freeze_end_date: frozenUntil,
        last_visit: lastVisit,
        member_since: shiftDay(today, -joinedAgo),
      },
    ];
  });
}

/** The sample chain's booking system, at `/studios/{studioId}/members`, `/visits` and `/sales`. Other hosts go to `others`. */
export function sampleStudioFeed(clock: Clock, others: StudioFeed): StudioFeed {
  return {
    async fetchPage(request) {
      const url = new URL(request.url);
      if (url.origin !== SAMPLE_FEED_ORIGIN) return others.fetchPage(request);

      const [, , studioId, report] = url.pathname.split('/');
      const studio = (Object.keys(STUDIOS) as StudioKey[]).find(
        (key) => STUDIOS[key].sourceStudioId === studioId,
      );
      const kind = SourceKind.safeParse(report).data;
      if (!studio || !kind) throw new FeedError({ cause: 'refused', status: 404 });
      const today = localDay(clock.now(), STUDIOS[studio].timezone);
      const from = url.searchParams.get('from');
      const data = rowsOf(
        kind,
        studio,
        today,
        Math.min(from ? daysBetween(from, today) : Infinity, HISTORY_DAYS),
      );
      return { body: Buffer.from(JSON.stringify({ data })) };
    },
  };
}
