import { sort } from 'd3-array';

import {
  packIndex,
  packLists,
  TIERS,
  type CatalogAsset,
  type EntryColumns,
  type StemValues,
} from '@/workflows/species/catalogFormat';
import { indexNames } from '@/workflows/species/nameIndex';
import { builtInId } from '@/workflows/species/spelling';

import type { CsvRow } from '../readCsv';
import { densities } from './densities';
import { expansionFactors } from './expansionFactors';
import { families } from './families';
import { names } from './names';
import { regions } from './regions';
import type { Sources } from './sources';
import { stemForms } from './stemForms';
import { genusEntry, Taxonomy } from './taxonomy';

/** Each distinct value once, and every value's place among them. */
function tabulate<Value>(values: Value[]): { table: Value[]; places: number[] } {
  const table: Value[] = [];
  const seen = new Map<string, number>();
  const places = values.map((value) => {
    const key = JSON.stringify(value);
    if (!seen.has(key)) seen.set(key, table.push(value) - 1);
    return seen.get(key)!;
  });
  return { table, places };
}

/** `mainSpecies` has a row for each main timber species, with its preferred name in each language. */
export function assembleCatalog(sources: Sources, mainSpecies: CsvRow[]): CatalogAsset {
  const taxonomy = new Taxonomy(sources);
  const unknown = mainSpecies.find(({ scientific }) => !taxonomy.entryFor(scientific));
  if (unknown) throw new Error(`No source lists ${unknown.scientific}`);

  const entries = sort(taxonomy.names, builtInId);
  const main = taxonomy.byEntry(mainSpecies);
  const listed = [
    ...taxonomy.byEntry([sources.fia, sources.brazil, sources.peru, sources.tallo].flat()).keys(),
  ];
  const knownTrees = new Set([...listed, ...listed.map(genusEntry)]);
  const tierOf = (entry: string): number => {
    if (main.has(entry)) return TIERS.mainTimber;
    return knownTrees.has(entry) ? TIERS.knownTree : TIERS.other;
  };

  const familyOf = families(sources, taxonomy);
  const befOf = expansionFactors(sources, taxonomy, familyOf);
  const formOf = stemForms(sources, taxonomy, familyOf);
  const stemOf = (entry: string): StemValues => {
    const bef = befOf(entry);
    const { formFactor, taper } = formOf(entry);
    const [taperB1 = null, taperB2 = null, taperB3 = null] = taper?.value ?? [];
    const origins = {
      bef: bef.origin,
      formFactor: formFactor?.origin ?? null,
      taper: taper?.origin ?? null,
    };
    return {
      bef: bef.value,
      formFactor: formFactor?.value ?? null,
      taperB1,
      taperB2,
      taperB3,
      origins,
    };
  };

  const density = entries.map(densities(sources, taxonomy, familyOf));
  const densityOrigin = tabulate(density.map(({ origin }) => origin));
  const family = tabulate(entries.map(familyOf));
  const stem = tabulate(entries.map(stemOf));
  const recordedIn = regions(sources, taxonomy);
  const index = indexNames(entries.map(names(sources, taxonomy, main)));
  return {
    tables: { families: family.table, densityOrigins: densityOrigin.table, stems: stem.table },
    entries: packLists<EntryColumns>({
      tier: entries.map(tierOf),
      regions: entries.map((entry) => recordedIn.get(entry) ?? 0),
      densityTm3: density.map(({ value }) => value),
      family: family.places,
      densityOrigin: densityOrigin.places,
      stem: stem.places,
    }),
    index: packIndex(index),
  };
}
