import type { Attachment } from '@bellwether/contract/files/schemas';
import { createPersistedStore } from './create-persisted-store';

export interface Draft {
  body: string;
  attachments: Attachment[];
}

export const NO_DRAFT: Draft = { body: '', attachments: [] };

const useDraftStore = createPersistedStore<Record<string, Draft | undefined>>('drafts', {});

// Colleagues share the desk's tablet, and their team's thread.
const keyOf = (userId: string, threadId: string): string => `${userId} ${threadId}`;

export function useDraft(userId: string, threadId: string): Draft {
  return useDraftStore((drafts) => drafts[keyOf(userId, threadId)] ?? NO_DRAFT);
}

export function currentDraft(userId: string, threadId: string): Draft {
  return useDraftStore.getState()[keyOf(userId, threadId)] ?? NO_DRAFT;
}

export function changeDraft(userId: string, threadId: string, changes: Partial<Draft>): void {
  const draft = { ...currentDraft(userId, threadId), ...changes };
  useDraftStore.setState({
    [keyOf(userId, threadId)]: draft.body || draft.attachments.length > 0 ? draft : undefined,
  });
}

export function wipeDrafts(): void {
  useDraftStore.setState({}, true);
}
