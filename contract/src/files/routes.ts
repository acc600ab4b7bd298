import * as z from 'zod';
import { ById, Done, Flag, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import { Attachment, FileName, Owner, Storage } from './schemas';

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

export const renameAttachment = {
  method: 'PATCH',
  url: '/attachments/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Rename a file',
    params: ById,
    body: z.object({ fileName: FileName }),
    response: { 200: Attachment },
  },
} satisfies Route;

export const getStorage = {
  method: 'GET',
  url: '/locations/:id/storage',
  config: { access: 'documents.view', topics: ['attachment', 'location'] },
  schema: { summary: "What a location's files use of its limit", params: ById, response: { 200: Storage } },
} satisfies Route;

export const clearChatFiles = {
  method: 'POST',
  url: '/locations/:id/storage/clear-chat-files',
  config: { access: 'documents.manage' },
  schema: {
    summary: "Delete a location's chat files by age",
    params: ById,
    body: z.object({ olderThanDays: z.int().min(1).max(3650) }),
    response: { 200: Storage },
  },
} satisfies Route;
