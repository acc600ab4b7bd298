import { pageOf, PageQuery } from '../primitives';
import type { Route } from '../route';
import { AuditFilter, AuditLog } from './schemas';

export const listAudit = {
  method: 'GET',
  url: '/audit',
  // It follows no topic, so that it holds still while it is being read.
  config: { access: 'audit.view', topics: [] },
  schema: {
    summary: 'Audit entries, newest first',
    querystring: PageQuery.extend(AuditFilter.shape),
    response: { 200: pageOf(AuditLog) },
  },
} satisfies Route;

export const exportAudit = {
  method: 'GET',
  url: '/audit.csv',
  config: { access: 'audit.view' },
  schema: { summary: 'Audit entries as CSV', querystring: AuditFilter },
} satisfies Route;
