import { create } from 'zustand';

/** The thread that is before the user's eyes, which needs no alert. */
export const useReadingStore = create<{ threadId: string | null }>(() => ({ threadId: null }));
