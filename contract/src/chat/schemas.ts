import * as z from 'zod';
import { refusedAs } from '../errors';
import { Attachment } from '../files/schemas';
import { Person } from '../people/schemas';
import { Id, Instant, Name, text } from '../primitives';

export const MAX_GROUP_SIZE = 500;

export const MessageBody = text(4000);

export const Message = z.object({
  id: Id,
  clientId: z.string(),
  threadId: Id,
  /** Its place in the thread, from 1 and with no gaps. */
  seq: z.number(),
  /** The place of its latest change among all the changes to the thread's messages. */
  revision: z.number(),
  senderId: Id,
  senderName: z.string(),
  body: z.string(),
  attachmentId: Id.nullable(),
  attachment: Attachment.pick({ fileName: true, sizeBytes: true, url: true, thumbnailUrl: true }).nullable(),
  isMustRead: z.boolean(),
  confirmedIds: z.array(Id),
  createdAt: Instant,
  editedAt: Instant.nullable(),
  deletedAt: Instant.nullable(),
});
export type Message = z.infer<typeof Message>;

/** A message away from its thread. A DM's `threadName` is the other person's. */
export const FoundMessage = Message.extend({ threadName: z.string() });
export type FoundMessage = z.infer<typeof FoundMessage>;

export const NewMessage = z
  .object({
    clientId: text(100).min(1),
    threadId: Id,
    body: MessageBody.default(''),
    attachmentId: Id.nullish(),
  })
  .refine(({ body, attachmentId }) => body || attachmentId, refusedAs('field_required', 'body'));
export type NewMessage = z.infer<typeof NewMessage>;

const ThreadIdentity = z.object({
  id: Id,
  type: z.enum(['dm', 'group']),
  /** A DM has the other person's name and photo, and a team thread its location's name. */
  name: z.string(),
  photoUrl: z.string().nullable(),
  /** Only a team thread has one. */
  locationId: Id.nullable(),
  isMuted: z.boolean(),
});

export const Thread = ThreadIdentity.extend({
  memberIds: z.array(Id),
  /** When it was started, until it has a message. */
  lastMessageAt: Instant,
  lastMessage: Message.nullable(),
  unreadCount: z.number(),
});
export type Thread = z.infer<typeof Thread>;

export const ThreadMember = Person.extend({ readSeq: z.number(), lastReadAt: Instant.nullable() });
export type ThreadMember = z.infer<typeof ThreadMember>;

export const ThreadDetail = ThreadIdentity.extend({ members: z.array(ThreadMember) });
export type ThreadDetail = z.infer<typeof ThreadDetail>;

export const GroupName = z.object({ name: Name });
export const GroupMembers = z.object({ memberIds: z.array(Id).min(1).max(MAX_GROUP_SIZE) });
export const NewGroup = z.object({ type: z.literal('group'), ...GroupName.shape, ...GroupMembers.shape });

export const NewThread = z.discriminatedUnion('type', [
  GroupMembers.extend({ type: z.literal('dm') }),
  NewGroup,
]);
export type NewThread = z.infer<typeof NewThread>;

export interface ThreadUpdate {
  threadId: string;
  /** Set when all that changed is how far this member has read. */
  read?: { userId: string; seq: number };
}
