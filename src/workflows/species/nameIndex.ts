import { bisectLeft } from 'd3-array';

import { nameKey, wordsOf } from './spelling';

export const NAME_LANGUAGES = ['en', 'es', 'pt', 'fr', 'de'] as const;
export type NameLanguage = (typeof NAME_LANGUAGES)[number];
export const NAME_KINDS = ['scientific', 'synonym', 'code', 'family', ...NAME_LANGUAGES] as const;

export interface Name {
  text: string;
  /** A common name's kind is its language. */
  kind: (typeof NAME_KINDS)[number];
}

/**
 * The names of a list of species, and where each word occurs in them. Words are sorted, so all that
 * start with the same letters have their occurrences in one stretch.
 */
export interface NameIndex {
  /** Species by species. */
  names: string[];
  /** For each name, its place in `NAME_KINDS`. */
  kinds: number[];
  /** For each name, the place of its species in the list. */
  owners: number[];
  words: string[];
  /** Where each word's occurrences start, and last where they all end. */
  starts: number[];
  /** A name's place, shifted left by `PLACE_BITS` to hold `FIRST_WORD` and `LAST_WORD`. */
  occurrences: number[];
}

export const FIRST_WORD = 1;
export const LAST_WORD = 2;
export const PLACE_BITS = 2;

export function indexNames(species: readonly (readonly Name[])[]): NameIndex {
  const all = species.flat();
  const byWord = new Map<string, number[]>();
  all.forEach(({ text, kind }, name) => {
    const add = (word: string, position: number): void => {
      const list = byWord.get(word) ?? [];
      list.push((name << PLACE_BITS) | position);
      byWord.set(word, list);
    };
    const own = wordsOf(text);
    own.forEach((word, place) =>
      add(word, (place === 0 ? FIRST_WORD : 0) | (place === own.length - 1 ? LAST_WORD : 0)),
    );
    // Botanists write "Weiß-Tanne" for what everyone else spells as one word.
    if (kind === 'de' && own.length === 2 && text.includes('-'))
      add(own.join(''), FIRST_WORD | LAST_WORD);
  });
  const words = [...byWord.keys()].sort();
  const lists = words.map((word) => byWord.get(word)!);
  let end = 0;
  return {
    names: all.map(({ text }) => text),
    kinds: all.map(({ kind }) => NAME_KINDS.indexOf(kind)),
    owners: species.flatMap((names, owner) => names.map(() => owner)),
    words,
    starts: [0, ...lists.map(({ length }) => (end += length))],
    occurrences: lists.flat(),
  };
}

export const nameAt = ({ names, kinds }: NameIndex, name: number): Name => ({
  text: names[name]!,
  kind: NAME_KINDS[kinds[name]!]!,
});

/** The places of the names that have exactly this key. */
export function namesKeyed(
  { names, words, starts, occurrences }: NameIndex,
  key: string,
): number[] {
  const lastWord = key.slice(key.lastIndexOf(' ') + 1);
  const word = bisectLeft(words, lastWord);
  if (words[word] !== lastWord) return [];
  const [firstWord = ''] = key.split(' ');
  const namesWith = (place: number, flag: number): number[] =>
    occurrences
      .slice(starts[place], starts[place + 1])
      .filter((occurrence) => occurrence & flag)
      .map((occurrence) => occurrence >> PLACE_BITS);
  const starting = new Set(namesWith(bisectLeft(words, firstWord), FIRST_WORD));
  return namesWith(word, LAST_WORD).filter(
    (name) => starting.has(name) && nameKey(names[name]!) === key,
  );
}
