import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SignOutButton } from '@/components/auth/sign-out-button';
import { Loaded } from '@/components/ui/loaded';
import { useLiveMe } from '@/hooks/use-live-me';
import { ChosenLocationContext, MeContext } from '@/hooks/use-me';
import { ScreensContext } from '@/hooks/use-screens';
import { useServices } from '@/hooks/use-services';
import { followChanges } from '@/src/api/follow-changes';
import { followChat } from '@/src/api/follow-chat';
import { createQueryClient, persistenceFor, wipeQueryCache } from '@/src/api/query-cache';
import { runOutbox } from '@/src/api/run-outbox';
import { wipeDeviceFiles } from '@/src/services/device-files';
import { trackConnection } from '@/src/store/connection';
import { wipeDrafts } from '@/src/store/drafts';
import { useLocationStore } from '@/src/store/location';
import { currentSession } from '@/src/store/session';
import { size, space } from '@/src/theme';
import { Navigation } from './navigation/navigation';
import { screens } from './navigation/screens';

function Workspace({ userId }: { userId: string }): ReactElement {
  const me = useLiveMe();
  const locationId = useLocationStore((chosen) => chosen[userId]);
  if (!me.data) {
    return (
      <SafeAreaView style={styles.waiting}>
        <Loaded query={me}>{() => null}</Loaded>
        {me.isError && <SignOutButton />}
      </SafeAreaView>
    );
  }
  return (
    <MeContext value={me.data}>
      <ScreensContext value={screens}>
        <ChosenLocationContext value={locationId}>
          <Navigation />
        </ChosenLocationContext>
      </ScreensContext>
    </MeContext>
  );
}

/** Everything that belongs to one signed-in person: their cache, socket and outbox. */
export function Account({ userId }: { userId: string }): ReactElement {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistence] = useState(() => persistenceFor(userId));

  useEffect(() => {
    const { realtime, push } = services;
    const running = [
      trackConnection(realtime),
      followChanges(realtime, queryClient),
      followChat(realtime, queryClient),
      runOutbox(userId, { ...services, queryClient }),
      push.register(userId),
      realtime.connect(),
    ];
    return () => {
      for (const stop of running) stop();
      if (currentSession()?.userId === userId) return;
      queryClient.clear();
      wipeDrafts();
      void wipeQueryCache();
      void wipeDeviceFiles();
    };
  }, [services, queryClient, userId]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistence}>
      <Workspace userId={userId} />
    </PersistQueryClientProvider>
  );
}

const styles = StyleSheet.create({
  waiting: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.base },
});
