import { MEASURE_QUANTITY, type Basis } from '@/core/i18n/figures';
import type { Locale } from '@/core/i18n/locale';
import { isLatinName, speciesName } from '@/core/i18n/names';
import { MEASURES } from '@/forestry/summary';
import type { Amounts } from '@/forestry/tally';
import type { Position } from '@/model/fields';
import type { Species } from '@/model/species';

import type { Column, Columns, Value } from './table';

export type MainMeasure = (typeof MEASURES)[number];

const DEGREE_DIGITS = 6;
export const COEFFICIENT_DIGITS = 3;

/** One item for each measure, under keys such as `perHa.volume`. */
export const byMeasure = <Prefix extends string, Item>(
  prefix: Prefix,
  make: (measure: MainMeasure) => Item,
): Record<`${Prefix}.${MainMeasure}`, Item> =>
  Object.fromEntries(MEASURES.map((measure) => [`${prefix}.${measure}`, make(measure)])) as never;

export const amountColumns = <Of extends Basis>(
  basis: Of,
  { t }: Locale,
): Columns<Record<Of, Amounts | null>, `${Of}.${MainMeasure}`> =>
  byMeasure(basis, (measure): Column<Record<Of, Amounts | null>> => [
    t.terms.measures[measure],
    (row) => row[basis]?.[measure],
    MEASURE_QUANTITY[measure][basis],
  ]);

export const positionColumns = <Row>(
  { t }: Locale,
  recordOf: (row: Row) => Record<keyof Position, number | null>,
): Columns<Row, 'lat' | 'lon' | 'accuracy'> => ({
  lat: [t.location.axes.lat, (row) => recordOf(row).lat, 'ratio', DEGREE_DIGITS],
  lon: [t.location.axes.lon, (row) => recordOf(row).lon, 'ratio', DEGREE_DIGITS],
  accuracy: [t.workbook.accuracy, (row) => recordOf(row).accuracyM, 'length', 1],
});

export const nameOf = (species: Species, { t }: Locale): Value =>
  isLatinName(species) ? { latin: species.scientific } : speciesName(species, t);

/** The numbers, from 1, by which the audit workbook's formulas find a plot's or unit's rows. */
export const keysOf = (records: readonly { id: string }[]): Map<string, number> =>
  new Map(records.map(({ id }, index) => [id, index + 1]));
