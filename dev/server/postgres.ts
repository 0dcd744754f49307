import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, type QueryResultRow } from 'pg';

import { loadEnvironment } from '../../server/settings';

/** Where Linux and macOS packages put the socket. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** A database on the PostgreSQL that `DATABASE_URL` names, else on the one that `psql` would use. */
export function databaseUrl(name: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = loadEnvironment();
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = encodeURIComponent(PGHOST ?? socket ?? 'localhost');
  const url = new URL(DATABASE_URL || `postgres://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}`);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs SQL on a connection of its own. */
export async function runSql<Row extends QueryResultRow>(
  database: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl(database),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL cannot be reached at ${client.host}:${client.port} (${message || code}). ` +
        'Start it, or set DATABASE_URL.',
    );
  });
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  const found = await runSql('postgres', 'select from pg_database where datname = $1', [name]);
  if (found.length > 0) return;
  await runSql('postgres', `create database "${name}" template template0 encoding 'UTF8'`);
}

export async function dropDatabase(name: string): Promise<void> {
  await runSql('postgres', `drop database if exists "${name}" with (force)`);
}
