import type { Api } from '@/src/api/create-api';
import type { Media } from './media';
import type { PushGateway } from './push-gateway';
import type { Realtime } from './realtime';

/** What the app talks to. An entry point hands these in. */
export interface Services {
  api: Api;
  realtime: Realtime;
  media: Media;
  push: PushGateway;
  /** False on a phone whose build names no server, which then asks for the address. */
  hasBuiltInAddress: boolean;
}
