import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '@/components/ui/toasts';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/src/services/services';
import { watchDevice } from '@/src/services/watch-device';
import { restoreStores } from '@/src/store/create-persisted-store';
import { color } from '@/src/theme';
import { Entrance } from './entrance';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreStores().then(() => {
      setIsRestored(true);
      hideSplash();
    });
    return watchDevice();
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>{isRestored && <Entrance />}</ServicesContext>
          <StatusBar style="light" />
          <Toasts />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: color.screen } });
