import { greatest, groups, sum, zip } from 'd3-array';

import type { Cell } from '../files/sheet';
import { partsOf } from '../tables/cellNumbers';
import type { Column } from '../tables/Column';
import type { ColumnChooser } from '../tables/ColumnChooser';
import { TREE_WORDS } from './treeWords';

/** Girth comes first, since a diameter beside it is worked out from it. */
const SIZES_BY_RANK = zip(TREE_WORDS.girth, TREE_WORDS.diameter);
/** The names that leave no doubt about what was measured. */
export const SURE_SIZES = SIZES_BY_RANK.slice(0, 2).flat();
/** Between girth and diameter, and between units. */
const FACTORS = [Math.PI, 2.54, 3.28, 10, 100, 100 * Math.PI, 100 / Math.PI];

/** "CAP 2" has the place 2 in the series "cap", and "DBH 2019" the place 2019. */
export function seriesOf({ header }: Column): { name: string; place: string } {
  const [, name = '', place = ''] = /^(.+?)(?: ?(\d+|\b[a-h]))?$/.exec(header.phrase) ?? [];
  return { name, place };
}

const isPlain = (column: Column): boolean => seriesOf(column).place === '';
const isFirst = (column: Column): boolean => /^(0?1|a)$/.test(seriesOf(column).place);
const isOfYear = (column: Column): boolean => /^(0\d|\d{4})$/.test(seriesOf(column).place);

/** The columns that carry on from this one: CAP2 and CAP3 after CAP or CAP1. */
export function sequelsOf(head: Column, chooser: ColumnChooser): Column[] {
  const others = chooser
    .numeric(SIZES_BY_RANK.flat())
    .filter((other) => other !== head && seriesOf(other).name === seriesOf(head).name)
    .filter(({ header }) => !header.unit || header.unit === head.header.unit);
  if (isFirst(head)) return others.filter((other) => !isPlain(other));
  // A plain DBH beside DBH1 and DBH2 is their mean, or their equivalent.
  if (!isPlain(head) || others.some(isFirst)) return [];
  return others.filter((other) => !isOfYear(other));
}

/** Whether two columns are one measurement, as diameter and girth or in two units. */
export function sameMeasurement(a: Column, b: Column): boolean {
  const ratio = Math.abs(Math.log(a.quantile(0.5) / b.quantile(0.5)));
  return FACTORS.some((factor) => Math.abs(ratio - Math.log(factor)) < 0.03);
}

const stemsIn = (cell: Cell): number => (Number(cell) === 0 ? 0 : partsOf(cell).length);

/** Guesses the column that gives the most stems, and of several years the latest. */
export function chooseSizeColumn(chooser: ColumnChooser): Column | undefined {
  const words = chooser.locale.t.importing;
  const all = SIZES_BY_RANK.map((rank) => chooser.numeric(rank)).find(({ length }) => length) ?? [];
  const heads = groups(all, (column) => `${seriesOf(column).name} ${column.header.unit}`).map(
    ([, series]) =>
      series.find(isPlain) ??
      series.find(isFirst) ??
      greatest(series, (column) => Number(seriesOf(column).place) || 0)!,
  );
  const [guess, ...sequels] =
    greatest(
      heads.map((head) => [head, ...sequelsOf(head, chooser)]),
      (columns) => sum(columns, ({ cells }) => sum(cells, stemsIn)),
    ) ?? [];
  const rivals = all.filter((column) => column !== guess && !sequels.includes(column));
  const doubtful =
    guess && (!guess.isNamed(SURE_SIZES) || rivals.some((rival) => !sameMeasurement(guess, rival)));
  return chooser.column(words.roles.size, guess, doubtful && words.questions.size);
}
