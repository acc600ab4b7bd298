import type { Permission, Rights } from '@bellwether/contract/permissions';
import { sql, type RawBuilder } from 'kysely';
import { compileOnce, type Blanks } from '../database/compile-once';
import type { Db } from '../database/open-database';

type SessionHolder = Rights & { id: string; name: string; sessionId: string };

const NO_RIGHTS: Rights = { isAdmin: false, grants: [] };

function rightsOf(userId: unknown): RawBuilder<Rights> {
  return sql<Rights>`
    select coalesce(bool_or(role = 'admin'), false) as is_admin,
      coalesce(
        json_agg(json_build_object('locationId', location_id, 'role', role, 'permissions', permissions))
          filter (where role <> 'admin'),
        '[]') as grants
    from grants where user_id = ${userId}`;
}

const selectSessionHolder = compileOnce(
  (_db, { sessionId }: Blanks<{ sessionId: string }>) => sql<SessionHolder>`
    select users.id, users.name, sessions.id as session_id, rights.*
    from sessions
    join users on users.id = sessions.user_id and users.deactivated_at is null
    cross join lateral (${rightsOf(sql.ref('users.id'))}) rights
    where sessions.id = ${sessionId}`,
);

/** Whoever holds this session, with their rights as of now; nobody if it has ended. */
export async function findSessionHolder(db: Db, sessionId: string): Promise<SessionHolder | undefined> {
  const [holder] = await selectSessionHolder(db, { sessionId });
  return holder;
}

/** Someone else's rights, such as an assignee's. */
export async function loadRights(db: Db, userId: string): Promise<Rights> {
  const { rows } = await rightsOf(userId).execute(db);
  return rows[0] ?? NO_RIGHTS;
}

/** Resolves to a lookup of these people's rights. */
export async function loadRightsOfEach(db: Db, userIds: string[]): Promise<(userId: string) => Rights> {
  const { rows } = await sql<Rights & { id: string }>`
    select * from unnest(${userIds}::uuid[]) asked(id), lateral (${rightsOf(sql.ref('asked.id'))}) rights`.execute(
    db,
  );
  return (userId) => rows.find(({ id }) => id === userId) ?? NO_RIGHTS;
}

/** Who holds a permission at a location. Admins hold them all, but most news isn't for them. */
export async function findHolders(
  db: Db,
  permission: Permission,
  locationId: string,
  { admins }: { admins: 'always' | 'never' | 'if nobody else' },
): Promise<string[]> {
  const { rows } = await sql<{ userId: string; isAdmin: boolean }>`
    select user_id, bool_and(role = 'admin') as is_admin from grants
    where location_id is null or (location_id = ${locationId} and ${permission} = any(permissions))
    group by user_id`.execute(db);
  const staff = rows.filter((row) => !row.isAdmin);
  const withAdmins = admins === 'always' || (admins === 'if nobody else' && staff.length === 0);
  return (withAdmins ? rows : staff).map((row) => row.userId);
}

/** Where someone who is not an admin holds a permission. */
export function locationsWith({ grants }: Rights, permission: Permission): string[] {
  return grants.filter((grant) => grant.permissions.includes(permission)).map((grant) => grant.locationId);
}

/** Whether these rights hold the permission at a row's `location_id`. */
export function heldAtRow(rights: Rights, permission: Permission): RawBuilder<boolean> {
  return rights.isAdmin
    ? sql<boolean>`true`
    : sql<boolean>`location_id = any(${locationsWith(rights, permission)})`;
}

/** Who decides on someone's request: the location's other holders of the permission or, with none, the admins. */
export async function findApprovers(
  db: Db,
  permission: Permission,
  locationId: string,
  requesterId: string,
): Promise<string[]> {
  for (const admins of ['never', 'always'] as const) {
    const holders = await findHolders(db, permission, locationId, { admins });
    const others = holders.filter((id) => id !== requesterId);
    if (others.length > 0) return others;
  }
  return [];
}
