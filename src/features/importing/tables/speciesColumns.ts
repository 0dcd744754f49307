import type { Row } from '../files/sheet';
import { textIn, type Column } from './Column';
import type { ColumnChooser } from './ColumnChooser';
import { named, type Vocabulary } from './headers';

const SPECIES = '(?:species?|especies?|spp?|esp|spec)';

/** The columns that name a species, in tree lists and species lists alike. */
export const NAME_WORDS = {
  species: [
    named(
      `(?:${SPECIES} )?(?:scientific|sci|latin|botanical)(?: name)?`,
      `(?:(?:nome|nombre|nom|n|${SPECIES}) )?(?:cient\\w*|botanico|latino?)`,
      'binomial|taxon(?: name)?|genus species',
    ),
    named(`(?:tree |nome |nombre )?${SPECIES}(?: name)?`, '(?:specific )?epithet|epiteto'),
  ],
  genus: [named('genus|genero')],
  commonName: [
    named(
      `(?:${SPECIES} )?(?:common|vernacular)(?: names?)?|(?:local|english) name`,
      '(?:(?:nome|nombre|nom|n) )?(?:comum|comun|vulgar|popular|vernacular|vernaculo)',
      '(?:nome|nombre) (?:local|regional)',
    ),
    named('name|nome|nombre|tree name'),
  ],
  speciesCode: [
    named(`${SPECIES} (?:code|cod|cd|id)|(?:codigo|cod|cd|id|clave) ${SPECIES}`, 'mnemonic|symbol'),
  ],
} satisfies Vocabulary<string>;

export type NameLayout = Record<keyof typeof NAME_WORDS, Column | undefined>;

export function layOutNames(
  chooser: ColumnChooser,
  vocabulary: Vocabulary<keyof NameLayout> = NAME_WORDS,
): NameLayout {
  const choose = (role: keyof NameLayout): Column | undefined =>
    chooser.column(
      chooser.locale.t.importing.roles[role],
      chooser
        .named(vocabulary[role])
        .find((one) => role !== 'commonName' || /\p{L}/u.test(one.examples)),
    );
  return {
    species: choose('species'),
    genus: choose('genus'),
    commonName: choose('commonName'),
    speciesCode: choose('speciesCode'),
  };
}

/** A row's species, joined to its genus where the file keeps the epithet apart. */
export function speciesIn(row: Row, layout: NameLayout): string {
  const [species, genus] = [textIn(row, layout.species), textIn(row, layout.genus)];
  const isWhole = genus === '' || species.toLowerCase().startsWith(`${genus.toLowerCase()} `);
  return isWhole || /^\p{Lu}\S* \p{Ll}/u.test(species) ? species : `${genus} ${species || 'sp.'}`;
}
