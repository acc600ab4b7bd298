import type { StudioRequest } from './schemas';

/** It can still become a task. */
export function isUnsettled({ state }: StudioRequest): boolean {
  return state === 'new' || state === 'approved';
}
