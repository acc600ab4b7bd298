import { isSameJob } from '@bellwether/contract/schedule/rules';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Scope } from '../../core/runtime';
import type { StoredLocation } from '../locations';
import { loadDayShifts } from '../schedule';
import { loadCallSettings } from './call-settings';
import { dealCalls, type DueCall, type Worker } from './deal-calls';
import { inCallOrder, selectCalls } from './select-calls';

export interface Deal {
  shifts: Shift[];
  due: DueCall[];
  contacted: Set<string>;
  /** Who holds each member's call, made or not. */
  holders: Map<string, string>;
}

/** The id of the shift that holds each member's call. */
type Stored = Record<string, string>;

interface Standing {
  due: DueCall[];
  contactedIds: string[];
  /** Those who may see members and log contacts there. */
  allowedIds: string[];
  /** Today's last deal. */
  stored: Stored;
}

/** One statement, so that a contact logged meanwhile is seen by all of it or by none. */
function loadStanding(scope: Scope, location: StoredLocation): Promise<Standing> {
  const { id, today } = location;
  const due = selectCalls(scope, location)
    .select(sql`json_build_object('memberId', member_id, 'promisedBy', promised_by)`.as('call'))
    .orderBy(inCallOrder);
  return scope.db
    .selectNoFrom([
      sql<DueCall[]>`to_json(array${due})`.as('due'),
      sql<string[]>`array(
        select member_id from contact_logs where location_id = ${id} and contacted_on = ${today} and voided_at is null
      )`.as('contactedIds'),
      sql<string[]>`array(
        select user_id from grants
        where location_id is null or (location_id = ${id} and permissions @> '{members.view, contacts.log}')
      )`.as('allowedIds'),
      sql<Stored>`coalesce(
        (select holders from call_deals where location_id = ${id} and day = ${today}), '{}'
      )`.as('stored'),
    ])
    .executeTakeFirstOrThrow();
}

interface WorkerOnShift extends Worker {
  /** Their shifts that carry calls: those in a calling job, or else any. */
  shifts: Shift[];
}

function workersOf(shifts: Shift[], allowedIds: string[], callingJobs: string[]): WorkerOnShift[] {
  const ids = new Set(shifts.flatMap(({ assigneeId }) => allowedIds.filter((id) => id === assigneeId)));
  return [...ids].map((id) => {
    const own = shifts.filter(({ assigneeId }) => assigneeId === id);
    const calling = own.filter(({ role }) => callingJobs.some((job) => isSameJob(job, role)));
    return {
      id,
      shifts: calling.length > 0 ? calling : own,
      callingHours: calling.reduce((sum, { hours }) => sum + hours, 0),
    };
  });
}

/** Calls are stored by shift and not by person, so that a covered shift takes its calls along. */
function toStored(workers: WorkerOnShift[], holders: Deal['holders']): Stored {
  return Object.fromEntries(
    workers.flatMap(({ id, shifts }) => {
      const memberIds = [...holders.keys()].filter((memberId) => holders.get(memberId) === id).sort();
      return shifts.flatMap((shift, turn) =>
        memberIds
          .filter((_memberId, nth) => nth % shifts.length === turn)
          .map((memberId) => [memberId, shift.id]),
      );
    }),
  );
}

/** Resolves to false if someone else's deal has replaced `before` meanwhile. */
async function saveDeal(
  { db }: Scope,
  { id, today }: StoredLocation,
  before: Stored,
  after: Stored,
): Promise<boolean> {
  const { rows } = await sql`
    insert into call_deals as deal values (${id}, ${today}, ${JSON.stringify(after)})
    on conflict (location_id) do update set (day, holders) = (excluded.day, excluded.holders)
      where deal.day <> excluded.day or deal.holders = ${JSON.stringify(before)}
    returning day
  `.execute(db);
  return rows.length > 0;
}

/** Today's deal as things stand. It is made on reading, so nothing that bears on it has to know of it. */
export async function settleDeal(scope: Scope, location: StoredLocation): Promise<Deal> {
  const [{ due, contactedIds, allowedIds, stored }, shifts, { callingJobs, callsEach }] = await Promise.all([
    loadStanding(scope, location),
    loadDayShifts(scope, location.id, location.today),
    loadCallSettings(scope, location.id),
  ]);
  const workers = workersOf(shifts, allowedIds, callingJobs);
  const contacted = new Set(contactedIds);
  const assigneeOf = new Map(shifts.map(({ id, assigneeId }) => [id, assigneeId]));
  const held = new Map(
    Object.entries(stored).map(([memberId, shiftId]) => [memberId, assigneeOf.get(shiftId)]),
  );
  const holders = dealCalls({ due, workers, callsEach, held, contacted });

  const toStore = toStored(workers, holders);
  const stands = isDeepStrictEqual(toStore, stored) || (await saveDeal(scope, location, stored, toStore));
  return stands ? { shifts, due, contacted, holders } : settleDeal(scope, location);
}
