import type { Page } from '@bellwether/contract/primitives';
import type * as routes from '@bellwether/contract/recoveries/routes';
import type { Lapse } from '@bellwether/contract/recoveries/schemas';
import type { Parsed } from '@bellwether/contract/route';
import { sql } from 'kysely';
import { fetchPage } from '../../core/database/paging';
import type { Reading } from '../../core/runtime';
import { loadReportPeriod } from './report-period';
import { FIGURES, selectLapses } from './select-lapses';

export async function listLapses(
  reading: Reading,
  { locationId, month, figure, staffId, ...paging }: Parsed<typeof routes.listLapses>,
): Promise<Page<Lapse>> {
  const period = await loadReportPeriod(reading, { locationId, month }, 'members.view');
  const named = sql<Lapse & { staffId: string }>`(
    select lapse.*, (select name from members where id = member_id) as member_name,
      (select name from users where id = staff_id) as staff_name
    from (${selectLapses(period)}) lapse
  )`;
  let query = reading.db.selectFrom(named.as('lapse')).selectAll().where(FIGURES[figure]);
  if (staffId) query = query.where('staffId', '=', staffId);
  return fetchPage(query, paging, ['lapsedOn', 'id'], 'desc');
}
