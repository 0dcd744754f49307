import type { Species } from '@/model/species';
import type { Tree } from '@/model/tree';

import type { Dictionary } from './translations/en';

export const speciesName = (
  species: Pick<Species, 'kind' | 'scientific'>,
  t: Dictionary,
): string => (species.kind === 'unidentified' ? t.terms.unidentified : species.scientific);

export const isLatinName = ({ kind }: Pick<Species, 'kind'>): boolean =>
  kind === 'builtIn' || kind === 'own';

/** "Tree 12", or "Tree 12, stem 2". */
export const treeName = ({ number, stem }: Pick<Tree, 'number' | 'stem'>, t: Dictionary): string =>
  stem === 1 ? t.terms.treeNamed(number) : t.terms.stemNamed(number, stem);

/** Joins the parts of a detail line that are there. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
