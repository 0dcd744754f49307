import type { SqlConnection } from '@/services/sqlite/types';

import MIGRATIONS from './migrations/bundle.json';

/** The database was written by a later version of the app, so this one must not touch it. */
export class NewerDatabaseError extends Error {}

/** An upgrade failed and was rolled back. */
export class MigrationError extends Error {}

/**
 * Applies the migrations that the database lacks and returns the version it had. The caller wraps
 * this in a transaction, so a failure leaves the data as it was.
 */
export async function migrate(connection: SqlConnection): Promise<number> {
  const version = Number((await connection.query('pragma user_version', []))[0]?.[0]);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`);
  if (version === MIGRATIONS.length) return version;
  try {
    for (const script of MIGRATIONS.slice(version)) await connection.runScript(script);
    const [broken] = await connection.query('pragma foreign_key_check', []);
    if (broken) throw new Error(`A row of ${String(broken[0])} lost its parent`);
    await connection.runScript(`pragma user_version = ${MIGRATIONS.length}`);
  } catch (cause) {
    throw new MigrationError(`Upgrade from database version ${version} failed`, { cause });
  }
  return version;
}
