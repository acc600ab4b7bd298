import * as requests from '@bellwether/contract/schedule/request-routes';
import * as routes from '@bellwether/contract/schedule/routes';
import type { Company } from '../support/company';
import { routeCase } from '../support/route-case';
import {
  addShift,
  addTemplate,
  askForDayOff,
  claimedRequest,
  membershipOf,
  MONDAY,
  nextWeek,
  openRequest,
} from '../support/schedule';

const idOf = (make: (company: Company) => Promise<{ id: string }>) => async (company: Company) => ({
  id: (await make(company)).id,
});
const atHarbor = ({ harbor }: Company) => ({ locationId: harbor.id });
const onMonday = (company: Company) => ({ ...atHarbor(company), from: MONDAY, to: MONDAY });
const shiftTerms = (company: Company) => ({
  ...atHarbor(company),
  day: MONDAY,
  startTime: '09:00',
  endTime: '17:00',
  role: 'Front desk',
});
const nextWeekAfterDraftOn = (day: string) => async (company: Company) => {
  await addShift(company, { day, publish: false });
  return nextWeek(company);
};
const own = { isCallersOwn: true };

export default [
  routeCase(routes.getWeek, nextWeek),
  routeCase(routes.listShifts, onMonday),
  routeCase(routes.listCandidates, shiftTerms),
  routeCase(routes.createShift, shiftTerms),
  routeCase(routes.updateShift, async (company) => ({ id: (await addShift(company)).id, endTime: '18:00' })),
  routeCase(routes.deleteShift, idOf(addShift)),
  routeCase(routes.pickUpShift, idOf(addShift)),
  routeCase(routes.publishWeek, nextWeekAfterDraftOn(MONDAY)),
  routeCase(routes.discardDrafts, nextWeekAfterDraftOn(MONDAY)),
  routeCase(routes.copyLastWeek, nextWeekAfterDraftOn('2027-01-22')),
  routeCase(routes.exportHours, onMonday),
  routeCase(routes.listTemplates, atHarbor),
  routeCase(routes.createTemplate, (company) => ({ ...atHarbor(company), name: 'Summer', slots: [] })),
  routeCase(routes.updateTemplate, async (company) => ({
    id: (await addTemplate(company)).id,
    name: 'Winter',
  })),
  routeCase(routes.deleteTemplate, idOf(addTemplate)),
  routeCase(routes.generateWeek, async (company) => ({
    id: (await addTemplate(company)).id,
    weekStart: MONDAY,
  })),
  routeCase(routes.getTeam, atHarbor),
  routeCase(routes.saveScheduleSettings, (company) => ({ ...atHarbor(company), overtimeHours: 38 })),
  routeCase(routes.saveJobs, async (company) => ({
    ...(await membershipOf(company, company.desk)),
    jobs: ['Instructor'],
  })),
  routeCase(routes.getAvailability, () => ({}), own),
  routeCase(routes.saveAvailability, () => ({ unavailable: [] }), own),
  routeCase(routes.getCalendarFeed, () => ({}), own),
  routeCase(routes.createCalendarFeed, () => ({}), own),
  routeCase(
    routes.revokeCalendarFeed,
    ({ desk }) => desk.call(routes.createCalendarFeed).then(() => ({})),
    own,
  ),

  routeCase(requests.countWaitingRequests, atHarbor),
  routeCase(requests.listCoverage, atHarbor),
  routeCase(requests.requestCoverage, async (company) => ({
    shiftId: (await addShift(company, { assigneeId: company.desk.id })).id,
  })),
  routeCase(requests.claimCoverage, idOf(openRequest), { by: 'colleague' }),
  routeCase(requests.withdrawClaim, idOf(claimedRequest), { by: 'colleague' }),
  routeCase(requests.cancelCoverage, idOf(openRequest)),
  routeCase(requests.approveCoverage, idOf(claimedRequest)),
  routeCase(requests.denyCoverage, idOf(claimedRequest)),
  routeCase(requests.listCovers, idOf(openRequest)),
  routeCase(requests.assignCover, async (company) => ({
    id: (await openRequest(company)).id,
    coverId: company.colleague.id,
  })),
  routeCase(requests.listTimeOff, atHarbor),
  routeCase(requests.requestTimeOff, onMonday),
  routeCase(requests.approveTimeOff, idOf(askForDayOff)),
  routeCase(requests.denyTimeOff, idOf(askForDayOff)),
  routeCase(requests.cancelTimeOff, idOf(askForDayOff)),
];
