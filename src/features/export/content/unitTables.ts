import { MEASURE_QUANTITY, type Basis } from '@/core/i18n/figures';
import type { Estimate } from '@/forestry/estimates';
import { MEASURES, type Summary } from '@/forestry/summary';

import { byMeasure, COEFFICIENT_DIGITS, keysOf, type MainMeasure } from './columns';
import type { Source } from './source';
import { tableOf, type Column, type Table } from './table';

/** A unit, or all the included ones together. */
export interface UnitRow {
  name: string;
  areaHa: number;
  summary: Summary | null;
  id?: string;
  plannedPlots?: number;
}

export const unitRows = ({ results }: Source): UnitRow[] =>
  results.units.map(({ unit, ...figures }) => ({ ...figures, id: unit.id, name: unit.name }));

/** The measured units, and where there are several a last row for their total. */
export function measuredUnitRows(source: Source): UnitRow[] {
  const summary = source.results.overall;
  const rows = unitRows(source).filter((row) => row.summary);
  if (!summary || rows.length === 1) return rows;
  return [...rows, { name: source.t.terms.total, areaHa: summary.areaHa, summary }];
}

type Part = 'perHa' | 'sd' | 'se' | 'error' | 'total' | 'totalError';
export type UnitKey =
  | ('unit' | 'area' | 'plots' | 'planned' | 'sampledArea' | 't' | 'errorPct' | 'unitKey')
  | ('live' | 'dead' | 'estimated' | 'missing' | 'deadPerHa' | 'meanDbh' | 'meanHeight')
  | `${Part}.${MainMeasure}`;

/** The keys of these parts of each measure's estimate, measure by measure. */
export const partsOf = (
  parts: readonly Part[],
  measures: readonly MainMeasure[] = MEASURES,
): UnitKey[] => measures.flatMap((measure) => parts.map((part) => `${part}.${measure}` as const));

export function unitTable(source: Source, rows: readonly UnitRow[]): Table<UnitKey> {
  const { t, sampled, project, results } = source;
  const { terms, workbook } = t;
  const unitKeys = keysOf(results.inventory.units);
  const part = <Name extends Part>(
    name: Name,
    basis: Basis,
    valueOf: (estimate: Estimate) => number | null | undefined,
    sign = '',
  ) =>
    byMeasure(
      name,
      (measure): Column<UnitRow> | false =>
        (sampled || sign === '') && [
          `${sign} ${terms.measures[measure]}`.trim(),
          ({ summary }) => summary?.[measure] && valueOf(summary[measure]),
          MEASURE_QUANTITY[measure][basis],
        ],
    );

  return tableOf(rows, {
    unit: [terms.unit, ({ name }) => name],
    area: [terms.area, ({ areaHa }) => areaHa, 'area'],
    plots: sampled && [workbook.sheets.plots, ({ summary }) => summary?.plotCount ?? 0, 'count'],
    planned: sampled && [workbook.plannedPlots, ({ plannedPlots }) => plannedPlots, 'count'],
    sampledArea: sampled && [workbook.sampledArea, ({ summary }) => summary?.sampledHa, 'area', 4],
    t: sampled && [
      workbook.studentT,
      ({ summary }) => summary?.trees.error?.t,
      'ratio',
      COEFFICIENT_DIGITS,
    ],
    live: [workbook.liveStems, ({ summary }) => summary?.liveStems, 'count'],
    dead: [workbook.deadStems, ({ summary }) => summary?.deadStems, 'count'],
    estimated: [workbook.estimatedHeights, ({ summary }) => summary?.estimatedHeights, 'count'],
    missing: [workbook.missingHeights, ({ summary }) => summary?.missingHeights, 'count'],
    deadPerHa: [
      terms.measures.deadTrees,
      ({ summary }) => summary?.deadTrees.perHa,
      'countPerArea',
    ],
    meanDbh: [t.results.quadraticMeanDbh, ({ summary }) => summary?.quadraticMeanDbhCm, 'diameter'],
    meanHeight: [
      t.results.meanHeight[project.heightKind],
      ({ summary }) => summary?.meanHeightM,
      'height',
    ],
    ...part('perHa', 'perHa', ({ perHa }) => perHa),
    ...part('sd', 'perHa', ({ sd }) => sd, workbook.sd),
    ...part('se', 'perHa', ({ error }) => error?.se, workbook.se),
    ...part('error', 'perHa', ({ error }) => error?.perHa, '±'),
    ...part('total', 'total', ({ total }) => total),
    ...part('totalError', 'total', ({ error }) => error?.total, '±'),
    errorPct: sampled && [
      `± ${terms.measures.volume}`,
      ({ summary }) => summary?.volume?.error?.pct,
      'percent',
    ],
    unitKey: [workbook.unitKey, ({ id = '' }) => unitKeys.get(id)],
  });
}
