import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/schedule/routes';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import { findApprovers } from '../../core/access/rights';
import { conflict } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { lockShiftFor } from './access';
import { requireTakeable } from './eligibility';
import { tellOfShift } from './notices';
import { changeShifts, theOnly } from './write-shifts';

export async function pickUpShift(work: Work, { id }: Parsed<typeof routes.pickUpShift>): Promise<Shift> {
  const { actor } = work;
  const { location, shift } = await lockShiftFor(work, id);
  if (shift.state !== 'open') throw conflict(shift.state === 'draft' ? 'shift_is_draft' : 'shift_taken');
  if (shift.hasEnded) throw conflict('shift_ended');
  await requireTakeable(work, location, shift);

  const taken = await changeShifts(work, 'shift.picked_up', [shift], {
    assigneeId: actor.id,
    state: 'published',
  });
  await tellOfShift(work, await findApprovers(work.db, 'schedule.approve', location.id, actor.id), {
    type: 'shift_picked_up',
    location,
    shift,
    values: { name: actor.name },
  });
  return theOnly(taken);
}
