import { createFormat, type Format } from '../numbers/format';
import type { UnitSystem } from '../numbers/units';
import { en, type Dictionary } from './translations/en';
import { es } from './translations/es';
import { pt } from './translations/pt';

export const LANGUAGES = {
  en: { name: 'English', tag: 'en-US', dictionary: en },
  es: { name: 'Español', tag: 'es-ES', dictionary: es },
  pt: { name: 'Português', tag: 'pt-BR', dictionary: pt },
} as const;
export type Language = keyof typeof LANGUAGES;

/** The words and number formats of one user. Screens, workbook and report all write through it. */
export interface Locale {
  language: Language;
  t: Dictionary;
  format: Format;
}

const languageOf = (tag: string): string => tag.split('-')[0] ?? '';
const isLanguage = (code: string): code is Language => code in LANGUAGES;

/**
 * The chosen language, else the first of the device's that we have, else English. Numbers and dates
 * follow the device's region for that language, so Mexico gets 30.5 where Spain gets 30,5.
 */
export function createLocale(
  choice: Language | 'device',
  system: UnitSystem,
  deviceTags: readonly string[] = [],
): Locale {
  const language =
    choice === 'device' ? (deviceTags.map(languageOf).find(isLanguage) ?? 'en') : choice;
  const { tag, dictionary } = LANGUAGES[language];
  const regional = deviceTags.find((candidate) => languageOf(candidate) === language);
  const plainTag = regional && /^[a-z]+(-[A-Z]{2}|-\d{3})?/.exec(regional)?.[0];
  return { language, t: dictionary, format: createFormat(plainTag ?? tag, system) };
}
