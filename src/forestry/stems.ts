import type { ProjectData } from '@/model/projectData';
import type { Tree } from '@/model/tree';

/** What the engine reads of a project. */
export type Inventory = Omit<ProjectData, 'points' | 'photos' | 'reportDetails'>;

/** A tree's `status`. A draft has zero. */
export const LIVE = 1;
export const DEAD = 2;

/** The trees as columns, in the order of `Inventory.trees`, for loops that run without a JIT. */
export interface Stems {
  count: number;
  status: Uint8Array;
  /** Indexes into the inventory's species. */
  species: Int32Array;
  speciesCount: number;
  /** The index of the tree's plot, or in a census of its unit. */
  place: Int32Array;
  placeCount: number;
  /** The index of each place's unit. */
  unitOfPlace: Int32Array;
  dbhCm: Float64Array;
  /** A live tree's measured height, else zero until `fillHeights` has estimated it. */
  heightM: Float64Array;
  /** One for a live tree whose height was measured. */
  measured: Uint8Array;
  /** The indexes of the live trees that have only a merchantable height. */
  withMerchHeightOnly: number[];
  runs: Run[];
}

/**
 * A stretch of trees that share a place, from `start` up to `end`. Trees come plot by plot, so
 * whatever depends on the plot or unit is looked up once for its whole run.
 */
export interface Run {
  start: number;
  end: number;
  unit: number;
  place: number;
}

function indexesOf(records: readonly { id: string }[]): Map<string, number> {
  const indexes = new Map<string, number>();
  records.forEach(({ id }, index) => indexes.set(id, index));
  return indexes;
}

function missing(id: string | null): never {
  throw new Error(`A tree names the missing record ${id}`);
}

/** Fills in the trees that share a place with the one at `start`, and returns the index after them. */
function tabulateRun(
  stems: Stems,
  trees: readonly Tree[],
  start: number,
  speciesIndexes: Map<string, number>,
): number {
  const { count, status, species, dbhCm, heightM, measured } = stems;
  const { unitId, plotId } = trees[start]!;
  const placeId = plotId ?? unitId;
  let i = start;
  for (; i < count; i++) {
    const tree = trees[i]!;
    if ((tree.plotId ?? tree.unitId) !== placeId) break;
    species[i] = speciesIndexes.get(tree.speciesId) ?? missing(tree.speciesId);
    const { dbhCm: dbh, heightM: height, dead } = tree;
    if (dbh === null) continue;
    dbhCm[i] = dbh;
    status[i] = dead ? DEAD : LIVE;
    if (dead) continue;
    if (height !== null) {
      heightM[i] = height;
      measured[i] = 1;
    } else if (tree.merchHeightM !== null) {
      stems.withMerchHeightOnly.push(i);
    }
  }
  return i;
}

export function tabulateStems({ project, units, plots, species, trees }: Inventory): Stems {
  const places = project.method === 'census' ? units : plots;
  const unitIndexes = indexesOf(units);
  const placeIndexes = indexesOf(places);
  const speciesIndexes = indexesOf(species);
  const count = trees.length;
  const stems: Stems = {
    count,
    status: new Uint8Array(count),
    species: new Int32Array(count),
    speciesCount: species.length,
    place: new Int32Array(count),
    placeCount: places.length,
    unitOfPlace: new Int32Array(places.length),
    dbhCm: new Float64Array(count),
    heightM: new Float64Array(count),
    measured: new Uint8Array(count),
    withMerchHeightOnly: [],
    runs: [],
  };

  for (let start = 0; start < count;) {
    const { unitId, plotId } = trees[start]!;
    const end = tabulateRun(stems, trees, start, speciesIndexes);
    const unit = unitIndexes.get(unitId) ?? missing(unitId);
    const place = placeIndexes.get(plotId ?? unitId) ?? missing(plotId);
    stems.place.fill(place, start, end);
    stems.unitOfPlace[place] = unit;
    stems.runs.push({ start, end, unit, place });
    start = end;
  }
  return stems;
}
