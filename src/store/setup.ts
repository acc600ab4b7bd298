import { createPersistedStore } from './create-persisted-store';

/** An owner who works alone, or sets no goals, can put the first steps away. */
export const useSetupStore = createPersistedStore('setup', { isHidden: false });
