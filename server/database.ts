import { join } from 'node:path';

import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

/** The pool, or one connection inside a transaction. */
export type Sql = Pick<PoolClient, 'query'>;

export function createPool(connectionString: string, log: Logger): Pool {
  const pool = new Pool({ connectionString, max: 10, connectionTimeoutMillis: 30_000 });
  // Without these listeners, a restart of PostgreSQL would end the process.
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** Resolves once the work is committed, and rolls it back if it throws. */
export async function transaction<T>(pool: Pool, work: (sql: Sql) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** Applies the migrations that the database lacks. Processes that start together take turns. */
export async function migrate(pool: Pool, log: Logger): Promise<void> {
  const { runner } = await import('node-pg-migrate');
  const dbClient = await pool.connect();
  try {
    const applied = await runner({
      dbClient,
      dir: join(__dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    });
    for (const { name } of applied) log.info({ migration: name }, 'Migrated');
  } finally {
    dbClient.release();
  }
}
