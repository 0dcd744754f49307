import { median } from 'd3-array';

import { optionsFrom } from '@/components/fields/options';
import type { Project } from '@/model/project';

import type { Column } from '../tables/Column';
import type { ColumnChooser } from '../tables/ColumnChooser';
import { CONVERSIONS } from '../tables/fileUnits';
import type { Measure } from '../tables/measureReader';
import { guessSizeUnit } from './guessUnits';
import { heightColumns } from './layOutHeights';
import { chooseSizeColumn, sequelsOf, seriesOf, SURE_SIZES } from './sizeColumns';
import { TREE_WORDS } from './treeWords';

export interface SizeLayout {
  stemMeasure: Project['stemMeasure'];
  /** Each gives DBH. */
  sizes: [Measure, ...Measure[]];
  /** The sizes are readings across one stem, as opposed to a stem each. */
  averaged: boolean;
}

const US_HEADERS = /^(spcd|statuscd|tpa)\b/;

/** Rounded so that the girth of a DBH just at its limit is within it too. */
const diameterOf = (girth: number): number => Number((girth / Math.PI).toPrecision(12));

/** Two full columns that nearly agree are a caliper's two readings. */
function lookCrosswise(first: Column, [second, third]: Column[]): boolean {
  if (third || second?.numbers.length !== first.numbers.length) return false;
  return median(first.numbers, (size, at) => Math.abs(second.numbers[at]! / size - 1))! < 0.1;
}

/** Settles the columns of diameters or girths. Null while there is none. */
export function layOutSizes(chooser: ColumnChooser): SizeLayout | null {
  const { t, format } = chooser.locale;
  const words = t.importing;
  const column = chooseSizeColumn(chooser);
  if (!column) return null;
  const further = sequelsOf(column, chooser);
  chooser.visit = seriesOf(column).place.replace(/\D/, '');

  const namesGirth = column.isNamed(TREE_WORDS.girth) && !column.isNamed(TREE_WORDS.diameter);
  const stemMeasure = chooser.about(column, {
    label: t.terms.stemMeasure,
    options: optionsFrom(t.terms.stemMeasures),
    guess: namesGirth ? 'girth' : 'diameter',
    question: !column.isNamed(SURE_SIZES) && words.questions.stemMeasure(column.name),
  });
  const isGirth = stemMeasure === 'girth';

  const looksAmerican = chooser.table.columns.some(
    ({ header }) => header.unit === 'ft' || header.unit === 'ac' || US_HEADERS.test(header.phrase),
  );
  const system = looksAmerican ? 'us' : format.system;
  const guess = guessSizeUnit(column, { isGirth, heights: heightColumns(chooser)[0], system });
  const size: Measure = {
    ...chooser.measure(column, CONVERSIONS.diameter, guess),
    derive: isGirth ? diameterOf : undefined,
  };

  const names = further.map(({ name }) => name).join(', ');
  const furtherAre =
    further.length > 0 &&
    chooser.about(column, {
      label: names,
      options: optionsFrom(words.furtherSizes),
      guess: !isGirth && lookCrosswise(column, further) ? 'readings' : 'stems',
      question: words.questions.furtherSizes(names),
    });
  const taken = furtherAre === 'unread' ? [] : further;
  taken.forEach((one) => chooser.used.add(one));
  return {
    stemMeasure,
    sizes: [size, ...taken.map((one) => ({ ...size, column: one }))],
    averaged: furtherAre === 'readings',
  };
}
