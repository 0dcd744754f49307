import type { TableColumn } from '@/components/Table';
import { MEASURE_QUANTITY, digitsFor, NO_FIGURE, type Basis } from '@/core/i18n/figures';
import type { Locale } from '@/core/i18n/locale';
import type { Results } from '@/forestry/results';
import type { Measure } from '@/forestry/summary';
import type { Amounts } from '@/forestry/tally';

export interface TableProps {
  results: Results;
  basis: Basis;
}

/** Volume leads, since a phone shows only the first columns without scrolling. */
export const TABLE_MEASURES = [
  'volume',
  'trees',
  'basalArea',
  'biomass',
  'carbon',
  'co2e',
] as const;

export const measureHeading = (
  measure: Measure,
  basis: Basis,
  { t, format }: Locale,
): { title: string; unit: string } => ({
  title: t.terms.measures[measure],
  unit: format.unit(MEASURE_QUANTITY[measure][basis]).symbol,
});

/** A column for each figure, with the same decimals all the way down. */
export function amountColumns<Row>(
  rows: readonly Row[],
  amountsOf: (row: Row) => Amounts | null,
  basis: Basis,
  locale: Locale,
): TableColumn<Row>[] {
  const { format } = locale;
  return TABLE_MEASURES.map((measure) => {
    const quantity = MEASURE_QUANTITY[measure][basis];
    const valueOf = (row: Row): number | null => amountsOf(row)?.[measure] ?? null;
    const largest = rows.reduce((most, row) => Math.max(most, valueOf(row) ?? 0), 0);
    const digits = digitsFor(quantity, largest, format);
    return {
      ...measureHeading(measure, basis, locale),
      cell(row) {
        const value = valueOf(row);
        return value === null ? NO_FIGURE : format.value(quantity, value, digits);
      },
    };
  });
}
