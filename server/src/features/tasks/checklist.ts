import type { Parsed } from '@bellwether/contract/route';
import type * as routes from '@bellwether/contract/tasks/routes';
import { MAX_CHECKLIST_ITEMS, type ChecklistItem, type Task } from '@bellwether/contract/tasks/schemas';
import { conflict, notFound } from '../../core/refusal';
import type { Work } from '../../core/runtime';
import { lockTaskFor } from './access';
import { newChecklistItem, writeTask } from './write-task';

/** Edits the list as it stands under the task's lock, so that nobody's tick is written over. */
async function editChecklist(
  work: Work,
  { id, itemId }: { id: string; itemId?: string },
  edit: (items: ChecklistItem[]) => ChecklistItem[],
): Promise<Task> {
  const before = await lockTaskFor(work, id);
  if (itemId && !before.checklist.some((item) => item.id === itemId)) throw notFound();
  const items = edit(before.checklist);
  if (items.length > MAX_CHECKLIST_ITEMS) throw conflict('checklist_full', { limit: MAX_CHECKLIST_ITEMS });
  return writeTask(work, 'task.checklist_changed', before, { checklist: JSON.stringify(items) });
}

export function addItem(work: Work, { id, text }: Parsed<typeof routes.addChecklistItem>): Promise<Task> {
  return editChecklist(work, { id }, (items) => [...items, newChecklistItem({ text })]);
}

export function updateItem(
  work: Work,
  { id, itemId, ...change }: Parsed<typeof routes.updateChecklistItem>,
): Promise<Task> {
  return editChecklist(work, { id, itemId }, (items) =>
    items.map((item) => (item.id === itemId ? { ...item, ...change } : item)),
  );
}

export function deleteItem(
  work: Work,
  { id, itemId }: Parsed<typeof routes.deleteChecklistItem>,
): Promise<Task> {
  return editChecklist(work, { id, itemId }, (items) => items.filter((item) => item.id !== itemId));
}
