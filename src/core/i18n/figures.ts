import type { Estimate } from '@/forestry/estimates';
import type { DiameterClass } from '@/forestry/standTables';
import type { Measure } from '@/forestry/summary';

import type { Format } from '../numbers/format';
import type { Quantity } from '../numbers/units';
import type { Locale } from './locale';

export type Basis = 'perHa' | 'total';

/** Stands where a figure is withheld or does not exist. */
export const NO_FIGURE = '—';

const COUNT = { perHa: 'countPerArea', total: 'count' } as const;
const MASS = { perHa: 'massPerArea', total: 'mass' } as const;

export const MEASURE_QUANTITY: Record<Measure, Record<Basis, Quantity>> = {
  trees: COUNT,
  deadTrees: COUNT,
  basalArea: { perHa: 'basalAreaPerArea', total: 'basalArea' },
  volume: { perHa: 'volumePerArea', total: 'volume' },
  biomass: MASS,
  carbon: MASS,
  co2e: MASS,
};

/** "Volume (m³/ha)". */
export function withUnit(label: string, quantity: Quantity, format: Format): string {
  const { symbol } = format.unit(quantity);
  if (symbol === '' || symbol.startsWith('/')) return label + symbol;
  return `${label} (${symbol})`;
}

/** The decimals worth showing: the unit's own, fewer as a figure passes five digits. */
export function digitsFor(quantity: Quantity, stored: number, format: Format): number {
  const wholeDigits = Math.floor(Math.log10(Math.abs(format.toDisplay(quantity, stored)))) + 1;
  return Math.max(0, Math.min(format.unit(quantity).digits, 5 - wholeDigits));
}

export interface WrittenEstimate {
  value: string;
  /** With its unit. */
  measure: string;
  /** "± 21.82", or undefined where there is no error. */
  error: string | undefined;
  /** "± 21.82 (12.2 %)", "± 0, full count", or why there is no error. */
  errorInFull: string | undefined;
}

export function writeEstimate(
  estimate: Estimate | null,
  measure: Measure,
  basis: Basis,
  { t, format }: Locale,
): WrittenEstimate {
  if (!estimate) {
    return { value: NO_FIGURE, measure: NO_FIGURE, error: undefined, errorInFull: undefined };
  }
  const quantity = MEASURE_QUANTITY[measure][basis];
  const digits = digitsFor(quantity, estimate[basis], format);
  const written = {
    value: format.value(quantity, estimate[basis], digits),
    measure: format.measure(quantity, estimate[basis], digits),
  };
  if (!estimate.error) return { ...written, error: undefined, errorInFull: t.results.noErrorYet };
  if (estimate.error.df === 0)
    return { ...written, error: '± 0', errorInFull: t.results.fullCount };
  const error = `±\u00a0${format.value(quantity, estimate.error[basis], digits)}`;
  const errorInFull = `${error} (${format.measure('percent', estimate.error.pct)})`;
  return { ...written, error, errorInFull };
}

/** "10–15", in the user's unit of diameter. */
export const writeClass = ({ fromCm, toCm }: DiameterClass, format: Format): string =>
  `${format.editable('diameter', fromCm)}–${format.editable('diameter', toCm)}`;
