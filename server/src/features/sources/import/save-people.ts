import type { ImportFigures } from '@bellwether/contract/sources/imports';
import { sql } from 'kysely';
import { anyOf } from '../../../core/database/expressions';
import { noteGrowth } from '../../../core/database/table-growth';
import type { Writing } from '../../../core/runtime';
import { countByStatus, settleMembers } from '../../members';
import { VISIT_LAYOUT } from '../plan/batches';
import type { PeoplePlan } from '../plan/plan-types';
import { LISTING_POSITION } from '../plan/stored-members';
import type { StoredSource } from '../queries';
import { rowsIn } from './rows-in';
import { saveRoster } from './save-roster';
import type { Saved, Saving } from './saving';

/** A list that is replaced becomes an empty partial one, so that its old rows can't win over the new list's. */
async function takeOverMembersLists(
  { db }: Writing,
  source: StoredSource,
  locationIds: string[],
): Promise<void> {
  await sql`
    with replaced as (
      update source_locations set is_members_list = false
      where is_members_list and (source_id = ${source.id}) <> (location_id = any(${locationIds}))
      returning source_id
    ), demoted as (
      update sources set is_complete = false
      where id in (select source_id from replaced) and id <> ${source.id} and location_id is not null
      returning id
    )
    update source_members set knowledge = jsonb_set(knowledge::jsonb, ${[LISTING_POSITION]}, 'null')::text
    where source_id in (select id from demoted)
      and member_id in (select id from members where location_id = any(${locationIds}))
      and exists (select from demoted)
  `.execute(db);
  await db
    .updateTable('sourceLocations')
    .set({ isMembersList: true })
    .where('sourceId', '=', source.id)
    .where('locationId', '=', anyOf(locationIds))
    .execute();
}

/** Whom only a chain's visits know belongs to the studio that they visit most, by all their visits so far. */
async function moveToMostVisited({ db }: Writing, sourceId: string, locationIds: string[]): Promise<void> {
  await sql`
    update members set location_id = favourite.studio_id from (
      select distinct on (id) id, studio_id from members join visits on member_id = id
      where location_id = any(${locationIds}) and studio_id = any(${locationIds})
        and array(select source_id from source_members where member_id = id) = array[${sourceId}::uuid]
      group by id, studio_id
      order by id, count(*) desc, studio_id = location_id desc, studio_id
    ) favourite
    where members.id = favourite.id and location_id <> favourite.studio_id
  `.execute(db);
}

async function saveVisits(
  work: Writing,
  { source, fed, progress }: Saving,
  plan: PeoplePlan,
): Promise<ImportFigures> {
  const { db } = work;
  const inserts = await progress.save(plan.visits, (batch) =>
    sql`
      insert into visits (member_id, visited_on, studio_id)
      select * from ${rowsIn(batch, VISIT_LAYOUT)} visit
      on conflict do nothing
    `.execute(db),
  );
  const newVisits = inserts.reduce((sum, { numAffectedRows }) => sum + Number(numAffectedRows), 0);
  await noteGrowth(db, newVisits, 'visits', ['memberId', 'studioId']);
  const withoutList = fed.filter(({ membersListId }) => !membersListId).map(({ id }) => id);
  if (withoutList.length > 1) await moveToMostVisited(work, source.id, withoutList);
  return { newVisits, unmatchedVisits: plan.unmatchedVisits };
}

/** Saves a members list or visits, and works out the statuses that follow. */
export async function savePeople(work: Writing, saving: Saving, plan: PeoplePlan): Promise<Saved> {
  const { source, fed, progress } = saving;
  const { changes } = plan;
  progress.startSaving(
    ...changes.newcomers.map(({ batches }) => batches),
    changes.changedMembers,
    changes.newKnowledge,
    changes.changedKnowledge,
    plan.visits,
  );
  const listChangesHands = fed.some(
    ({ id, membersListId }) => (membersListId === source.id) !== plan.membersListOf.includes(id),
  );
  if (listChangesHands) await takeOverMembersLists(work, source, plan.membersListOf);
  if (plan.visitsFrom) {
    await work.db
      .updateTable('locations')
      .set({ visitsFrom: sql`least(visits_from, ${plan.visitsFrom})` })
      .where('id', '=', anyOf(source.locationId ? [source.locationId] : plan.locationIds))
      .execute();
  }
  await saveRoster(work, source.id, changes, progress);
  const visitFigures = plan.kind === 'visits' ? await saveVisits(work, saving, plan) : {};

  progress.reach('counting');
  for (const studio of fed) await settleMembers(work, studio);
  const members = await countByStatus(
    work,
    fed.map(({ id }) => id),
  );
  return {
    figures: { ...visitFigures, members, newMembers: changes.newMemberCount },
    warnings: plan.warnings,
  };
}
