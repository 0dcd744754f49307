import type { SQLiteStatement } from 'expo-sqlite';

import { openFile } from './openFile';
import type { SqlConnection, SqlValue } from './types';

const KEPT_STATEMENTS = 100;

export async function openDeviceSqlite(): Promise<SqlConnection> {
  const database = await openFile('stemtally.db');
  /** Least recently used first. */
  const prepared = new Map<string, SQLiteStatement>();

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    prepared.set(sql, statement);
    for (const [oldSql, old] of prepared) {
      if (prepared.size <= KEPT_STATEMENTS) return;
      prepared.delete(oldSql);
      await old.finalizeAsync();
    }
  }

  return {
    runScript: (sql) => database.execAsync(sql),
    async query(sql, params) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.delete(sql);
      let rows: unknown[];
      try {
        rows = await (await statement.executeForRawResultAsync(params)).getAllAsync();
      } catch (error) {
        // Finalizing a failed statement reports its error a second time.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      await keep(sql, statement);
      return rows as SqlValue[][];
    },
  };
}
