import { Email } from '@bellwether/contract/primitives';
import { systemClock } from './adapters/system-clock';
import { readConfig, SetupError } from './config';
import { openDatabase } from './core/database/open-database';
import { issueAdminInvite } from './features/people';
import { runProgram } from './run-program';

await runProgram(async () => {
  const { data: email } = Email.safeParse(process.argv[2]);
  if (!email) throw new SetupError('Give the address to invite: npm run invite-admin -- owner@example.com');
  const config = readConfig(process.env);
  const database = await openDatabase(config.databaseUrl, console.error);
  console.log(await issueAdminInvite({ db: database.db, now: systemClock.now() }, config, email));
  await database.close();
});
