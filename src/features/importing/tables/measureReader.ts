import type { Locale } from '@/core/i18n/locale';
import { describeRange, type NumberRule, type Reading } from '@/core/numbers/readNumber';
import { within } from '@/model/limits';

import { isFilled, type Cell } from '../files/sheet';
import { readWritten } from './cellNumbers';
import { excerpt, type Column } from './Column';
import type { Conversions, FileUnit } from './fileUnits';
import { remembering } from './remembering';

/** A column of numbers, and how they become stored values. */
export interface Measure {
  column: Column;
  unit?: FileUnit;
  conversions?: Conversions;
  /** Applied after the unit, as from girth to diameter. */
  derive?: (converted: number) => number;
}

/** A blank cell has the value null. `outside` is a number that was read but is past the limits. */
export type CellReading = Reading<number | null> & { outside?: number };

/** "DAP “abc”: That is not a number." */
export const aboutCell = (column: Column, cell: Cell, problem: string, { t }: Locale): string =>
  t.importing.aboutCell(column.name, excerpt(cell), problem);

/** Returns what reads one column's cells into stored values, or says why it cannot. */
export function measureReader(
  { column, unit: usual, conversions = {}, derive = (converted) => converted }: Measure,
  rule: NumberRule,
  locale: Locale,
): (cell: Cell) => CellReading {
  const { t, format } = locale;
  const mark = column.decimalMark;
  const outOfRange = describeRange(rule, locale);

  return remembering((cell: Cell): CellReading => {
    if (!isFilled(cell)) return { value: null };
    const about = (problem: string): string => aboutCell(column, cell, problem, locale);
    const { readings, unit = usual } = readWritten(cell, mark);
    const convert = unit ? conversions[unit] : Number;
    if (readings.length === 0 || !convert) return { error: about(t.common.notANumber) };

    const stored = readings.map((written) => derive(convert(written)));
    const [value, other] = stored.filter((one) => within(one, rule.range));
    if (value === undefined) return { error: about(outOfRange), outside: stored[0] };
    if (rule.integer && !Number.isInteger(value)) return { error: about(t.common.notWhole) };
    if (other === undefined) return { value };
    const [small = '', large = ''] = readings.map((written) => format.editable('ratio', written));
    return { error: about(t.common.ambiguousNumber(large, small)) };
  });
}
