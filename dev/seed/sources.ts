import { SourceKind } from '@bellwether/contract/sources/mapping';
import type { Writing } from '@bellwether/server/core/runtime';
import { concludeImport } from '@bellwether/server/features/sources/import-export';
import { applyExport } from '@bellwether/server/features/sources/import/apply-export';
import { loadSource } from '@bellwether/server/features/sources/queries';
import { createSource } from '@bellwether/server/features/sources/save-source';
import { pull } from '@bellwether/server/features/sources/sync-source';
import { withReader } from '@bellwether/server/features/sources/threads/with-reader';
import { SAMPLE_FEED_ORIGIN } from '../server/sample-studio-feed';
import { actingAs } from './acting-as';
import type { SampleCompany } from './sample-company';

const NAMES: Record<SourceKind, string> = {
  members: 'Membership list',
  visits: 'Class check-ins',
  sales: 'Desk sales',
};

/** Each studio pulls from the sample booking system, which serves what the members seed has lived through. */
export async function seedSources(work: Writing, { studios, people }: SampleCompany): Promise<void> {
  const admin = await actingAs(work, people.admin);
  for (const { id: locationId } of Object.values(studios)) {
    for (const kind of SourceKind.options) {
      const url = `${SAMPLE_FEED_ORIGIN}/studios/{studioId}/${kind}${kind === 'members' ? '' : '?from={from}&to={to}'}`;
      const { id } = await createSource(admin, { locationId, kind, name: NAMES[kind], url });
      // The year's visits are in already, so their pull need only reach back a week.
      const source = {
        ...(await loadSource(work, id)),
        lastPulledAt: kind === 'visits' ? work.now.toISOString() : null,
      };
      const delivery = await pull(work, source, {});
      const outcome = await withReader(work.runtime, delivery.sizeBytes, (reader) =>
        applyExport(work, source, delivery, reader),
      );
      await concludeImport(work, source, delivery, outcome);
    }
  }
}
