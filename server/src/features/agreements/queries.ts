import { RENEWAL_NOTICE_DAYS, type Agreement } from '@bellwether/contract/agreements/schemas';
import { shiftDay } from '@bellwether/contract/days';
import type { Page, PageQuery } from '@bellwether/contract/primitives';
import { sql, type Selectable } from 'kysely';
import { localDay } from '../../core/calendar';
import { anyOf, matchesSearch } from '../../core/database/expressions';
import type { DB } from '../../core/database/generated-types';
import { fetchPage } from '../../core/database/paging';
import { notFound } from '../../core/refusal';
import type { Scope } from '../../core/runtime';

/** An agreement can span zones, so its day is that of the location that keeps its file. */
async function withFiles({ db, now }: Scope, rows: Selectable<DB['agreements']>[]): Promise<Agreement[]> {
  const files = await db
    .selectFrom('attachments')
    .innerJoin('locations', 'locations.id', 'attachments.locationId')
    .selectAll('attachments')
    .select('timezone')
    .where('attachments.id', '=', anyOf(rows.map((row) => row.attachmentId)))
    .execute();
  return rows.flatMap((row) => {
    const attachment = files.find(({ id }) => id === row.attachmentId);
    if (!attachment) return [];
    const noticeUntil = shiftDay(localDay(now, attachment.timezone), RENEWAL_NOTICE_DAYS);
    return { ...row, attachment, isRenewalDue: row.renewsOn !== null && row.renewsOn <= noticeUntil };
  });
}

export async function listAgreements(
  scope: Scope,
  { search, ...paging }: PageQuery & { search?: string },
): Promise<Page<Agreement>> {
  const ordered = scope.db
    .selectFrom('agreements')
    .selectAll()
    .select(sql<string>`coalesce(renews_on, 'infinity')`.as('renewalOrder'));
  let query = scope.db.selectFrom(ordered.as('agreement')).selectAll();
  if (search)
    query = query.where((row) => row.or([matchesSearch('title', search), matchesSearch('parties', search)]));
  const page = await fetchPage(query, paging, ['renewalOrder', 'title', 'id']);
  return { ...page, items: await withFiles(scope, page.items) };
}

export async function loadAgreement(scope: Scope, id: string): Promise<Agreement> {
  const [agreement] = await withFiles(
    scope,
    await scope.db.selectFrom('agreements').selectAll().where('id', '=', id).execute(),
  );
  if (!agreement) throw notFound();
  return agreement;
}

/** How many agreements that cover any of these locations are due for renewal. */
export async function countRenewalsDue(scope: Scope, locationIds: string[]): Promise<number> {
  // The day only narrows the search, with room for any zone.
  const near = await scope.db
    .selectFrom('agreements')
    .selectAll()
    .where('renewsOn', '<=', shiftDay(localDay(scope.now, 'UTC'), RENEWAL_NOTICE_DAYS + 1))
    .where(sql<boolean>`(location_ids = '{}' or location_ids && ${locationIds})`)
    .execute();
  return (await withFiles(scope, near)).filter(({ isRenewalDue }) => isRenewalDue).length;
}
