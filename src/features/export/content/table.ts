import type { Quantity } from '@/core/numbers/units';

/** A stored, metric number that brings its own quantity, for a column that mixes several. */
export interface Figure {
  stored: number;
  quantity: Quantity;
  digits?: number;
}

/** Numbers are stored, metric values. `latin` is a scientific name. Null: there is no such value. */
export type Value = string | number | Date | Figure | { latin: string } | null;

export const isFigure = (value: Value): value is Figure =>
  typeof value === 'object' && value !== null && 'stored' in value;

export const figure = (
  quantity: Quantity,
  stored: number | null | undefined,
  digits?: number,
): Figure | null => (stored === null || stored === undefined ? null : { stored, quantity, digits });

/** Numbers in a column with no quantity are labels, such as tree numbers. */
export type Column<Row> = readonly [
  title: string,
  value: (row: Row) => Value | undefined,
  quantity?: Quantity,
  digits?: number,
];

/** False leaves a column out. */
export type Columns<Row, Key extends string> = Record<Key, Column<Row> | false>;

export interface Heading<Key extends string = string> {
  key: Key;
  title: string;
  quantity: Quantity | undefined;
  digits: number | undefined;
  /** The title is a scientific name. */
  italic?: boolean;
}

/** A table for the workbook and the report alike. A row is worked out only when it is asked for. */
export interface Table<Key extends string = string> {
  headings: Heading<Key>[];
  count: number;
  rowAt(index: number): Value[];
  /** The table with these of its columns, in this order. */
  only(keys: readonly (Key | false)[]): Table<Key>;
}

export interface Rows<Row> {
  length: number;
  at(index: number): Row | undefined;
}

export function tableOf<Row, Key extends string>(
  rows: Rows<Row>,
  columns: Columns<NoInfer<Row>, Key>,
  keys: readonly (NoInfer<Key> | false)[] = Object.keys(columns) as Key[],
): Table<Key> {
  const present = keys.flatMap((key) => {
    const column: Column<Row> | false = key && columns[key];
    return key && column ? [{ key, column }] : [];
  });
  const values = present.map(({ column }) => column[1]);
  return {
    headings: present.map(({ key, column: [title, , quantity, digits] }) => ({
      key,
      title,
      quantity,
      digits,
    })),
    count: rows.length,
    rowAt(index) {
      const row = rows.at(index)!;
      return values.map((valueOf) => valueOf(row) ?? null);
    },
    only: (chosen) => tableOf(rows, columns, chosen),
  };
}

export const without = <Key extends string>(
  table: Table<Key>,
  keys: readonly NoInfer<Key>[],
): Table<Key> => table.only(table.headings.map(({ key }) => !keys.includes(key) && key));

export const rowsOf = (table: Table): Value[][] =>
  Array.from({ length: table.count }, (_, index) => table.rowAt(index));
