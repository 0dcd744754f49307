import { max, sum } from 'd3-array';

import type { Written, WrittenTable } from '../writeValues';
import { element, type Markup } from './markup';

/** A table this short is kept on one page. */
const SHORT_TABLE = 14;
/** Where the print engine does not repeat a header on each page, it recurs after this many rows. */
const ROWS_PER_HEADER = 40;
/** A word this long may be broken, so that it cannot push columns off the page. */
const LONG_WORD = /\S{16}/;
const MANY_COLUMNS = 9;
/** In characters. */
const WIDEST_COLUMN = 44;

export const writtenHtml = (written: Written): Markup | string =>
  typeof written === 'string' ? written : element('i', null, written.latin);

const textOf = (written: Written): string =>
  typeof written === 'string' ? written : written.latin;
const mayBreak = (written: Written): boolean => LONG_WORD.test(textOf(written));

/** In percent, by what the cells hold. Left alone, a browser would go by the titles, which can wrap. */
function columnWidths({ headings, rows }: WrittenTable): number[] {
  const needs = headings.map(({ title }, column) => {
    const word = max(textOf(title).split(' '), ({ length }) => length)!;
    const cell = max(rows, (cells) => textOf(cells[column]!).length) ?? 0;
    return 3 + Math.min(WIDEST_COLUMN, Math.max(word, cell));
  });
  return needs.map((need) => (100 * need) / sum(needs));
}

const classes = (...names: (string | false | undefined)[]): string | false =>
  names.filter(Boolean).join(' ') || false;

export function tableHtml(
  { headings, rows }: WrittenTable,
  caption: Markup | null,
  endsInTotal?: boolean,
): Markup {
  const widths = columnWidths({ headings, rows });
  const header = headings.map(({ title, unit, numeric }, column) =>
    element(
      'th',
      {
        class: classes(!numeric && 'text', mayBreak(title) && 'long'),
        style: `width: ${widths[column]!.toFixed(1)}%`,
      },
      [
        writtenHtml(title),
        headings.some((heading) => heading.unit) && element('small', null, unit || '\u00a0'),
      ],
    ),
  );
  const headerAgain = element('tr', { class: 'again' }, header);
  const body = rows.flatMap((cells, index) => {
    const row = element(
      'tr',
      endsInTotal && index === rows.length - 1 ? { class: 'total' } : null,
      cells.map((cell, column) =>
        element(
          'td',
          headings[column]!.numeric ? null : { class: mayBreak(cell) ? 'text long' : 'text' },
          writtenHtml(cell),
        ),
      ),
    );
    return index > 0 && index % ROWS_PER_HEADER === 0 ? [headerAgain, row] : [row];
  });
  const look = classes(
    rows.length <= SHORT_TABLE && 'whole',
    headings.length >= MANY_COLUMNS && 'dense',
  );
  return element('table', { class: look }, [
    caption,
    element('thead', null, element('tr', null, header)),
    element('tbody', null, body),
  ]);
}
