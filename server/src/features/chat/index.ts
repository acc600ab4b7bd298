import { forbidden } from '../../core/refusal';
import type { Feature } from '../../core/runtime';
import { loadPlaceIn } from './access';
import { eraseFromChat } from './erase-from-chat';
import { endpoints, socketEndpoints } from './routes';
import { joinTeamThread, leaveTeamThread, openTeamThread } from './team-threads';

export { listUnconfirmedMustReads } from './must-reads';

export const chat: Feature = {
  endpoints,
  socketEndpoints,
  attachmentOwners: {
    thread: {
      joinsLater: true,
      async authorize(reading, threadId, use) {
        if (use === 'manage') throw forbidden();
        return loadPlaceIn(reading, threadId);
      },
    },
  },
  onLocationAdded: openTeamThread,
  onJoined: joinTeamThread,
  onLeft: leaveTeamThread,
  erase: eraseFromChat,
  userColumns: { 'thread_members.user_id': 'row deleted', 'messages.sender_id': 'kept' },
};
