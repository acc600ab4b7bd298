import type * as z from 'zod';
import type { Message, ThreadUpdate } from './chat/schemas';
import type { ErrorBody } from './errors';
import type { PushPayload } from './notifications/schemas';
import type { Access } from './permissions';
import type { ImportProgress } from './sources/imports';
import type { Coverage } from './schedule/schemas';
import type { DataChange } from './topics';

/** An event that the app emits, declared once like a route. */
export interface ClientEvent {
  name: string;
  access: Exclude<Access, 'public'>;
  payload: z.ZodType<object>;
  result: z.ZodType;
}

export type Acknowledgement<Data = unknown> = { data: Data } | { error: ErrorBody };

/** The events that the server emits, each with what it carries. */
export interface ServerEvents {
  'coverage:update': Coverage;
  'data:changed': DataChange;
  'message:new': Message;
  'message:update': Message;
  'thread:update': ThreadUpdate;
  /** The socket's token is about to expire; the app answers with `auth:renew {token}`. */
  'auth:expiring': null;
  'import:progress': ImportProgress;
  'push:new': PushPayload;
}
