import { createApi } from '@/src/api/create-api';
import { useServerAddressStore } from '@/src/store/server-address';
import { axiosTransport } from './axios-transport';
import type { PushGateway } from './push-gateway';
import type { Realtime } from './realtime';
import { serverMedia } from './server-media';
import type { Services } from './services';
import { socketPushGateway } from './socket-push-gateway';
import { socketRealtime } from './socket-realtime';

export function createServices(
  builtInAddress: string | undefined,
  openPushGateway: (realtime: Realtime) => PushGateway = socketPushGateway,
): Services {
  const serverAddress = (): string => builtInAddress ?? useServerAddressStore.getState().address ?? '';
  const api = createApi(axiosTransport(serverAddress));
  const realtime = socketRealtime(serverAddress, api);
  return {
    api,
    realtime,
    media: serverMedia(api),
    push: openPushGateway(realtime),
    hasBuiltInAddress: builtInAddress !== undefined,
  };
}
