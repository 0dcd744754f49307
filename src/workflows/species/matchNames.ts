import { bisectLeft } from 'd3-array';

import {
  FIRST_WORD,
  LAST_WORD,
  NAME_KINDS,
  PLACE_BITS,
  type NameIndex,
  type NameLanguage,
} from './nameIndex';

/** One typed word, as the beginnings of words that it may stand for. */
export type Term = readonly string[];

export interface Matches {
  /** The places of the species that match, in the order of the words that they match by. */
  found: number[];
  /** For each species of the index: how well its best name matches (0: none does), and which it is. */
  scores: Uint8Array;
  names: Int32Array;
}

const POINTS = {
  match: 1,
  preferred: 1,
  lastWord: 1,
  firstWord: 2,
  wholeWord: 2,
  familiar: 4,
  wholeName: 8,
};
export const BEST_SCORE = Object.values(POINTS).reduce((sum, points) => sum + points);

const WHOLE_WORD = 1 << PLACE_BITS;
const WHOLE_NAME = FIRST_WORD | LAST_WORD | WHOLE_WORD;
/** The points for each combination of those three flags. */
const FIT_POINTS = Array.from(
  { length: WHOLE_NAME + 1 },
  (_, fit) =>
    POINTS.match +
    (fit & FIRST_WORD ? POINTS.firstWord : 0) +
    (fit & LAST_WORD ? POINTS.lastWord : 0) +
    (fit & WHOLE_WORD ? POINTS.wholeWord : 0) +
    (fit === WHOLE_NAME ? POINTS.wholeName : 0),
);

export function noMatches({ owners }: NameIndex): Matches {
  const size = (owners[owners.length - 1] ?? -1) + 1;
  return { found: [], scores: new Uint8Array(size), names: new Int32Array(size).fill(-1) };
}

/**
 * Adds the species with a name in which each term begins a word of its own, in any order.
 * `acrossNames` lets the terms come from different names of one species: "eucalipto grandis".
 */
export function matchNames(
  { names, kinds, owners, words, starts, occurrences }: NameIndex,
  terms: readonly Term[],
  { language, acrossNames }: { language: NameLanguage; acrossNames: boolean },
  { found, scores, names: best }: Matches,
): void {
  if (terms.length === 0) scores.fill(POINTS.match).forEach((_, owner) => found.push(owner));
  const kindPoints = NAME_KINDS.map((kind) =>
    kind === 'scientific' || kind === language ? POINTS.familiar : 0,
  );
  const wordsFound = new Uint16Array(names.length);
  const fits = new Uint8Array(names.length);

  let needed = 0;
  terms.forEach((term, place) => {
    const before = needed;
    // In "pinus p" both terms begin "Pinus", so "p" has to begin two words.
    needed += terms.filter(
      (other) =>
        other === term ||
        (other.length === 1 && term.length === 1 && other[0]!.startsWith(term[0]!)),
    ).length;
    const enough = needed;
    const isLast = place === terms.length - 1;
    const position = (place === 0 ? FIRST_WORD : 0) | (isLast ? LAST_WORD : 0);
    for (const prefix of term) {
      const word = bisectLeft(words, prefix);
      const end = starts[bisectLeft(words, `${prefix}\uffff`, word)]!;
      const wholeWordEnd = isLast && words[word] === prefix ? starts[word + 1]! : 0;
      for (let at = starts[word]!; at < end; at++) {
        const occurrence = occurrences[at]!;
        const name = occurrence >> PLACE_BITS;
        const owner = owners[name]!;
        const holder = acrossNames ? owner : name;
        const soFar = wordsFound[holder]!;
        if (soFar < before) continue;
        if (soFar < enough) wordsFound[holder] = soFar + 1;
        const fit = (fits[holder]! |=
          (occurrence & position) | (at < wholeWordEnd ? WHOLE_WORD : 0));
        if (!isLast || soFar + 1 < enough) continue;

        const kind = kinds[name]!;
        const score =
          FIT_POINTS[fit]! +
          kindPoints[kind]! +
          (kind === kinds[name - 1] && owner === owners[name - 1] ? 0 : POINTS.preferred);
        if (score <= scores[owner]!) continue;
        if (scores[owner] === 0) found.push(owner);
        scores[owner] = score;
        best[owner] = name;
      }
    }
  });
}
