import { shiftDay } from '@bellwether/contract/days';
import { LAPSE_DAYS } from '@bellwether/contract/members/rules';
import { ContactMethod, type ContactOutcome } from '@bellwether/contract/members/schemas';
import { instantAt } from '@bellwether/server/core/calendar';
import type { Writing } from '@bellwether/server/core/runtime';
import { noteNewMembers, settleMembers } from '@bellwether/server/features/members/index';
import { logContact } from '@bellwether/server/features/members/log-contact';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { actingAs } from './acting-as';
import { between, chance, oneOf } from './chance';
import type { SampleCompany, SampleStudio } from './sample-company';
import {
  HISTORY_DAYS,
  sampleMembers,
  sampleSales,
  stateOf,
  type MemberState,
  type SampleMember,
} from './sample-members';

type Roster = (SampleMember & { id: string; stored?: MemberState })[];

const CALLS: [ContactOutcome, string][] = [
  ['no_answer', ''],
  ['no_answer', ''],
  ['left_message', 'Mentioned the new evening classes.'],
  ['left_message', ''],
  ['interested', 'Travelling for work. Likes the 6:30 class.'],
  ['interested', 'Sore knee, wants something gentler.'],
  ['declined', 'Too busy for now.'],
];

/** Weekly through the year, then daily for the last fortnight. */
const SYNCS_AGO = Array.from({ length: HISTORY_DAYS + 1 }, (_unused, index) => HISTORY_DAYS - index).filter(
  (ago) => ago % 7 === 0 || ago < 14,
);

async function replaySync(
  work: Writing,
  { id: locationId, today }: SampleStudio,
  roster: Roster,
  ago: number,
): Promise<void> {
  const seenSince = shiftDay(today, -ago - LAPSE_DAYS);
  const rows = roster.flatMap((member) => {
    if (member.joinedAgo < ago) return [];
    const { stored, visitsAgo: _visits, ...facts } = member;
    const state = stateOf(member, today, ago);
    // A regular's visits change nothing until the last sync, and storing each would take most of the time.
    if (ago > 0 && stored?.standing === state.standing && (stored.lastVisit ?? '') >= seenSince) return [];
    member.stored = state;
    return { ...facts, ...state };
  });
  await sql`
    insert into members (id, external_id, name, email, phone, plan, dues, standing, frozen_until, last_visit,
      joined_on, location_id, updated_at)
    select id, "externalId", name, email, phone, plan, dues, standing, "frozenUntil", "lastVisit",
      ${today}::date - "joinedAgo", ${locationId}, ${work.now}
    from json_to_recordset(${JSON.stringify(rows)}) as member(id uuid, "externalId" text, name text, email text,
      phone text, plan text, dues numeric, standing member_status, "frozenUntil" date, "lastVisit" date, "joinedAgo" int)
    on conflict (id) do update
    set (standing, frozen_until, last_visit) = (excluded.standing, excluded.frozen_until, excluded.last_visit)
    where (members.standing, members.last_visit) is distinct from (excluded.standing, excluded.last_visit)
  `.execute(work.db);
  await noteNewMembers(work, rows.length);
  await settleMembers(work, { id: locationId, today: shiftDay(today, -ago) });
}

async function replayCalls(work: Writing, studio: SampleStudio, roster: Roster, ago: number): Promise<void> {
  const day = shiftDay(studio.today, -ago);
  const due = await work.db
    .selectFrom('members')
    .select('id')
    .where('locationId', '=', studio.id)
    .where('dueOrder', '<=', day)
    .execute();
  const dueIds = new Set(due.map(({ id }) => id));

  for (const { id, externalId, visitsAgo, freeze } of roster) {
    if (!dueIds.has(id)) continue;
    const comesBackSoon = visitsAgo.some((visit) => visit < ago && visit > ago - 12);
    // Every seventh is overlooked, which includes one of Harbor Yoga's three.
    if (!comesBackSoon && Number(externalId) % 7 === 0) continue;
    // Most lost sheep who come back do so after a call.
    const odds = comesBackSoon && !freeze ? 0.6 : ago < 14 ? 0.14 : 0.35;
    if (chance(externalId, day, 'called') > odds) continue;
    const [outcome, note] = comesBackSoon
      ? (['rebooked', 'Booked Saturday at 9:00.'] as const)
      : oneOf(CALLS, externalId, day);
    const caller = await actingAs(
      work,
      oneOf(studio.staffIds, externalId, day, 'by'),
      instantAt(day, `${between(10, 18, id)}:${between(10, 59, id)}`, studio.timezone),
    );
    const method =
      outcome === 'no_answer' ? 'call' : oneOf(ContactMethod.options.slice(0, 2), externalId, day, 'how');
    await logContact(caller, { clientId: randomUUID(), memberId: id, method, outcome, note });
  }
}

async function addVisits(
  { db }: Writing,
  { today }: SampleStudio,
  roster: Roster,
  days: number,
): Promise<void> {
  await sql`
    insert into visits (member_id, visited_on)
    select id, ${today}::date - ago
    from json_to_recordset(${JSON.stringify(roster)}) as member(id uuid, "visitsAgo" int[]), unnest("visitsAgo") as ago
    where ago <= ${days}
  `.execute(db);
}

async function addSales({ db }: Writing, studio: SampleStudio): Promise<void> {
  const days = Array.from({ length: HISTORY_DAYS + 1 }, (_unused, ago) => {
    const date = shiftDay(studio.today, -ago);
    const amounts = sampleSales(studio.key, date);
    return {
      locationId: studio.id,
      date,
      salesCount: amounts.length,
      salesAmount: amounts.reduce((sum, amount) => sum + amount),
    };
  });
  await db.insertInto('dailyMetrics').values(days).execute();
}

/** Lives through the days at each studio with the product's own rules, so that every figure agrees with its list. */
export async function seedMembers(work: Writing, { studios, daysLived }: SampleCompany): Promise<void> {
  const daysOfVisits = daysLived + 30;
  for (const studio of Object.values(studios)) {
    const roster = sampleMembers(studio.key).map((member) => ({ ...member, id: randomUUID() }));
    await work.db
      .updateTable('locations')
      .set({
        lastSyncedAt: work.now,
        syncWay: 'pull',
        visitsFrom: shiftDay(studio.today, -daysOfVisits),
      })
      .where('id', '=', studio.id)
      .execute();
    await addSales(work, studio);
    for (const ago of SYNCS_AGO.filter((each) => each <= daysLived)) {
      await replaySync(work, studio, roster, ago);
      if (ago > 0) await replayCalls(work, studio, roster, ago);
    }
    await addVisits(work, studio, roster, daysOfVisits);
  }
}
