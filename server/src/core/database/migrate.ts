import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type pg from 'pg';
import { MIGRATIONS_DIR } from '../../paths';
import type { DB } from './generated-types';

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = (await readdir(MIGRATIONS_DIR)).filter((file) => file.endsWith('.sql'));
  const migrationIn = (file: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(join(MIGRATIONS_DIR, file), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries(files.map((file) => [basename(file, '.sql'), migrationIn(file)]));
}

export async function migrate(db: Kysely<DB>, pool: pg.Pool): Promise<void> {
  const lockHolder = await pool.connect();
  try {
    // Servers that start together take turns.
    await lockHolder.query("select pg_advisory_lock(hashtext('migrate'))");
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const migrator = new Migrator({ db, provider: { getMigrations }, allowUnorderedMigrations: true });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    lockHolder.release(true);
  }
}
