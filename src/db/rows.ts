import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlConnection, SqlValue } from '@/services/sqlite/types';

/** Well under SQLite's 32,766, and small enough that the statement is prepared once and reused. */
const VALUES_PER_STATEMENT = 8000;

type Row = Record<string, unknown>;
type NamedColumn = [key: string, column: SQLiteColumn];

function stored(row: Row, [key, column]: NamedColumn): SqlValue {
  const value = row[key] ?? null;
  return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
}

/** Each value that crosses to SQLite has a price, so one that all the rows share crosses once. */
function insertion(table: string, columns: NamedColumn[], rows: Row[]): [string, SqlValue[]] {
  const first = rows[0]!;
  const shared = columns.filter(([key]) => rows.every((row) => row[key] === first[key]));
  const varying = columns.filter((column) => !shared.includes(column));
  const values = shared.map((column) => stored(first, column));
  for (const row of rows) for (const column of varying) values.push(stored(row, column));

  const selected = shared.map(() => '?');
  const tuple = `(${varying.map(() => '?').join()})`;
  if (varying.length > 0) selected.push(`* from (values ${rows.map(() => tuple).join()})`);
  const names = [...shared, ...varying].map(([, { name }]) => `"${name}"`);
  return [`insert into "${table}" (${names.join()}) select ${selected.join()}`, values];
}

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
  const batchSize = Math.floor(VALUES_PER_STATEMENT / columns.length);
  for (let start = 0; start < rows.length; start += batchSize) {
    await sql.raw(...insertion(getTableName(table), columns, rows.slice(start, start + batchSize)));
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
