import type { Locale } from '@/core/i18n/locale';
import { readingsOf } from '@/core/numbers/parse';
import type { NumberRule } from '@/core/numbers/readNumber';
import type { SpeciesValues } from '@/model/coefficients';
import { LIMITS, within } from '@/model/limits';

const TAPER = { quantity: 'ratio', range: LIMITS.taperCoefficient, optional: true } as const;

/** What each typed value of a species may be. */
export const VALUE_RULES = {
  densityTm3: { quantity: 'density', range: LIMITS.densityTm3 },
  bef: { quantity: 'ratio', range: LIMITS.bef },
  formFactor: { quantity: 'ratio', range: LIMITS.formFactor, optional: true },
  taperB1: TAPER,
  taperB2: TAPER,
  taperB3: TAPER,
} as const satisfies Record<keyof SpeciesValues, NumberRule>;

const KG_PER_T = 1000;

/** For a refused density: the unit that it seems to be in, and what to type. Null if none fits. */
export function densityHint(text: string, { t, format }: Locale): string | null {
  for (const typed of readingsOf(text)) {
    const meant = [
      { unit: 'kg/m³', densityTm3: typed / KG_PER_T },
      { unit: 'g/cm³', densityTm3: typed },
    ].find(({ densityTm3 }) => within(densityTm3, LIMITS.densityTm3));
    if (meant) return t.catalog.densityHint(meant.unit, format.brief('density', meant.densityTm3));
  }
  return null;
}

/** (d/DBH)² at the ground. Published curves have 0.9 to 1.5. */
const BUTT = { min: 0.5, max: 3 };

/** Why B1 to B3 cannot be used, or null. */
export function taperProblem(
  { taperB1: b1, taperB2: b2, taperB3: b3 }: Pick<SpeciesValues, 'taperB1' | 'taperB2' | 'taperB3'>,
  { t }: Locale,
): string | null {
  if ((b1 ?? b2 ?? b3) === null) return null;
  if (b1 === null || b2 === null || b3 === null) return t.catalog.taperIncomplete;
  const narrows = b2 + b3 < 0;
  const isStem = within(b1, BUTT) && narrows && within(b1 + b2 / 2 + b3 / 3, LIMITS.formFactor);
  return isStem ? null : t.catalog.taperNotAStem;
}
