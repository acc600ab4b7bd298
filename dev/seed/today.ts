import { shiftDay } from '@bellwether/contract/days';
import type { ContactOutcome } from '@bellwether/contract/members/schemas';
import { STANDARD_JOBS } from '@bellwether/contract/schedule/rules';
import { instantAt } from '@bellwether/server/core/calendar';
import type { Writing } from '@bellwether/server/core/runtime';
import { logContact } from '@bellwether/server/features/members/log-contact';
import { listMembers } from '@bellwether/server/features/members/queries';
import { loadDayShifts } from '@bellwether/server/features/schedule/index';
import { createShift } from '@bellwether/server/features/schedule/save-shift';
import { loadCallSettings, saveCallSettings } from '@bellwether/server/features/today/call-settings';
import { randomUUID } from 'node:crypto';
import { actingAs } from './acting-as';
import type { PersonKey } from './logins';
import type { SampleCompany } from './sample-company';

const CALLS_TO_SLIPPING: [PersonKey, ContactOutcome, string][] = [
  ['desk', 'interested', 'New job, waiting for her rota. Call back after 10.'],
  ['colleague', 'interested', 'Getting over a cold. Asked about restorative classes.'],
  ['desk', 'left_message', ''],
  ['colleague', 'no_answer', ''],
];

/** Calls of three days ago, whose follow-ups are due now. */
async function callSlipping(work: Writing, { studios: { harbor }, people }: SampleCompany): Promise<void> {
  const manager = await actingAs(work, people.manager);
  const { items } = await listMembers(manager, { locationId: harbor.id, status: 'slipping', limit: 50 });
  for (const [who, outcome, note] of CALLS_TO_SLIPPING) {
    const memberId = items.shift()?.id;
    const caller = await actingAs(
      work,
      people[who],
      instantAt(shiftDay(harbor.today, -3), '11:40', harbor.timezone),
    );
    if (memberId)
      await logContact(caller, {
        clientId: randomUUID(),
        memberId,
        method: 'call',
        outcome,
        note,
        followUpOn: harbor.today,
      });
  }
}

/** Gives the front-desk login a day at Harbor, whichever weekday it is, and Northside a pool. */
export async function seedToday(work: Writing, company: SampleCompany): Promise<void> {
  const {
    studios: { harbor, northside },
    people,
  } = company;
  const manager = await actingAs(work, people.manager);
  await callSlipping(work, company);
  await saveCallSettings(manager, { ...(await loadCallSettings(work, northside.id)), callsEach: 12 });

  const shifts = await loadDayShifts(work, harbor.id, harbor.today);
  if (shifts.some(({ assigneeId }) => assigneeId === people.desk)) return;
  await createShift(manager, {
    locationId: harbor.id,
    day: harbor.today,
    startTime: '06:00',
    endTime: '10:00',
    role: STANDARD_JOBS.front_desk,
    assigneeId: people.desk,
    publish: true,
  });
}
