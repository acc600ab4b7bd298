import type { UseQueryOptions } from '@tanstack/react-query';
import { unreachable } from './api-error';

export const CODE_KEY = 'code';

type CodeQuery<Module> = Omit<UseQueryOptions<Module>, 'queryFn'> & { queryFn: () => Promise<Module> };

/** A part of the app that a browser fetches apart, as a query, so that a failed fetch is tried again. */
export function codeOf<Module>(part: { name: string; load: () => Promise<Module> }): CodeQuery<Module> {
  return {
    queryKey: [CODE_KEY, part.name],
    queryFn: () => part.load().catch(() => Promise.reject(unreachable())),
    staleTime: Infinity,
    structuralSharing: false,
    meta: { isTransient: true },
  };
}
