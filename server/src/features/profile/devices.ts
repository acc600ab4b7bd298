import { DONE, type Done, type Page, type PageQuery } from '@bellwether/contract/primitives';
import type * as routes from '@bellwether/contract/profile/routes';
import type { Device } from '@bellwether/contract/profile/schemas';
import type { Parsed } from '@bellwether/contract/route';
import Bowser from 'bowser';
import { sql } from 'kysely';
import { fetchPage } from '../../core/database/paging';
import { notFound } from '../../core/refusal';
import type { Reading, Work } from '../../core/runtime';
import { endSession } from '../auth';

function describeAgent(userAgent: string): Pick<Device, 'browser' | 'system'> {
  // React Native's requests carry the name of each platform's HTTP library.
  if (userAgent.startsWith('okhttp')) return { browser: null, system: 'Android' };
  if (userAgent.includes('CFNetwork')) return { browser: null, system: 'iOS' };
  const { browser, os } = Bowser.parse(userAgent || '-');
  return { browser: browser.name || null, system: os.name ?? null };
}

export async function listDevices({ db, actor, now }: Reading, paging: PageQuery): Promise<Page<Device>> {
  const query = db
    .selectFrom('sessions')
    .selectAll()
    .select(sql<boolean>`id = ${actor.sessionId}`.as('isCurrent'))
    .where('userId', '=', actor.id)
    .where('expiresAt', '>', now.toISOString());
  const page = await fetchPage(query, paging, ['createdAt', 'id'], 'desc');
  return {
    ...page,
    items: page.items.map((session) => ({ ...session, ...describeAgent(session.userAgent) })),
  };
}

export async function signOutDevice(work: Work, { id }: Parsed<typeof routes.signOutDevice>): Promise<Done> {
  await work.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', id)
    .where('userId', '=', work.actor.id)
    .executeTakeFirstOrThrow(notFound);
  await endSession(work, id, 'session.ended');
  return DONE;
}
