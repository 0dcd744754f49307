import type { ProjectData } from '@/model/projectData';
import type { Tree } from '@/model/tree';

/** What the engine reads of a project. */
export type Inventory = Omit<ProjectData, 'points' | 'photos' | 'reportDetails'>;

export const DRAFT = 0;
export const LIVE = 1;
const DEAD = 2;

/** The trees as columns, in the order of `Inventory.trees`, for loops that run without a JIT. */
export interface Stems {
  count: number;
  status: Uint8Array;
  /** Indexes into the inventory's units and species. */
  unit: Int32Array;
  species: Int32Array;
  /** The index of the tree's plot, or in a census of its unit. */
  place: Int32Array;
  placeCount: number;
  dbhCm: Float64Array;
  /** A live tree's measured height, else zero. */
  measuredM: Float64Array;
  /** Indexes of live trees: those with a measured height, and those with only a merchantable one. */
  withHeight: number[];
  withMerchHeightOnly: number[];
}

/** A plain object, whose keys engines intern: long ids are found faster than in a Map. */
const indexesOf = (records: readonly { id: string }[]): Partial<Record<string, number>> => {
  const indexes = Object.create(null) as Record<string, number>;
  records.forEach(({ id }, index) => (indexes[id] = index));
  return indexes;
};

function missing(id: string | null): never {
  throw new Error(`A tree names the missing record ${id}`);
}

/** Fills in the trees that share a place with the one at `start`, and returns the index after them. */
function tabulateRun(
  stems: Stems,
  trees: readonly Tree[],
  start: number,
  speciesIndexes: Partial<Record<string, number>>,
): number {
  const { count, status, species, dbhCm, measuredM } = stems;
  const { unitId, plotId } = trees[start]!;
  let i = start;
  for (; i < count; i++) {
    const tree = trees[i]!;
    if (tree.plotId !== plotId || tree.unitId !== unitId) break;
    species[i] = speciesIndexes[tree.speciesId] ?? missing(tree.speciesId);
    const { dbhCm: dbh, heightM: height, dead } = tree;
    if (dbh === null) continue;
    dbhCm[i] = dbh;
    status[i] = dead ? DEAD : LIVE;
    if (dead) continue;
    if (height !== null) {
      measuredM[i] = height;
      stems.withHeight.push(i);
    } else if (tree.merchHeightM !== null) {
      stems.withMerchHeightOnly.push(i);
    }
  }
  return i;
}

export function tabulateStems({ project, units, plots, species, trees }: Inventory): Stems {
  const places = project.method === 'census' ? units : plots;
  const unitIndexes = indexesOf(units);
  const placeIndexes = new Map(places.map(({ id }, index) => [id, index]));
  const speciesIndexes = indexesOf(species);
  const count = trees.length;
  const stems: Stems = {
    count,
    status: new Uint8Array(count),
    unit: new Int32Array(count),
    species: new Int32Array(count),
    place: new Int32Array(count),
    placeCount: places.length,
    dbhCm: new Float64Array(count),
    measuredM: new Float64Array(count),
    withHeight: [],
    withMerchHeightOnly: [],
  };

  // Trees come plot by plot, so a place is looked up once for its whole run.
  for (let start = 0; start < count;) {
    const { unitId, plotId } = trees[start]!;
    const end = tabulateRun(stems, trees, start, speciesIndexes);
    stems.unit.fill(unitIndexes[unitId] ?? missing(unitId), start, end);
    stems.place.fill(placeIndexes.get(plotId ?? unitId) ?? missing(plotId), start, end);
    start = end;
  }
  return stems;
}
