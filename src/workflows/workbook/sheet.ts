/** A cell with a number format of its own, or a formula with its cached value. */
export interface RichCell {
  /** Null for a formula that gives nothing at present. */
  value: number | boolean | null;
  format?: string;
  /** In Excel's English notation, without the leading "=". In braces for an array formula. */
  formula?: string;
}

/** A string is always text, whatever it looks like. Null leaves the cell empty. */
export type Cell = string | number | Date | RichCell | null;

/** One header row, bold and frozen, with filters: ready for a pivot table. */
export interface TableSheet {
  name: string;
  /** `format` is how the column's numbers are displayed; they are stored in full. */
  columns: readonly { header: string; format?: string }[];
  rows: Iterable<readonly Cell[]>;
}

export interface Line {
  cells: readonly Cell[];
  /** Sets the line's text in bold. */
  heading?: boolean;
}

/** A sheet that is read from the top, like a page. */
export interface PageSheet {
  name: string;
  lines: readonly Line[];
}

export type Sheet = TableSheet | PageSheet;

/** The number format with thousands separators and this many decimals. */
export const decimalsFormat = (digits: number): string =>
  digits === 0 ? '#,##0' : `#,##0.${'0'.repeat(digits)}`;

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** "A" for the column with index 0, "AA" for 26. */
export const columnLetters = (index: number): string =>
  (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));
