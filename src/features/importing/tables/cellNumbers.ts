import { parseWithMark, readingsOf, type DecimalMark } from '@/core/numbers/parse';
import { nameKey } from '@/workflows/species/spelling';

import { cellText, type Cell } from '../files/sheet';
import { unitIn, withoutUnits, type FileUnit } from './fileUnits';

interface Written {
  /** None, one, or two for text like "1.234"; the smaller first. */
  readings: number[];
  /** Typed after the number. */
  unit?: FileUnit;
}

const LONGEST_NUMBER = 40;
const PARTS = /^([-+−]?[\d.,][\d.,\s'’]*?)(?:e([+-]?\d{1,3}))?\s*([a-z].*|["”'’])?$/i;
const SIGNS: Record<string, string> = { '"': 'in', '”': 'in', "'": 'ft', '’': 'ft' };

/** What a cell could mean as a number. The column's decimal mark, if known, settles "1.234". */
export function readWritten(cell: Cell, mark: DecimalMark | null): Written {
  if (typeof cell === 'number') return { readings: Number.isFinite(cell) ? [cell] : [] };
  const text = cellText(cell);
  const parts = text.length > LONGEST_NUMBER ? null : PARTS.exec(text.normalize('NFKC'));
  const [, digits = '', exponent, after] = parts ?? [];
  const words = after && (SIGNS[after] ?? nameKey(after));
  if (words && withoutUnits(words) !== '') return { readings: [] };

  const all = readingsOf(digits);
  const unit = words ? unitIn(words) : undefined;
  if (exponent)
    return { unit, readings: all.slice(0, 1).map((one) => Number(`${one}e${exponent}`)) };
  return { unit, readings: all.length > 1 && mark ? [parseWithMark(digits, mark)!] : all };
}

/** The mark that these cells use for decimals. Null if none shows it, or they disagree. */
export function decimalMarkOf(cells: readonly Cell[]): DecimalMark | null {
  const texts = cells.filter((cell) => typeof cell === 'string');
  const needs = (mark: DecimalMark, other: DecimalMark): boolean =>
    texts.some((text) => parseWithMark(text, other) === null && parseWithMark(text, mark) !== null);
  const point = needs('.', ',');
  if (point === needs(',', '.')) return null;
  return point ? '.' : ',';
}

/** The stems of "12,5+8,5", or the cell as it is. The plus of an exponent parts nothing. */
export const partsOf = (cell: Cell): Cell[] =>
  typeof cell === 'string' && cell.includes('+') && !/\de\+\d/i.test(cell)
    ? cell.split('+')
    : [cell];
