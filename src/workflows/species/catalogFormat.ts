import type { SpeciesValues } from '@/model/coefficients';
import type { Origin, Species } from '@/model/species';

import type { NameIndex } from './nameIndex';

export const REGIONS = [
  'northAmerica',
  'centralAmerica',
  'southAmerica',
  'europe',
  'africa',
  'asia',
  'oceania',
] as const;
export type Region = (typeof REGIONS)[number];
export const regionBit = (region: Region): number => 1 << REGIONS.indexOf(region);

/** How likely a cruiser is to want a species, likeliest first. */
export const TIERS = { mainTimber: 0, knownTree: 1, other: 2 } as const;

/** Everything but the density, which thousands of species have in common. */
export type StemValues = Omit<SpeciesValues, 'densityTm3'> & {
  origins: Omit<Species['origins'], 'density'>;
};

/** One number for each entry. Entries are in the order of their ids. */
export interface EntryColumns {
  tier: number[];
  /** The sum of its `regionBit`s. */
  regions: number[];
  densityTm3: number[];
  /** These three are places in `CatalogTables`. */
  family: number[];
  densityOrigin: number[];
  stem: number[];
}

export interface CatalogTables {
  families: { name: string; conifer: boolean }[];
  densityOrigins: Origin[];
  stems: StemValues[];
}

type Packed<Lists> = Record<keyof Lists, string>;

/**
 * The bundled file. The bundler turns JSON into source code, where long arrays are slow to compile
 * and to run, so each long list is one string of JSON for the engine's own parser.
 */
export interface CatalogAsset {
  tables: CatalogTables;
  entries: Packed<EntryColumns>;
  /** Each entry's scientific name comes first, and its preferred name first in each language. */
  index: Packed<NameIndex>;
}

export const packLists = <Lists extends object>(lists: Lists): Packed<Lists> =>
  Object.fromEntries(
    Object.entries(lists).map(([key, list]) => [key, JSON.stringify(list)]),
  ) as Packed<Lists>;

export const unpackLists = <Lists>(packed: Packed<Lists>): Lists =>
  Object.fromEntries(
    Object.entries<string>(packed).map(([key, text]) => [key, JSON.parse(text)]),
  ) as Lists;

const stepsOf = (totals: number[]): number[] =>
  totals.map((total, place) => total - (totals[place - 1] ?? 0));

function addUp(steps: number[]): void {
  for (let place = 1; place < steps.length; place++) steps[place]! += steps[place - 1]!;
}

/** Lists that mostly rise are stored as the steps between their numbers, which are far shorter. */
const RISING = ['owners', 'starts', 'occurrences'] as const;

export const packIndex = (index: NameIndex): Packed<NameIndex> =>
  packLists({ ...index, ...Object.fromEntries(RISING.map((key) => [key, stepsOf(index[key])])) });

export function unpackIndex(packed: Packed<NameIndex>): NameIndex {
  const index = unpackLists(packed);
  RISING.forEach((key) => addUp(index[key]));
  return index;
}
