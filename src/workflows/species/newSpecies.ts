import { UNIDENTIFIED, type Species } from '@/model/species';

import type { Catalog } from './Catalog';
import { wordsOf } from './spelling';

/** The "Genus sp." entry for a name's first word. */
const genusOf = (catalog: Catalog | null, name: string): Species | null =>
  catalog?.byId(`${wordsOf(name)[0] ?? ''}-sp`, 'en') ?? null;

/** An own species with its genus's family, density and BEF, or the defaults for an unknown genus. */
export function newOwnSpecies(catalog: Catalog | null, id: string, scientific: string): Species {
  const { family, densityTm3, bef, origins } = genusOf(catalog, scientific) ?? UNIDENTIFIED;
  return {
    ...UNIDENTIFIED,
    id,
    kind: 'own',
    scientific,
    family,
    densityTm3,
    bef,
    origins: { ...origins, formFactor: null, taper: null },
  };
}

/**
 * A tree not identified yet. "Inga sp. 2" takes its genus's values; other names take the defaults,
 * since a local name such as "mora" only happens to spell a genus.
 */
export function newFieldName(catalog: Catalog | null, id: string, name: string): Species {
  const namesGenus = /^(spp?\d*|cf|aff)$/.test(wordsOf(name)[1] ?? '');
  return { ...newOwnSpecies(namesGenus ? catalog : null, id, name), kind: 'field' };
}
