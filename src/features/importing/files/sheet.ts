import { BUNDLE_LIMITS } from '@/model/bundle';

export type Cell = string | number | boolean | Date | null | undefined;
export type Row = readonly Cell[];

export interface Sheet {
  name: string;
  /** Blank rows too, so that a row's place here gives its number in the spreadsheet. */
  rows: readonly Row[];
}

export const FILE_LIMITS = {
  rows: 200_000,
  columns: 1000,
  megabytes: 50,
  unpackedMegabytes: 300,
  units: 500,
  plots: 100_000,
  /** As many as a project file or a backup can hold. */
  stems: BUNDLE_LIMITS.trees,
} as const;
export const MEGABYTE = 1024 * 1024;

/** The header is looked for among this many rows. */
export const HEAD_ROWS = 50;

const PLAIN_WORD = /^[!-~]*$/;
const FULL_WIDTH = /[\uff01-\uff5e]+/g;
const NO_VALUE = /^(#?n\/?a|n\/d|s\/d|nan|null|[-–—.?]*)$/i;

/** What a cell says, without stray spaces or invisible characters. */
export function cellText(cell: Cell): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#';
  const text = String(cell ?? '');
  if (PLAIN_WORD.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(FULL_WIDTH, (letters) => letters.normalize('NFKC'))
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

/** `cellText`, but empty for the marks that stand for a missing value, such as NA or a dash. */
export function valueText(cell: Cell): string {
  const text = cellText(cell);
  return text.length <= 4 && NO_VALUE.test(text) ? '' : text;
}

export const isFilled = (cell: Cell): boolean => typeof cell === 'number' || valueText(cell) !== '';

export const isBlankRow = (row: Row): boolean => !row.some(isFilled);
