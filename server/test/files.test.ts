import {
  createAgreement,
  deleteAgreement,
  listAgreements,
  updateAgreement,
} from '@bellwether/contract/agreements/routes';
import * as routes from '@bellwether/contract/files/routes';
import { MEGABYTE } from '@bellwether/contract/files/schemas';
import { updateLocation } from '@bellwether/contract/locations/routes';
import { parse as parseDisposition } from 'content-disposition';
import { randomUUID } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect } from 'vitest';
import { DAY_MS } from '../src/core/calendar';
import { sweepUploads } from '../src/features/files/jobs';
import { newAgreement } from './route-cases/agreements';
import { aPhoto, uploadDocument } from './support/files';
import { test } from './support/fixtures';

const fileOf = (bytes: number) => new File([new Uint8Array(bytes)], 'scan.bin');

test('exactly 25 MB passes, and more is a 413 that leaves nothing on disk, with or without a stated length', async ({
  company,
}) => {
  const { server, manager, harbor } = company;
  const tooLarge = { status: 413, message: 'A file can be at most 25 MB.' };
  await expect(uploadDocument(company, fileOf(25 * MEGABYTE + 1))).rejects.toMatchObject(tooLarge);

  const form = new FormData();
  for (const [name, value] of Object.entries({
    ownerType: 'location',
    ownerId: harbor.id,
    file: fileOf(60 * MEGABYTE),
  }))
    form.append(name, value);
  const { body, headers } = new Response(form);
  headers.set('authorization', `Bearer ${await manager.token()}`);
  expect(
    await (
      await fetch(`${server.url}/attachments`, { method: 'POST', headers, body, duplex: 'half' })
    ).json(),
  ).toMatchObject(tooLarge);

  expect(await readdir(server.filesDir)).toEqual([]);
  expect((await uploadDocument(company, fileOf(25 * MEGABYTE))).sizeBytes).toBe(26_214_400);
});

test("a location's limit holds against uploads at once, and deleting frees the space", async ({
  company,
}) => {
  const { server, admin, harbor } = company;
  await admin.call(updateLocation, { id: harbor.id, storageLimitMb: 2 });
  const results = await Promise.allSettled(
    Array.from({ length: 6 }, () => uploadDocument(company, fileOf(MEGABYTE))),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
    Array(4).fill({ reason: { status: 413, message: 'Storage limit reached for this location.' } }),
  );

  const [id, ...others] = await readdir(server.filesDir);
  await admin.call(routes.deleteAttachment, { id });
  expect(await readdir(server.filesDir)).toEqual(others);
  expect(await admin.call(routes.getStorage, { id: harbor.id })).toEqual({
    usedBytes: MEGABYTE,
    limitBytes: 2 * MEGABYTE,
    uses: [{ ownerType: 'location', usedBytes: MEGABYTE }],
  });
});

test('a name in any script comes back unchanged and is never a path, and HTML is never served to run', async ({
  company: { server, manager, harbor },
}) => {
  const fileName = '../規約 «año» שלום.html';
  const file = new File(['<script>alert(1)</script>'], 'upload', { type: 'text/html' });
  const { id, ...saved } = await manager.call(routes.uploadAttachment, {
    form: { ownerType: 'location', ownerId: harbor.id, fileName, file },
  });
  expect([saved.fileName, await readdir(server.filesDir)]).toEqual([fileName, [id]]);

  const { headers } = await manager.request(routes.downloadAttachment, { id });
  expect(parseDisposition(headers.get('content-disposition')!)).toMatchObject({
    type: 'attachment',
    parameters: { filename: expect.stringContaining('規約 «año» שלום.html') },
  });
  expect([headers.get('content-security-policy'), headers.get('x-content-type-options')]).toEqual([
    "sandbox; default-src 'none'",
    'nosniff',
  ]);
});

test("a photo gets an upright thumbnail, and one that can't have any still uploads and opens", async ({
  company,
}) => {
  const download = async (id: string, thumbnail?: boolean) =>
    Buffer.from(
      await (await company.desk.request(routes.downloadAttachment, { id, thumbnail })).arrayBuffer(),
    );
  const photo = await uploadDocument(company, await aPhoto());
  expect(await sharp(await download(photo.id, true)).metadata()).toMatchObject({ width: 427, height: 640 });

  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  const cutShort = (await download(photo.id)).subarray(0, 40);
  for (const bytes of [heic, cutShort]) {
    const { id, thumbnailUrl, mime } = await uploadDocument(company, new File([bytes], 'IMG_0001'));
    expect([thumbnailUrl, mime, await download(id)]).toEqual([null, expect.stringMatching(/^image/), bytes]);
  }
});

test("a file's type is what its bytes say, and its sender's word only for text", async ({ company }) => {
  const typeOf = async (content: Blob | string, type: string) =>
    (await uploadDocument(company, new File([content], 'upload', { type }))).mime;
  expect(await typeOf(await aPhoto(), 'application/pdf')).toBe('image/jpeg');
  expect(await typeOf('not a picture', 'image/png')).toBe('application/octet-stream');
  expect(await typeOf('Name,Email', 'text/csv')).toBe('text/csv');
});

test('a picture of over 70 megapixels is kept, but never unpacked for a thumbnail', async ({ company }) => {
  const huge = sharp({ create: { width: 8400, height: 8400, channels: 3, background: 'teal' } });
  const bytes = await huge.jpeg({ optimiseCoding: false }).toBuffer();
  expect(await uploadDocument(company, new File([bytes], 'wall.jpg'))).toMatchObject({
    mime: 'image/jpeg',
    thumbnailUrl: null,
  });
});

test('the sweep removes uploads that never joined a record, and bytes that have no row', async ({
  company,
}) => {
  const { server } = company;
  const kept = await uploadDocument(company, fileOf(10));
  await newAgreement(company);
  server.clock.advance(7 * DAY_MS);
  const stray = join(server.filesDir, randomUUID());
  await writeFile(stray, 'half an upload');
  await utimes(stray, server.clock.now(), server.clock.now());

  await server.runJob(sweepUploads);
  expect(await readdir(server.filesDir)).toHaveLength(3);
  server.clock.advance(2 * DAY_MS);
  await server.runJob(sweepUploads);
  expect(await readdir(server.filesDir)).toEqual([kept.id]);
});

test("an agreement shows as due 30 days ahead, and its file is the admins' alone and goes with it", async ({
  company,
}) => {
  const { server, admin, manager } = company;
  const { id, attachmentId, isRenewalDue } = await admin.call(createAgreement, {
    ...(await newAgreement(company)),
    renewsOn: '2027-02-21',
  });
  server.clock.advance(DAY_MS);
  expect([isRenewalDue, (await admin.call(listAgreements)).items[0].isRenewalDue]).toEqual([false, true]);
  expect((await manager.request(routes.downloadAttachment, { id: attachmentId })).status).toBe(403);
  await expect(admin.call(routes.deleteAttachment, { id: attachmentId })).rejects.toMatchObject({
    code: 'agreement_needs_file',
  });

  const replaced = await admin.call(updateAgreement, { id, ...(await newAgreement(company)) });
  expect(await readdir(server.filesDir)).toEqual([replaced.attachmentId]);
  await admin.call(deleteAgreement, { id });
  expect(await readdir(server.filesDir)).toEqual([]);
});
