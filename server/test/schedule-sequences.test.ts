import { shiftDay } from '@bellwether/contract/days';
import type { Route } from '@bellwether/contract/route';
import * as requests from '@bellwether/contract/schedule/request-routes';
import * as routes from '@bellwether/contract/schedule/routes';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { HOUR_MS } from '../src/core/calendar';
import { addMembership } from '../src/features/people';
import { schedule } from '../src/features/schedule';
import { watchCoverage } from '../src/features/schedule/watch-coverage';
import { test } from './support/fixtures';
import { addTemplate, MONDAY, slot } from './support/schedule';

const FAULTS = sql<{ fault: string }>`
  select 'double booking' as fault from shifts a join shifts b
    on a.assignee_id = b.assignee_id and a.id < b.id and a.start < b.end and b.start < a.end
  union select 'a shift during leave' from shifts s
    join time_off_requests t on (t.user_id, t.location_id, t.state) = (s.assignee_id, s.location_id, 'approved')
    where s.end > (select max(at) from audit_log where entity_id = t.id::text)
      and s.start < (t.to + 1)::timestamp at time zone 'America/New_York'
      and s.end > t.from::timestamp at time zone 'America/New_York'
  union select 'a live request for a draft, or for someone else''s shift' from coverage_requests r
    join shifts s on s.id = r.shift_id
    where r.state in ('open', 'claimed') and (s.state = 'draft' or s.assignee_id is distinct from r.requester_id)
  union select 'covered without an approval' from shifts s where state = 'covered' and not exists (
    select from coverage_requests r where (r.shift_id, r.cover_id, r.state) = (s.id, s.assignee_id, 'approved'))`;

const dice = fc.record({
  action: fc.nat(),
  who: fc.nat(),
  which: fc.nat(),
  day: fc.nat(2),
  hour: fc.nat(23),
  length: fc.integer({ min: 1, max: 12 }),
  flag: fc.boolean(),
});
type Dice = typeof dice extends fc.Arbitrary<infer Roll> ? Roll : never;

const pick = <Item>(items: Item[], roll: number) => items[roll % items.length];
const clock = (hour: number) => `${String(hour % 24).padStart(2, '0')}:00`;

