import * as events from '@bellwether/contract/chat/events';
import * as routes from '@bellwether/contract/chat/routes';
import type { Endpoint, SocketEndpoint } from '../../core/runtime';
import { serve, serveEvent, serveWrite } from '../../core/serve';
import { transact } from '../../core/transact';
import { loadPlaceIn } from './access';
import { addToGroup, leaveGroup, muteThread, renameGroup } from './change-thread';
import { listMessageChanges, listMessages, searchMessages } from './message-queries';
import { confirmMustRead, markMustRead } from './must-reads';
import { readThread } from './read-thread';
import { deleteMessage, editMessage } from './revise-message';
import { sendMessage } from './send-message';
import { startThread } from './start-thread';
import { countUnread, listThreads, loadThreadDetail } from './thread-queries';

export const endpoints: Endpoint[] = [
  serve(routes.listThreads, listThreads),
  serve(routes.countUnread, countUnread),
  serve(routes.getThread, (reading, { id }) => loadThreadDetail(reading, id)),
  serveWrite(routes.startThread, startThread),
  serveWrite(routes.renameGroup, (work, { id, name }) => renameGroup(work, id, name)),
  serveWrite(routes.addToGroup, (work, { id, memberIds }) => addToGroup(work, id, memberIds)),
  serveWrite(routes.leaveGroup, (work, { id }) => leaveGroup(work, id)),
  serveWrite(routes.muteThread, (work, { id, isMuted }) => muteThread(work, id, isMuted)),
  serve(routes.listMessages, listMessages),
  serve(routes.listMessageChanges, listMessageChanges),
  serve(routes.searchMessages, searchMessages),
  serveWrite(routes.editMessage, (work, { id, body }) => editMessage(work, id, body)),
  serveWrite(routes.deleteMessage, (work, { id }) => deleteMessage(work, id)),
  serveWrite(routes.markMustRead, (work, { id, isMustRead }) => markMustRead(work, id, isMustRead)),
  serveWrite(routes.confirmMustRead, (work, { id }) => confirmMustRead(work, id)),
];

export const socketEndpoints: SocketEndpoint[] = [
  serveEvent(events.joinThread, (reading, { threadId }) => loadPlaceIn(reading, threadId)),
  serveEvent(events.sendMessage, (reading, message) =>
    transact(reading, (work) => sendMessage(work, message)),
  ),
  serveEvent(events.readThread, (reading, { threadId, seq }) =>
    transact(reading, (work) => readThread(work, threadId, seq)),
  ),
];
