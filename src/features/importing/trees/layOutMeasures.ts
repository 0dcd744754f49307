import { greatest, median, zip } from 'd3-array';

import { optionsFrom } from '@/components/fields/options';
import type { Project } from '@/model/project';
import { nameKey } from '@/workflows/species/spelling';

import type { Column } from '../tables/Column';
import type { ColumnChooser } from '../tables/ColumnChooser';
import { CONVERSIONS } from '../tables/fileUnits';
import type { Measure } from '../tables/measureReader';
import { guessHeightUnit, guessSizeUnit } from './guessUnits';
import { CELL_WORDS, TREE_WORDS } from './treeWords';

export interface MeasureLayout {
  stemMeasure: Project['stemMeasure'];
  /** At least one. Each gives DBH. */
  sizes: Measure[];
  /** The sizes are readings across one stem, as opposed to a stem each. */
  averaged: boolean;
  /** What `height` holds. */
  heightKind: Project['heightKind'];
  height: Measure | undefined;
  /** Beside a total height. */
  merchHeight: Measure | undefined;
  /** Marks the rows whose height is an estimate. */
  estimated: Column | undefined;
}

const { diameter, girth, totalHeight, merchHeight } = TREE_WORDS;
const SIZES_BY_RANK = zip(diameter, girth);
/** The names that leave no doubt about what was measured. */
const SURE_SIZES = SIZES_BY_RANK.slice(0, 2).flat();
const US_HEADERS = /^(spcd|statuscd|tpa)\b/;

const numeric = (chooser: ColumnChooser, patterns: readonly RegExp[]): Column[] =>
  chooser.named(patterns).filter(({ isNumeric }) => isNumeric);

/** "CAP 2" is the second of the series "cap". A year, or the 09 of DBH_09, is a visit instead. */
function seriesOf({ header }: Column): { name: string; place: string; isVisit: boolean } {
  const [, name = '', place = ''] = /^(.+?)(?: ?(\d+|\b[a-h]))?$/.exec(header.phrase) ?? [];
  return { name, place, isVisit: /^(0\d|\d{4})$/.test(place) };
}

/** The columns that carry on from this one: CAP2 and CAP3 after CAP or CAP1. */
function sequels(first: Column, chooser: ColumnChooser): Column[] {
  const { name, place } = seriesOf(first);
  const others = numeric(chooser, [...diameter, ...girth]).filter(
    (other) =>
      other !== first &&
      seriesOf(other).name === name &&
      [undefined, first.header.unit].includes(other.header.unit),
  );
  const startsSeries = (at: string): boolean => /^(0?1|a)$/.test(at);
  if (startsSeries(place)) return others.filter((other) => seriesOf(other).place !== '');
  // A plain DBH beside DBH1 and DBH2 is their mean, or their equivalent.
  if (place !== '' || others.some((other) => startsSeries(seriesOf(other).place))) return [];
  return others.filter((other) => !seriesOf(other).isVisit);
}

/** Whether two columns are one measurement, as diameter and girth or in two units. */
function sameMeasurement(a: Column, b: Column): boolean {
  const ratio = Math.abs(Math.log(a.quantile(0.5) / b.quantile(0.5)));
  const factors = [Math.PI, 2.54, 3.28, 10, 100, 100 * Math.PI, 100 / Math.PI];
  return factors.some((factor) => Math.abs(ratio - Math.log(factor)) < 0.03);
}

function chooseSizeColumn(chooser: ColumnChooser): Column | undefined {
  const words = chooser.locale.t.importing;
  const all =
    SIZES_BY_RANK.map((rank) => numeric(chooser, rank)).find(({ length }) => length) ?? [];
  const followers = new Set(
    all.flatMap((one) => sequels(one, chooser).filter(({ index }) => index > one.index)),
  );
  const heads = all.filter((column) => !followers.has(column));
  const plain = heads.filter((column) => seriesOf(column).place === '');
  const guess =
    greatest(plain, ({ cells }) => cells.length) ??
    greatest(heads, (column) => Number(seriesOf(column).place) || 0);
  const rivals = (plain.length > 0 ? plain : heads).filter((column) => column !== guess);
  const doubtful =
    guess && (!guess.isNamed(SURE_SIZES) || rivals.some((rival) => !sameMeasurement(guess, rival)));
  return chooser.column(words.roles.size, guess, doubtful && words.questions.size);
}

