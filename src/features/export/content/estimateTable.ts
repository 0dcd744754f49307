import { max, rollup } from 'd3-array';

import { digitsFor, MEASURE_QUANTITY, withUnit, type Basis } from '@/core/i18n/figures';
import type { Estimate } from '@/forestry/estimates';
import type { Measure, Summary } from '@/forestry/summary';

import { COEFFICIENT_DIGITS } from './columns';
import type { Source } from './source';
import { figure, tableOf, type Column, type Table } from './table';

export interface EstimateRow {
  name: string;
  measure: Measure;
  estimate: Estimate | null;
  /** Where the table has the estimates of several units. */
  unit?: string;
  plots?: number;
}

export type EstimateKey =
  | ('unit' | 'name' | 'plots' | 'perHa' | 'mean' | 'sd' | 'cv' | 'se' | 'df' | 't' | 'error')
  | ('errorPct' | 'lower' | 'upper' | 'total' | 'totalError' | 'lowerTotal' | 'upperTotal');

export const RESULT_KEYS: EstimateKey[] = [
  'name',
  'perHa',
  'error',
  'total',
  'totalError',
  'errorPct',
];

/** One row for each measure, named with its unit: "Volume (m³)". */
export const measureRows = (
  summary: Summary,
  measures: readonly Measure[],
  { t, format }: Source,
): EstimateRow[] =>
  measures.map((measure) => ({
    name: withUnit(t.terms.measures[measure], MEASURE_QUANTITY[measure].total, format),
    measure,
    estimate: summary[measure],
    plots: summary.plotCount,
  }));

/** Estimates with their statistics. Those of one measure share the decimals that suit the largest. */
export function estimateTable(
  { t, format, sampled }: Source,
  rows: readonly EstimateRow[],
  nameTitle = t.results.figure,
): Table<EstimateKey> {
  const { terms, workbook } = t;
  const largest = rollup(
    rows,
    (some) => ({
      perHa: max(some, ({ estimate }) => estimate?.perHa),
      total: max(some, ({ estimate }) => estimate?.total),
    }),
    ({ measure }) => measure,
  );
  const amount = (
    title: string,
    basis: Basis,
    valueOf: (estimate: Estimate) => number | null | undefined,
  ): Column<EstimateRow> => [
    title,
    ({ measure, estimate }) => {
      const quantity = MEASURE_QUANTITY[measure][basis];
      const digits = digitsFor(quantity, largest.get(measure)?.[basis] ?? 0, format);
      return estimate && figure(quantity, valueOf(estimate), digits);
    },
  ];
  const limit = (title: string, basis: Basis, side: -1 | 1): Column<EstimateRow> =>
    amount(title, basis, (one) => one.error && one[basis] + side * one.error[basis]);
  const variation = ({ estimate }: EstimateRow): number | null =>
    estimate?.perHa && estimate.sd !== null ? (100 * estimate.sd) / estimate.perHa : null;

  return tableOf(rows, {
    unit: [terms.unit, ({ unit }) => unit],
    name: [nameTitle, ({ name }) => name],
    plots: [workbook.sheets.plots, ({ plots }) => plots, 'count'],
    perHa: amount(terms.perArea[format.system], 'perHa', ({ perHa }) => perHa),
    mean: amount(workbook.mean, 'perHa', ({ perHa }) => perHa),
    sd: amount(workbook.sd, 'perHa', ({ sd }) => sd),
    cv: [t.preSampling.cv, variation, 'percent'],
    se: sampled && amount(workbook.se, 'perHa', ({ error }) => error?.se),
    df: [workbook.df, ({ estimate }) => estimate?.error?.df, 'count'],
    t: ['t', ({ estimate }) => estimate?.error?.t, 'ratio', COEFFICIENT_DIGITS],
    error: sampled && amount('±', 'perHa', ({ error }) => error?.perHa),
    errorPct: sampled && [workbook.error, ({ estimate }) => estimate?.error?.pct, 'percent'],
    lower: limit(workbook.lower, 'perHa', -1),
    upper: limit(workbook.upper, 'perHa', 1),
    total: amount(terms.total, 'total', ({ total }) => total),
    totalError: sampled && amount(`± ${terms.total}`, 'total', ({ error }) => error?.total),
    lowerTotal: limit(workbook.lowerTotal, 'total', -1),
    upperTotal: limit(workbook.upperTotal, 'total', 1),
  });
}
