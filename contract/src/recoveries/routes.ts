import * as z from 'zod';
import { Id, Month, pageOf, PageQuery } from '../primitives';
import type { Route } from '../route';
import { Lapse, RecoveryFigure, RecoveryReport } from './schemas';

const ReportQuery = z.object({ locationId: Id.optional(), month: Month.optional() });
export type ReportQuery = z.infer<typeof ReportQuery>;

export const getRecoveries = {
  method: 'GET',
  url: '/reports/recoveries',
  config: { access: 'reports.view', topics: ['figures', 'contact_log', 'plan', 'location'] },
  schema: {
    summary: "What became of a month's lost sheep, at one location or at all that the caller reports on",
    querystring: ReportQuery,
    response: { 200: RecoveryReport },
  },
} satisfies Route;

export const listLapses = {
  method: 'GET',
  url: '/reports/recoveries/lapses',
  config: getRecoveries.config,
  schema: {
    summary: 'The lapses behind one figure of the report, for someone who may also see members',
    querystring: PageQuery.extend({ ...ReportQuery.shape, figure: RecoveryFigure, staffId: Id.optional() }),
    response: { 200: pageOf(Lapse) },
  },
} satisfies Route;

export const exportRecoveries = {
  method: 'GET',
  url: '/reports/recoveries.csv',
  config: { access: 'reports.view' },
  schema: { summary: 'The recoveries report as CSV', querystring: ReportQuery },
} satisfies Route;
