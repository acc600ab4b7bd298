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
  serveWrite(routes.renameGroup, renameGroup),
  serveWrite(routes.addToGroup, addToGroup),
  serveWrite(routes.leaveGroup, leaveGroup),
  serveWrite(routes.muteThread, muteThread),
  serve(routes.listMessages, listMessages),
  serve(routes.listMessageChanges, listMessageChanges),
  serve(routes.searchMessages, searchMessages),
  serveWrite(routes.editMessage, editMessage),
  serveWrite(routes.deleteMessage, deleteMessage),
  serveWrite(routes.markMustRead, markMustRead),
  serveWrite(routes.confirmMustRead, confirmMustRead),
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
