import * as z from 'zod';
import { Done, Id } from '../primitives';
import type { ClientEvent } from '../socket-events';
import { Message, NewMessage } from './schemas';

/** Members hear of every message without joining. The answer tells whether a device has missed any. */
export const joinThread = {
  name: 'thread:join',
  access: 'chat.use',
  payload: z.object({ threadId: Id }),
  result: z.object({ revision: z.number() }),
} satisfies ClientEvent;

export const sendMessage = {
  name: 'message:send',
  access: 'chat.use',
  payload: NewMessage,
  result: Message,
} satisfies ClientEvent;

/** Moves the caller's read marker forward to `seq`, or to the end. */
export const readThread = {
  name: 'thread:read',
  access: 'chat.use',
  payload: z.object({ threadId: Id, seq: z.int().min(0).optional() }),
  result: Done,
} satisfies ClientEvent;
