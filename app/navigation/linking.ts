import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import { screens } from './screens';

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [createURL('/'), 'bellwether://'],
  // The latest link rather than the one that started the app, since it may have come during sign-in.
  getInitialURL: getLinkingURL,
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
  },
};
