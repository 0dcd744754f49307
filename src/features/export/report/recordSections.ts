import { plotMap, type MapMarker } from '@/core/charts/plotMap';
import type { Tree } from '@/model/tree';

import { captioned, note, paragraph, present } from '../content/blocks';
import { checkCountTable } from '../content/checks';
import { plotTable } from '../content/placeTables';
import type { Source } from '../content/source';
import { treeTable } from '../content/treeTables';
import { chart, CHART_WIDTH, type ReportBlock } from './report';
import { withheldNote } from './resultSections';

const MAP_SIZE = { width: CHART_WIDTH, height: 600 };

export function mapMarkers({ results: { inventory }, plots, trees }: Source): MapMarker[] {
  const markers = inventory.points.map(({ lat, lon, label }): MapMarker => ({
    lat,
    lon,
    label,
    kind: 'point',
  }));
  for (const {
    plot: { lat, lon, code },
    status,
  } of plots) {
    if (lat !== null && lon !== null) markers.push({ lat, lon, label: code, kind: status });
  }
  for (const index of trees) {
    const { lat, lon, dbhCm } = inventory.trees[index]!;
    if (lat !== null && lon !== null && dbhCm !== null) markers.push({ lat, lon, kind: 'tree' });
  }
  return markers;
}

export function mapSection(source: Source): ReportBlock[] {
  const { t, format, plots } = source;
  const legend = { ...t.report.legend, tree: t.terms.tree, point: t.workbook.point };
  const unmapped = plots.filter(({ plot }) => plot.lat === null).length;
  return present<ReportBlock>(
    chart(t.report.captions.map, plotMap(mapMarkers(source), MAP_SIZE, legend, format)),
    unmapped > 0 && note(t.report.unmapped(unmapped)),
  );
}

export function checkSection(source: Source): ReportBlock[] {
  const table = checkCountTable(source);
  return [table.count > 0 ? captioned(undefined, table) : paragraph(source.t.workbook.noFindings)];
}

export function signatureSection({ t, results }: Source): ReportBlock[] {
  const details = results.inventory.reportDetails;
  const signers = [
    { role: t.report.preparedBy, names: present<string>(details?.author, details?.organisation) },
    { role: t.report.receivedBy, names: present<string>(details?.client) },
  ];
  return [{ kind: 'signatures', dateLabel: t.report.placeAndDate, signers }];
}

export function plotListSection(source: Source): ReportBlock[] {
  const { plots, t } = source;
  const located = plots.some(({ plot }) => plot.lat !== null);
  const table = plotTable(source).only([
    'unit',
    'plot',
    plots.some(({ status }) => status !== 'measured') && 'status',
    'size',
    located && 'lat',
    located && 'lon',
    plots.some(({ plot }) => plot.accuracyM !== null) && 'accuracy',
    ...(['perHa.trees', 'perHa.basalArea', 'perHa.volume'] as const),
  ]);
  return present<ReportBlock>(
    note(located ? `${t.report.captions.map}.` : t.report.unmapped(plots.length)),
    captioned(undefined, table),
    source.results.overall && withheldNote(source),
  );
}

export function treeListSection(source: Source): ReportBlock[] {
  const { inventory, overall } = source.results;
  const any = (test: (tree: Tree) => boolean): boolean =>
    source.trees.some((index) => test(inventory.trees[index]!));
  const table = treeTable(source).only([
    ...(['unit', 'plot', 'tree'] as const),
    any(({ stem }) => stem > 1) && 'stem',
    'species',
    any(({ dead, dbhCm }) => dead || dbhCm === null) && 'status',
    'dbh',
    'measured',
    Boolean(overall?.estimatedHeights) && 'estimated',
    any(({ quality }) => quality !== null) && 'quality',
    'volume',
  ]);
  return [captioned(undefined, table)];
}
