import { regionBit, type Region } from '@/workflows/species/catalogFormat';

import type { CsvRow } from '../readCsv';
import type { Sources } from './sources';
import { genusEntry, type Taxonomy } from './taxonomy';

/** How the sources name places: the density table's regions, and countries by name or code. */
const PLACES: [RegExp, Region][] = [
  [/^(NorthAmerica|CA$)/, 'northAmerica'],
  [/^(Central America|Mexico)/, 'centralAmerica'],
  [/^(South America|(BR|CL|PE)$)/, 'southAmerica'],
  [/^Europe|^eq_(italy|spain)/, 'europe'],
  [/^(Africa|Madagascar)/, 'africa'],
  [/^(South-East Asia|China|India|Japan|Korea)/, 'asia'],
  [/^(Australia|Oceania)/, 'oceania'],
];

const regionOf = (place = ''): Region | undefined =>
  PLACES.find(([pattern]) => pattern.test(place))?.[1];

/** FIA numbers the species of its islands from here up. */
const FIRST_ISLAND_CODE = 1000;

/** Where each entry has been recorded, native or planted, as a sum of `regionBit`s. */
export function regions(sources: Sources, taxonomy: Taxonomy): Map<string, number> {
  const bits = new Map<string, number>();
  const record = (rows: CsvRow[], where: (row: CsvRow) => Region | false | undefined): void => {
    for (const row of rows) {
      const entry = taxonomy.entryFor(row.scientific);
      const region = where(row);
      if (!entry || !region) continue;
      for (const name of [entry, genusEntry(entry)])
        bits.set(name, (bits.get(name) ?? 0) | regionBit(region));
    }
  };
  record(sources.densityV1, (row) => regionOf(row.region));
  record([...sources.commonNames, ...sources.nationalBefs], (row) => regionOf(row.country));
  record(sources.derivedForms, (row) => regionOf(row.source));
  record(
    [...sources.brazil, ...sources.peru],
    (row) => row.origin !== 'Not_found_in_brazil' && 'southAmerica',
  );
  record(sources.fia, (row) => Number(row.spcd) < FIRST_ISLAND_CODE && 'northAmerica');
  record(sources.fia, (row) => Boolean(row.caribbean) && 'centralAmerica');
  record(sources.fia, (row) => Boolean(row.pacific) && 'oceania');
  return bits;
}
