import { shiftDay } from '@bellwether/contract/days';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/schedule/routes';
import { barsAssigning, daysOfWeek, toSlot, weekdayOf } from '@bellwether/contract/schedule/rules';
import type { Generated, Slot, SlotNote, WeekAtLocation } from '@bellwether/contract/schedule/schemas';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/expressions';
import type { Work } from '../../core/runtime';
import type { StoredLocation } from '../locations';
import { lockPeople, lockSchedule, lockTemplateFor } from './access';
import { obstaclesTo } from './eligibility';
import { selectWeek } from './queries';
import { loadRoster, toBooking, type Roster } from './roster';
import { hasNoLength, timerFor } from './shift-times';
import { addShifts, type ShiftToAdd } from './write-shifts';

type Verdict = Pick<SlotNote, 'outcome' | 'reason'>;

/** A draft for each slot, in order of time. Its origin is the slot's terms, numbered among slots that are alike. */
function layOut(slots: Slot[], weekStart: string, timeZone: string): ShiftToAdd[] {
  const withTimes = timerFor(timeZone);
  const seen = new Map<string, number>();
  return daysOfWeek(weekStart).flatMap((day) => {
    const weekday = weekdayOf(day);
    return slots
      .filter((slot) => slot.weekday === weekday)
      .sort((first, second) => first.start.localeCompare(second.start))
      .map(({ start, end, role, assigneeId }): ShiftToAdd => {
        const terms = [day, start, end, role, assigneeId].join(' ');
        seen.set(terms, (seen.get(terms) ?? 0) + 1);
        return {
          ...withTimes({ day, startTime: start, endTime: end, role, assigneeId }),
          state: 'draft',
          origin: `${terms} ${seen.get(terms)}`,
        };
      });
  });
}

function judge(roster: Roster, draft: ShiftToAdd): Verdict | undefined {
  if (hasNoLength(draft)) return { outcome: 'skipped', reason: 'clocks_change' };
  const [reason] = draft.assigneeId ? obstaclesTo(roster, draft.assigneeId, draft) : [];
  if (!reason) return undefined;
  if (reason === 'busy') return { outcome: 'skipped', reason };
  return { outcome: barsAssigning(reason) ? 'unassigned' : 'warned', reason };
}

async function fillWeek(
  work: Work,
  location: StoredLocation,
  weekStart: string,
  slots: Slot[],
): Promise<Generated> {
  const planned = layOut(slots, weekStart, location.timezone);
  const userIds = [...new Set(slots.flatMap(({ assigneeId }) => assigneeId ?? []))];
  await lockPeople(work, userIds);
  const roster = await loadRoster(work, location, planned, userIds);
  const present = await selectWeek(work, weekStart)
    .where('locationId', '=', location.id)
    .clearSelect()
    .select('origin')
    .execute();
  const filled = new Set<unknown>(present.map(({ origin }) => origin));
  // Not from the roster, which lacks those who have left.
  const users = await work.db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', '=', anyOf(userIds))
    .execute();
  const names = new Map<unknown, string>(users.map(({ id, name }) => [id, name]));

  const drafts: ShiftToAdd[] = [];
  const notes: SlotNote[] = [];
  for (const draft of planned) {
    const verdict: Verdict | undefined = filled.has(draft.origin)
      ? { outcome: 'skipped', reason: 'already_there' }
      : judge(roster, draft);
    if (verdict) notes.push({ ...draft, ...verdict, assigneeName: names.get(draft.assigneeId) ?? null });
    if (verdict?.outcome === 'skipped') continue;
    const assigneeId = verdict?.outcome === 'unassigned' ? null : draft.assigneeId;
    drafts.push({ ...draft, assigneeId });
    if (assigneeId) roster.people.get(assigneeId)?.bookings.push(toBooking(draft));
  }
  return { created: await addShifts(work, location.id, drafts), notes };
}

export async function generateWeek(
  work: Work,
  { id: templateId, weekStart }: Parsed<typeof routes.generateWeek>,
): Promise<Generated> {
  const { location, template } = await lockTemplateFor(work, templateId);
  return fillWeek(work, location, weekStart, template.slots);
}

export async function copyLastWeek(
  work: Work,
  { locationId, weekStart }: WeekAtLocation,
): Promise<Generated> {
  const location = await lockSchedule(work, locationId);
  // Cover is for one week, so a covered shift goes back to whoever first asked for it.
  const usualAssignee = sql<string | null>`coalesce((
    select requester_id from coverage_requests request
    where shift_id = shifts.id and request.state = 'approved' and shifts.state = 'covered'
    order by created_at limit 1), assignee_id)`;
  const shifts = await selectWeek(work, shiftDay(weekStart, -7))
    .where('locationId', '=', locationId)
    .clearSelect()
    .select(['day', 'startTime', 'endTime', 'role', usualAssignee.as('assigneeId')])
    .execute();
  return fillWeek(work, location, weekStart, shifts.map(toSlot));
}
