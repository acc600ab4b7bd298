import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/app';
import { createServices } from '@/src/services/create-services';

const services = createServices(process.env.EXPO_PUBLIC_SERVER_URL);

registerRootComponent(() => createElement(App, { services }));
