import * as z from 'zod';
import { ById, Done, Flag, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import { Attachment, Owner } from './schemas';

export const uploadAttachment = {
  method: 'POST',
  url: '/attachments',
  config: { access: 'staff' },
  schema: {
    summary: 'Upload a file: multipart locationId, ownerType, ownerId, fileName and file',
    response: { 200: Attachment },
  },
} satisfies Route;

export const listAttachments = {
  method: 'GET',
  url: '/attachments',
  config: { access: 'staff', topics: ['attachment'] },
  schema: {
    summary: "A record's files, newest first",
    querystring: PageQuery.extend({ ...Owner.shape, search: Search }),
    response: { 200: pageOf(Attachment) },
  },
} satisfies Route;

export const downloadAttachment = {
  method: 'GET',
  url: '/attachments/:id/file',
  config: { access: 'staff' },
  schema: {
    summary: "A file's bytes, or its thumbnail's",
    params: ById,
    querystring: z.object({ thumbnail: Flag.optional() }),
  },
} satisfies Route;

export const deleteAttachment = {
  method: 'DELETE',
  url: '/attachments/:id',
  config: { access: 'staff' },
  schema: { summary: 'Delete a file and free its space', params: ById, response: { 200: Done } },
} satisfies Route;
