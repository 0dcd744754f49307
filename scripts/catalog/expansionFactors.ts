import { median, rollup } from 'd3-array';

import type { CitationKey } from '@/core/citations';
import type { Origin } from '@/model/species';

import type { Family } from './families';
import {
  derived,
  published,
  rounded,
  SMALLEST_DBH_CM,
  type Sourced,
  type Sources,
} from './sources';
import { genusEntry, isGenus, type Taxonomy } from './taxonomy';

/** A genus's median stands in for species that were never weighed, so it has to rest on more. */
const FEWEST_TREES = { species: 5, genus: 20, group: 1 } satisfies Partial<
  Record<Origin['level'], number>
>;

/** In order of preference. Brazil's one factor includes very young stands, and is left out. */
const NATIONAL: [country: string, CitationKey][] = [
  ['Japan', 'japan2008'],
  ['China', 'efdbChina'],
  ['Korea', 'korea2014'],
];

/** Above-ground mass over that of the whole stem: the species', else its genus's, else its group's. */
export function expansionFactors(
  sources: Sources,
  taxonomy: Taxonomy,
  familyOf: (entry: string) => Family,
): (entry: string) => Sourced {
  const weighed = sources.weighedTrees.flatMap((row) => {
    const entry = taxonomy.entryFor(row.scientific);
    const bef = Number(row.aboveground_kg) / Number(row.stem_kg);
    const usable =
      entry && Number(row.dbh_cm) >= SMALLEST_DBH_CM && Number.isFinite(bef) && bef >= 1;
    return usable ? [{ entry, bef, dataset: row.dataset as CitationKey }] : [];
  });
  const mediansBy = <Key>(level: keyof typeof FEWEST_TREES, keyOf: (entry: string) => Key) => {
    const medians = rollup(
      weighed,
      (trees): Sourced | undefined =>
        trees.length < FEWEST_TREES[level]
          ? undefined
          : {
              value: rounded(median(trees, ({ bef }) => bef)!),
              origin: derived(
                level,
                trees.map(({ dataset }) => dataset),
                trees.length,
              ),
            },
      ({ entry }) => keyOf(entry),
    );
    return (entry: string) => medians.get(keyOf(entry));
  };
  const ofSpecies = mediansBy('species', (entry) => entry);
  const ofGenus = mediansBy('genus', genusEntry);
  const ofGroup = mediansBy('group', (entry) => familyOf(entry).conifer);

  const ofGrownStands = taxonomy.byEntry(
    sources.nationalBefs.filter(({ condition }) => !condition?.includes('<')),
  );
  const national = (entry: string): Sourced | undefined =>
    NATIONAL.flatMap(([country, source]) => {
      const row = ofGrownStands.get(entry)?.find((one) => one.country === country);
      return row ? [{ value: Number(row.bef), origin: published('species', [source]) }] : [];
    })[0];

  return (entry) =>
    (isGenus(entry) ? undefined : (ofSpecies(entry) ?? national(entry))) ??
    ofGenus(entry) ??
    ofGroup(entry)!;
}
