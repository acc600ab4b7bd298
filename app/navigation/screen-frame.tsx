import { CommonActions, useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '@/components/shell/header';
import { LayerHost } from '@/components/ui/layer';
import { NoAccess } from '@/components/ui/loaded';
import { Stack } from '@/components/ui/stack';
import { useBackButton } from '@/hooks/use-back-button';
import { OnScreenContext } from '@/hooks/use-is-on-screen';
import { useIsWide } from '@/hooks/use-is-wide';
import { useLinkedLocation } from '@/hooks/use-linked-location';
import { useNavigation, useSelection } from '@/hooks/use-navigation';
import { useAllowedScreens, type NamedScreen } from '@/hooks/use-screens';
import { ScreenContent } from './screen-code';

function useBack({ name, path, parent }: NamedScreen): (() => void) | undefined {
  const navigation = useNavigation();
  const { selectedId } = useSelection(name);
  // A tablet turned upright can leave a list's own selection filling the screen.
  const coversItsList = !useIsWide() && selectedId !== undefined && !path.includes(':id');
  if (coversItsList) return () => navigation.dispatch(CommonActions.setParams({ id: undefined }));
  if (!parent) return undefined;
  // With no history, as after a link, the parent takes this screen's place so that Back never loops.
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(CommonActions.reset({ routes: [{ name: parent }] }));
}

/** What every screen stands in: the header, the access check, and whether it is in front. */
export function ScreenFrame({ screen }: { screen: NamedScreen }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAllowed = useAllowedScreens().includes(screen);
  const goBack = useBack(screen);
  useBackButton(isFocused ? goBack : undefined);
  useLinkedLocation();
  return (
    <OnScreenContext value={isFocused}>
      <View
        style={[
          styles.frame,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
          !isFocused && styles.behind,
        ]}
      >
        <LayerHost>
          <Header onBack={goBack} />
          <Stack grow role="main">
            {isAllowed ? <ScreenContent screen={screen} /> : <NoAccess />}
          </Stack>
        </LayerHost>
      </View>
    </OnScreenContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // In a browser, a screen behind another could still be reached by keyboard.
  behind: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
});
