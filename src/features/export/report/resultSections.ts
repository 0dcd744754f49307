import { rankChart } from '@/core/charts/rankChart';
import { withUnit, writeEstimate } from '@/core/i18n/figures';
import { MEASURES } from '@/forestry/summary';

import { captioned, note, present, type Block } from '../content/blocks';
import { estimateTable, measureRows, RESULT_KEYS } from '../content/estimateTable';
import {
  caveatBlocks,
  confidenceOf,
  remarkBlocks,
  resultBlocks,
  surveyBlocks,
  verdictOf,
} from '../content/overview';
import { productTotals, unitProductTable } from '../content/products';
import { preSamplingBlocks, statisticsTable } from '../content/sampling';
import type { Source } from '../content/source';
import { measuredUnitRows, partsOf, unitTable, type UnitKey } from '../content/unitTables';
import { chart, CHART_WIDTH, type ReportBlock } from './report';

const CARBON_MEASURES = ['biomass', 'carbon', 'co2e'] as const;

const hasSeveralUnits = (source: Source): boolean => measuredUnitRows(source).length > 1;

const byUnit = (source: Source, caption: string, keys: readonly UnitKey[]): Block =>
  captioned(
    caption,
    unitTable(source, measuredUnitRows(source)).only(['unit', ...keys]),
    hasSeveralUnits(source),
  );

/** Explains the dashes in a section's tables. */
export const withheldNote = ({ t, results }: Source): Block | false =>
  !results.overall?.volume && note(t.report.withheld);

const noErrorNote = ({ t, results }: Source): Block | false =>
  !results.overall?.trees.error && note(`${t.results.noErrorYet}.`);

export function summarySection(source: Source): ReportBlock[] {
  const { t, project } = source;
  const { overall } = source.results;
  const headline = (label: string, measure: 'volume' | 'co2e') => {
    const estimate = overall?.[measure] ?? null;
    const total = writeEstimate(estimate, measure, 'total', source);
    const perArea = estimate && writeEstimate(estimate, measure, 'perHa', source).measure;
    return {
      label,
      value: total.measure,
      notes: present<string>(total.errorInFull ?? t.results.withheld, perArea),
    };
  };
  const verdict = verdictOf(source);
  return present<ReportBlock>(
    overall && {
      kind: 'headlines',
      figures: [
        headline(t.results.totalVolume[project.heightKind], 'volume'),
        headline(t.results.totalCo2e, 'co2e'),
      ],
    },
    verdict && { kind: 'verdict', text: verdict, met: overall?.targetMet === true },
    ...resultBlocks(source),
    ...caveatBlocks(source),
    ...surveyBlocks(source),
    ...remarkBlocks(source),
  );
}

function unitMeansChart(source: Source): ReportBlock | false {
  const { t, format, results, sampled } = source;
  const { captions } = t.report;
  const shown = (stored = 0): number => format.toDisplay('volumePerArea', stored);
  const means = results.units.flatMap(({ unit: { name }, summary }) =>
    summary?.volume
      ? [{ name, value: shown(summary.volume.perHa), error: shown(summary.volume.error?.perHa) }]
      : [],
  );
  const title = withUnit(t.terms.measures.volume, 'volumePerArea', format);
  const caption = means.some(({ error }) => error)
    ? captions.unitChartLimits(confidenceOf(source))
    : captions.unitChart;
  const drawing = rankChart(
    means,
    { width: CHART_WIDTH, title, as: sampled ? 'points' : 'bars' },
    format,
  );
  // With more units than fit on a page, the table says it better.
  return means.length > 0 && drawing.height < 1.2 * CHART_WIDTH && chart(caption, drawing);
}

export function unitSection(source: Source): ReportBlock[] {
  const { captions } = source.t.report;
  const counts = ['trees', 'basalArea'] as const;
  return present<ReportBlock>(
    byUnit(source, captions.unitMeans, [
      'plots',
      'meanDbh',
      'meanHeight',
      ...partsOf(['perHa', 'error'], [...counts, 'volume']),
    ]),
    unitMeansChart(source),
    byUnit(source, captions.unitTotals, [
      'area',
      ...partsOf(['total', 'totalError'], [...counts, 'volume']),
      'errorPct',
    ]),
    withheldNote(source),
    noErrorNote(source),
  );
}

export function samplingSection(source: Source): ReportBlock[] {
  const { t, format, results } = source;
  const { captions } = t.report;
  if (!results.overall) return preSamplingBlocks(source);
  const statistics = statisticsTable(source, ['volume']).only([
    ...(['unit', 'plots', 'mean', 'sd', 'cv', 'se', 'df', 't'] as const),
    ...(['error', 'errorPct', 'lower', 'upper'] as const),
  ]);
  const limits = estimateTable(source, measureRows(results.overall, MEASURES, source));
  return present<ReportBlock>(
    captioned(
      captions.statistics(format.unit('volumePerArea').symbol),
      statistics,
      hasSeveralUnits(source),
    ),
    note(`${t.report.abbreviations} ${t.results.errorNote(confidenceOf(source))}`),
    noErrorNote(source),
    captioned(
      captions.limits(confidenceOf(source)),
      limits.only(['name', 'total', 'lowerTotal', 'upperTotal', 'errorPct']),
    ),
    ...preSamplingBlocks(source),
  );
}

export const productSection = (source: Source): ReportBlock[] =>
  present<ReportBlock>(
    ...productTotals(source),
    hasSeveralUnits(source) &&
      captioned(source.t.report.captions.unitProducts, unitProductTable(source)),
  );

export function carbonSection(source: Source): ReportBlock[] {
  const { t, format, project, results } = source;
  const stock = estimateTable(source, measureRows(results.overall!, CARBON_MEASURES, source));
  const notes = present<string>(
    t.results.biomassNote,
    project.heightKind === 'merchantable' && t.results.fromBole,
    `${t.terms.carbonFraction}: ${format.editable('ratio', project.carbonFraction)}.`,
  );
  return present<ReportBlock>(
    captioned(t.report.captions.carbon, stock.only(RESULT_KEYS)),
    note(notes.join(' ')),
    hasSeveralUnits(source) &&
      byUnit(source, t.report.captions.carbonUnits, [
        ...partsOf(['perHa'], CARBON_MEASURES),
        ...partsOf(['total'], CARBON_MEASURES),
        'totalError.co2e',
      ]),
    withheldNote(source),
  );
}
