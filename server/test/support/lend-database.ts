import pg from 'pg';
import { createDatabase, throwawayName } from '../../../dev/database/local-postgres';

// The tables that the migrations put rows in.
const PRESET = ['role_defaults', 'system_state'];

// Statistics taken between two tests would tell the planner that the next one's tables are empty.
const PREPARE = `
  do $$ begin execute (
    select string_agg(format('alter table %I set (autovacuum_enabled = off)', tablename), ';')
    from pg_tables where schemaname = 'public'
  ); end $$;
  do $$ begin execute format('alter database %I set synchronous_commit = off', current_database()); end $$;
  create schema preset;
  ${PRESET.map((name) => `create table preset.${name} as table ${name}`).join(';')}`;

// One statement deletes from every table, so that foreign keys ask for no order.
const EMPTY = `
  alter table audit_log disable trigger user;
  do $$ begin execute (
    select 'with ' || string_agg(format('%I as (delete from %I.%I)', 'no_' || tablename, schemaname, tablename), ',') || ' select'
    from pg_tables where schemaname in ('public', 'graphile_worker') and tablename not like '%migration%'
  ); end $$;
  set constraints all immediate;
  alter table audit_log enable trigger user;
  ${PRESET.map((name) => `insert into ${name} table preset.${name}`).join(';')}`;

const emptied: string[] = [];

async function run(connectionString: string, script: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(script).finally(() => client.end());
}

/** A migrated database with nothing in it. Emptying one for the next test is far quicker than dropping it. */
export async function lendDatabase() {
  const template = process.env.TEMPLATE_DATABASE!;
  const used = emptied.pop();
  const url = used ?? (await createDatabase(throwawayName(template), template));
  if (!used) await run(url, PREPARE);
  return { url, giveBack: () => run(url, EMPTY).then(() => emptied.push(url)) };
}
