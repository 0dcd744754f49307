import { max } from 'd3-array';

import { digitsFor, NO_FIGURE } from '@/core/i18n/figures';
import type { Format } from '@/core/numbers/format';

import {
  isFigure,
  rowsOf,
  type Figure,
  type Heading,
  type Table,
  type Value,
} from '../content/table';

export type Written = string | { latin: string };

export interface WrittenTable {
  headings: { title: Written; unit: string; numeric: boolean }[];
  rows: Written[][];
}

/** Something too small for its decimals is not shown as nothing. */
function writeNumber({ quantity, stored, digits }: Figure, format: Format): string {
  const decimals = digits ?? digitsFor(quantity, stored, format);
  const shown = format.toDisplay(quantity, stored);
  const step = 10 ** -decimals;
  return shown > 0 && shown < step / 2
    ? `<\u00a0${format.number(step, decimals)}`
    : format.number(shown, decimals);
}

function writeValue(value: Value, format: Format): Written {
  if (value === null) return NO_FIGURE;
  if (typeof value === 'number') return String(value);
  if (value instanceof Date) return format.date(value.toISOString());
  return isFigure(value) ? writeNumber(value, format) : value;
}

/** A value that stands alone, with its unit. */
export const writeFact = (value: Value, format: Format): Written =>
  isFigure(value)
    ? format.brief(value.quantity, value.stored, value.digits)
    : writeValue(value, format);

/** An error stands beside its figure, whose name and decimals it shares. */
const isError = ({ title }: Heading): boolean => title.startsWith('±');

export function writeTable(table: Table, format: Format): WrittenTable {
  const { headings } = table;
  const rows = rowsOf(table);
  const columns = headings.map((_, column) => rows.map((row) => row[column]));
  const decimalsOf = (column: number): number | undefined => {
    const { quantity, digits } = headings[column]!;
    if (!quantity || digits !== undefined) return digits;
    if (isError(headings[column]!) && headings[column - 1]?.quantity === quantity)
      return decimalsOf(column - 1);
    const largest = max(columns[column]!, (value) => (typeof value === 'number' ? value : 0));
    return digitsFor(quantity, largest ?? 0, format);
  };
  const writers = headings.map(({ quantity }, column) => {
    const digits = decimalsOf(column);
    return (value: Value): Written =>
      quantity && typeof value === 'number'
        ? writeNumber({ quantity, stored: value, digits }, format)
        : writeValue(value, format);
  });

  return {
    headings: headings.map((heading, column) => {
      const title = isError(heading) ? '±' : heading.title;
      return {
        title: heading.italic ? { latin: title } : title,
        unit: heading.quantity ? format.unit(heading.quantity).symbol : '',
        numeric: columns[column]!.every(
          (value) => !value || typeof value === 'number' || isFigure(value),
        ),
      };
    }),
    rows: rows.map((row) => row.map((value, column) => writers[column]!(value))),
  };
}
