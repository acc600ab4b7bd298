import { openDatabase } from '@bellwether/server/core/database/open-database';
import { runProgram } from '@bellwether/server/run-program';
import { generate, PostgresDialect } from 'kysely-codegen';
import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { createDatabase, dropDatabase, throwawayName } from './local-postgres';

const OUTPUT = new URL('../../server/src/core/database/generated-types.ts', import.meta.url);

async function describeSchema(connectionString: string): Promise<string> {
  await (await openDatabase(connectionString, console.error)).close();
  const dialect = new PostgresDialect({ dateParser: 'string' });
  const db = await dialect.introspector.connect({ connectionString, dialect });
  const types = await generate({
    db,
    dialect,
    camelCase: true,
    includePattern: 'public.*',
    outFile: null,
    typeMapping: {
      timestamptz: 'InstantColumn',
      numeric: 'NumberColumn',
      int8: 'NumberColumn',
      jsonb: 'JsonColumn',
    },
    customImports: {
      InstantColumn: './column-types',
      NumberColumn: './column-types',
      JsonColumn: './column-types',
    },
  });
  await db.destroy();
  return types;
}

await runProgram(async () => {
  const name = throwawayName('bellwether_types');
  const types = await describeSchema(await createDatabase(name)).finally(() => dropDatabase(name));
  await writeFile(OUTPUT, await format(types, { ...(await resolveConfig(OUTPUT)), parser: 'typescript' }));
});
