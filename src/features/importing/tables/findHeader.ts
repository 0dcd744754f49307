import { greatest, max, range } from 'd3-array';

import type { Dictionary } from '@/core/i18n/translations/en';

import {
  cellText,
  FILE_LIMITS,
  HEAD_ROWS,
  isBlankRow,
  isFilled,
  type Row,
  type Sheet,
} from '../files/sheet';
import { readWritten } from './cellNumbers';
import { readHeader, type Vocabulary } from './headers';

/** What tells one kind of list from the other tables in a file. */
export interface ListKind {
  vocabulary: Vocabulary<string>;
  /** A list has a column for one of these. */
  essential: readonly string[];
  /** What its sheet is called in the app's own workbooks. */
  sheetName: (t: Dictionary) => string;
}

/** The place of the header in a sheet that has none. */
export const NO_HEADER = -1;
/** Outweighs any number of other columns. */
export const ESSENTIAL_RATING = 100;

function roleOf(title: string, { vocabulary }: ListKind): string | undefined {
  if (!/[a-z#]/i.test(title)) return undefined;
  const { phrase } = readHeader(title);
  return Object.keys(vocabulary).find((role) => vocabulary[role]!.some((one) => one.test(phrase)));
}

const textsOf = (row: Row = []): string[] =>
  Array.from(row.slice(0, FILE_LIMITS.columns), cellText);
const hasNumber = (row: Row): boolean =>
  row.some((cell) => readWritten(cell, null).readings.length > 0);

/** How well a row would do as the header of this kind of list. */
export function rateHeader(row: Row, kind: ListKind): number {
  const roles = new Set(textsOf(row).flatMap((title) => roleOf(title, kind) ?? []));
  return roles.size + (kind.essential.some((role) => roles.has(role)) ? ESSENTIAL_RATING : 0);
}

interface Titles {
  titles: string[];
  /** The rows that they take up. */
  depth: number;
}

/** The row below is part of the header where it gives units, or "Total" under "Height". */
export function titlesAt({ rows }: Sheet, at: number, kind: ListKind): Titles {
  const upper = textsOf(rows[at]);
  const lower = textsOf(rows[at + 1]);
  const alone = { titles: upper, depth: 1 };
  if (isBlankRow(upper) || hasNumber(lower)) return alone;

  const known = (title: string): boolean => roleOf(title, kind) !== undefined;
  let spanning = '';
  let continues = false;
  const titles = range(Math.max(upper.length, lower.length)).map((index) => {
    const [top = '', bottom = ''] = [upper[index], lower[index]];
    spanning = top || spanning;
    if (known(bottom) && (top === bottom || !known(top))) return bottom;
    const joined = `${spanning} ${bottom}`;
    if (!isFilled(bottom) || !known(joined)) return top || bottom;
    continues = true;
    return joined;
  });
  const better = rateHeader(titles, kind) > max([upper, lower], (row) => rateHeader(row, kind))!;
  return continues || better ? { titles, depth: 2 } : alone;
}

/** The likeliest header row. Failing known names, it is the first full row, if that is all text. */
export function findHeader(sheet: Sheet, kind: ListKind): { at: number; rating: number } {
  const head = sheet.rows.slice(0, HEAD_ROWS);
  const candidates = head.map((row, at) => ({
    at,
    rating: rateHeader(titlesAt(sheet, at, kind).titles, kind),
    width: row.filter(isFilled).length,
  }));
  const best = greatest(candidates, (a, b) => a.rating - b.rating || a.width - b.width)!;
  return best.rating < ESSENTIAL_RATING && hasNumber(head[best.at]!)
    ? { at: NO_HEADER, rating: 0 }
    : best;
}
