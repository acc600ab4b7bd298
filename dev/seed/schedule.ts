import { shiftDay, weekStartOf } from '@bellwether/contract/days';
import { STANDARD_JOBS } from '@bellwether/contract/schedule/rules';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import type { Writing } from '@bellwether/server/core/runtime';
import { assignCover, claimCoverage } from '@bellwether/server/features/schedule/answer-coverage';
import { saveAvailability } from '@bellwether/server/features/schedule/availability';
import { generateWeek } from '@bellwether/server/features/schedule/generate-week';
import { publishWeek } from '@bellwether/server/features/schedule/publish-week';
import { loadShiftsAhead } from '@bellwether/server/features/schedule/queries';
import { requestCoverage } from '@bellwether/server/features/schedule/request-coverage';
import { createTemplate } from '@bellwether/server/features/schedule/templates';
import { decideTimeOff, requestTimeOff } from '@bellwether/server/features/schedule/time-off';
import { actingAs } from './acting-as';
import type { PersonKey, StudioKey } from './logins';
import type { SampleCompany, SampleStudio } from './sample-company';

type Pattern = [
  who: PersonKey | null,
  weekdays: number[],
  start: string,
  end: string,
  job?: keyof typeof STANDARD_JOBS,
];

const MANAGERS: Record<StudioKey, PersonKey> = {
  harbor: 'manager',
  northside: 'manager',
  eastgate: 'kim',
  lakeview: 'kim',
};

const PATTERNS: Record<StudioKey, Pattern[]> = {
  harbor: [
    ['desk', [1, 2, 4, 5, 0], '06:00', '12:00'],
    ['colleague', [1, 3, 4, 5, 6], '12:00', '18:00'],
    ['manager', [1, 2, 3, 4], '09:00', '17:30', 'manager'],
    ['ari', [2, 3, 4], '18:00', '21:00', 'instructor'],
    ['ari', [2, 0], '12:00', '17:00'],
    [null, [6], '08:00', '12:00'],
  ],
  northside: [
    ['noa', [1, 2, 3, 4, 5], '06:30', '13:00'],
    ['remy', [1, 2, 4, 6, 0], '13:00', '19:00'],
    ['desk', [3], '13:00', '19:00'],
    ['manager', [5], '09:00', '16:00', 'manager'],
    [null, [5], '13:00', '19:00'],
  ],
  eastgate: [
    ['tess', [1, 2, 3, 4, 5, 6], '08:00', '14:00'],
    ['kim', [1, 2], '09:00', '17:00', 'manager'],
  ],
  lakeview: [
    ['omar', [2, 3, 4, 5, 6, 0], '05:30', '11:30'],
    ['kim', [4, 5], '09:00', '17:00', 'manager'],
  ],
};

/** Last week, this one and the next are published, and the one after is left to try generating. */
async function seedWeeks(work: Writing, { people }: SampleCompany, studio: SampleStudio): Promise<void> {
  const manager = await actingAs(work, people[MANAGERS[studio.key]]);
  const template = await createTemplate(manager, {
    locationId: studio.id,
    name: 'Usual week',
    slots: PATTERNS[studio.key].flatMap(([who, weekdays, start, end, job = 'front_desk']) =>
      weekdays.map((weekday) => ({
        weekday,
        start,
        end,
        role: STANDARD_JOBS[job],
        assigneeId: who && people[who],
      })),
    ),
  });
  for (const weeks of [-1, 0, 1]) {
    const weekStart = shiftDay(weekStartOf(studio.today, studio.firstWeekday), 7 * weeks);
    await generateWeek(manager, { id: template.id, weekStart });
    await publishWeek(manager, { locationId: studio.id, weekStart });
  }
}

async function seedRequests(work: Writing, { studios: { harbor }, people }: SampleCompany): Promise<void> {
  const [dee, sam, jo, ari] = await Promise.all([
    actingAs(work, people.manager),
    actingAs(work, people.desk),
    actingAs(work, people.colleague),
    actingAs(work, people.ari),
  ]);
  await saveAvailability(jo, { unavailable: [{ weekday: 2, start: '00:00', end: '00:00' }] });
  await saveAvailability(sam, {
    unavailable: [1, 4].map((weekday) => ({ weekday, start: '18:00', end: '21:00' })),
  });

  // Ari is free whenever Jo works, whichever weekday today is.
  const [covered, open, claimed] = (await loadShiftsAhead(work, [people.colleague])).filter(
    ({ day }) => day > harbor.today,
  );
  const ask = (shift: Shift): Promise<{ id: string }> =>
    requestCoverage(jo, { shiftId: shift.id, isSickCall: false });
  if (covered) await assignCover(dee, { id: (await ask(covered)).id, coverId: people.ari });
  if (claimed) await claimCoverage(ari, await ask(claimed));
  if (open) await ask(open);

  const days = (
    from: number,
    to: number,
  ): { locationId: string; from: string; to: string; everywhere: boolean } => ({
    locationId: harbor.id,
    from: shiftDay(harbor.today, from),
    to: shiftDay(harbor.today, to),
    everywhere: true,
  });
  const { id } = await requestTimeOff(sam, { ...days(2, 3), reason: 'Moving apartments' });
  await decideTimeOff(dee, id, 'approved');
  await requestTimeOff(ari, { ...days(7, 8), reason: 'Teacher training' });
}

export async function seedSchedule(work: Writing, company: SampleCompany): Promise<void> {
  for (const studio of Object.values(company.studios)) await seedWeeks(work, company, studio);
  // Three weeks' publishing at once would crowd every inbox.
  await work.db.deleteFrom('notifications').where('category', '=', 'shifts').execute();
  await seedRequests(work, company);
}
