import { group, sort } from 'd3-array';

import type { Language } from '@/core/i18n/locale';
import type { Species } from '@/model/species';

import type { Catalog } from './Catalog';
import { NAME_LANGUAGES, type Name } from './nameIndex';
import { binomialKey, nameKey, wordsOf } from './spelling';

export interface LookUp {
  /** Null when the name is unknown, or could mean several species. */
  species: Species | null;
  by: 'scientific' | 'synonym' | 'code' | 'common' | null;
  /** What it could mean, likeliest first. */
  candidates: Species[];
}

/** Names that say more than their first two words: a cross of two species, or "Inga sp. 2". */
const NOT_A_BINOMIAL = /^\S+\s+\S+\s.*(\bx\s|×)|^\S+\s+spp?\b\W*\w/i;

/**
 * Returns what finds the species that a whole name means, whatever its case, accents or author.
 * `local` species (a project's, the user's own) come before the catalog's, earlier before later.
 */
export function speciesLookUp(
  catalog: Catalog,
  local: readonly Species[],
  language: Language,
): (name: string) => LookUp {
  const localById = new Map([...local].reverse().map((species) => [species.id, species]));
  const localBy = (field: 'scientific' | 'code' | 'common'): Map<string, Species[]> =>
    group(
      local.filter((species) => localById.get(species.id) === species),
      (species) => nameKey(species[field]),
    );
  const [scientific, codes, common] = [localBy('scientific'), localBy('code'), localBy('common')];

  const speciesOf = (entries: number[]): Species[] =>
    sort(new Set(entries), (entry) => catalog.entries.tier[entry])
      .map((entry) => catalog.speciesAt(entry, language))
      .map((species) => scientific.get(nameKey(species.scientific))?.[0] ?? species);
  const builtIn = (key: string, kinds: readonly Name['kind'][]): number[] =>
    catalog.entriesNamed(key, kinds);

  // "Pinus" is the genus. So is "Mora", but it is also what people call trees of other genera.
  const genus = (key: string): Species[] => {
    const entries = builtIn(`${key} sp`, ['scientific']);
    const namesakes = entries.length > 0 ? speciesOf(builtIn(key, NAME_LANGUAGES)) : [];
    return [
      ...speciesOf(entries),
      ...namesakes.filter((one) => wordsOf(one.scientific)[0] !== key),
    ];
  };

  return (name) => {
    const key = nameKey(name);
    const binomial = NOT_A_BINOMIAL.test(name.trim()) ? key : binomialKey(name);
    const steps: [LookUp['by'], () => Species[] | undefined][] = [
      ['scientific', () => scientific.get(key)?.slice(0, 1)],
      ['code', () => codes.get(key)],
      ['common', () => common.get(key)],
      ['scientific', () => speciesOf(builtIn(key, ['scientific']))],
      ['synonym', () => speciesOf(builtIn(key, ['synonym']))],
      ['scientific', () => genus(key)],
      ['common', () => speciesOf(builtIn(key, NAME_LANGUAGES))],
      ['code', () => speciesOf([...builtIn(key, ['code']), ...catalog.entriesCoded(key)])],
      ['scientific', () => scientific.get(binomial)?.slice(0, 1)],
      ['scientific', () => speciesOf(builtIn(binomial, ['scientific']))],
      ['synonym', () => speciesOf(builtIn(binomial, ['synonym']))],
    ];
    for (const [by, find] of key === '' ? [] : steps) {
      const candidates = find() ?? [];
      const [first] = candidates;
      if (!first) continue;
      // Every country numbers its species its own way, so the catalog's US numbers only suggest.
      const sure =
        candidates.length === 1 && (codes.has(key) || !/^\d+$/.test(key) || by !== 'code');
      return { species: sure ? first : null, by, candidates };
    }
    return { species: null, by: null, candidates: [] };
  };
}
