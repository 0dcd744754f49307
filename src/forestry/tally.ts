import { DRAFT, LIVE, type Inventory, type Stems } from './stems';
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

export const emptyTally = (): Tally => ({
  live: 0,
  dead: 0,
  estimatedHeights: 0,
  missingHeights: 0,
  basalArea: 0,
  heights: 0,
  volume: 0,
  biomass: 0,
});

/** Returns a function that adds the tree at an index to a tally, `weight` times over. */
export function treeAdder(
  { project, species }: Inventory,
  { status, dbhCm, measuredM, species: speciesOf }: Stems,
  heightsM: Float64Array,
): (tally: Tally, index: number, weight: number) => void {
  const formFactors = species.map((one) => formFactorFor(project, one).value);
  const massPerVolume = species.map(biomassPerVolume);
  return (tally, index, weight) => {
    if (status[index] !== LIVE) {
      if (status[index] !== DRAFT) tally.dead += weight;
      return;
    }
    const area = weight * basalArea(dbhCm[index]!);
    const height = heightsM[index]!;
    const kind = speciesOf[index]!;
    const volume = stemVolume(area, height, formFactors[kind]!);
    if (height === 0) tally.missingHeights += 1;
    else if (measuredM[index] === 0) tally.estimatedHeights += 1;
    tally.live += weight;
    tally.basalArea += area;
    tally.heights += weight * height;
    tally.volume += volume;
    tally.biomass += volume * massPerVolume[kind]!;
  };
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
