import { group } from 'd3-array';

import { treeBucker } from '@/forestry/taper/productResults';
import { expansionFactor } from '@/forestry/tree';
import { treeResultAt, type TreeResult } from '@/forestry/treeResults';

import { COEFFICIENT_DIGITS, keysOf, nameOf, positionColumns } from './columns';
import type { Source } from './source';
import { tableOf, without, type Columns, type Table } from './table';

type NamingKey = 'unit' | 'plot' | 'plotSize' | 'tree' | 'stem' | 'species';
export type TreeKey =
  | NamingKey
  | ('status' | 'dbh' | 'girth' | 'measured' | 'estimated' | 'merchHeight' | 'quality')
  | ('formFactor' | 'density' | 'bef' | 'basalArea' | 'volume' | 'biomass' | 'carbon' | 'co2e')
  | ('expansion' | 'lat' | 'lon' | 'accuracy' | 'notes' | 'placeKey');

/** One tree's figures are small, and need more decimals than a stand's. */
const TREE_DIGITS = { metric: 4, us: 3 };

function namingColumns(source: Source): Columns<TreeResult, NamingKey> {
  const { t, sampled } = source;
  return {
    unit: [t.terms.unit, (row) => row.unit.name],
    plot: sampled && [t.terms.plot, (row) => row.plot?.code],
    plotSize: sampled && [t.terms.plotSize, (row) => row.plot?.sizeM2, 'plotArea'],
    tree: [t.terms.tree, (row) => row.tree.number],
    stem: [t.terms.stem, (row) => row.tree.stem],
    species: [t.terms.species, (row) => nameOf(row.species, source)],
  };
}

/** Every stem, dead ones and drafts too, with all that an audit needs to work out its figures. */
export function fullTreeTable(source: Source): Table<TreeKey> {
  const { t, format, project, results, sampled, trees } = source;
  const { terms, workbook } = t;
  const total = project.heightKind === 'total';
  const digits = TREE_DIGITS[format.system];
  const placeKeys = keysOf(sampled ? results.inventory.plots : results.inventory.units);
  const statusOf = ({ tree }: TreeResult): string => {
    if (tree.dbhCm === null) return terms.draft;
    return tree.dead ? terms.dead : workbook.live;
  };
  const rows = { length: trees.length, at: (row: number) => treeResultAt(results, trees[row]!) };
  return tableOf(rows, {
    ...namingColumns(source),
    status: [workbook.status, statusOf],
    dbh: [terms.dbh, (row) => row.tree.dbhCm, 'diameter'],
    girth: project.stemMeasure === 'girth' && [terms.girth, (row) => row.tree.dbhCm, 'girth'],
    measured: [
      total ? workbook.measuredHeight : terms.merchHeight,
      (row) => row.tree.heightM,
      'height',
    ],
    estimated: [
      workbook.estimatedHeight[project.heightKind],
      (row) => row.curve && row.heightM,
      'height',
    ],
    merchHeight: total && [terms.merchHeight, (row) => row.tree.merchHeightM, 'height'],
    quality: [terms.quality, (row) => row.tree.quality],
    formFactor: [terms.formFactor, (row) => row.formFactor, 'ratio', COEFFICIENT_DIGITS],
    density: [terms.density, (row) => row.species.densityTm3, 'density'],
    bef: [workbook.bef, (row) => row.species.bef, 'ratio', COEFFICIENT_DIGITS],
    basalArea: [terms.measures.basalArea, (row) => row.basalArea, 'basalArea', digits],
    volume: [terms.measures.volume, (row) => row.stock?.volume, 'volume', digits],
    biomass: [terms.measures.biomass, (row) => row.stock?.biomass, 'mass', digits],
    carbon: [terms.measures.carbon, (row) => row.stock?.carbon, 'mass', digits],
    co2e: [terms.measures.co2e, (row) => row.stock?.co2e, 'mass', digits],
    expansion: sampled && [
      workbook.expansion,
      ({ plot }) => plot && expansionFactor(plot.sizeM2),
      'countPerArea',
      2,
    ],
    ...positionColumns(source, (row: TreeResult) => row.tree),
    notes: [terms.notes, (row) => row.tree.notes],
    placeKey: [
      sampled ? workbook.plotKey : workbook.unitKey,
      ({ plot, unit }) => placeKeys.get((plot ?? unit).id),
    ],
  });
}

export const treeTable = (source: Source): Table<TreeKey> =>
  without(fullTreeTable(source), ['density', 'bef', 'placeKey']);

/** The trees that have taper points, by index, each with its points from the ground up. */
function taperedTrees({ results, trees }: Source) {
  const { inventory } = results;
  const byTree = group(inventory.taperPoints, ({ treeId }) => treeId);
  if (byTree.size === 0) return [];
  return trees.flatMap((index) => {
    const points = byTree.get(inventory.trees[index]!.id)?.sort((a, b) => a.heightM - b.heightM);
    return points ? [{ index, points, result: treeResultAt(results, index) }] : [];
  });
}

export function taperTable(source: Source): Table {
  const { t } = source;
  const rows = taperedTrees(source).flatMap(({ result, points }) =>
    points.map((point) => ({ ...result, point })),
  );
  return tableOf(rows, {
    ...namingColumns(source),
    plotSize: false,
    height: [t.workbook.heightOnStem, (row) => row.point.heightM, 'length'],
    diameter: [t.taper.diameter, (row) => row.point.diameterCm, 'diameter'],
  });
}

/** The logs of the trees that have taper points, each stem ending with its waste. */
export function logTable(source: Source): Table {
  const { t, format } = source;
  const buck = treeBucker(source.results);
  const rows = taperedTrees(source).flatMap(({ index, result }) => {
    const stem = buck(index);
    if (!stem) return [];
    return [...stem.logs, null].map((log, order) => ({ ...result, stem, log, order }));
  });
  return tableOf(rows, {
    ...namingColumns(source),
    plotSize: false,
    log: [t.workbook.log, ({ log, order }) => log && order + 1],
    product: [t.taper.product, ({ log }) => log?.product.name ?? t.taper.waste],
    start: [t.workbook.logStart, ({ log, stem }) => log?.startM ?? stem.wasteFromM, 'length'],
    length: [
      t.workbook.logLength,
      ({ log, stem }) => log?.lengthM ?? stem.profile.heightM - stem.wasteFromM,
      'length',
    ],
    smallEnd: [t.workbook.smallEnd, ({ log }) => log?.smallEndCm, 'diameter'],
    volume: [
      t.terms.measures.volume,
      ({ log, stem }) => log?.volumeM3 ?? stem.wasteM3,
      'volume',
      TREE_DIGITS[format.system],
    ],
  });
}