test(
  'no sequence of actions double-books anyone or strands a request',
  { timeout: 120_000 },
  async ({ company }) => {
    const { server, admin, harbor, northside } = company;
    const { db } = server;
    const staff = [
      await server.addPerson('front_desk', [harbor, northside]),
      await server.addPerson('front_desk', [harbor, northside]),
      await server.addPerson('front_desk', [harbor, northside]),
    ];
    const people = [...staff, admin];
    const template = await addTemplate(company, [
      slot(1, '22:00', '04:00', staff[0]),
      slot(2, '02:00', '08:00', staff[0]),
      slot(2, '09:00', '17:00', staff[1]),
      slot(3, '09:00', '17:00'),
    ]);
    const succeeded = new Set<Route>();

    /** Every write that these dice could make, as who sends what. Many will rightly be refused. */
    async function movesFor({ who, which, day: offset, hour, length, flag }: Dice) {
      const person = pick(people, who);
      const owner = (id?: string | null) => people.find((each) => each.id === id) ?? person;
      const shifts = await db
        .selectFrom('shifts')
        .selectAll()
        .orderBy('start')
        .orderBy(sql`ctid`)
        .execute();
      const covers = await db.selectFrom('coverageRequests').selectAll().orderBy('createdAt').execute();
      // Usually a record in the state that the move needs, and now and then any.
      const likely = <Row extends { state: string }>(rows: Row[], state: Row['state']) =>
        pick(
          rows.filter((row) => row.state === state || hour < 6),
          which,
        );
      const [shift, unclaimed, cover] = [
        pick(shifts, which),
        likely(covers, 'open'),
        likely(covers, 'claimed'),
      ];
      const leave = pick(
        await db
          .selectFrom('timeOffRequests')
          .selectAll()
          .orderBy(sql`ctid`)
          .execute(),
        which,
      );
      const day = shiftDay(MONDAY, offset);
      const locationId = pick([harbor, northside], which).id;
      const week = { locationId, weekStart: MONDAY };
      const terms = { day, startTime: clock(hour), endTime: clock(hour + length), role: 'Front desk' };
      const ask = [
        owner(shift?.assigneeId),
        requests.requestCoverage,
        { shiftId: shift?.id, isSickCall: flag },
      ];
      const claim = [person, requests.claimCoverage, { id: unclaimed?.id }];
      const assign = [
        admin,
        routes.createShift,
        { ...terms, locationId, assigneeId: person.id, publish: true },
      ];
      const withdraw = [owner(cover?.coverId), requests.withdrawClaim, { id: cover?.id }];
      // The steps that others depend on come up more often.
      return [
        ...Array(4).fill([assign, ask, claim]).flat(),
        withdraw,
        withdraw,
        [admin, routes.createShift, { ...terms, locationId, publish: flag }],
        [admin, routes.updateShift, { id: shift?.id, ...terms }],
        [admin, routes.updateShift, { id: shift?.id, assigneeId: flag ? person.id : null }],
        [admin, routes.deleteShift, { id: shift?.id }],
        [admin, routes.generateWeek, { id: template.id, weekStart: MONDAY }],
        [admin, routes.copyLastWeek, { locationId, weekStart: shiftDay(MONDAY, 7) }],
        [admin, routes.publishWeek, week],
        [admin, routes.discardDrafts, week],
        [person, routes.pickUpShift, { id: likely(shifts, 'open')?.id }],
        [owner(unclaimed?.requesterId), requests.cancelCoverage, { id: unclaimed?.id }],
        [admin, requests.approveCoverage, { id: cover?.id }],
        [admin, requests.denyCoverage, { id: cover?.id }],
        [admin, requests.assignCover, { id: cover?.id, coverId: person.id }],
        [person, requests.requestTimeOff, { locationId, from: day, to: day, everywhere: flag }],
        [admin, requests.approveTimeOff, { id: leave?.id }],
        [admin, requests.denyTimeOff, { id: leave?.id }],
        [owner(leave?.userId), requests.cancelTimeOff, { id: leave?.id }],
      ] as [typeof admin, Route, object][];
    }

    function leaveAndRejoin(userId: string) {
      return server.write(async (work) => {
        await work.db
          .deleteFrom('memberships')
          .where('userId', '=', userId)
          .where('locationId', '=', harbor.id)
          .execute();
        await schedule.onLeft!(work, { userId, locationId: harbor.id });
        await addMembership(work, { userId, locationId: harbor.id }, 'front_desk', admin.id);
      });
    }

    async function play(roll: Dice) {
      if (roll.action % 37 === 0) await leaveAndRejoin(pick(staff, roll.who).id);
      if (roll.action % 23 === 0) {
        server.clock.advance(roll.length * HOUR_MS);
        await server.runJob(watchCoverage);
      }
      const [sender, route, input] = pick(await movesFor(roll), roll.action);
      const { status } = await sender.request(route, input);
      expect(status, route.url).toBeLessThan(500);
      if (status === 200) succeeded.add(route);
      expect((await FAULTS.execute(db)).rows, route.url).toEqual([]);
    }

    await fc.assert(
      fc.asyncProperty(fc.array(fc.noBias(dice), { minLength: 90, maxLength: 90 }), async (rolls) => {
        await sql`truncate shifts, time_off_requests cascade`.execute(db);
        server.clock.set('2027-01-25T00:30:00Z');
        for (const roll of rolls) await play(roll);
      }),
      { seed: 5, numRuns: 8, endOnFailure: true },
    );
    const moves = await movesFor(fc.sample(dice, { seed: 5 })[0]);
    expect(
      moves.filter(([, route]) => !succeeded.has(route)).map(([, route]) => route.url),
      'never succeeded',
    ).toEqual([]);
  },
);
