import { shiftDay } from '@bellwether/contract/days';
import type { OwnerType } from '@bellwether/contract/files/schemas';
import type { Work, Writing } from '@bellwether/server/core/runtime';
import { requestAccess } from '@bellwether/server/features/access-requests/request-access';
import { createAgreement } from '@bellwether/server/features/agreements/save-agreement';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { actingAs } from './acting-as';
import type { SampleCompany } from './sample-company';

const DOCUMENTS = {
  'Opening and closing.txt': 'Lights, heat, music, mats. At night: laundry on, till counted, alarm set.',
  'Freeze and cancellation policy.txt':
    'Members can freeze for up to three months a year, with a week of notice.',
  'Emergency procedures.txt': 'The first-aid kit and the defibrillator are behind the desk.',
};

export async function addTextFile(
  work: Work,
  fileName: string,
  text: string,
  place: { locationId: string; ownerType: OwnerType; ownerId?: string },
): Promise<string> {
  const id = randomUUID();
  const sizeBytes = await work.runtime.ports.files.write(id, Readable.from(`Sample data.\n\n${text}\n`));
  await work.db
    .insertInto('attachments')
    .values({
      ...place,
      id,
      fileName,
      sizeBytes,
      isJoined: place.ownerId !== undefined,
      mime: 'text/plain',
      hasThumbnail: false,
      uploadedBy: work.actor.id,
      createdAt: work.now,
    })
    .execute();
  return id;
}

/** Documents, agreements, and someone waiting to be let in. */
export async function seedPaperwork(work: Writing, { studios, people }: SampleCompany): Promise<void> {
  const admin = await actingAs(work, people.admin);
  for (const [index, { id: locationId, name, today }] of Object.values(studios).entries()) {
    for (const [fileName, text] of Object.entries(DOCUMENTS))
      await addTextFile(admin, fileName, text, { locationId, ownerType: 'location', ownerId: locationId });
    const renewsOn = shiftDay(today, 21 + 150 * index);
    const attachmentId = await addTextFile(admin, 'Lease.txt', 'Three years, rent reviewed on renewal.', {
      locationId,
      ownerType: 'agreement',
    });
    await createAgreement(admin, {
      title: `${name} lease`,
      parties: 'Sample Properties LLC',
      locationIds: [locationId],
      attachmentId,
      renewsOn,
      signedOn: shiftDay(renewsOn, -1095),
    });
  }
  await requestAccess(await actingAs(work, people.pat), {
    locationId: studios.northside.id,
    requestedRole: 'front_desk',
    note: 'Dee hired me for weekends. I start on Saturday.',
  });
}
