import { byMeasure, type MainMeasure } from '../content/columns';
import type { EstimateKey } from '../content/estimateTable';
import { CONVERSIONS } from '../content/methods';
import type { PlotKey } from '../content/placeTables';
import type { Source } from '../content/source';
import type { TreeKey } from '../content/treeTables';
import type { UnitKey } from '../content/unitTables';
import type { Formulas, FormulaSheet } from './FormulaSheet';

export type Setting = 'carbonFraction' | 'area' | 'confidence' | 'target' | 'df' | 't' | 'met';

/** Where everything stands in an audit workbook. */
export interface Audit {
  source: Source;
  trees: FormulaSheet<TreeKey>;
  plots: FormulaSheet<PlotKey>;
  units: FormulaSheet<UnitKey>;
  totals: FormulaSheet<EstimateKey>;
  /** The address of a single value at the top of the summary. */
  setting: (key: Setting) => string;
}

/** A figure that does not exist is empty text, never zero, and so is whatever follows from it. */
const given = (cell: string, formula: string): string => `IF(ISNUMBER(${cell}),${formula},"")`;

export function treeFormulas({ source, trees: { cell }, setting }: Audit): Formulas<TreeKey> {
  const { diameter, density } = CONVERSIONS[source.format.system];
  const height = `IF(ISNUMBER(${cell('measured')}),${cell('measured')},${cell('estimated')})`;
  const complete = `AND(ISNUMBER(${cell('basalArea')}),COUNT(${cell('measured')}:${cell('estimated')})>0)`;
  const biomass = `${cell('volume')}*${cell('density')}*${cell('bef')}`;
  return {
    basalArea: `IF(${cell('status')}="${source.t.workbook.live}",PI()/4*(${cell('dbh')}/${diameter})^2,"")`,
    volume: `IF(${complete},${cell('basalArea')}*${height}*${cell('formFactor')},"")`,
    biomass: given(cell('volume'), density === 1 ? biomass : `${biomass}/${density}`),
    carbon: given(cell('biomass'), `${cell('biomass')}*${setting('carbonFraction')}`),
    co2e: given(cell('carbon'), `${cell('carbon')}*44/12`),
  };
}

/** Counts and sums over the trees of the plot or cutting unit whose key is in the cell `key`. */
function overTrees(
  { source, trees }: Audit,
  key: string,
  cell: (key: 'live' | 'missing') => string,
) {
  const here = `${trees.column('placeKey')},${key}`;
  return {
    counts: {
      live: `COUNTIFS(${here},${trees.column('status')},"${source.t.workbook.live}")`,
      missing: `${cell('live')}-COUNTIFS(${here},${trees.column('volume')},">=0")`,
    },
    sum: (measure: MainMeasure, times = ''): string => {
      if (measure === 'trees') return cell('live') + times;
      const sum = `SUMIF(${here},${trees.column(measure)})${times}`;
      return measure === 'basalArea' ? sum : `IF(${cell('missing')}>0,"",${sum})`;
    },
  };
}

export function plotFormulas(audit: Audit): Formulas<PlotKey> {
  const { cell } = audit.plots;
  const { counts, sum } = overTrees(audit, cell('placeKey'), cell);
  return {
    expansion: `${CONVERSIONS[audit.source.format.system].plotArea}/${cell('size')}`,
    ...counts,
    ...byMeasure('perHa', (measure) => sum(measure, `*${cell('expansion')}`)),
  };
}

export function cuttingUnitFormulas(audit: Audit): Formulas<UnitKey> {
  const { cell } = audit.units;
  const { counts, sum } = overTrees(audit, cell('unitKey'), cell);
  return {
    ...counts,
    ...byMeasure('total', (measure) => sum(measure)),
    ...byMeasure('perHa', (one) =>
      given(cell(`total.${one}`), `${cell(`total.${one}`)}/${cell('area')}`),
    ),
  };
}

