import type { Problem } from '@bellwether/contract/errors';
import type { Page } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type { Import, ImportResult, ImportSummary, Way } from '@bellwether/contract/sources/imports';
import type * as routes from '@bellwether/contract/sources/routes';
import { sql, type SelectQueryBuilder } from 'kysely';
import { wallClock } from '../../core/calendar';
import type { DB } from '../../core/database/generated-types';
import type { Db } from '../../core/database/open-database';
import { fetchPage } from '../../core/database/paging';
import { notFound } from '../../core/refusal';
import type { Actor, Reading, Writing } from '../../core/runtime';
import { loadSourceFor } from './access';
import type { StoredSource } from './queries';

/** Of each way, so that two days of pulls don't push out last month's upload. */
const ENTRIES_KEPT = 200;

type SummaryRow = Omit<ImportSummary, 'localTime'> & { timezone: string | null };

function selectSummaries(db: Db): SelectQueryBuilder<DB, 'imports', SummaryRow> {
  return db
    .selectFrom('imports')
    .select([
      'id',
      'position',
      'sourceId',
      'way',
      'fileName',
      'createdAt',
      'problem',
      'rowCount',
      'skippedCount',
    ])
    .select([
      sql`(select name from users where id = user_id)`.as('userName'),
      // A chain's source goes by the clocks of most of its locations.
      sql`(select coalesce(
        (select timezone from locations where id = location_id),
        (select mode() within group (order by timezone) from locations)
      ) from sources where id = source_id)`.as('timezone'),
    ])
    .$castTo<SummaryRow>();
}

function withLocalTime<Row extends SummaryRow>(row: Row): Row & { localTime: string } {
  return { ...row, localTime: wallClock(row.createdAt, row.timezone ?? 'UTC') };
}

async function loadImport(db: Db, id: string): Promise<Import> {
  const query = selectSummaries(db).select(['skipped', 'blanked', 'figures']).where('id', '=', id);
  return withLocalTime(await query.$castTo<SummaryRow & ImportResult>().executeTakeFirstOrThrow(notFound));
}

export async function getImport(reading: Reading, id: string): Promise<Import> {
  const found = await loadImport(reading.db, id);
  await loadSourceFor(reading, found.sourceId);
  return found;
}

export async function listImports(
  reading: Reading,
  { id: sourceId, ...paging }: Parsed<typeof routes.listImports>,
): Promise<Page<ImportSummary>> {
  await loadSourceFor(reading, sourceId);
  const page = await fetchPage(
    selectSummaries(reading.db).where('sourceId', '=', sourceId),
    paging,
    ['position'],
    'desc',
  );
  return { ...page, items: page.items.map(withLocalTime) };
}

interface Entry {
  way: Way;
  fileName?: string;
  result?: ImportResult;
  problem?: Problem;
}

export async function addToHistory(
  { db, now, actor }: Writing & { actor?: Actor },
  source: StoredSource,
  { way, fileName, result, problem }: Entry,
): Promise<Import> {
  const outdated = db
    .selectFrom('imports')
    .select('id')
    .where('sourceId', '=', source.id)
    .where('way', '=', way)
    .orderBy('position', 'desc')
    .offset(ENTRIES_KEPT - 1);
  const { id } = await db
    .with('pruned', (query) =>
      query.deleteFrom('imports').where('id', '=', sql<string>`any (array${outdated})`),
    )
    .insertInto('imports')
    .values({
      sourceId: source.id,
      way,
      fileName,
      userId: actor?.id,
      createdAt: now,
      problem: problem && JSON.stringify(problem),
      ...(result && {
        ...result,
        skipped: JSON.stringify(result.skipped),
        blanked: JSON.stringify(result.blanked),
        figures: JSON.stringify(result.figures),
      }),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return loadImport(db, id);
}
