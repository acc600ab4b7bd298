import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Loaded } from '@/components/ui/loaded';
import type { NamedScreen } from '@/hooks/use-screens';
import { codeOf } from '@/src/api/code';
import { screens } from './screens';

const FIRST_SCREEN_MS = 1000;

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
