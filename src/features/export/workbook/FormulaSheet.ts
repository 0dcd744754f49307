import { columnLetters, type Cell, type TableSheet } from '@/workflows/workbook/sheet';
import type { Format } from '@/core/numbers/format';

import type { Table } from '../content/table';
import { tableSheet } from './cells';

/** In a formula, the number of the row that it stands in. */
const THIS_ROW = '#';

/** By column. A formula in braces is an array formula, as Excel shows one. */
export type Formulas<Key extends string> = Partial<Record<Key, string>>;

/** A table at a known place on a sheet, so that formulas can name its cells. */
export class FormulaSheet<Key extends string> {
  readonly name: string;
  readonly table: Table<Key>;
  private readonly firstRow: number;

  constructor(name: string, table: Table<Key>, firstRow = 2) {
    this.name = name;
    this.table = table;
    this.firstRow = firstRow;
  }

  private letters(key: Key): string {
    const column = this.table.headings.findIndex((heading) => heading.key === key);
    if (column < 0) throw new Error(`A formula names the missing column ${key}`);
    return columnLetters(column);
  }

  /** A column's cell in the formula's own row, or in the table's row with this index. */
  readonly cell = (key: Key, index?: number): string =>
    this.letters(key) + (index === undefined ? THIS_ROW : this.firstRow + index);

  /** A whole column, as another sheet names it. */
  readonly column = (key: Key): string => {
    const letters = this.letters(key);
    const lastRow = this.firstRow + Math.max(0, this.table.count - 1);
    return `'${this.name}'!$${letters}$${this.firstRow}:$${letters}$${lastRow}`;
  };

  /** The sheet with formulas, whose cached values are the table's own. */
  withFormulas(formulasAt: (index: number) => Formulas<Key>, format: Format): TableSheet {
    const { table, firstRow } = this;
    const plain = tableSheet(this.name, table, format);
    function* rows(): Generator<Cell[]> {
      let index = 0;
      for (const cells of plain.rows) {
        const formulas = formulasAt(index);
        const row = String(firstRow + index++);
        yield cells.map((cell, column) => {
          const formula = formulas[table.headings[column]!.key]?.replaceAll(THIS_ROW, row);
          if (!formula || typeof cell === 'string' || cell instanceof Date) return cell;
          return cell === null || typeof cell === 'number'
            ? { value: cell, formula }
            : { ...cell, formula };
        });
      }
    }
    return { ...plain, rows: rows() };
  }
}
