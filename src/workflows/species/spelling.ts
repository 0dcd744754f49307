/** The words of a name as they are compared: without case, accents, punctuation or hybrid sign. */
export function wordsOf(name: string): string[] {
  const words = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  return words.filter((word, index) => word !== 'x' || index === 0 || index === words.length - 1);
}

/** Equal for two spellings of one name. */
export const nameKey = (name: string): string => wordsOf(name).join(' ');

/** A built-in species' id depends on its name alone, so it is the same in every catalog. */
export const builtInId = (scientific: string): string => wordsOf(scientific).join('-');

/** Three letters each of genus and epithet: PINRAD. */
export const shortCode = (scientific: string): string =>
  wordsOf(scientific)
    .map((word) => word.slice(0, 3).toUpperCase())
    .join('');

/** What stands in for the epithet when only the genus is known. */
export const NO_EPITHET = /^(spp?|spec|species|indet)$/;

/** The key of a scientific name's species, without author or variety; "genus sp" for a genus. */
export function binomialKey(name: string): string {
  const [genus = '', epithet = 'sp'] = wordsOf(name);
  return `${genus} ${NO_EPITHET.test(epithet) ? 'sp' : epithet}`;
}
