/** What a bundle's records must agree on, beyond each value being valid by itself. */
import { findAreaProblem, type AreaProblem, type UnitLoad } from './areas';
import type { Bundle } from './bundle';
import { UNIT_TYPE } from './project';

/** `path` is the value's place in the JSON, such as `plots[2].sizeM2` or `trees.dbhCm[40]`. */
export type BundleProblem =
  | { reason: 'notJson' | 'foreign' | 'tooManyTrees' | 'tooManyPhotos' }
  | { reason: 'newerVersion'; version: number }
  | { reason: 'missingValue'; path: string }
  | { reason: 'invalidValue' | 'repeated' | 'brokenReference'; path: string; value: string }
  | { reason: 'tooLow' | 'tooHigh'; path: string; value: string; bound: number }
  | { reason: 'areas'; problem: AreaProblem };

const LISTS = [
  'species',
  'products',
  'units',
  'plots',
  'trees',
  'taperPoints',
  'pilotValues',
  'points',
  'photos',
] as const;
type List = (typeof LISTS)[number];
type Ids = Record<List, Set<string>>;

/** The problem with the first record in a list that fails a test. */
function firstFailing<Name extends List>(
  bundle: Bundle,
  reason: 'invalidValue' | 'repeated' | 'brokenReference',
  list: Name,
  field: keyof Bundle[Name][number] & string,
  passes: (record: Bundle[Name][number]) => boolean,
): BundleProblem | null {
  const records: Bundle[Name][number][] = bundle[list];
  const index = records.findIndex((record) => !passes(record));
  if (index < 0) return null;
  const path = list === 'trees' ? `trees.${field}[${index}]` : `${list}[${index}].${field}`;
  return { reason, path, value: String(records[index]![field]) };
}

const isNew = (seen: Set<string>, key: string): boolean => seen.size < seen.add(key).size;

function findBrokenReference(bundle: Bundle, ids: Ids): BundleProblem | null {
  const { project, plots } = bundle;
  const reason = 'brokenReference';
  const unitOfPlot = new Map(plots.map(({ id, unitId }) => [id, unitId]));
  const owners = {
    project: new Set([project.id]),
    plot: ids.plots,
    tree: ids.trees,
    point: ids.points,
  };
  return (
    firstFailing(bundle, reason, 'plots', 'unitId', ({ unitId }) => ids.units.has(unitId)) ??
    firstFailing(bundle, reason, 'trees', 'unitId', ({ unitId }) => ids.units.has(unitId)) ??
    firstFailing(bundle, reason, 'trees', 'plotId', ({ plotId, unitId }) =>
      plotId === null ? project.method === 'census' : unitOfPlot.get(plotId) === unitId,
    ) ??
    firstFailing(bundle, reason, 'trees', 'speciesId', (tree) => ids.species.has(tree.speciesId)) ??
    firstFailing(bundle, reason, 'taperPoints', 'treeId', ({ treeId }) => ids.trees.has(treeId)) ??
    firstFailing(bundle, reason, 'photos', 'ownerId', ({ ownerType, ownerId }) =>
      owners[ownerType].has(ownerId),
    )
  );
}

const wholePosition = ({ lat, lon }: { lat: number | null; lon: number | null }): boolean =>
  (lat === null) === (lon === null);

function findContradiction(bundle: Bundle): BundleProblem | null {
  const { project, plots, trees } = bundle;
  const reason = 'invalidValue';
  if (project.method === 'census' && plots.length > 0) {
    return { reason, path: 'project.method', value: project.method };
  }
  const index = trees.findIndex((tree) => (tree.merchHeightM ?? 0) > (tree.heightM ?? Infinity));
  if (index >= 0) {
    const { merchHeightM, heightM } = trees[index]!;
    const path = `trees.merchHeightM[${index}]`;
    return { reason: 'tooHigh', path, value: String(merchHeightM), bound: heightM! };
  }
  const measured = new Set<string>();
  return (
    firstFailing(
      bundle,
      reason,
      'units',
      'type',
      ({ type }) => type === UNIT_TYPE[project.method],
    ) ??
    firstFailing(bundle, reason, 'plots', 'lon', wholePosition) ??
    firstFailing(bundle, reason, 'trees', 'lon', wholePosition) ??
    firstFailing(bundle, reason, 'photos', 'lon', wholePosition) ??
    firstFailing(bundle, 'repeated', 'taperPoints', 'heightM', ({ treeId, heightM }) =>
      isNew(measured, `${treeId} ${heightM}`),
    )
  );
}

function findImpossibleArea({ project, units, plots, trees }: Bundle): BundleProblem | null {
  const loads = new Map<string, UnitLoad>(
    units.map((unit) => [unit.id, { ...unit, plotsM2: 0, hasTrees: false }]),
  );
  for (const { unitId, sizeM2 } of plots) loads.get(unitId)!.plotsM2 += sizeM2;
  for (const { unitId } of trees) loads.get(unitId)!.hasTrees = true;
  const problem = findAreaProblem(project.areaHa, [...loads.values()]);
  return problem && { reason: 'areas', problem };
}

export function findInconsistency(bundle: Bundle): BundleProblem | null {
  const ids = Object.fromEntries(LISTS.map((list) => [list, new Set()])) as Ids;
  for (const list of LISTS) {
    const problem = firstFailing(bundle, 'repeated', list, 'id', ({ id }) => isNew(ids[list], id));
    if (problem) return problem;
  }
  return (
    findBrokenReference(bundle, ids) ?? findContradiction(bundle) ?? findImpossibleArea(bundle)
  );
}
