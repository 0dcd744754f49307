import { greatest, max, range } from 'd3-array';

import { FILE_LIMITS, HEAD_ROWS, isBlankRow, isFilled, type Row, type Sheet } from '../files/sheet';
import { Column, excerpt } from './Column';
import { ESSENTIAL_RATING, findHeader, NO_HEADER, titlesAt, type ListKind } from './findHeader';
import { inAnyLanguage, readHeader } from './headers';
import type { Interview } from './Interview';

export interface Table {
  /** Differs for each sheet and header row. */
  id: string;
  sheetName: string;
  columns: Column[];
  /** From the header down to the last row that holds anything. */
  rows: readonly Row[];
  /** The number that the spreadsheet gives the first of them. */
  firstNumber: number;
  /** How many cells the header has, blank ones too. */
  headerWidth: number;
}

/** Each answer has the file interpreted afresh, and what its columns have worked out still holds. */
const lastTables = new WeakMap<Sheet, Table>();

function tableAt(sheet: Sheet, at: number, kind: ListKind): Table {
  const id = `${sheet.name}:${at}`;
  const last = lastTables.get(sheet);
  if (last?.id === id) return last;

  const { titles, depth } = titlesAt(sheet, at, kind);
  const end = sheet.rows.findLastIndex((row) => !isBlankRow(row)) + 1;
  const rows = sheet.rows.slice(at + depth, end);
  const width = Math.min(max(rows, ({ length }) => length) ?? 0, FILE_LIMITS.columns);
  const columns = range(width).map(
    (index) => new Column(index, readHeader(titles[index] ?? ''), rows),
  );
  const headerWidth = at === NO_HEADER ? width : titles.length;
  const table = {
    id,
    sheetName: sheet.name,
    columns,
    rows,
    firstNumber: at + depth + 1,
    headerWidth,
  };
  lastTables.set(sheet, table);
  return table;
}

/** Settles which sheet holds the list, and which row names its columns. */
export function chooseTable(sheets: readonly Sheet[], kind: ListKind, interview: Interview): Table {
  const words = interview.locale.t.importing;
  const found = sheets.map((sheet, index) => ({ sheet, index, ...findHeader(sheet, kind) }));
  const lists = found.filter(
    ({ sheet, at, rating }) => rating >= ESSENTIAL_RATING && sheet.rows.length > at + 1,
  );
  const byName = lists.find(({ sheet }) => inAnyLanguage(kind.sheetName).includes(sheet.name));
  const likeliest =
    byName ??
    greatest(lists, ({ sheet, rating }) => (rating - ESSENTIAL_RATING) * sheet.rows.length) ??
    found[0]!;
  const chosen =
    sheets.length === 1
      ? 0
      : interview.decide({
          id: 'sheet',
          label: words.sheet,
          options: sheets.map(({ name }, value) => ({ value, label: name })),
          guess: likeliest.index,
          question: !byName && lists.length > 1 && words.questions.sheet,
        });

  const { sheet, at } = found[chosen]!;
  const rows = sheet.rows.slice(0, HEAD_ROWS).flatMap((row, value) => {
    const first = excerpt(row.find(isFilled));
    return first === '' ? [] : { value, label: `${value + 1}: ${first}` };
  });
  const header = interview.decide({
    id: `${sheet.name}:header`,
    label: words.headerRow,
    options: [{ value: NO_HEADER, label: words.none }, ...rows],
    guess: at,
  });
  return tableAt(sheet, header, kind);
}
