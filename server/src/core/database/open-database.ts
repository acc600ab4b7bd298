import { Kysely } from 'kysely';
import pg from 'pg';
import { SetupError } from '../../config';
import { SnakeCaseDialect } from './camel-case-names';
import { connectTo } from './connections';
import { ForgivingPool } from './forgiving-pool';
import type { DB } from './generated-types';
import { migrate } from './migrate';
import { queryPoolOver } from './query-pool';

export type Db = Kysely<DB>;

export interface Database {
  db: Db;
  /** For the job queue and the socket adapter, so that neither waits behind requests. */
  backgroundPool: pg.Pool;
  close: () => Promise<void>;
}

const SESSION_SETTINGS = [
  'timezone=UTC',
  // Compiling a plan just in time costs more than any of our queries takes.
  'jit=off',
  // The default is for spinning disks, and would scan a small table once for each row of a page.
  'random_page_cost=1.1',
];

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const TEXT_ARRAY: number = 1009;
const DATE_ARRAY: number = 1182;

const rowTypes = new pg.TypeOverrides();
rowTypes.setTypeParser(DATE, String);
rowTypes.setTypeParser(DATE_ARRAY, pg.types.getTypeParser(TEXT_ARRAY));
rowTypes.setTypeParser(INT8, Number);
rowTypes.setTypeParser(NUMERIC, Number);
rowTypes.setTypeParser(TIMESTAMPTZ, (value) => new Date(value).toISOString());

/** Connects, and brings the schema up to date. */
export async function openDatabase(
  connectionString: string,
  onConnectionError: (error: Error) => void,
): Promise<Database> {
  const { addPool, close } = connectTo(connectionString, onConnectionError);
  const pool = addPool({
    max: 10,
    pipeline: true,
    types: rowTypes,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  const backgroundPool = addPool({ max: 5 }, ForgivingPool);
  const db = new Kysely<DB>({ dialect: new SnakeCaseDialect({ pool: queryPoolOver(pool) }) });

  await pool.query('select').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `PostgreSQL did not answer (${error.message || error.code}); set DATABASE_URL to a running server.`,
    );
  });
  await migrate(db, backgroundPool);

  return { db, backgroundPool, close };
}
