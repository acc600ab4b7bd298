import * as events from '@bellwether/contract/chat/events';
import * as routes from '@bellwether/contract/chat/routes';
import { say, startGroup, teamThreadOf } from '../support/chat';
import type { Company } from '../support/company';
import { eventCase, routeCase } from '../support/route-case';

const aGroup = async ({ desk, manager }: Company) => ({ id: (await startGroup(desk, manager)).id });
const theTeam = async ({ desk }: Company) => ({ threadId: (await teamThreadOf(desk)).id });
const aMessage = async (company: Company) => ({
  id: (await say(company.desk, await aGroup(company), 'Hello')).id,
});

export default [
  routeCase(routes.listThreads, () => ({}), { isCallersOwn: true }),
  routeCase(routes.countUnread, () => ({}), { isCallersOwn: true }),
  routeCase(routes.searchMessages, () => ({ search: 'hello' }), { isCallersOwn: true }),
  routeCase(routes.startThread, ({ colleague }) => ({ type: 'dm' as const, memberIds: [colleague.id] })),
  routeCase(routes.getThread, aGroup),
  routeCase(routes.renameGroup, async (company) => ({ ...(await aGroup(company)), name: 'Closers' })),
  routeCase(routes.addToGroup, async (company) => ({
    ...(await aGroup(company)),
    memberIds: [company.admin.id],
  })),
  routeCase(routes.leaveGroup, aGroup),
  routeCase(routes.muteThread, async (company) => ({ ...(await aGroup(company)), isMuted: true })),
  routeCase(routes.listMessages, aGroup),
  routeCase(routes.listMessageChanges, async (company) => ({ ...(await aGroup(company)), after: 0 })),
  routeCase(routes.editMessage, async (company) => ({ ...(await aMessage(company)), body: 'Hi' })),
  routeCase(routes.deleteMessage, aMessage),
  routeCase(routes.markMustRead, async (company) => ({ ...(await aMessage(company)), isMustRead: true })),
  routeCase(
    routes.confirmMustRead,
    async (company) => {
      const message = await aMessage(company);
      await company.manager.call(routes.markMustRead, { ...message, isMustRead: true });
      const [group] = (await company.desk.call(routes.listThreads)).items;
      await company.desk.call(routes.addToGroup, { id: group.id, memberIds: [company.colleague.id] });
      return message;
    },
    { by: 'colleague' },
  ),
  eventCase(events.joinThread, theTeam, { unaudited: 'It changes nothing' }),
  eventCase(events.readThread, theTeam, { unaudited: 'Reading is no change to a record' }),
  eventCase(events.sendMessage, async (company) => ({
    ...(await theTeam(company)),
    clientId: 'first',
    body: 'Hello',
  })),
];
