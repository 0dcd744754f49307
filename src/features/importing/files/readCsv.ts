import './allEncodings';

import { greatest, max, maxIndex } from 'd3-array';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';

import { Refusal } from '@/core/Refusal';

import { pastLimit, unreadable } from './refusals';
import { FILE_LIMITS, HEAD_ROWS, isBlankRow, type Row } from './sheet';

/** How many of a row's cells name a column that the reader knows. */
export type RateHeader = (row: Row) => number;

/** The empty one is Papa Parse's own guess, which title rows and decimal commas can mislead. */
const SEPARATORS = ['', '\t', ';', ',', '; ', ', '];
const HEAD_CHARACTERS = 32_000;
const MOST_CONTROL_CHARACTERS = 0.05;
/** Excel writes a line of bare separators for every row that was ever formatted. */
const LINES_OF_A_SHEET = 1_048_576;

const opensQuoteLate = (cell: string): boolean => cell.startsWith(' "');

/** The separator that shows the most known column names, and then the most rows as wide as theirs. */
function separatorOf(head: string, rate: RateHeader): string | undefined {
  const tables = SEPARATORS.map((delimiter) =>
    Papa.parse<string[]>(head, { delimiter, skipEmptyLines: 'greedy' }),
  );
  return greatest(tables, ({ data }) => {
    const ratings = data.slice(0, HEAD_ROWS).map(rate);
    const width = data[maxIndex(ratings)]?.length ?? 0;
    const asWide = data.filter((row) => row.length === width && !row.some(opensQuoteLate)).length;
    const rating = max(ratings) ?? 0;
    return rating > 0 || width > 1 ? rating + asWide / (data.length + 1) : 0;
  })?.meta.delimiter;
}

function hasMoreLines(text: string, most: number): boolean {
  let lines = 0;
  for (let end = text.indexOf('\n'); end >= 0; end = text.indexOf('\n', end + 1)) {
    if (++lines > most) return true;
  }
  return false;
}

export function readCsv(bytes: Uint8Array, rate: RateHeader): Row[] {
  const text = ensureString(bytes).replace(/\r{1,2}\n|\r/g, '\n');
  const head = text.slice(0, HEAD_CHARACTERS);
  const controls = head.replace(/[\s\P{Cc}]/gu, '').length;
  if (controls > head.length * MOST_CONTROL_CHARACTERS) throw unreadable('notASpreadsheet');
  if (hasMoreLines(text, LINES_OF_A_SHEET)) throw pastLimit('rows');

  const rows: Row[] = [];
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(head, rate),
    newline: '\n',
    step({ data, errors }) {
      const number = rows.push(data);
      if (data.length > FILE_LIMITS.columns && !isBlankRow(data.splice(FILE_LIMITS.columns))) {
        throw pastLimit('columns');
      }
      if (number > FILE_LIMITS.rows + HEAD_ROWS && !isBlankRow(data)) throw pastLimit('rows');
      // A quote left open swallows the rows after it.
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new Refusal('openQuote', ({ t }) => t.importing.unreadable.openQuote(number));
      }
    },
  });
  return rows;
}
