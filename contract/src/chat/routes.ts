import * as z from 'zod';
import { ById, Done, pageOf, PageQuery, Search, text } from '../primitives';
import type { Route } from '../route';
import {
  FoundMessage,
  GroupMembers,
  GroupName,
  Message,
  MessageBody,
  NewThread,
  Thread,
  ThreadDetail,
} from './schemas';

const Counter = z.coerce.number<number>().int().min(0);

export const listThreads = {
  method: 'GET',
  url: '/threads',
  config: { access: 'chat.use', topics: ['thread', 'message', 'user', 'location'] },
  schema: {
    summary: "The caller's threads, latest first",
    querystring: PageQuery.extend({ search: Search }),
    response: { 200: pageOf(Thread) },
  },
} satisfies Route;

export const countUnread = {
  method: 'GET',
  url: '/threads/unread',
  config: { access: 'chat.use', topics: ['thread', 'message'] },
  schema: {
    summary: 'How many messages are unread in the threads that the caller has not muted',
    response: { 200: z.object({ count: z.number() }) },
  },
} satisfies Route;

export const getThread = {
  method: 'GET',
  url: '/threads/:id',
  config: { access: 'chat.use', topics: ['thread', 'user', 'membership', 'location'] },
  schema: {
    summary: 'A thread, its members and how far each has read',
    params: ById,
    response: { 200: ThreadDetail },
  },
} satisfies Route;

export const startThread = {
  method: 'POST',
  url: '/threads',
  config: { access: 'chat.use' },
  schema: {
    summary: 'Start a group or a DM, or get the DM that exists',
    body: NewThread,
    response: { 200: Thread },
  },
} satisfies Route;

export const renameGroup = {
  method: 'PATCH',
  url: '/threads/:id',
  config: { access: 'chat.use' },
  schema: { summary: 'Rename a group', params: ById, body: GroupName, response: { 200: Thread } },
} satisfies Route;

export const addToGroup = {
  method: 'POST',
  url: '/threads/:id/members',
  config: { access: 'chat.use' },
  schema: { summary: 'Add people to a group', params: ById, body: GroupMembers, response: { 200: Thread } },
} satisfies Route;

export const leaveGroup = {
  method: 'POST',
  url: '/threads/:id/leave',
  config: { access: 'chat.use' },
  schema: { summary: 'Leave a group', params: ById, response: { 200: Done } },
} satisfies Route;

export const muteThread = {
  method: 'PUT',
  url: '/threads/:id/mute',
  config: { access: 'chat.use' },
  schema: {
    summary: 'Mute or unmute a thread for the caller',
    params: ById,
    body: z.object({ isMuted: z.boolean() }),
    response: { 200: Thread },
  },
} satisfies Route;

export const listMessages = {
  method: 'GET',
  url: '/threads/:id/messages',
  config: { access: 'chat.use', topics: ['message'] },
  schema: {
    summary: "A thread's messages, newest first, optionally only those before a seq",
    params: ById,
    querystring: PageQuery.extend({ before: Counter.optional() }),
    response: { 200: pageOf(Message) },
  },
} satisfies Route;

export const listMessageChanges = {
  method: 'GET',
  url: '/threads/:id/changes',
  config: { access: 'chat.use', topics: ['message'] },
  schema: {
    summary: 'The messages sent, changed or deleted after a revision, in the order of those changes',
    params: ById,
    querystring: PageQuery.extend({ after: Counter }),
    response: { 200: pageOf(Message) },
  },
} satisfies Route;

export const searchMessages = {
  method: 'GET',
  url: '/messages',
  config: { access: 'chat.use', topics: ['thread', 'message'] },
  schema: {
    summary: "Search the caller's threads, newest first",
    querystring: PageQuery.extend({ search: text(100).min(1) }),
    response: { 200: pageOf(FoundMessage) },
  },
} satisfies Route;

export const editMessage = {
  method: 'PATCH',
  url: '/messages/:id',
  config: { access: 'chat.use' },
  schema: {
    summary: "Edit one's own message",
    params: ById,
    body: z.object({ body: MessageBody }),
    response: { 200: Message },
  },
} satisfies Route;

export const deleteMessage = {
  method: 'DELETE',
  url: '/messages/:id',
  config: { access: 'chat.use' },
  schema: { summary: "Delete one's own message and its file", params: ById, response: { 200: Message } },
} satisfies Route;

export const markMustRead = {
  method: 'PUT',
  url: '/messages/:id/must-read',
  config: { access: 'chat.announce' },
  schema: {
    summary: "Ask a group's members to confirm a message, or stop asking",
    params: ById,
    body: z.object({ isMustRead: z.boolean() }),
    response: { 200: Message },
  },
} satisfies Route;

export const confirmMustRead = {
  method: 'POST',
  url: '/messages/:id/confirm',
  config: { access: 'chat.use' },
  schema: { summary: 'Confirm having read a must-read message', params: ById, response: { 200: Message } },
} satisfies Route;
