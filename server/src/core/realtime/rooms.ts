import { can, type Rights } from '@bellwether/contract/permissions';
import type { Socket } from 'socket.io';

/** Whose open sockets something is for. A location's audience includes the admins. */
export type Audience = { locationId: string } | { userIds: readonly string[] } | 'admins' | 'company';

const userRoom = (userId: string): string => `user:${userId}`;
const locationRoom = (locationId: string): string => `location:${locationId}`;

export function roomsOf(audience: Audience): string[] {
  if (typeof audience === 'string') return [audience];
  return 'userIds' in audience
    ? audience.userIds.map(userRoom)
    : [locationRoom(audience.locationId), 'admins'];
}

type Person = Rights & { id: string };

export function roomsAllowedTo(person: Person): string[] {
  const rooms = [userRoom(person.id), ...person.grants.map((grant) => locationRoom(grant.locationId))];
  if (can(person, 'staff')) rooms.push('company');
  if (person.isAdmin) rooms.push('admins');
  return rooms;
}

/** Puts a socket in just the rooms that its person's rights allow. */
export async function seat(socket: Socket, person: Person): Promise<void> {
  const rooms = [socket.id, ...roomsAllowedTo(person)];
  await socket.join(rooms);
  for (const room of socket.rooms) if (!rooms.includes(room)) await socket.leave(room);
}
