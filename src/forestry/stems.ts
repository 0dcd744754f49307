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
}

function indexer(records: readonly { id: string }[], kind: string): (id: string | null) => number {
  const indexes = new Map<string | null, number>(records.map(({ id }, index) => [id, index]));
  return (id) => {
    const index = indexes.get(id);
    if (index === undefined) throw new Error(`A tree names the missing ${kind} ${id}`);
    return index;
  };
}

export function tabulateStems({ project, units, plots, species, trees }: Inventory): Stems {
  const census = project.method === 'census';
  const unitIndex = indexer(units, 'unit');
  const plotIndex = indexer(plots, 'plot');
  const speciesIndex = indexer(species, 'species');
  const count = trees.length;
  const stems: Stems = {
    count,
    status: new Uint8Array(count),
    unit: new Int32Array(count),
    species: new Int32Array(count),
    place: new Int32Array(count),
    placeCount: census ? units.length : plots.length,
    dbhCm: new Float64Array(count),
    measuredM: new Float64Array(count),
  };

  // Trees come plot by plot, so most rows need no look-up of their place.
  let placeId: string | null | undefined;
  let unit = 0;
  let place = 0;
  for (let i = 0; i < count; i++) {
    const tree = trees[i]!;
    const id = census ? tree.unitId : tree.plotId;
    if (id !== placeId) {
      placeId = id;
      unit = unitIndex(tree.unitId);
      place = census ? unit : plotIndex(id);
    }
    stems.unit[i] = unit;
    stems.place[i] = place;
    stems.species[i] = speciesIndex(tree.speciesId);
    if (tree.dbhCm === null) continue;
    stems.status[i] = tree.dead ? DEAD : LIVE;
    stems.dbhCm[i] = tree.dbhCm;
    if (tree.heightM !== null) stems.measuredM[i] = tree.heightM;
  }
  return stems;
}
