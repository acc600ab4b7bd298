import { DONE, type Done, type Page, type PageQuery } from '@bellwether/contract/primitives';
import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/schedule/routes';
import type { NewTemplate, Slot, Template } from '@bellwether/contract/schedule/schemas';
import { fetchPage } from '../../core/database/paging';
import { conflict, invalid } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { lockTemplateFor } from './access';
import { TEMPLATE_FIELDS } from './queries';
import { selectTeam } from './roster';

export function listTemplates(
  { db }: Reading,
  { locationId, ...paging }: PageQuery & { locationId: string },
): Promise<Page<Template>> {
  return fetchPage(
    db.selectFrom('scheduleTemplates').select(TEMPLATE_FIELDS).where('locationId', '=', locationId),
    paging,
    ['name', 'id'],
  );
}

/** Someone who has left may stay in a template that already named them. */
async function requireStaff(
  { db }: Work,
  locationId: string,
  slots: Slot[],
  earlier: Slot[] = [],
): Promise<void> {
  const { rows: team } = await selectTeam(locationId).execute(db);
  const allowed = new Set([...team.map(({ id }) => id), ...earlier.map(({ assigneeId }) => assigneeId)]);
  const index = slots.findIndex(({ assigneeId }) => assigneeId && !allowed.has(assigneeId));
  if (index >= 0) throw invalid('shift_assignee_not_staff', `slots.${index}.assigneeId`);
}

export async function createTemplate(work: Work, { slots, ...template }: NewTemplate): Promise<Template> {
  await requireStaff(work, template.locationId, slots);
  const after = await work.db
    .insertInto('scheduleTemplates')
    .values({ ...template, slots: JSON.stringify(slots) })
    .returning(TEMPLATE_FIELDS)
    .executeTakeFirstOrThrow();
  work.record('schedule_template.created', { after });
  return after;
}

/** Keeps an audit entry to the slots that changed. */
function withSlotsNotIn(template: Template, other: Template): Template {
  const shared = new Set(other.slots.map((slot) => JSON.stringify(slot)));
  return { ...template, slots: template.slots.filter((slot) => !shared.has(JSON.stringify(slot))) };
}

export async function updateTemplate(
  work: Work,
  { id, ...changes }: Parsed<typeof routes.updateTemplate>,
): Promise<Template> {
  const { template: before } = await lockTemplateFor(work, id);
  const { name, slots, revision } = { ...before, ...changes };
  if (revision !== before.revision) throw conflict('conflict');
  await requireStaff(work, before.locationId, slots, before.slots);
  const after = await work.db
    .updateTable('scheduleTemplates')
    .set({ name, slots: JSON.stringify(slots), revision: revision + 1 })
    .where('id', '=', id)
    .returning(TEMPLATE_FIELDS)
    .executeTakeFirstOrThrow();
  work.record('schedule_template.updated', {
    before: withSlotsNotIn(before, after),
    after: withSlotsNotIn(after, before),
  });
  return after;
}

export async function deleteTemplate(
  work: Work,
  { id }: Parsed<typeof routes.deleteTemplate>,
): Promise<Done> {
  const { template: before } = await lockTemplateFor(work, id);
  await work.db.deleteFrom('scheduleTemplates').where('id', '=', id).execute();
  work.record('schedule_template.deleted', { before });
  return DONE;
}
