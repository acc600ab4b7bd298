import { SetupError } from '@bellwether/server/config';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIR = '/var/run/postgresql';
const { username } = userInfo();

function serverAddress(): string {
  const host = existsSync(`${SOCKET_DIR}/.s.PGSQL.5432`) ? encodeURIComponent(SOCKET_DIR) : 'localhost';
  return process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(username)}@${host}/postgres`;
}

/** The address of a database on the developer's server. */
export function databaseUrl(name: string): string {
  return serverAddress().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function administer(statement: string, values?: unknown[]): Promise<{ name: string }[]> {
  pg.defaults.user ??= username;
  const client = new pg.Client({ connectionString: serverAddress(), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(statement, values)).rows;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `PostgreSQL can't be used (${message || code}): start it and run "sudo -u postgres createuser --createdb ${username}", or set DATABASE_URL to a server where you may create databases.`,
    );
  } finally {
    await client.end();
  }
}

export async function listDatabases(prefix: string): Promise<string[]> {
  const rows = await administer('select datname as name from pg_database where starts_with(datname, $1)', [
    prefix,
  ]);
  return rows.map(({ name }) => name);
}

export function throwawayName(prefix: string): string {
  return `${prefix}_${randomBytes(4).toString('hex')}`;
}

/** Resolves to its address. */
export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  await administer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  // Not `with (force)`, which fails on an autovacuum worker unless the role is a superuser.
  await administer(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await administer(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
