import * as routes from '@bellwether/contract/notifications/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { countUnseen, listInbox, markSeen } from './inbox';
import { loadSettings, saveSettings } from './settings';

export const endpoints: Endpoint[] = [
  serve(routes.listNotifications, listInbox),
  serve(routes.countUnseen, countUnseen),
  serveWrite(routes.markSeen, markSeen),
  serve(routes.getNotificationSettings, (reading) => loadSettings(reading, reading.actor.id)),
  serveWrite(routes.updateNotificationSettings, saveSettings),
];
