import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/app';
import { createServices } from '@/src/services/create-services';
import { ServerAddress } from '@/src/store/server-address';

// The web app is served by its own server. A phone asks for the address, unless its build names one.
const builtInAddress =
  Platform.OS === 'web'
    ? window.location.origin
    : ServerAddress.safeParse(process.env.EXPO_PUBLIC_SERVER_URL).data;
const services = createServices(builtInAddress);

registerRootComponent(() => createElement(App, { services }));
