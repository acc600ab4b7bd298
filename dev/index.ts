import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/app';
import { createServices } from '@/src/services/create-services';
import { localPushGateway } from './app/local-push-gateway';

const services = createServices(process.env.EXPO_PUBLIC_SERVER_URL, localPushGateway);

registerRootComponent(() => createElement(App, { services }));
