import type { CellObject } from 'xlsx';

import { columnLetters, type Cell, type Sheet } from './sheet';

const DATE_FORMAT = 'yyyy-mm-dd hh:mm';
const DAY_MS = 86_400_000;
/** 1 January 1970 in a spreadsheet's count of days. */
const EPOCH_DAY = 25_569;
/** In characters. A header also makes room for its filter button. */
const WIDTH = { least: 8, most: 60, padding: 2, filter: 3 };

/** What XML cannot hold, and text that Excel would take for one of its own `_x0041_` escapes. */
const UNWRITABLE = /[\ud800-\udfff\ufffe\uffff]|_(?=x[\da-f]{4}_)/giu;
export const writable = (text: string): string =>
  text.replace(UNWRITABLE, (found) => (found === '_' ? '_x005F_' : '\ufffd'));

/** Spreadsheets know no time zones, so a time is written as the device's clock showed it. */
const dayNumber = (date: Date): number =>
  (date.getTime() - date.getTimezoneOffset() * 60_000) / DAY_MS + EPOCH_DAY;

function cellObject(cell: NonNullable<Cell>, format: string | undefined): CellObject {
  if (typeof cell === 'number') return { t: 'n', v: cell, z: format };
  if (typeof cell === 'string') return { t: 's', v: writable(cell) };
  if (cell instanceof Date) return { t: 'n', v: dayNumber(cell), z: DATE_FORMAT };
  const { value, formula } = cell;
  return {
    t: typeof value === 'boolean' ? 'b' : 'n',
    v: value ?? undefined,
    z: cell.format ?? format,
    f: formula,
  };
}

function shownLength({ v = '', z }: CellObject): number {
  if (typeof v !== 'number') return String(v).length;
  if (typeof z !== 'string') return Math.min(String(v).length, 11);
  if (z === DATE_FORMAT) return z.length;
  const point = z.indexOf('.');
  const whole = v > -1000 && v < 1000 ? 4 : Math.ceil((Math.log10(Math.abs(v)) + 1) * 1.34);
  return whole + (point < 0 ? 0 : z.length - point);
}

export interface SheetLayout {
  grid: (CellObject | undefined)[][];
  widths: number[];
  formats: Set<string>;
}

/** A sheet as xlsx's dense grid, with the width that each column needs. */
export function layOutSheet(sheet: Sheet): SheetLayout {
  const grid: SheetLayout['grid'] = [];
  const formats = new Set<string>();
  const isTable = 'columns' in sheet;
  const columns = isTable ? sheet.columns : [];
  const lengths = isTable ? columns.map(({ header }) => header.length + WIDTH.filter) : [0];
  // Names repeat down a column, and one object serves all the cells that hold the same text.
  const texts = new Map<string, CellObject>();

  const add = (cells: readonly Cell[]): void => {
    const row = cells.map((cell, column) => {
      if (cell === null || cell === '') return undefined;
      let made = typeof cell === 'string' ? texts.get(cell) : undefined;
      if (!made) {
        made = cellObject(cell, columns[column]?.format);
        if (typeof cell === 'string') texts.set(cell, made);
        else if (typeof made.z === 'string') formats.add(made.z);
      }
      if (made.f?.startsWith('{')) {
        const address = columnLetters(column) + (grid.length + 1);
        made = { ...made, f: made.f.slice(1, -1), F: `${address}:${address}` };
      }
      const runsOn = !isTable && made.t === 's' && column === cells.length - 1 && column < 2;
      if (!runsOn) lengths[column] = Math.max(lengths[column] ?? 0, shownLength(made));
      return made;
    });
    grid.push(row);
  };

  if (isTable) {
    add(columns.map(({ header }) => header));
    for (const cells of sheet.rows) add(cells);
  } else {
    for (const { cells } of sheet.lines) add(cells);
  }
  const widths = Array.from(lengths, (length = 0) =>
    Math.min(WIDTH.most, Math.max(WIDTH.least, length + WIDTH.padding)),
  );
  return { grid, widths, formats };
}
