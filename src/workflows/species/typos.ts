import { bisectLeft } from 'd3-array';

import type { Term } from './matchNames';

/** With a letter changed, a shorter word begins too many others to be of use. */
const SHORTEST_MISTYPED = 4;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Sorted lists of the words that are known. */
type Vocabulary = readonly (readonly string[])[];

const beginsAWord = (vocabulary: Vocabulary, prefix: string): boolean =>
  vocabulary.some((words) => words[bisectLeft(words, prefix)]?.startsWith(prefix));

const isAWord = (vocabulary: Vocabulary, word: string): boolean =>
  vocabulary.some((words) => words[bisectLeft(words, word)] === word);

/** What a word may have been before one letter was added, dropped, changed or swapped with the next. */
function respellings(vocabulary: Vocabulary, typed: string): Term {
  const edits = new Set<string>();
  for (let at = 0; at < typed.length && beginsAWord(vocabulary, typed.slice(0, at)); at++) {
    const [head, letter, tail] = [typed.slice(0, at), typed.charAt(at), typed.slice(at + 1)];
    edits.add(head + tail).add(head + tail.charAt(0) + letter + tail.slice(1));
    for (const other of LETTERS) {
      if (beginsAWord(vocabulary, head + other))
        edits.add(head + other + tail).add(head + other + letter + tail);
    }
  }
  return [...edits].filter((edit) => beginsAWord(vocabulary, edit));
}

/** The ways to read typed words if they hold one typo, a missing space included. */
export function readingsWithATypo(vocabulary: Vocabulary, words: readonly string[]): Term[][] {
  const terms = words.map((word) => [word]);
  const unknown = words.filter((word) => !beginsAWord(vocabulary, word));
  return words.flatMap((word, place) => {
    if (word.length < SHORTEST_MISTYPED || unknown.some((other) => other !== word)) return [];
    const halves = [...word]
      .map((_, at) => [word.slice(0, at), word.slice(at)] as const)
      .filter(([head, tail]) => isAWord(vocabulary, head) && beginsAWord(vocabulary, tail));
    return [[respellings(vocabulary, word)], ...halves.map(([head, tail]) => [[head], [tail]])].map(
      (mended) => [...terms.slice(0, place), ...mended, ...terms.slice(place + 1)],
    );
  });
}
