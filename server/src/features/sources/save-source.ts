import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/sources/routes';
import type { NewSource, Source, SourceChanges } from '@bellwether/contract/sources/schemas';
import { sql, type Updateable } from 'kysely';
import type { DB } from '../../core/database/generated-types';
import { invalid } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { requireAccess } from '../../core/scope';
import { authorizeSources, lockSourceFor } from './access';
import { lockStudioData } from './import/lock-studio-data';
import { sealHeaders, unsealHeaders } from './pull/secret-headers';
import { audienceOf, loadSource, settingsOf, type StoredSource, toSource } from './queries';
import { setProblem, updateSyncStatus } from './sync-status';

type PullColumns = Pick<Updateable<DB['sources']>, 'url' | 'paging' | 'headerNames' | 'secretHeaders'>;

/** A stored secret is kept only for the host that it was entered for. */
async function pullColumns(
  { actor, runtime }: Work,
  before: Pick<StoredSource, 'locationId' | 'url' | 'secretHeaders' | 'headerNames'>,
  changes: SourceChanges,
): Promise<PullColumns> {
  const {
    url = before.url,
    headers = before.headerNames.map((name) => ({ name, value: '' })),
    paging,
  } = changes;
  if (!changes.url && url === before.url && !changes.headers && !paging) return {};
  requireAccess(actor, 'admin');
  if (!url) return { url: null, headerNames: [], secretHeaders: null };
  if (!URL.canParse(url)) throw invalid('pull_url_invalid', 'url');
  if (new URL(url).password) throw invalid('pull_url_holds_password', 'url');
  if (!before.locationId && url.includes('{studioId}')) throw invalid('pull_url_needs_location', 'url');

  const { appSecret } = runtime.config;
  const isSameHost = before.url !== null && new URL(before.url).origin === new URL(url).origin;
  const keepsAny = isSameHost && headers.some(({ value }) => !value);
  const stored = new Map(
    Object.entries(keepsAny ? await unsealHeaders(appSecret, before.secretHeaders) : {}),
  );
  const entries = headers.map(({ name, value }, index) => {
    const secret = value || stored.get(name);
    if (!secret) throw invalid('header_value_needed', `headers.${index}.value`);
    return [name, secret] as const;
  });
  const secrets = Object.fromEntries(entries);
  return {
    url,
    paging: paging && JSON.stringify(paging),
    headerNames: Object.keys(secrets),
    secretHeaders: entries.length > 0 ? await sealHeaders(appSecret, secrets) : null,
  };
}

async function hasCompleteList({ db }: Work, locationId: string | null): Promise<boolean> {
  const { rows } = await sql`
    select from sources where is_complete and removed_at is null and location_id is not distinct from ${locationId}
    union all
    select from source_locations where is_members_list and location_id = ${locationId}
  `.execute(db);
  return rows.length > 0;
}

export async function createSource(work: Work, source: NewSource): Promise<Source> {
  const { locationId = null, kind, name, mapping } = source;
  authorizeSources(work, locationId);
  const pull = await pullColumns(
    work,
    { locationId, url: null, secretHeaders: null, headerNames: [] },
    source,
  );
  await lockStudioData(work.db, locationId);
  const isComplete = kind === 'members' && (source.isComplete ?? !(await hasCompleteList(work, locationId)));
  const { id } = await work.db
    .insertInto('sources')
    .values({
      ...pull,
      locationId,
      kind,
      name,
      isComplete,
      mapping: mapping && JSON.stringify(mapping),
      createdAt: work.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const after = await loadSource(work, id);
  work.record('source.created', { after: settingsOf(after), audience: audienceOf(after) });
  return toSource(after, work.actor);
}

/** A change to the mapping, or to whether the list is complete, shows in the figures from the next import. */
export async function updateSource(
  work: Work,
  { id, ...changes }: Parsed<typeof routes.updateSource>,
): Promise<Source> {
  const before = await lockSourceFor(work, id);
  const { name = before.name, isComplete = before.isComplete, mapping } = changes;
  const pull = await pullColumns(work, before, changes);
  await work.db
    .updateTable('sources')
    .set({
      ...pull,
      name,
      isComplete: isComplete && before.kind === 'members',
      mapping: mapping && JSON.stringify(mapping),
    })
    .where('id', '=', id)
    .execute();
  if (pull.url !== undefined && pull.url !== before.url) {
    if (before.problemWay === 'pull') await setProblem(work, id, null);
    await updateSyncStatus(work, before);
  }
  const after = await loadSource(work, id);
  work.record('source.updated', {
    before: settingsOf(before),
    after: settingsOf(after),
    audience: audienceOf(after),
  });
  return toSource(after, work.actor);
}
