import { can } from '@bellwether/contract/permissions';
import type { Page, PageQuery } from '@bellwether/contract/primitives';
import type { Call, DayOfCalls, Today } from '@bellwether/contract/today/schemas';
import { after, DAY_MS, localDay } from '../../core/calendar';
import { anyOf } from '../../core/database/expressions';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';
import { loadApprovals } from '../attention';
import { listUnconfirmedMustReads } from '../chat';
import { loadAskedLocations, loadLocation, type StoredLocation } from '../locations';
import { loadDueTasks } from '../tasks';
import { CALL_ORDER, inCallOrder, selectCalls } from './select-calls';
import { settleDeal, type Deal } from './settle-deal';

const NO_CALLS: DayOfCalls = { calls: [], callers: [], poolSize: 0 };

function handOf({ holders }: Deal, userId: string): string[] {
  return [...holders.keys()].filter((memberId) => holders.get(memberId) === userId);
}

function callersOf(deal: Deal): DayOfCalls['callers'] {
  const people = new Map(deal.shifts.flatMap(({ assignee }) => (assignee ? [[assignee.id, assignee]] : [])));
  return [...people.values()].flatMap((person) => {
    const hand = handOf(deal, person.id);
    const made = hand.filter((memberId) => deal.contacted.has(memberId)).length;
    return hand.length > 0 ? { ...person, dealt: hand.length, made } : [];
  });
}

async function loadShiftsAndCalls(
  reading: Reading,
  location: StoredLocation,
): Promise<DayOfCalls & Pick<Today, 'shifts'>> {
  const { actor } = reading;
  const deal = await settleDeal(reading, location);
  const shifts = can(actor, 'schedule.view', location.id)
    ? deal.shifts.filter(({ assigneeId }) => assigneeId === actor.id)
    : [];
  if (!can(actor, 'members.view', location.id)) return { ...NO_CALLS, shifts };
  return {
    shifts,
    callers: callersOf(deal),
    poolSize: deal.due.filter(({ memberId }) => !deal.holders.has(memberId)).length,
    calls: await selectCalls(reading, location)
      .selectAll()
      .where('id', '=', anyOf(handOf(deal, actor.id)))
      .orderBy(inCallOrder)
      .execute(),
  };
}

async function loadOwnTasks(reading: Reading, here: StoredLocation | undefined): Promise<Today['tasks']> {
  const { actor, now } = reading;
  // No zone is a whole day ahead of UTC.
  const tasks = await loadDueTasks(reading, actor.id, here ?? { today: localDay(after(now, DAY_MS), 'UTC') });
  return tasks.filter(
    ({ locationId, dueDate, today }) =>
      dueDate !== null && dueDate <= today && can(actor, 'tasks.work', locationId ?? undefined),
  );
}

export async function loadToday(reading: Reading, locationId: string | undefined): Promise<Today> {
  const { actor } = reading;
  const locations = await loadAskedLocations(reading, locationId);
  const here = locations.find(({ id }) => id === locationId);
  const [shiftsAndCalls, mustReads, tasks, approvals] = await Promise.all([
    here ? loadShiftsAndCalls(reading, here) : { ...NO_CALLS, shifts: [] },
    can(actor, 'chat.use') ? listUnconfirmedMustReads(reading) : [],
    loadOwnTasks(reading, here),
    loadApprovals(reading, actor, locations),
  ]);
  return { ...shiftsAndCalls, mustReads, tasks, approvals };
}

export async function listPool(
  reading: Reading,
  { locationId, ...paging }: PageQuery & { locationId: string },
): Promise<Page<Call>> {
  const location = await loadLocation(reading, locationId);
  const { holders } = await settleDeal(reading, location);
  const pool = selectCalls(reading, location)
    .selectAll()
    .where((call) => call.not(call('id', '=', anyOf([...holders.keys()]))));
  return fetchPage(pool, paging, CALL_ORDER);
}
