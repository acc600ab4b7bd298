import { createApi } from '@/src/api/create-api';
import { useServerAddressStore } from '@/src/store/server-address';
import { axiosTransport } from './axios-transport';
import { serverMedia } from './server-media';
import type { Services } from './services';
import { socketRealtime } from './socket-realtime';

export function createServices(builtInAddress: string | undefined): Services {
  const serverAddress = (): string => builtInAddress ?? useServerAddressStore.getState().address ?? '';
  const api = createApi(axiosTransport(serverAddress));
  const realtime = socketRealtime(serverAddress, api);
  return { api, realtime, media: serverMedia(api), hasBuiltInAddress: builtInAddress !== undefined };
}
