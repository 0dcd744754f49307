import { DEAD, LIVE, type Inventory, type Run, type Stems } from './stems';
import {
  basalArea,
  biomassPerVolume,
  formFactorFor,
  stemVolume,
  stockOf,
  type Stock,
} from './tree';

/** Plain sums over the trees of one plot or cutting unit. */
export interface Tally {
  live: number;
  dead: number;
  estimatedHeights: number;
  /** Live trees with neither a measured height nor a curve. */
  missingHeights: number;
  basalArea: number;
  heights: number;
  volume: number;
  biomass: number;
}

const emptyTally = (): Tally => ({
  live: 0,
  dead: 0,
  estimatedHeights: 0,
  missingHeights: 0,
  basalArea: 0,
  heights: 0,
  volume: 0,
  biomass: 0,
});

/** The trees of a project with their heights filled in. */
export interface Stand<Data extends Inventory = Inventory> {
  inventory: Data;
  stems: Stems;
}

/**
 * One tally for each group. `groups` holds every tree's group, or −1 to leave it out, and
 * `weights` how many times over the trees of each place count.
 */
export function tallyGroups(
  { inventory, stems }: Stand,
  groups: Int32Array,
  groupCount: number,
  weights?: Float64Array,
): Tally[] {
  const { project, species } = inventory;
  const tallying = {
    groups,
    tallies: Array.from({ length: groupCount }, emptyTally),
    // Each formula is a plain product, so its constant part is worked out once.
    volumePerCylinder: Float64Array.from(species, (one) =>
      stemVolume(1, 1, formFactorFor(project, one).value),
    ),
    massPerVolume: Float64Array.from(species, biomassPerVolume),
  };
  stems.runs.forEach((run) => tallyRun(stems, run, weights ? weights[run.place]! : 1, tallying));
  return tallying.tallies;
}

interface Tallying {
  groups: Int32Array;
  tallies: Tally[];
  volumePerCylinder: Float64Array;
  massPerVolume: Float64Array;
}

function tallyRun(
  { status, species, dbhCm, heightM, measured }: Stems,
  { start, end }: Run,
  weight: number,
  { groups, tallies, volumePerCylinder, massPerVolume }: Tallying,
): void {
  const areaPerSquaredCm = weight * basalArea(1);
  for (let i = start; i < end;) {
    // Neighbours in one group are summed in local variables, which cost less than its tally's fields.
    const group = groups[i]!;
    let live = 0;
    let dead = 0;
    let known = 0;
    let missing = 0;
    let squares = 0;
    let heights = 0;
    let volumes = 0;
    let mass = 0;
    for (; i < end && groups[i] === group; i++) {
      if (status[i] !== LIVE) {
        if (status[i] === DEAD) dead += 1;
        continue;
      }
      const dbh = dbhCm[i]!;
      const height = heightM[i]!;
      const kind = species[i]!;
      const square = dbh * dbh;
      const volume = square * height * volumePerCylinder[kind]!;
      live += 1;
      known += measured[i]!;
      if (height === 0) missing += 1;
      squares += square;
      heights += height;
      volumes += volume;
      mass += volume * massPerVolume[kind]!;
    }
    if (group < 0) continue;
    const tally = tallies[group]!;
    tally.live += weight * live;
    tally.dead += weight * dead;
    tally.missingHeights += missing;
    tally.estimatedHeights += live - known - missing;
    tally.basalArea += areaPerSquaredCm * squares;
    tally.heights += weight * heights;
    tally.volume += areaPerSquaredCm * volumes;
    tally.biomass += areaPerSquaredCm * mass;
  }
}

/** Volume and what follows from it are null while any of the trees needs a height. */
export type Amounts = Record<'trees' | 'deadTrees' | 'basalArea', number> &
  Record<keyof Stock, number | null>;

const WITHHELD = { volume: null, biomass: null, carbon: null, co2e: null };

export function amountsOf(tally: Tally, factor: number, carbonFraction: number): Amounts {
  return {
    trees: tally.live * factor,
    deadTrees: tally.dead * factor,
    basalArea: tally.basalArea * factor,
    ...(tally.missingHeights > 0
      ? WITHHELD
      : stockOf(tally.volume * factor, tally.biomass * factor, carbonFraction)),
  };
}
