import type { ProjectData } from '@/model/projectData';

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
  /** Zero where it was not measured. */
  measuredM: Float64Array;
  /** The indexes of the live trees with a measured height, and of those without. */
  withHeight: Int32Array;
  withoutHeight: Int32Array;
  /** Zero where there is none. */
  merchM: Float64Array;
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

export function tabulateStems(inventory: Inventory): Stems {
  const { trees } = inventory;
  const census = inventory.project.method === 'census';
  const places = census ? inventory.units : inventory.plots;
  const unitIndexes = indexesOf(inventory.units);
  const placeIndexes = indexesOf(places);
  const speciesIndexes = indexesOf(inventory.species);
  const count = trees.length;
  const status = new Uint8Array(count).fill(LIVE);
  const unit = new Int32Array(count);
  const species = new Int32Array(count);
  const place = new Int32Array(count);
  const dbhCm = new Float64Array(count);
  const measuredM = new Float64Array(count);
  const merchM = new Float64Array(count);
  const withHeight = new Int32Array(count);
  const withoutHeight = new Int32Array(count);
  let heights = 0;
  let blanks = 0;

  // Trees come plot by plot, so a place is looked up once for its whole run.
  for (let i = 0; i < count;) {
    const start = i;
    const { unitId, plotId } = trees[start]!;
    for (; i < count; i++) {
      const tree = trees[i]!;
      if (census ? tree.unitId !== unitId : tree.plotId !== plotId) break;
      const { dbhCm: dbh, heightM: height, merchHeightM: merch } = tree;
      species[i] = speciesIndexes[tree.speciesId] ?? missing(tree.speciesId);
      if (dbh === null) {
        status[i] = DRAFT;
        continue;
      }
      dbhCm[i] = dbh;
      if (height !== null) measuredM[i] = height;
      if (merch !== null) merchM[i] = merch;
      if (tree.dead) status[i] = DEAD;
      else if (height === null) withoutHeight[blanks++] = i;
      else withHeight[heights++] = i;
    }
    unit.fill(unitIndexes[unitId] ?? missing(unitId), start, i);
    place.fill(placeIndexes[plotId ?? unitId] ?? missing(plotId), start, i);
  }
  return {
    count,
    status,
    unit,
    species,
    place,
    dbhCm,
    measuredM,
    merchM,
    placeCount: places.length,
    withHeight: withHeight.subarray(0, heights),
    withoutHeight: withoutHeight.subarray(0, blanks),
  };
}