/** Two full columns that nearly agree are a caliper's two readings. */
function lookCrosswise(first: Column, [second, third]: Column[]): boolean {
  if (third || second?.numbers.length !== first.numbers.length) return false;
  return median(first.numbers, (size, at) => Math.abs(second.numbers[at]! / size - 1))! < 0.1;
}

function layOutHeights(
  chooser: ColumnChooser,
  candidates: Column[],
  size: Measure,
): Pick<MeasureLayout, 'heightKind' | 'height' | 'merchHeight' | 'estimated'> {
  const { terms, importing: words } = chooser.locale.t;
  const measure = (column: Column | undefined): Measure | undefined =>
    column && chooser.measure(column, CONVERSIONS.height, guessHeightUnit(column, size.unit));
  const estimates = chooser.named(TREE_WORDS.estimatedHeight);
  const marks = estimates.find(({ counts }) => {
    const keys = counts.size <= 4 ? [...counts.keys()].map(nameKey) : [];
    return keys.some((key) => CELL_WORDS.yes.test(key) || CELL_WORDS.estimated.test(key));
  });

  const [guess, rival] = candidates;
  const onlyEstimates = !guess && estimates.find((one) => one !== marks && one.isNumeric);
  const column = chooser.column(
    terms.height,
    guess,
    onlyEstimates
      ? words.questions.estimates(onlyEstimates.name)
      : guess &&
          rival &&
          !rival.isNamed(merchHeight) &&
          !sameMeasurement(guess, rival) &&
          words.questions.height,
  );
  const height = measure(column);
  if (!column) return { heightKind: 'total', height, merchHeight: undefined, estimated: undefined };

  const [bole] = numeric(chooser, merchHeight);
  const isBole = column.isNamed(merchHeight);
  const heightKind = chooser.about(column, {
    label: terms.heightKind,
    options: optionsFrom(terms.heightKinds),
    guess: isBole ? 'merchantable' : 'total',
    question:
      !isBole && !bole && !column.isNamed(totalHeight) && words.questions.heightKind(column.name),
  });
  return {
    heightKind,
    height,
    merchHeight:
      heightKind === 'total' ? measure(chooser.column(terms.merchHeight, bole)) : undefined,
    estimated: chooser.column(words.roles.estimated, marks),
  };
}

/** Settles the columns of diameters or girths and of heights. Null while there is none for the first. */
export function layOutMeasures(chooser: ColumnChooser): MeasureLayout | null {
  const { t, format } = chooser.locale;
  const words = t.importing;
  const column = chooseSizeColumn(chooser);
  if (!column) return null;
  chooser.visit = seriesOf(column).place.replace(/\D/, '');

  const stemMeasure = chooser.about(column, {
    label: t.terms.stemMeasure,
    options: optionsFrom(t.terms.stemMeasures),
    guess: column.isNamed(girth) && !column.isNamed(diameter) ? 'girth' : 'diameter',
    question: !column.isNamed(SURE_SIZES) && words.questions.stemMeasure(column.name),
  });
  const isGirth = stemMeasure === 'girth';

  const heights = numeric(chooser, [...totalHeight, ...TREE_WORDS.height, ...merchHeight]);
  const looksAmerican = chooser.table.columns.some(
    ({ header }) => header.unit === 'ft' || header.unit === 'ac' || US_HEADERS.test(header.phrase),
  );
  const system = looksAmerican ? 'us' : format.system;
  const guess = guessSizeUnit(column, { isGirth, heights: heights[0], system });
  const size: Measure = {
    ...chooser.measure(column, CONVERSIONS.diameter, guess),
    derive: isGirth ? (girthCm) => girthCm / Math.PI : undefined,
  };

  const further = sequels(column, chooser);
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
    ...layOutHeights(chooser, heights, size),
  };
}
