import * as z from 'zod';
import { ById, Done, Flag, Id, pageOf, PageQuery, Search } from '../primitives';
import type { Route } from '../route';
import { Answers, Import, ImportSummary, Preview } from './imports';
import { FeedWay, NewSource, PushToken, Source, SourceChanges, SourceMatch } from './schemas';

/** With `way: 'push'`, the pushed file that waits for an answer takes the place of a pull. */
const SyncRequest = Answers.extend({ way: FeedWay.default('pull') });

export const listSources = {
  method: 'GET',
  url: '/sources',
  config: { access: 'sources.import', topics: ['source'] },
  schema: {
    summary:
      "A location's sources or, with none given, all of the caller's. Admins also get those for all locations.",
    querystring: PageQuery.extend({ locationId: Id.optional(), search: Search }),
    response: { 200: pageOf(Source) },
  },
} satisfies Route;

export const getSource = {
  method: 'GET',
  url: '/sources/:id',
  config: { access: 'sources.import', topics: ['source'] },
  schema: { summary: 'One source', params: ById, response: { 200: Source } },
} satisfies Route;

export const createSource = {
  method: 'POST',
  url: '/sources',
  config: { access: 'sources.import' },
  schema: {
    summary: 'Add a source. Only admins set up a pull, or leave out the location.',
    body: NewSource,
    response: { 200: Source },
  },
} satisfies Route;

export const updateSource = {
  method: 'PATCH',
  url: '/sources/:id',
  config: { access: 'sources.import' },
  schema: {
    summary: 'Change a source. A null url ends its pull.',
    params: ById,
    body: SourceChanges,
    response: { 200: Source },
  },
} satisfies Route;

export const removeSource = {
  method: 'DELETE',
  url: '/sources/:id',
  config: { access: 'sources.import' },
  schema: {
    summary: 'Remove a source with its sales, and cancel the members that only it knew',
    params: ById,
    querystring: z.object({ onlyIfUnused: Flag.default(false) }),
    response: { 200: Done },
  },
} satisfies Route;

export const matchSource = {
  method: 'POST',
  url: '/sources/match',
  config: { access: 'sources.import' },
  schema: {
    summary: 'The source whose mapping fits a file (multipart: file). Changes nothing.',
    querystring: z.object({ locationId: Id.optional() }),
    response: { 200: SourceMatch },
  },
} satisfies Route;

export const previewFile = {
  method: 'POST',
  url: '/sources/:id/preview',
  config: { access: 'sources.import' },
  schema: {
    summary: 'What importing a file would do (multipart: file, answers? as JSON). Changes nothing.',
    params: ById,
    response: { 200: Preview },
  },
} satisfies Route;

export const importFile = {
  method: 'POST',
  url: '/sources/:id/imports',
  config: { access: 'sources.import' },
  schema: {
    summary: 'Import a file (multipart: file, fileName?, answers? as JSON)',
    params: ById,
    response: { 200: Import },
  },
} satisfies Route;

export const previewSync = {
  method: 'POST',
  url: '/sources/:id/sync/preview',
  config: { access: 'sources.import' },
  schema: {
    summary: 'What a sync would do. Changes nothing.',
    params: ById,
    body: SyncRequest,
    response: { 200: Preview },
  },
} satisfies Route;

export const syncSource = {
  method: 'POST',
  url: '/sources/:id/sync',
  config: { access: 'sources.import' },
  schema: { summary: 'Pull and import now', params: ById, body: SyncRequest, response: { 200: Import } },
} satisfies Route;

export const listImports = {
  method: 'GET',
  url: '/sources/:id/imports',
  config: { access: 'sources.import', topics: ['source'] },
  schema: {
    summary: "A source's history, newest first",
    params: ById,
    querystring: PageQuery,
    response: { 200: pageOf(ImportSummary) },
  },
} satisfies Route;

export const getImport = {
  method: 'GET',
  url: '/imports/:id',
  config: { access: 'sources.import', topics: [] },
  schema: { summary: 'One import, with the rows that it skipped', params: ById, response: { 200: Import } },
} satisfies Route;

export const issuePushToken = {
  method: 'POST',
  url: '/sources/:id/push-token',
  config: { access: 'sources.import' },
  schema: {
    summary: 'Make a push token, shown this once. It replaces the one before.',
    params: ById,
    response: { 200: PushToken },
  },
} satisfies Route;

export const revokePushToken = {
  method: 'DELETE',
  url: '/sources/:id/push-token',
  config: { access: 'sources.import' },
  schema: { summary: 'Revoke the push token', params: ById, response: { 200: Source } },
} satisfies Route;

export const pushToSource = {
  method: 'POST',
  url: '/sources/:id/push',
  config: { access: 'public', takesRawBody: true },
  schema: {
    summary: "Import the body, or a multipart file. The bearer token is the source's own.",
    params: ById,
    response: { 200: ImportSummary },
  },
} satisfies Route;
