import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LayerHost } from '@/components/ui/layer';
import { GestureRoot } from '@/components/ui/swipe-row';
import { Toasts } from '@/components/ui/toasts';
import { ServicesContext } from '@/hooks/use-services';
import { wordsLoaded } from '@/src/i18n';
import type { Services } from '@/src/services/services';
import { watchDevice } from '@/src/services/watch-device';
import { restoreStores } from '@/src/store/create-persisted-store';
import { color } from '@/src/theme';
import { Entrance } from './entrance';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void Promise.all([restoreStores(), wordsLoaded]).then(() => {
      setIsRestored(true);
      hideSplash();
    });
    return watchDevice();
  }, []);

  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <LayerHost>{isRestored && <Entrance />}</LayerHost>
          </ServicesContext>
          <StatusBar style="light" />
          <Toasts />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: color.screen } });
