import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { Loaded } from '@/components/ui/loaded';
import type { NamedScreen } from '@/hooks/use-screens';
import { unreachable } from '@/src/api/api-error';
import { screens } from './screens';

const FIRST_SCREEN_MS = 1000;

function codeOf({ name, load }: NamedScreen): UseQueryOptions<{ default: ComponentType }> {
  return {
    queryKey: ['screen', name],
    queryFn: () => load().catch(() => Promise.reject(unreachable())),
    staleTime: Infinity,
    structuralSharing: false,
    meta: { isTransient: true },
  };
}

/** Once the first screen has had its turn, fetches the others, so that they open at once and offline too. */
export function usePreloadedScreens(): void {
  const client = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(
      () => screens.forEach((screen) => void client.prefetchQuery(codeOf(screen))),
      FIRST_SCREEN_MS,
    );
    return () => clearTimeout(timer);
  }, [client]);
}

export function ScreenContent({ screen }: { screen: NamedScreen }): ReactElement {
  return (
    <Loaded query={useQuery(codeOf(screen))} isInset>
      {({ default: Content }) => <Content />}
    </Loaded>
  );
}
