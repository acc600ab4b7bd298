import type { Attachment } from '@bellwether/contract/files/schemas';
import { createPersistedStore } from './create-persisted-store';

/** What someone has typed, and not yet sent, in a thread or under a task. */
export interface Draft {
  body: string;
  attachments: Attachment[];
}

export const NO_DRAFT: Draft = { body: '', attachments: [] };

const useDraftStore = createPersistedStore<Record<string, Draft | undefined>>('drafts', {});

// Colleagues share the desk's tablet, and their team's thread.
const keyOf = (userId: string, recordId: string): string => `${userId} ${recordId}`;

export function useDraft(userId: string, recordId: string): Draft {
  return useDraftStore((drafts) => drafts[keyOf(userId, recordId)] ?? NO_DRAFT);
}

export function currentDraft(userId: string, recordId: string): Draft {
  return useDraftStore.getState()[keyOf(userId, recordId)] ?? NO_DRAFT;
}

export function changeDraft(userId: string, recordId: string, changes: Partial<Draft>): void {
  const draft = { ...currentDraft(userId, recordId), ...changes };
  useDraftStore.setState({
    [keyOf(userId, recordId)]: draft.body || draft.attachments.length > 0 ? draft : undefined,
  });
}

export function wipeDrafts(): void {
  useDraftStore.setState({}, true);
}
