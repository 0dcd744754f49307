import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlConnection, SqlValue } from '@/services/sqlite/types';

/** Well under SQLite's 32,766, and small enough that the statement is prepared once and reused. */
const VALUES_PER_STATEMENT = 8000;

/** Inserts any number of rows, in batches. Every row gives the same columns as the first. */
export async function insertRows<Table extends SQLiteTable>(
  sql: { raw: SqlConnection['query'] },
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([key, column]) => key in first && !column.generated,
  );
  const names = columns.map(([, column]) => `"${column.name}"`).join();
  const slots = `(${columns.map(() => '?').join()})`;
  const batchSize = Math.floor(VALUES_PER_STATEMENT / columns.length);

  for (let start = 0; start < rows.length; start += batchSize) {
    const batch: readonly Record<string, unknown>[] = rows.slice(start, start + batchSize);
    const values: SqlValue[] = [];
    for (const row of batch) {
      for (const [key, column] of columns) {
        const value = row[key] ?? null;
        values.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    const tuples = batch.map(() => slots).join();
    await sql.raw(`insert into "${getTableName(table)}" (${names}) values ${tuples}`, values);
  }
}

/** The table's columns that a model schema names, for selecting a record without its local state. */
export function columnsOf<Table extends SQLiteTable, Key extends keyof Table['_']['columns']>(
  table: Table,
  schema: { entries: Record<Key, unknown> },
): Pick<Table['_']['columns'], Key> {
  const chosen = Object.entries(getTableColumns(table)).filter(([key]) => key in schema.entries);
  return Object.fromEntries(chosen) as Pick<Table['_']['columns'], Key>;
}
