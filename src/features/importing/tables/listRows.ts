import type { Locale } from '@/core/i18n/locale';

import { cellText, isFilled, type Row } from '../files/sheet';
import type { Table } from './chooseTable';
import { excerpt, type Column } from './Column';

/** What the preview says about one row of the file. */
export interface Remark {
  row: number;
  text: string;
}

const SUMMARY =
  /^\s*(((sub|grand)[ -]?)?tota(l|ls|is|les)\b.{0,40}|(sum|suma|soma|somat[oó]rio|mean|average|m[eé]dia|promedio|m[aá]x(im(o|um))?|m[ií]n(im(o|um))?)[\s:.]*)$/i;

/** A decimal comma without quotes, in a file separated by commas, shifts every cell after it. */
export const spillsOver = (row: Row, { headerWidth }: Table): boolean =>
  row.length > headerWidth && row.findLastIndex(isFilled) >= headerWidth;

interface RowSigns {
  /** Where, besides its first cell, a row may say "Total" or repeat the header. */
  telling: readonly (Column | undefined)[];
  /** Matches a row's only cell if that is a footnote. */
  footnote: RegExp;
}

/**
 * Hands over each row of a list with its number. Blank rows are passed over, and so are totals,
 * repeated headers and footnotes, which it returns.
 */
export function eachListRow(
  { rows, columns, firstNumber }: Table,
  { telling, footnote }: RowSigns,
  { t }: Locale,
  take: (row: Row, number: number) => void,
): Remark[] {
  const passed: Remark[] = [];
  const places = telling.flatMap((column) => column?.index ?? []);

  rows.forEach((row, at) => {
    const first = row.findIndex(isFilled);
    if (first < 0) return;
    // A stratum may well be called "Media", but then the rows beside it are too.
    const sums = (index: number): boolean => {
      const cell = row[index];
      const labelled = typeof cell === 'string' && SUMMARY.test(cell);
      return labelled && cell !== rows[at - 1]?.[index] && cell !== rows[at + 1]?.[index];
    };
    const isTitle = (index: number): boolean =>
      isFilled(row[index]) && cellText(row[index]) === columns[index]?.header.title;

    const number = firstNumber + at;
    const label = sums(first) ? first : places.find(sums);
    if (label !== undefined) {
      passed.push({ row: number, text: t.importing.remarks.summary(excerpt(row[label])) });
    } else if (isTitle(first) && places.every(isTitle)) {
      passed.push({ row: number, text: t.importing.remarks.headerAgain });
    } else if (row.findLastIndex(isFilled) === first && footnote.test(cellText(row[first]))) {
      passed.push({ row: number, text: t.importing.remarks.footnote(excerpt(row[first])) });
    } else take(row, number);
  });
  return passed;
}
