import { can } from '@bellwether/contract/permissions';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useMe } from '@/hooks/use-me';
import { useAllowedScreens } from '@/hooks/use-screens';
import { color, ink } from '@/src/theme';
import { linking } from './linking';
import { PushOpener } from './push-opener';
import { usePreloadedScreens } from './screen-code';
import { ScreenFrame } from './screen-frame';
import { screens } from './screens';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator();
const staffScreens = screens.filter(({ access }) => access !== 'newcomer');

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: ink.accent,
    background: color.screen,
    card: color.screen,
    border: color.line,
  },
};

/** One tab navigator holds every screen. */
export function Navigation(): ReactElement {
  const { t } = useTranslation();
  usePreloadedScreens();
  const allowed = useAllowedScreens();
  const [isReady, setIsReady] = useState(false);
  // Staff keep every screen's address, so that one they may not open says so. Once a newcomer is let in,
  // their own screens go, and the navigator falls back to the first tab.
  const reachable = can(useMe(), 'staff') ? staffScreens : allowed;

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.app_name')].filter(Boolean).join(' · '),
      }}
    >
      <Tabs.Navigator
        backBehavior="fullHistory"
        initialRouteName={allowed[0]?.name}
        screenOptions={{ headerShown: false }}
        // Screens stay mounted, so a field on one that was left would keep the keyboard.
        screenListeners={{ blur: () => Keyboard.dismiss() }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {reachable.map((screen) => (
          <Tabs.Screen key={screen.name} name={screen.name} options={{ title: t(screen.title) }}>
            {() => <ScreenFrame screen={screen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {isReady && <PushOpener />}
    </NavigationContainer>
  );
}
