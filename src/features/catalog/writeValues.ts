import type { Locale } from '@/core/i18n/locale';
import { dotted } from '@/core/i18n/names';
import type { Species } from '@/model/species';

const unbroken = (text: string): string => text.replace(/ /g, '\u00a0');

/** "B1 1.2086 · B2 -2.0234 · B3 0.8148", or nothing. */
export const writeTaper = (
  { taperB1, taperB2, taperB3 }: Species,
  { format }: Locale,
  digits = 4,
): string =>
  dotted(
    ...[taperB1, taperB2, taperB3].map(
      (value, index) =>
        value !== null && unbroken(`B${index + 1} ${format.brief('ratio', value, digits)}`),
    ),
  );

/** A species' values in one line, for a list. */
export function writeValues(species: Species, locale: Locale): string {
  const { t, format } = locale;
  const { densityTm3, bef, formFactor } = species;
  return dotted(
    format.brief('density', densityTm3),
    unbroken(`${t.catalog.befShort} ${format.brief('ratio', bef, 3)}`),
    formFactor !== null &&
      unbroken(`${t.catalog.formFactorShort} ${format.brief('ratio', formFactor, 3)}`),
    writeTaper(species, locale, 2),
  );
}
