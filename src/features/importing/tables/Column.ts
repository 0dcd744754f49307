import { quantile, rollup } from 'd3-array';

import { dotted } from '@/core/i18n/names';
import type { DecimalMark } from '@/core/numbers/parse';

import { cellText, isFilled, valueText, type Cell, type Row } from '../files/sheet';
import { decimalMarkOf, partsOf, readWritten } from './cellNumbers';
import type { FileUnit } from './fileUnits';
import type { Header } from './headers';

const SAMPLE_SIZE = 1000;
const EXAMPLES = 3;
const LONGEST_EXAMPLES = 18;
const LONGEST_EXCERPT = 40;

const letters = (index: number): string =>
  (index < 26 ? '' : letters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** A cell, short enough to quote. */
export function excerpt(cell: Cell): string {
  const text = cellText(typeof cell === 'number' ? Number(cell.toPrecision(10)) : cell);
  return text.length > LONGEST_EXCERPT ? `${text.slice(0, LONGEST_EXCERPT)}…` : text;
}

/** One column of a table. What is in it is worked out when first asked for, and only once. */
export class Column {
  readonly index: number;
  readonly header: Header;
  /** Its title, or its letter where it has none. */
  readonly name: string;
  readonly letter: string;
  private readonly rows: readonly Row[];
  private readonly known: {
    cells?: Cell[];
    numbers?: number[];
    counts?: Map<string, number>;
  } = {};

  constructor(index: number, header: Header, rows: readonly Row[]) {
    this.index = index;
    this.header = header;
    this.letter = letters(index);
    this.name = header.title || this.letter;
    this.rows = rows;
  }

  /** Those that hold a value. */
  get cells(): Cell[] {
    return (this.known.cells ??= this.rows.map((row) => row[this.index]).filter(isFilled));
  }

  /** How often each value occurs. */
  get counts(): Map<string, number> {
    return (this.known.counts ??= rollup(this.cells, ({ length }) => length, valueText));
  }

  /** Its first few values, or the first alone where they are long. */
  get examples(): string {
    const first = [...new Set(this.cells.slice(0, SAMPLE_SIZE))].slice(0, EXAMPLES).map(excerpt);
    return dotted(...(first.join('').length > LONGEST_EXAMPLES ? first.slice(0, 1) : first));
  }

  get decimalMark(): DecimalMark | null {
    return decimalMarkOf(this.sample);
  }

  /** The unit in its header, or the one typed beside all its numbers. */
  get statedUnit(): FileUnit | undefined {
    const typed = this.cells.slice(0, EXAMPLES).map((cell) => readWritten(cell, null).unit);
    return this.header.unit ?? (typed.includes(undefined) ? undefined : typed[0]);
  }

  /** A sample of its numbers other than zero, as written. Of "12+8" it takes the first. */
  get numbers(): number[] {
    if (this.known.numbers) return this.known.numbers;
    const mark = this.decimalMark;
    return (this.known.numbers = this.sample
      .map((cell) => readWritten(partsOf(cell)[0], mark).readings[0] ?? 0)
      .filter((number) => number !== 0));
  }

  get isNumeric(): boolean {
    return this.numbers.length > 0;
  }

  isNamed(patterns: readonly RegExp[]): boolean {
    return patterns.some((pattern) => pattern.test(this.header.phrase));
  }

  /** The number that this share of its numbers do not exceed. */
  quantile(share: number): number {
    return quantile(this.numbers, share) ?? NaN;
  }

  private get sample(): Cell[] {
    const step = Math.ceil(this.cells.length / SAMPLE_SIZE);
    return this.cells.filter((_, index) => index % step === 0);
  }
}

/** What a row says in a column that the file may not have. */
export const textIn = (row: Row, column: Column | undefined): string =>
  column ? valueText(row[column.index]) : '';

/** `textIn` for a code or running number, which some programs write as 12.0. */
export const labelIn = (row: Row, column: Column | undefined): string =>
  textIn(row, column).replace(/^(\d+)[.,]0+$/, '$1');
