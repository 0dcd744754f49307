import { LANGUAGES } from '@/core/i18n/locale';
import type { Dictionary } from '@/core/i18n/translations/en';
import { nameKey } from '@/workflows/species/spelling';

import { unitIn, withoutUnits, type FileUnit } from './fileUnits';

export interface Header {
  /** As the file has it. */
  title: string;
  /** Its words in lower case, without accents, unit or small words: "Nº da Árvore" is "no arvore". */
  phrase: string;
  unit: FileUnit | undefined;
}

/** For each thing that a column can hold, the phrases that name it, surest first. */
export type Vocabulary<Role extends string> = Record<Role, readonly RegExp[]>;

const LONGEST_HEADER = 80;
const SMALL_WORDS = /\b(of|the|at|de|del|da|do|la|el|al|en|em)\b|\ba(?= \w)/g;
const BREAST_HEIGHT = /1[.,]3\d? ?(m(?![a-z]))?|130 ?cm|4[.,]5 ?(ft|feet)/i;
/** A key to the column's codes: "(1-3)", "(L/D)". */
const LEGEND = /[([][^)\]]*[\d/=,][^)\]]*[)\]]/g;

/** "Altura total (HT)". */
const ABBREVIATION = /(?!^)\((?!est|adj)[a-z]{1,3}\)/gi;
/** Outside brackets, "pies" are trees. */
const FEET = /\((pies|pés)\)/i;

const spaced = (text: string): string =>
  nameKey(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).replace(
    /\b(dbh|gbh|dap|cap|ht|height|altura)(cm|mm|m|in|ft)\b/,
    '$1 $2',
  );

export function readHeader(text: string): Header {
  const title = text.slice(0, LONGEST_HEADER);
  const plain = title
    .normalize('NFKC')
    .replace(/\b([a-z])\.([a-z])\.([a-z])\b/i, '$1$2$3')
    .replace(BREAST_HEIGHT, ' bh ')
    .replace(FEET, ' ft ')
    .replace('#', ' no ');
  const words = withoutUnits(spaced(plain.replace(LEGEND, ' ').replace(ABBREVIATION, ' '))).trim();
  return {
    title,
    phrase: words.replace(SMALL_WORDS, '').replace(/ +/g, ' ').trim(),
    unit: unitIn(spaced(plain)),
  };
}

/** A word as the app's own workbooks may have it, whatever language they were written in. */
export const inAnyLanguage = (word: (t: Dictionary) => string): string[] =>
  Object.values(LANGUAGES).map(({ dictionary }) => word(dictionary));

/** Matches a whole phrase, whether or not its words are run together. */
export const named = (...alternatives: string[]): RegExp =>
  new RegExp(`^(?:${alternatives.join('|').replace(/ /g, ' ?')})$`);

const LABEL = '(?:id|no?|nr|nro|num|numero|number|cod|codigo|code|cd|name|nome|nombre)';

/** `named`, also with a word such as "no." or "code" before or after. */
export const labelled = (...alternatives: string[]): RegExp =>
  named(`(?:${LABEL} )?(?:${alternatives.join('|')})(?: ${LABEL})?`);
