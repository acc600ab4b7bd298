import type { NotificationSettings } from '@bellwether/contract/notifications/schemas';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/expressions';
import type { Scope, Work } from '../../core/runtime';
import type { Recipient } from './rules';

// With no quiet hours, being a manager changes nothing.
const DEFAULTS: Recipient = {
  mutedCategories: [],
  wantsMail: true,
  wantsMondayMail: true,
  quietHours: null,
  isManager: false,
};

/** Resolves to a lookup of these people's settings. */
export async function loadRecipients(
  { db }: Scope,
  userIds: readonly string[],
): Promise<(userId: string) => Recipient> {
  const rows = await db
    .selectFrom('notificationSettings as settings')
    .selectAll()
    .select(
      sql`exists (select from grants where user_id = settings.user_id and role <> 'front_desk')`.as(
        'isManager',
      ),
    )
    .where('userId', '=', anyOf(userIds))
    .$castTo<Recipient & { userId: string }>()
    .execute();
  const saved = new Map(rows.map(({ userId, ...recipient }) => [userId, recipient]));
  return (userId) => saved.get(userId) ?? DEFAULTS;
}

export async function loadSettings(scope: Scope, userId: string): Promise<NotificationSettings> {
  const { isManager, ...settings } = (await loadRecipients(scope, [userId]))(userId);
  return settings;
}

export async function saveSettings(
  work: Work,
  { quietHours, ...toggles }: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const { id } = work.actor;
  const before = await loadSettings(work, id);
  const row = {
    userId: id,
    ...toggles,
    quietHours: quietHours && JSON.stringify(quietHours),
  };
  await work.db
    .insertInto('notificationSettings')
    .values(row)
    .onConflict((existing) => existing.column('userId').doUpdateSet(row))
    .execute();
  const after = await loadSettings(work, id);
  work.record('notification_settings.updated', {
    before: { id, ...before },
    after: { id, ...after },
    audience: { userIds: [id] },
  });
  return after;
}
