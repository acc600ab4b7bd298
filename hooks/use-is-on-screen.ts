import { createContext, use } from 'react';

export const OnScreenContext = createContext(true);

/** Tab screens stay mounted. This is false while another one is in front. */
export function useIsOnScreen(): boolean {
  return use(OnScreenContext);
}
