import * as requests from '@bellwether/contract/schedule/request-routes';
import * as routes from '@bellwether/contract/schedule/routes';
import { onePage } from '../../core/database/paging';
import { sendCsv } from '../../core/http/send-csv';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import {
  approveCoverage,
  assignCover,
  cancelCoverage,
  claimCoverage,
  denyCoverage,
  withdrawClaim,
} from './answer-coverage';
import { loadAvailability, saveAvailability } from './availability';
import { createCalendarFeed, loadCalendarFeed, revokeCalendarFeed, writeCalendar } from './calendar-feed';
import { countWaiting } from './count-waiting';
import { listCoverage, listCovers } from './coverage-queries';
import { tabulateHours } from './export-hours';
import { copyLastWeek, generateWeek } from './generate-week';
import { listCandidates, listShifts, loadWeek } from './load-week';
import { pickUpShift } from './pick-up-shift';
import { discardDrafts, publishWeek } from './publish-week';
import { requestCoverage } from './request-coverage';
import { createShift, deleteShift, updateShift } from './save-shift';
import { createTemplate, deleteTemplate, listTemplates, updateTemplate } from './templates';
import { loadTeam, saveJobs, saveSettings } from './team';
import { cancelTimeOff, decideTimeOff, requestTimeOff } from './time-off';
import { listTimeOff } from './time-off-queries';

export const endpoints: Endpoint[] = [
  serve(routes.getWeek, loadWeek),
  serve(routes.listShifts, listShifts),
  serve(routes.listCandidates, (reading, terms) => listCandidates(reading, terms).then(onePage)),
  serveWrite(routes.createShift, createShift),
  serveWrite(routes.updateShift, updateShift),
  serveWrite(routes.deleteShift, deleteShift),
  serveWrite(routes.pickUpShift, pickUpShift),
  serveWrite(routes.publishWeek, (work, week) => publishWeek(work, week).then(onePage)),
  serveWrite(routes.copyLastWeek, copyLastWeek),
  serveWrite(routes.discardDrafts, discardDrafts),
  serve(routes.exportHours, async (reading, days, { reply, language }) =>
    sendCsv(reply, `hours-${days.from}-${days.to}.csv`, await tabulateHours(reading, days, language)),
  ),

  serve(routes.listTemplates, listTemplates),
  serveWrite(routes.createTemplate, createTemplate),
  serveWrite(routes.updateTemplate, updateTemplate),
  serveWrite(routes.deleteTemplate, deleteTemplate),
  serveWrite(routes.generateWeek, generateWeek),

  serve(routes.getTeam, (reading, { locationId }) => loadTeam(reading, locationId)),
  serveWrite(routes.saveScheduleSettings, saveSettings),
  serveWrite(routes.saveJobs, saveJobs),
  serve(routes.getAvailability, loadAvailability),
  serveWrite(routes.saveAvailability, saveAvailability),

  serve(routes.getCalendarFeed, loadCalendarFeed),
  serveWrite(routes.createCalendarFeed, createCalendarFeed),
  serveWrite(routes.revokeCalendarFeed, revokeCalendarFeed),
  serve(routes.readCalendarFeed, async (scope, { code }, { reply }) => {
    const calendar = await writeCalendar(scope, code);
    return reply.type('text/calendar; charset=utf-8').send(calendar);
  }),

  serve(requests.countWaitingRequests, async (reading, { locationId }) => ({
    count: await countWaiting(reading, locationId),
  })),
  serve(requests.listCoverage, listCoverage),
  serve(requests.listCovers, (reading, { id }) => listCovers(reading, id).then(onePage)),
  serveWrite(requests.requestCoverage, requestCoverage),
  serveWrite(requests.claimCoverage, claimCoverage),
  serveWrite(requests.withdrawClaim, withdrawClaim),
  serveWrite(requests.cancelCoverage, cancelCoverage),
  serveWrite(requests.approveCoverage, approveCoverage),
  serveWrite(requests.denyCoverage, denyCoverage),
  serveWrite(requests.assignCover, assignCover),

  serve(requests.listTimeOff, listTimeOff),
  serveWrite(requests.requestTimeOff, requestTimeOff),
  serveWrite(requests.approveTimeOff, (work, { id }) => decideTimeOff(work, id, 'approved')),
  serveWrite(requests.denyTimeOff, (work, { id }) => decideTimeOff(work, id, 'denied')),
  serveWrite(requests.cancelTimeOff, cancelTimeOff),
];
