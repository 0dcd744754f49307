import { preSampling } from '@/forestry/preSampling';
import type { Measure } from '@/forestry/summary';

import { captioned, factsOf, heading, note, present, type Block } from './blocks';
import { COEFFICIENT_DIGITS } from './columns';
import { estimateTable, measureRows, type EstimateKey } from './estimateTable';
import type { Source } from './source';
import { figure, tableOf, type Table } from './table';
import { measuredUnitRows } from './unitTables';

/** The statistics of these measures in each measured stratum, and in all together. */
export const statisticsTable = (source: Source, measures: readonly Measure[]): Table<EstimateKey> =>
  estimateTable(
    source,
    measuredUnitRows(source).flatMap(({ name: unit, summary }) =>
      measureRows(summary!, measures, source).map((row) => ({ ...row, unit })),
    ),
  );

/** The survey is sized for the whole project, whichever of its units are exported. */
export function preSamplingBlocks({ t, format, project, results, whole }: Source): Block[] {
  const words = t.preSampling;
  const title = heading(t.projects.tabs.preSampling);
  const { values, plan } = preSampling(whole);
  if (!plan) return [title, note(t.report.noPlan)];

  const facts = factsOf(
    [words.meanOf(values.length), figure('volumePerArea', plan.mean)],
    [words.sd, figure('volumePerArea', plan.sd)],
    [words.cv, figure('percent', plan.cvPct)],
    [t.workbook.pilotError, figure('percent', plan.currentErrorPct)],
    [t.terms.targetError, figure('percent', project.targetErrorPct)],
    [t.workbook.possiblePlots, figure('count', plan.possiblePlots)],
    [t.workbook.studentT, figure('ratio', plan.t, COEFFICIENT_DIGITS)],
    [words.required, figure('count', plan.required)],
  );
  const included = plan.strata.filter((share) =>
    results.units.some(({ unit }) => unit === share.unit),
  );
  const shares = tableOf(included, {
    unit: [t.terms.unit, ({ unit }) => unit.name],
    area: [t.terms.area, ({ areaHa }) => areaHa, 'area'],
    required: [words.required, ({ required }) => required, 'count'],
    measured: [words.measured, ({ measured }) => measured, 'count'],
    toGo: [words.toGo, ({ stillNeeded }) => stillNeeded, 'count'],
  });
  const typed = whole.inventory.pilotValues.map(({ volumeM3Ha }) =>
    format.brief('volumePerArea', volumeM3Ha),
  );
  return present<Block>(
    title,
    { kind: 'facts', facts },
    typed.length > 0 && note(`${words.typedValues}: ${typed.join('; ')}.`),
    captioned(words.byStratum, shares),
    results !== whole && note(t.report.planOfWhole),
  );
}