export function stratumFormulas({
  source,
  plots,
  units: { cell },
  setting,
}: Audit): Formulas<UnitKey> {
  const here = `${plots.column('unitKey')},${cell('unitKey')}`;
  const n = cell('plots');
  // Plots that cover their whole unit leave a remainder of rounding, which may be below zero.
  const unsampled = `MAX(0,ROUND(1-${cell('sampledArea')}/${cell('area')},12))`;
  const times = (key: UnitKey, factor: string): string =>
    given(cell(key), `${cell(key)}*${factor}`);
  return {
    plots: `COUNTIF(${here})`,
    sampledArea: `SUMIF(${here},${plots.column('size')})/${CONVERSIONS[source.format.system].plotArea}`,
    live: `SUMIF(${here},${plots.column('live')})`,
    missing: `SUMIF(${here},${plots.column('missing')})`,
    t: `IF(${n}>1,TINV(1-${setting('confidence')}/100,${n}-1),"")`,
    ...byMeasure('perHa', (one) => {
      const mean = `SUMIF(${here},${plots.column(`perHa.${one}`)})/${n}`;
      return one === 'trees' || one === 'basalArea' ? mean : `IF(${cell('missing')}>0,"",${mean})`;
    }),
    ...byMeasure('sd', (one) => {
      const values = `IF(${plots.column('unitKey')}=${cell('unitKey')},${plots.column(`perHa.${one}`)})`;
      return `{IF(AND(${n}>1,ISNUMBER(${cell(`perHa.${one}`)})),STDEV(${values}),"")}`;
    }),
    ...byMeasure('se', (one) => times(`sd.${one}`, `SQRT(${unsampled}/${n})`)),
    ...byMeasure('error', (one) => times(`se.${one}`, cell('t'))),
    ...byMeasure('total', (one) => times(`perHa.${one}`, cell('area'))),
    ...byMeasure('totalError', (one) => times(`error.${one}`, cell('area'))),
  };
}

/** Every measured unit has a count of trees, and no other has. */
const measuredUnits = ({ units }: Audit): string => `COUNT(${units.column('total.trees')})`;

export function totalFormulas(audit: Audit, measure: MainMeasure): Formulas<EstimateKey> {
  const { source, units, setting } = audit;
  const { cell } = audit.totals;
  const ofEveryUnit = (key: UnitKey, formula: (column: string) => string): string =>
    `IF(COUNT(${units.column(key)})<${measuredUnits(audit)},"",${formula(units.column(key))})`;
  const levels = {
    total: ofEveryUnit(`total.${measure}`, (totals) => `SUM(${totals})`),
    perHa: given(cell('total'), `${cell('total')}/${setting('area')}`),
  };
  if (!source.sampled) return levels;
  const areas = units.column('area');
  return {
    ...levels,
    se: ofEveryUnit(
      `se.${measure}`,
      (se) => `SQRT(SUMPRODUCT(${areas},${areas},${se},${se}))/${setting('area')}`,
    ),
    error: given(cell('se'), `${cell('se')}*${setting('t')}`),
    totalError: given(cell('error'), `${cell('error')}*${setting('area')}`),
    errorPct: given(
      cell('error'),
      `IF(${cell('error')}=0,0,100*${cell('error')}/${cell('perHa')})`,
    ),
  };
}

/** `volumeRow` is the index of volume among the totals. */
export function settingFormulas(audit: Audit, volumeRow: number): Formulas<Setting> {
  const { source, units, totals, setting } = audit;
  const area = `SUMIF(${units.column('total.trees')},">=0",${units.column('area')})`;
  if (!source.sampled) return { area };
  const error = totals.cell('errorPct', volumeRow);
  const count = measuredUnits(audit);
  return {
    area,
    df: `IF(COUNT(${units.column('t')})<${count},"",SUM(${units.column('plots')})-${count})`,
    t: given(setting('df'), `TINV(1-${setting('confidence')}/100,${setting('df')})`),
    met: `IF(AND(ISNUMBER(${error}),SUM(${units.column('live')})>0),${error}<=${setting('target')},"")`,
  };
}
