import { CommonActions, useIsFocused } from '@react-navigation/native';
import { use, useDeferredValue, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '@/components/shell/header';
import { LayerHost } from '@/components/ui/layer';
import { NoAccess } from '@/components/ui/loaded';
import { Stack } from '@/components/ui/stack';
import { useBackButton } from '@/hooks/use-back-button';
import { OnScreenContext, useIsOnScreen } from '@/hooks/use-is-on-screen';
import { useIsWide } from '@/hooks/use-is-wide';
import { useLinkedLocation } from '@/hooks/use-linked-location';
import { ChosenLocationContext } from '@/hooks/use-me';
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

function Page({ screen }: { screen: NamedScreen }): ReactElement {
  const isAllowed = useAllowedScreens().includes(screen);
  const goBack = useBack(screen);
  useBackButton(useIsOnScreen() ? goBack : undefined);
  useLinkedLocation();
  return (
    <LayerHost>
      <Header onBack={goBack} />
      <Stack grow role="main">
        {isAllowed ? <ScreenContent screen={screen} /> : <NoAccess />}
      </Stack>
    </LayerHost>
  );
}

/** What every screen stands in: the header, the access check, and whether it is in front. */
export function ScreenFrame({ screen }: { screen: NamedScreen }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const locationId = use(ChosenLocationContext);
  // A tap draws only what it shows. Going live, and bringing the screens behind to a new location, follow that frame.
  const isOnScreen = useDeferredValue(isFocused);
  const trailingLocationId = useDeferredValue(locationId);
  return (
    <View
      style={[
        styles.frame,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
        !isFocused && styles.behind,
      ]}
    >
      <OnScreenContext value={isOnScreen}>
        <ChosenLocationContext value={isFocused ? locationId : trailingLocationId}>
          <Page screen={screen} />
        </ChosenLocationContext>
      </OnScreenContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // In a browser, a screen behind another could still be reached by keyboard. Unlike `visibility`, this keeps its layout.
  behind: Platform.select<object>({ web: { contentVisibility: 'hidden' }, default: {} }),
});
