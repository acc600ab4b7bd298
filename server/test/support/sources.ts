import { listMetrics } from '@bellwether/contract/dashboard/routes';
import type { Answers } from '@bellwether/contract/sources/imports';
import type { SourceKind } from '@bellwether/contract/sources/mapping';
import * as routes from '@bellwether/contract/sources/routes';
import type { NewSource } from '@bellwether/contract/sources/schemas';
import { readFileSync } from 'node:fs';
import type { Company } from './company';

export function sample(name: string) {
  return readFileSync(new URL(`../samples/${name}`, import.meta.url), 'utf8');
}

export function formOf(content: string, answers: Answers = {}) {
  return { file: new File([content], 'export.csv'), answers: JSON.stringify(answers) };
}

/** A source of Harbor's, unless its settings say otherwise, with the ways to feed it. */
export async function addSource(
  { admin, harbor }: Company,
  kind: SourceKind,
  settings: Partial<NewSource> = {},
) {
  const source = await admin.call(routes.createSource, {
    locationId: harbor.id,
    kind,
    name: kind,
    ...settings,
  });
  const { id } = source;
  return {
    ...source,
    preview: (content: string, answers?: Answers) =>
      admin.call(routes.previewFile, { id, form: formOf(content, answers) }),
    upload: (content: string, answers?: Answers) =>
      admin.call(routes.importFile, { id, form: formOf(content, answers) }),
    sync: (answers?: Answers) => admin.call(routes.syncSource, { id, ...answers }),
    async push(body: string | FormData, headers = {}) {
      const { token, url } = await admin.call(routes.issuePushToken, { id });
      const response = await fetch(url, {
        method: 'POST',
        body,
        headers: { authorization: `Bearer ${token}`, ...headers },
      });
      return { status: response.status, ...(await response.json()) };
    },
  };
}

export function membersAt({ server, harbor }: Company, location: { id: string } = harbor) {
  return server.db
    .selectFrom('members')
    .selectAll()
    .where('locationId', '=', location.id)
    .orderBy('name')
    .execute();
}

/** The location's first names, by status. */
export async function namesByStatus(company: Company, location?: { id: string }) {
  const names: Record<string, string[]> = {};
  for (const { name, status } of await membersAt(company, location))
    (names[status] ??= []).push(name.split(' ')[0]!);
  return names;
}

/** A month's amount and count, from its DailyMetrics. */
export async function salesOf({ admin, harbor }: Company, month: string, location: { id: string } = harbor) {
  const { items } = await admin.call(listMetrics, { locationId: location.id, limit: 200 });
  const days = items.filter(({ date }) => date.startsWith(month));
  const sum = (field: 'salesAmount' | 'salesCount') => days.reduce((total, day) => total + day[field], 0);
  return [Number(sum('salesAmount').toFixed(4)), sum('salesCount')];
}
