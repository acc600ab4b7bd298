import * as z from 'zod';
import { AtLocation, Day, Id, Month, pageOf, PageQuery } from '../primitives';
import type { Route } from '../route';
import { DailyMetric, Dashboard, Portfolio, Setup } from './schemas';

const InMonth = z.object({ month: Month.optional() });

export const getDashboard = {
  method: 'GET',
  url: '/dashboard',
  config: { access: 'dashboard.view', topics: ['figures', 'contact_log', 'goal', 'location'] },
  schema: {
    summary: "One location's figures for this month",
    querystring: AtLocation,
    response: { 200: Dashboard },
  },
} satisfies Route;

export const listMetrics = {
  method: 'GET',
  url: '/metrics',
  config: { access: 'dashboard.view', topics: ['figures'] },
  schema: {
    summary: 'Daily metrics, oldest first',
    querystring: PageQuery.extend({ locationId: Id, from: Day.optional(), to: Day.optional() }),
    response: { 200: pageOf(DailyMetric) },
  },
} satisfies Route;

export const getPortfolio = {
  method: 'GET',
  url: '/portfolio',
  config: { access: 'admin', topics: getDashboard.config.topics },
  schema: {
    summary: "Every location's figures for a month, with totals",
    querystring: InMonth,
    response: { 200: Portfolio },
  },
} satisfies Route;

export const exportPortfolio = {
  method: 'GET',
  url: '/portfolio.csv',
  config: { access: 'admin' },
  schema: { summary: 'The portfolio as CSV', querystring: InMonth },
} satisfies Route;

export const getSetup = {
  method: 'GET',
  url: '/setup',
  config: { access: 'admin', topics: ['location', 'figures', 'invite', 'membership', 'goal'] },
  schema: { summary: "Which of a new company's first steps are done", response: { 200: Setup } },
} satisfies Route;
