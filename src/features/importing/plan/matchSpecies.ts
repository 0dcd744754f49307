import { rollup, sum } from 'd3-array';

import type { Language } from '@/core/i18n/locale';
import { UNIDENTIFIED, type Species } from '@/model/species';
import type { Catalog } from '@/workflows/species/Catalog';
import { speciesLookUp } from '@/workflows/species/lookUp';
import { newFieldName } from '@/workflows/species/newSpecies';
import { nameKey } from '@/workflows/species/spelling';

import { inAnyLanguage } from '../tables/headers';
import type { ListedTree, SpeciesNames } from '../trees/treeList';

export interface SpeciesMatch {
  /** As the file has it. */
  name: string;
  species: Species;
  stems: number;
}

interface KnownSpecies {
  catalog: Catalog;
  /** The project's species, then the user's own. */
  local: readonly Species[];
  language: Language;
  newId: () => string;
}

const UNIDENTIFIED_NAMES = inAnyLanguage(({ terms }) => nameKey(terms.unidentified));

/** The species of each set of names. One that is unknown or ambiguous becomes a field name. */
export function matchSpecies(
  trees: readonly ListedTree[],
  { catalog, local, language, newId }: KnownSpecies,
): Map<SpeciesNames, SpeciesMatch> {
  const lookUp = speciesLookUp(catalog, local, language);
  const fieldNames = new Map<string, Species>();

  function speciesOf([first, ...others]: SpeciesNames): Species {
    const key = nameKey(first ?? '');
    if (first === undefined || UNIDENTIFIED_NAMES.includes(key)) return UNIDENTIFIED;
    // A common name may explain a code, but never overrules a scientific name that we lack.
    for (const name of first.includes(' ') ? [first] : [first, ...others]) {
      const { species } = lookUp(name);
      if (species) return species;
    }
    if (!fieldNames.has(key)) fieldNames.set(key, newFieldName(catalog, newId(), first));
    return fieldNames.get(key)!;
  }

  return rollup(
    trees,
    (alike) => ({
      name: alike[0]!.names[0] ?? '',
      species: speciesOf(alike[0]!.names),
      stems: sum(alike, ({ stems }) => stems.length),
    }),
    ({ names }) => names,
  );
}
