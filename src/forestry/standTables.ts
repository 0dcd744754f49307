import type { Species } from '@/model/species';
import type { Tree } from '@/model/tree';

import type { Results } from './results';
import { sumOf } from './statistics';
import { LIVE, type Run } from './stems';
import { amountsOf, tallyGroups, type Amounts } from './tally';

/** The live trees of one group, expanded to the area that the results cover. */
export interface StandRow {
  /** Stems measured. */
  stems: number;
  /** The plots, or in a census the cutting units, where the group occurs. */
  places: number;
  perHa: Amounts;
  total: Amounts;
}

/** From `fromCm` up to, and not including, `toCm`. */
export interface DiameterClass {
  fromCm: number;
  toCm: number;
}

/** Groups trees by a whole-number key, in the order of the keys. Its rows add up to `overall`. */
function groupStand(
  results: Results,
  keyOf: (index: number) => number,
): (StandRow & { key: number })[] {
  const { inventory, stems, units, overall } = results;
  if (!overall) return [];
  // How many trees in the forest each measured tree stands for.
  const weights = new Float64Array(stems.placeCount);
  for (const { areaHa, observations } of units) {
    for (const one of observations) weights[one.place] = areaHa / observations.length / one.areaHa;
  }

  const { count, status, runs } = stems;
  const groupOf = new Int32Array(count).fill(-1);
  const groups = new Map<number, Record<'index' | 'stems' | 'places' | 'lastPlace', number>>();
  const groupRun = ({ start, end, place }: Run): void => {
    for (let i = start; i < end; i++) {
      if (status[i] !== LIVE) continue;
      const key = keyOf(i);
      let group = groups.get(key);
      if (!group)
        groups.set(key, (group = { index: groups.size, stems: 0, places: 0, lastPlace: -1 }));
      groupOf[i] = group.index;
      group.stems += 1;
      if (group.lastPlace !== place) group.places += 1;
      group.lastPlace = place;
    }
  };
  runs
    .filter(({ place }) => weights[place] !== 0)
    .sort((a, b) => a.place - b.place)
    .forEach(groupRun);

  const tallies = tallyGroups(results, groupOf, groups.size, weights);
  const { carbonFraction } = inventory.project;
  return Array.from(groups, ([key, group]) => ({
    key,
    stems: group.stems,
    places: group.places,
    perHa: amountsOf(tallies[group.index]!, 1 / overall.areaHa, carbonFraction),
    total: amountsOf(tallies[group.index]!, 1, carbonFraction),
  })).sort((a, b) => a.key - b.key);
}

export interface SpeciesRow extends StandRow {
  species: Species;
  /** Shares in percent of trees, basal area and occurrences. `importance` is their sum, out of 300. */
  density: number;
  dominance: number;
  frequency: number;
  importance: number;
}

/** Largest basal area first. */
export function standBySpecies(results: Results): SpeciesRow[] {
  const rows = groupStand(results, (index) => results.stems.species[index]!);
  const trees = sumOf(rows, (row) => row.total.trees);
  const basalArea = sumOf(rows, (row) => row.total.basalArea);
  const places = sumOf(rows, (row) => row.places);
  return rows
    .map(({ key, ...row }) => {
      const density = (100 * row.total.trees) / trees;
      const dominance = (100 * row.total.basalArea) / basalArea;
      const frequency = (100 * row.places) / places;
      const importance = density + dominance + frequency;
      const species = results.inventory.species[key]!;
      return { ...row, species, density, dominance, frequency, importance };
    })
    .sort((a, b) => b.dominance - a.dominance);
}

/** A DBH typed in inches or as a girth may be stored a hair below the class limit that it is on. */
const classOf = (dbhCm: number, widthCm: number): number => Math.floor(dbhCm / widthCm + 1e-9);

const classLimits = (index: number, widthCm: number): DiameterClass => ({
  fromCm: index * widthCm,
  toCm: (index + 1) * widthCm,
});

/** The classes that hold trees, smallest first. */
export function standByDiameter(results: Results, widthCm: number): (StandRow & DiameterClass)[] {
  return groupStand(results, (index) => classOf(results.stems.dbhCm[index]!, widthCm)).map(
    ({ key, ...row }) => ({ ...row, ...classLimits(key, widthCm) }),
  );
}

const CLASSES_PER_SPECIES = 10_000;

/** In the order of the inventory's species, then of the classes. */
export function standBySpeciesAndDiameter(
  results: Results,
  widthCm: number,
): (StandRow & DiameterClass & { species: Species })[] {
  const { species, dbhCm } = results.stems;
  return groupStand(
    results,
    (index) => species[index]! * CLASSES_PER_SPECIES + classOf(dbhCm[index]!, widthCm),
  ).map(({ key, ...row }) => ({
    ...row,
    ...classLimits(key % CLASSES_PER_SPECIES, widthCm),
    species: results.inventory.species[Math.floor(key / CLASSES_PER_SPECIES)]!,
  }));
}

const UNGRADED = 4;

/** Classes 1 to 3, then the trees that were not graded. */
export function standByQuality(results: Results): (StandRow & Pick<Tree, 'quality'>)[] {
  return groupStand(results, (index) => results.inventory.trees[index]!.quality ?? UNGRADED).map(
    ({ key, ...row }) => ({ ...row, quality: key === UNGRADED ? null : (key as 1 | 2 | 3) }),
  );
}
