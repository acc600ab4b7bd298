import {
  createDatabase,
  dropDatabase,
  listDatabases,
  throwawayName,
} from '../../../dev/database/local-postgres';
import { openDatabase } from '../../src/core/database/open-database';
import { runProgram } from '../../src/run-program';

/** Migrates one database for a test run to clone, and drops it and its clones afterwards. */
export default async function prepareTemplate() {
  const name = throwawayName('bellwether_test');
  await runProgram(async () => (await openDatabase(await createDatabase(name), console.error)).close());
  process.env.TEMPLATE_DATABASE = name;
  return async () => {
    for (const database of await listDatabases(name)) await dropDatabase(database);
  };
}
