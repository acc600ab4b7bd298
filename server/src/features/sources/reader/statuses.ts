import type { Mapping, SeenStatus, SourceKind, StatusMeaning } from '@bellwether/contract/sources/mapping';
import { MEANINGS_OF } from '@bellwether/contract/sources/rules';
import { flagOf, keyOf } from './cells';
import type { Sheet } from './sheet';

function meaning(value: StatusMeaning, words: string): [string, StatusMeaning][] {
  return words.split(',').map((word) => [keyOf(word), value]);
}

const KNOWN_STATUSES: Record<SourceKind, Map<string, StatusMeaning>> = {
  members: new Map([
    ['', 'member'],
    ...meaning('member', 'Active, Current, Member, Activo, Activa'),
    ...meaning(
      'frozen',
      'Suspended, Frozen, Freeze, Paused, Hold, On hold, Congelado, Congelada, Suspendido, En pausa',
    ),
    ...meaning('cancelled', 'Terminated, Expired, Cancelled, Canceled, Completed, Inactive, Removed, Ended'),
    ...meaning('cancelled', 'Baja, Cancelado, Cancelada, Inactivo, Inactiva'),
    ...meaning('lapsed', 'Lapsed'),
  ]),
  visits: new Map([
    ['', 'counts'],
    ...meaning('counts', 'Attended, Signed in, Checked in, Completed, Present, Arrived, Asistió'),
    ...meaning(
      'ignored',
      'No-show, Absent, Missed, Late cancel, Late cancelled, Late canceled, Early cancel',
    ),
    ...meaning(
      'ignored',
      'Cancelled, Canceled, Booked, Reserved, Waitlist, Waitlisted, No asistió, Cancelado',
    ),
  ]),
  sales: new Map([
    ['', 'counts'],
    ...meaning('counts', 'Succeeded, Paid, Approved, Completed, Successful, Success, Settled, Pagado'),
    ...meaning('ignored', 'Failed, Declined, Voided, Void, Pending, Fallido, Rechazado, Anulado, Pendiente'),
  ]),
};

/** Each value of the status column with its meaning, which is null where the user has to say. */
export function readStatuses(sheet: Sheet, kind: SourceKind, mapping: Mapping): SeenStatus[] {
  const answers = new Map(
    Object.entries(mapping.statuses ?? {}).filter(([, each]) => MEANINGS_OF[kind].includes(each)),
  );
  const isActiveFlag = kind === 'members' && /(?:^|\.|is.?)active\??$/i.test(sheet.columns.status ?? '');
  const known = (key: string): StatusMeaning | undefined => {
    const flag = isActiveFlag ? flagOf(key) : undefined;
    return flag === undefined ? KNOWN_STATUSES[kind].get(key) : flag ? 'member' : 'cancelled';
  };
  return sheet.distinct('status').map((seen) => ({
    ...seen,
    meaning: answers.get(seen.key) ?? known(seen.key) ?? null,
  }));
}
