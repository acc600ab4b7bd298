import { deleteAccount } from '@bellwether/contract/profile/routes';
import { sql } from 'kysely';
import { seedHalfYear } from '../../dev/seed';
import { addPerson } from '../../dev/seed/add-records';
import { LOGINS, PASSWORD } from '../../dev/seed/logins';
import type { TestServer } from '../../server/test/support/test-server';

const NAMES = {
  locations: 'name',
  users: 'name',
  members: 'name',
  threads: 'name',
  boards: 'name',
  board_columns: 'name',
  tasks: 'title',
  schedule_templates: 'name',
  training_modules: 'title',
  inventory_items: 'name',
  agreements: 'title',
  sources: 'name',
};

/** What a server holds when it is toured. */
export const COMPANIES = {
  sample: (server: TestServer) => server.write(seedHalfYear),

  /** A location and its people, before they have done anything. */
  async empty(server: TestServer) {
    const { id } = await server.addLocation();
    for (const login of Object.values(LOGINS))
      await server.write((work) =>
        addPerson(work, { ...login, locationIds: login.studios.length ? [id] : [] }),
      );
  },

  /** The sample chain in Spanish, with 40 more locations, names of 60 characters and a deleted account. */
  async crowded(server: TestServer) {
    await server.write(seedHalfYear);
    for (let count = 1; count <= 40; count++) await server.addLocation({ name: `Studio ${count}` });
    const leaver = await server.signInAs(LOGINS.colleague.email);
    await leaver.call(deleteAccount, { password: PASSWORD });
    await server.jobs.drain();
    for (const [table, column] of Object.entries(NAMES)) {
      await sql`
        update ${sql.table(table)} set ${sql.ref(column)} = rpad(${sql.ref(column)}, 60, ' Featherstonehaugh')
        where ${sql.ref(column)} <> ''`.execute(server.db);
    }
    await server.db.updateTable('users').set({ language: 'es' }).execute();
  },
};
