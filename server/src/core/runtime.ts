import type { OwnerType } from '@bellwether/contract/files/schemas';
import type { Rights } from '@bellwether/contract/permissions';
import type { Route } from '@bellwether/contract/route';
import type { ClientEvent } from '@bellwether/contract/socket-events';
import type { Topic } from '@bellwether/contract/topics';
import type { AuditAction } from '@bellwether/contract/wording';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import type { Socket } from 'socket.io';
import type { Config } from '../config';
import type { Ports } from '../ports';
import type { AccessTokens } from './access/access-tokens';
import type { Change } from './audit';
import type { Db } from './database/open-database';
import type { Live } from './realtime/live';
import type { Audience } from './realtime/rooms';

// The vocabulary that every handler is written in.

/** What lives as long as the server does. */
export interface Runtime {
  config: Config;
  ports: Ports;
  db: Db;
  live: Live;
  log: FastifyBaseLogger;
  accessTokens: AccessTokens;
  features: readonly Feature[];
}

/** One request, socket event or job. */
export interface Scope {
  runtime: Runtime;
  /** Inside `transact`, the transaction. */
  db: Db;
  now: Date;
}

export interface Actor extends Rights {
  id: string;
  name: string;
  sessionId: string;
}

/** A scope with a signed-in caller. */
export interface Reading extends Scope {
  actor: Actor;
  /** Refuses unless the caller has the route's own access at this location. Loaders call it with the stored row's. */
  authorize: (locationId: string) => void;
}

/** A transaction, with or without a caller. */
export interface Writing extends Scope {
  /** Leaves the audit entry now, and tells open screens after the commit. */
  record: (action: AuditAction, change: Change) => void;
  /** Tells open screens of a change that has no audit entry of its own. */
  announce: (topic: Topic, audience: Audience) => void;
  enqueue: <Payload>(job: Job<Payload>, payload: NoInfer<Payload>, options?: JobOptions) => void;
  afterCommit: (effect: () => unknown) => void;
}

/** A signed-in caller's transaction. */
export type Work = Reading & Writing;

export interface Job<Payload = unknown> {
  name: string;
  /** When it runs by itself, as a crontab pattern in UTC. */
  cron?: string;
  /** Throwing makes the queue try again later. */
  run(scope: Scope, payload: Payload): Promise<unknown>;
}

export interface JobOptions {
  /** Replaces a waiting job with the same key. */
  key?: string;
  maxAttempts?: number;
  /** Lower goes first; 0 unless given. */
  priority?: number;
}

export interface Endpoint {
  route: Route;
  handle: (scope: Scope, request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;
}

export interface SocketEndpoint {
  event: ClientEvent;
  handle: (reading: Reading, payload: unknown, socket: Socket) => Promise<unknown>;
}

/** A person's place at a location or, with a null location, as an admin of them all. */
export interface Placement {
  userId: string;
  locationId: string | null;
}

/** `attach` also covers changing one's own files, and `manage` other people's. */
export type AttachmentUse = 'read' | 'attach' | 'manage';

export interface AttachmentOwner {
  /** Refuses unless the caller may use this record's files so, and says where the record lives. */
  authorize: (
    reading: Reading,
    ownerId: string,
    use: AttachmentUse,
  ) => Promise<{ locationId: string | null }>;
  /** Its uploads stay private until the feature calls `joinAttachments`, as when a message is sent. */
  joinsLater?: boolean;
}

/** How a feature plugs into the server, and into the lives of people and locations. */
export interface Feature {
  endpoints: Endpoint[];
  socketEndpoints?: SocketEndpoint[];
  jobs?: Job[];
  attachmentOwners?: Partial<Record<OwnerType, AttachmentOwner>>;
  onLocationAdded?: (work: Writing, locationId: string) => Promise<unknown>;
  onTimeZoneChanged?: (work: Writing, locationId: string) => Promise<unknown>;
  /** Runs once the membership is in force. */
  onJoined?: (work: Writing, placement: Placement) => Promise<unknown>;
  /** Runs once the membership is out of force: removed, or its person deactivated or deleted. */
  onLeft?: (work: Writing, placement: Placement) => Promise<unknown>;
  /** Erases what the feature holds about a deleted account. */
  erase?: (work: Writing, userId: string) => Promise<unknown>;
  /** For "Download my data": what was given to the caller, which `userColumns` alone doesn't make theirs to read. */
  exportAssigned?: (reading: Reading) => Promise<Record<string, unknown[]>>;
  /** What account deletion does with each of its `table.column` that refers to a user. */
  userColumns?: Record<string, 'row deleted' | 'cleared' | 'kept' | 'kept, text erased'>;
}
