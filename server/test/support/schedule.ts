import type { PushPayload } from '@bellwether/contract/notifications/schemas';
import { claimCoverage, requestCoverage, requestTimeOff } from '@bellwether/contract/schedule/request-routes';
import {
  createShift,
  createTemplate,
  generateWeek,
  getWeek,
  saveJobs,
} from '@bellwether/contract/schedule/routes';
import type { NewShift, Slot } from '@bellwether/contract/schedule/schemas';
import type { Company } from './company';
import type { TestPerson } from './test-server';

/** The Monday after the test clock's Thursday. */
export const MONDAY = '2027-01-25';
export const TUESDAY = '2027-01-26';

export const nextWeek = ({ harbor }: Company) => ({ locationId: harbor.id, weekStart: MONDAY });

/** By default an open shift at Harbor, on Monday from 9 to 5. */
export function addShift({ admin, harbor }: Company, shift: Partial<NewShift> = {}) {
  return admin.call(createShift, {
    locationId: harbor.id,
    day: MONDAY,
    startTime: '09:00',
    endTime: '17:00',
    role: 'Front desk',
    publish: true,
    ...shift,
  });
}

export function slot(weekday: number, start: string, end: string, assignee?: { id: string }): Slot {
  return { weekday, start, end, role: 'Front desk', assigneeId: assignee?.id };
}

export function addTemplate({ manager, harbor }: Company, slots = [slot(1, '09:00', '17:00')]) {
  return manager.call(createTemplate, { locationId: harbor.id, name: 'Usual week', slots });
}

export async function generate(company: Company, slots: Slot[], weekStart = MONDAY) {
  return company.manager.call(generateWeek, { id: (await addTemplate(company, slots)).id, weekStart });
}

export async function shiftsNextWeek(company: Company, viewer = company.manager) {
  return (await viewer.call(getWeek, nextWeek(company))).shifts;
}

/** Sam asks for cover of a Monday shift. */
export async function openRequest(company: Company) {
  const shift = await addShift(company, { assigneeId: company.desk.id });
  return company.desk.call(requestCoverage, { shiftId: shift.id });
}

/** The same, claimed by Jo. */
export async function claimedRequest(company: Company) {
  return company.colleague.call(claimCoverage, { id: (await openRequest(company)).id });
}

export function askForDayOff(company: Company, person = company.desk, day = MONDAY) {
  return person.call(requestTimeOff, {
    locationId: company.harbor.id,
    from: day,
    to: day,
    reason: 'Dentist',
  });
}

export function membershipOf({ server, harbor }: Company, person: TestPerson) {
  return server.db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', person.id)
    .where('locationId', '=', harbor.id)
    .executeTakeFirstOrThrow();
}

export async function limitJobs(company: Company, person: TestPerson, jobs: string[]) {
  await company.manager.call(saveJobs, { ...(await membershipOf(company, person)), jobs });
}

/** Empties everyone's notifications, and returns them by the first name of their reader. */
export async function takeNotifications({ server }: Company) {
  const rows = await server.db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .select(['name', 'payload'])
    .orderBy('notifications.id')
    .execute();
  await server.db.deleteFrom('notifications').execute();
  const byReader: Record<string, PushPayload[]> = {};
  for (const { name, payload } of rows) (byReader[name.split(' ')[0]] ??= []).push(payload as PushPayload);
  return byReader;
}

/** The same, with just their types. */
export async function takeNews(company: Company) {
  return Object.fromEntries(
    Object.entries(await takeNotifications(company)).map(([name, all]) => [
      name,
      all.map(({ type }) => type),
    ]),
  );
}
