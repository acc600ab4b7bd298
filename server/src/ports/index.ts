import type { Clock } from './clock';
import type { FileStore } from './file-store';
import type { Mailer } from './mailer';
import type { OpenPushGateway } from './push-gateway';
import type { StartReaderThread } from './reader-thread';
import type { StudioFeed } from './studio-feed';

/** What the server talks to. An entry point hands these in. */
export interface Ports {
  clock: Clock;
  files: FileStore;
  mailer: Mailer;
  push: OpenPushGateway;
  startReaderThread: StartReaderThread;
  studioFeed: StudioFeed;
}
