import { extent, pairs } from 'd3-array';

import type { Locale } from '@/core/i18n/locale';
import type { Reading } from '@/core/numbers/readNumber';
import { TEXT_LIMITS } from '@/model/limits';

import type { Row } from '../files/sheet';
import { labelIn, type Column } from '../tables/Column';
import type { CellReading } from '../tables/measureReader';
import type { TreeLayout } from './treeLayout';
import type { ListedPlace } from './treeList';

type PlaceName = Pick<ListedPlace, 'unit' | 'plot'>;

/**
 * Reads unit or plot names, row after row, each in the letter case that it first had. In a column
 * that gives a name only once, above its trees, a blank cell carries that name on.
 */
function nameReader(column: Column | undefined, rows: readonly Row[]): (row: Row) => string {
  if (!column) return () => '';
  const carriesOn =
    column.cells.length < rows.length &&
    pairs(rows.map((row) => labelIn(row, column))).filter(([a, b]) => a !== '' && a === b).length <=
      column.cells.length / 20;
  const spellings = new Map<string, string>();
  let last = '';
  return (row) => {
    const name = labelIn(row, column);
    if (name === last || (name === '' && carriesOn)) return last;
    last = spellings.get(name.toLowerCase()) ?? name;
    spellings.set(name.toLowerCase(), last);
    return last;
  };
}

/** Returns what tells each row's unit and plot. It must be given the rows in their order. */
export function placeReader(layout: TreeLayout, { t }: Locale): (row: Row) => Reading<PlaceName> {
  const words = t.importing.remarks;
  const { rows } = layout.table;
  const unitOf = nameReader(layout.unit, rows);
  const groupOf = nameReader(layout.plotGroup, rows);
  const codeOf = nameReader(layout.plot, rows);
  return (row) => {
    const [unit, group, code] = [unitOf(row), groupOf(row), codeOf(row)];
    const blank = (code === '' && layout.plot) || (unit === '' && layout.unit);
    if (blank) return { error: words.noValue(blank.name) };
    const plot = group === '' ? code : `${group}-${code}`;
    const tooLong = Math.max(unit.length, plot.length) > TEXT_LIMITS.name;
    return tooLong ? { error: words.nameTooLong(TEXT_LIMITS.name) } : { value: { unit, plot } };
  };
}

/** Sizes worked back from rounded expansion factors differ by about this share. */
const SAME_SIZE = 1.001;

/** The one area that all the rows of a plot or unit give it. Null if none does. */
export function commonArea(readings: CellReading[], ifMixed: string): Reading<number | null> {
  const [least, most] = extent(readings, ({ value, outside }) => value ?? (outside || null));
  if (least !== undefined && most > least * SAME_SIZE) return { error: ifMixed };
  return (
    readings.find(({ value }) => value) ?? readings.find(({ error }) => error) ?? { value: null }
  );
}
