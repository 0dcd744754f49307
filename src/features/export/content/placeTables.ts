import { dotted, treeName } from '@/core/i18n/names';
import type { PlotResult } from '@/forestry/plotResults';
import { expansionFactor } from '@/forestry/tree';
import type { FieldPoint, Photo } from '@/model/place';
import type { Plot, Unit } from '@/model/project';
import type { Tree } from '@/model/tree';
import { treeResultAt } from '@/forestry/treeResults';

import { amountColumns, keysOf, positionColumns, type MainMeasure } from './columns';
import type { Source } from './source';
import { tableOf, type Table } from './table';

export type PlotKey =
  | ('unit' | 'plot' | 'status' | 'pilot' | 'shape' | 'size' | 'expansion' | 'slope' | 'date')
  | (
      | 'lat'
      | 'lon'
      | 'accuracy'
      | 'live'
      | 'dead'
      | 'estimated'
      | 'missing'
      | 'unitKey'
      | 'placeKey'
    )
  | `perHa.${MainMeasure}`;

export function plotTable(source: Source, plots = source.plots): Table<PlotKey> {
  const { terms, workbook } = source.t;
  const unitKeys = keysOf(source.results.inventory.units);
  const plotKeys = keysOf(source.results.inventory.plots);
  return tableOf(plots, {
    unit: [terms.unit, ({ unit }) => unit.name],
    plot: [terms.plot, ({ plot }) => plot.code],
    status: [workbook.status, ({ status }) => terms.plotStatuses[status]],
    pilot: [terms.pilot, ({ plot }) => (plot.isPilot ? workbook.yes : workbook.no)],
    shape: [terms.plotShape, ({ plot }) => terms.shapes[plot.shape]],
    size: [terms.plotSize, ({ plot }) => plot.sizeM2, 'plotArea'],
    expansion: [workbook.expansion, ({ plot }) => expansionFactor(plot.sizeM2), 'countPerArea', 2],
    slope: [terms.slope, ({ plot }) => plot.slopeDeg, 'angle'],
    ...positionColumns(source, ({ plot }: PlotResult) => plot),
    date: [workbook.date, ({ plot }) => plot.measuredAt && new Date(plot.measuredAt)],
    live: [workbook.liveStems, ({ perHa, tally }) => perHa && tally.live, 'count'],
    dead: [workbook.deadStems, ({ perHa, tally }) => perHa && tally.dead, 'count'],
    estimated: [
      workbook.estimatedHeights,
      ({ perHa, tally }) => perHa && tally.estimatedHeights,
      'count',
    ],
    missing: [
      workbook.missingHeights,
      ({ perHa, tally }) => perHa && tally.missingHeights,
      'count',
    ],
    ...amountColumns('perHa', source),
    unitKey: [workbook.unitKey, ({ unit }) => unitKeys.get(unit.id)],
    placeKey: [workbook.plotKey, ({ plot }) => plotKeys.get(plot.id)],
  });
}

export const pointTable = (source: Source): Table =>
  tableOf(source.results.inventory.points, {
    point: [source.t.workbook.point, ({ label }) => label],
    ...positionColumns(source, (point: FieldPoint) => point),
    date: [source.t.workbook.date, ({ createdAt }) => new Date(createdAt)],
  });

interface Subject {
  unit?: Unit;
  plot?: Plot | null;
  tree?: Tree;
  point?: FieldPoint;
}
export type PhotoRow = Subject & { photo: Photo };

/** The photos with what each shows. Those of plots and trees in other units are left out. */
export function photoRows({ results, project, plots, trees }: Source): PhotoRow[] {
  const { inventory } = results;
  const subjects = new Map<string, Subject>([[project.id, {}]]);
  for (const row of plots) subjects.set(row.plot.id, row);
  for (const point of inventory.points) subjects.set(point.id, { point });
  const ofTrees = inventory.photos.filter(({ ownerType }) => ownerType === 'tree');
  const pictured = new Set(ofTrees.map(({ ownerId }) => ownerId));
  for (const index of pictured.size > 0 ? trees : []) {
    const { id } = inventory.trees[index]!;
    if (pictured.has(id)) subjects.set(id, treeResultAt(results, index));
  }
  return inventory.photos.flatMap((photo) => {
    const subject = subjects.get(photo.ownerId);
    return subject ? [{ ...subject, photo }] : [];
  });
}

/** "North · Plot 7 · Tree 12". */
export const subjectOf = ({ unit, plot, tree, point }: Subject, { t, project }: Source): string =>
  dotted(
    unit?.name,
    plot && t.terms.plotNamed(plot.code),
    tree && treeName(tree, t),
    point?.label,
  ) || project.name;

export function photoTable(source: Source): Table {
  const { terms, workbook } = source.t;
  const kinds = {
    project: terms.project,
    plot: terms.plot,
    tree: terms.tree,
    point: workbook.point,
    gps: 'GPS',
  };
  return tableOf(photoRows(source), {
    subject: [workbook.subject, ({ photo }) => kinds[photo.ownerType]],
    unit: [terms.unit, ({ unit }) => unit?.name],
    plot: source.sampled && [terms.plot, ({ plot }) => plot?.code],
    tree: [terms.tree, ({ tree }) => tree?.number],
    stem: [terms.stem, ({ tree }) => tree?.stem],
    point: [workbook.point, ({ point }) => point?.label],
    date: [workbook.date, ({ photo }) => new Date(photo.takenAt)],
    ...positionColumns(source, ({ photo }: PhotoRow) => photo),
    from: [workbook.positionFrom, ({ photo }) => photo.positionFrom && kinds[photo.positionFrom]],
    id: [workbook.photoId, ({ photo }) => photo.id],
  });
}
