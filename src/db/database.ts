import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Product } from '@/model/product';
import type { SqlConnection, SqlValue } from '@/services/sqlite/types';

import { migrate } from './migrate';
import { insertRows } from './rows';
import { products } from './schema';

/** Drizzle, with `raw` for the bulk statements that its builder and row mapper are too slow for. */
export type Sql = SqliteRemoteDatabase & { raw: SqlConnection['query'] };

/** Work is queued, one piece at a time. Calling `read` or `write` from inside either never returns. */
export interface Database {
  /** Sees every write asked for before it, and never half of one. */
  read: <T>(work: (sql: Sql) => PromiseLike<T>) => Promise<T>;
  /** One transaction. It resolves once that is committed, and rolls back if `work` throws. */
  write: <T>(work: (sql: Sql) => PromiseLike<T>) => Promise<T>;
  /** Calls the listener after each commit, until the returned function is called. */
  onCommit: (listener: () => void) => () => void;
  newId: () => string;
}

interface DatabaseOptions {
  newId: () => string;
  /** What a new install has in Settings. */
  starterProducts: readonly Omit<Product, 'id'>[];
}

// A synced rollback journal survives a flat battery, and works in the browser, which has no WAL.
// The cache, 64 MB, holds a project of 100,000 trees.
const SESSION_SETTINGS = `
  pragma journal_mode = truncate;
  pragma synchronous = full;
  pragma temp_store = memory;
  pragma cache_size = -65536`;

function withDrizzle(connection: SqlConnection): Sql {
  const orm = drizzle(async (text, params: SqlValue[], method) => {
    const rows = await connection.query(text, params);
    // For `get` Drizzle takes the row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  return Object.assign(orm, { raw: connection.query });
}

export async function openDatabase(
  connection: SqlConnection,
  { newId, starterProducts }: DatabaseOptions,
): Promise<Database> {
  const sql = withDrizzle(connection);
  const listeners = new Set<() => void>();
  let last: Promise<unknown> = Promise.resolve();

  const read: Database['read'] = (work) => {
    const result = last.then(() => work(sql));
    last = result.then(noop, noop);
    return result;
  };

  const write: Database['write'] = async (work) => {
    const value = await read(async () => {
      await connection.runScript('begin immediate');
      try {
        const outcome = await work(sql);
        await connection.runScript('commit');
        return outcome;
      } catch (error) {
        // After some errors, a full disk among them, SQLite has rolled back already.
        await connection.runScript('rollback').catch(noop);
        throw error;
      }
    });
    listeners.forEach((listener) => listener());
    return value;
  };

  await connection.runScript(SESSION_SETTINGS);
  await write(async () => {
    if ((await migrate(connection)) > 0) return;
    const rows = starterProducts.map((product) => ({ ...product, id: newId() }));
    await insertRows(sql, products, rows);
  });
  // Only now: a migration that rebuilds a table would otherwise delete that table's children.
  await connection.runScript('pragma foreign_keys = on');

  return {
    read,
    write,
    newId,
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function noop(): void {}
