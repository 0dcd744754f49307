import { extent } from 'd3-array';

import { coverageCaveats } from '@/core/i18n/caveats';
import type { UnitResult } from '@/forestry/results';
import { MEASURES, type Measure } from '@/forestry/summary';

import {
  captioned,
  factsOf,
  heading,
  note,
  paragraph,
  present,
  type Block,
  type Fact,
} from './blocks';
import { estimateTable, measureRows, RESULT_KEYS } from './estimateTable';
import type { Source } from './source';
import { figure } from './table';

export const confidenceOf = ({ project, format }: Source): string =>
  format.brief('percent', 100 * project.confidence);

/** Who the document is for and from. */
export function detailFacts({ t, results }: Source): Fact[] {
  const details = results.inventory.reportDetails;
  const keys = ['client', 'location', 'author', 'organisation'] as const;
  return factsOf(...keys.map((key) => [t.report.details[key], details?.[key]] as const));
}

/** Enough decimals to show two digits of a small share. */
const digitsToShow = (value: number): number => Math.max(2, 1 - Math.floor(Math.log10(value)));

export function surveyBlocks({ t, project, results, sampled, plots, species }: Source): Block[] {
  const { overall } = results;
  const [first, last] = extent(plots, ({ plot, perHa }) =>
    perHa && plot.measuredAt ? new Date(plot.measuredAt) : null,
  );
  const named = species.filter((row) => row.species.kind !== 'unidentified');
  const intensity = overall && (100 * overall.sampledHa) / overall.areaHa;
  const facts = factsOf(
    [t.terms.method, t.terms.methods[project.method]],
    [t.report.projectArea, figure('area', project.areaHa)],
    [t.report.coveredArea, figure('area', overall?.areaHa)],
    [t.results.plotsMeasured, sampled && figure('count', overall?.plotCount)],
    [
      t.report.intensity,
      sampled && intensity !== null && figure('percent', intensity, digitsToShow(intensity)),
    ],
    [t.report.firstPlot, first],
    [t.report.lastPlot, last],
    [t.workbook.liveStems, figure('count', overall?.liveStems)],
    [t.workbook.deadStems, figure('count', overall?.deadStems)],
    [t.workbook.sheets.species, named.length > 0 && figure('count', named.length)],
    [t.results.quadraticMeanDbh, figure('diameter', overall?.quadraticMeanDbhCm)],
    [t.results.meanHeight[project.heightKind], figure('height', overall?.meanHeightM)],
  );
  return [heading(t.report.survey), { kind: 'facts', facts }];
}

/** Whether the error of volume is within the target, in words. Null where there is none to judge. */
export function verdictOf({ t, format, project, results: { overall } }: Source): string | null {
  if (!overall?.volume?.error || overall.targetMet === null) return null;
  const say = overall.targetMet ? t.results.targetMet : t.results.targetMissed;
  return say(
    format.measure('percent', overall.volume.error.pct),
    format.brief('percent', project.targetErrorPct),
  );
}

export function resultBlocks(source: Source): Block[] {
  const { t, format, project, results, sampled } = source;
  const { overall } = results;
  if (!overall) return [];
  const measures = present<Measure>(...MEASURES, overall.deadStems > 0 && 'deadTrees');
  const table = estimateTable(source, measureRows(overall, measures, source)).only(RESULT_KEYS);
  const notes = present<string>(
    sampled ? t.results.errorNote(confidenceOf(source)) : t.results.censusNote,
    t.results.biomassNote,
    project.heightKind === 'merchantable' && t.results.fromBole,
    format.system === 'us' && t.report.shortTons,
  );
  return [
    captioned(t.results.figuresFor(format.brief('area', overall.areaHa)), table),
    note(notes.join(' ')),
  ];
}

const namesOf = (units: readonly UnitResult[]): string =>
  units.map(({ unit }) => unit.name).join(', ');

/** Says which units a document covers, where it leaves some out. */
export const selectionOf = ({ t, results, whole }: Source): string | null =>
  results === whole
    ? null
    : t.report.onlyUnits(results.units.length, whole.units.length, namesOf(results.units));

/** What the figures leave out, withhold or rest on. */
export function caveatBlocks(source: Source): Block[] {
  const { t, format, results } = source;
  const { overall } = results;
  const { attention, remedy } = t.results;
  const { needsHeight, draft, halfTyped } = source.unfinished;
  const withheld = results.units.filter(({ summary }) => summary?.missingHeights);
  const items = present<string>(
    selectionOf(source),
    !overall && t.report.nothingMeasured,
    overall?.liveStems === 0 && t.report.noLiveTrees,
    needsHeight.length > 0 &&
      `${attention.needsHeight(needsHeight.length)} ${t.report.withheldIn(namesOf(withheld))}`,
    ...(overall ? coverageCaveats(results, source) : []),
    draft.length > 0 && `${attention.draft(draft.length)} ${t.report.draftsLeftOut}`,
    halfTyped.length > 0 && `${attention.halfTyped(halfTyped.length)} ${remedy.halfTyped}`,
    overall &&
      overall.estimatedHeights > 0 &&
      t.report.estimatedShare(
        format.number(overall.estimatedHeights),
        format.number(overall.liveStems),
      ),
  );
  return items.length > 0 ? [heading(t.report.caveats), { kind: 'list', items }] : [];
}

export function remarkBlocks({ t, results }: Source): Block[] {
  const remarks = results.inventory.reportDetails?.remarks;
  return remarks ? [heading(t.report.details.remarks), paragraph(remarks)] : [];
}
