import { firstDayOf, lastDayOf, monthOf } from '@bellwether/contract/days';
import { can, type Permission } from '@bellwether/contract/permissions';
import type { ReportQuery } from '@bellwether/contract/recoveries/routes';
import type { Reading } from '../../core/runtime';
import { requireAccess } from '../../core/scope';
import { currentMonthOf, loadAskedLocations, type StoredLocation } from '../locations';
import type { Period } from './select-lapses';

export interface ReportPeriod extends Period {
  month: string;
  locations: StoredLocation[];
}

/** The asked month at the asked locations, of those where the caller may see reports and has `permission`. */
export async function loadReportPeriod(
  reading: Reading,
  query: ReportQuery,
  permission: Permission = 'reports.view',
): Promise<ReportPeriod> {
  const { actor } = reading;
  requireAccess(actor, permission, query.locationId);
  const locations = (await loadAskedLocations(reading, query.locationId)).filter(
    ({ id }) => can(actor, 'reports.view', id) && can(actor, permission, id),
  );
  const month = query.month ?? currentMonthOf(locations, reading.now);
  return {
    month,
    locations,
    from: firstDayOf(month),
    to: lastDayOf(month),
    // Today's lost sheep aren't yet those of a month to come.
    locationIds: locations.filter(({ today }) => month <= monthOf(today)).map(({ id }) => id),
  };
}
