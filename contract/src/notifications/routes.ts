import * as z from 'zod';
import { Done, Id, pageOf, PageQuery, text } from '../primitives';
import type { Route } from '../route';
import { InboxEntry, NotificationSettings } from './schemas';

export const listNotifications = {
  method: 'GET',
  url: '/notifications',
  config: { access: 'signed-in', topics: ['inbox'] },
  schema: {
    summary: "The caller's inbox, newest first",
    querystring: PageQuery,
    response: { 200: pageOf(InboxEntry) },
  },
} satisfies Route;

export const countUnseen = {
  method: 'GET',
  url: '/notifications/unseen',
  config: { access: 'signed-in', topics: ['inbox'] },
  schema: {
    summary: 'How many notifications the caller has not seen',
    response: { 200: z.object({ count: z.number() }) },
  },
} satisfies Route;

export const markSeen = {
  method: 'POST',
  url: '/notifications/seen',
  config: { access: 'signed-in' },
  schema: {
    summary: 'Mark as seen those that open a path at a location, or all of them',
    body: z.object({ path: text(2000).optional(), locationId: Id.optional() }),
    response: { 200: Done },
  },
} satisfies Route;

export const getNotificationSettings = {
  method: 'GET',
  url: '/me/notification-settings',
  config: { access: 'signed-in', topics: ['notification_settings'] },
  schema: { summary: "The caller's toggles and quiet hours", response: { 200: NotificationSettings } },
} satisfies Route;

export const updateNotificationSettings = {
  method: 'PATCH',
  url: '/me/notification-settings',
  config: { access: 'signed-in' },
  schema: {
    summary: "Change the caller's toggles or quiet hours",
    body: NotificationSettings.partial(),
    response: { 200: NotificationSettings },
  },
} satisfies Route;
