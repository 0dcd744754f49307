import type { Locale } from '@/core/i18n/locale';
import { Refusal } from '@/core/Refusal';
import type { SpeciesValues } from '@/model/coefficients';
import { numberEntry, type Entry } from '@/workflows/forms/entries';
import { densityHint, taperProblem, VALUE_RULES } from '@/workflows/species/speciesRules';

export type ValueEntries = { [Key in keyof SpeciesValues]: Entry<string, SpeciesValues[Key]> };

/** The form entries for a species' numbers. */
export function valueEntries(values: SpeciesValues): ValueEntries {
  const density = numberEntry(values.densityTm3, VALUE_RULES.densityTm3);
  return {
    densityTm3: {
      ...density,
      read(text, locale) {
        const reading = density.read(text, locale);
        const hint = reading.error && densityHint(text, locale);
        return hint ? { error: `${reading.error} ${hint}` } : reading;
      },
    },
    bef: numberEntry(values.bef, VALUE_RULES.bef),
    formFactor: numberEntry(values.formFactor, VALUE_RULES.formFactor),
    taperB1: numberEntry(values.taperB1, VALUE_RULES.taperB1),
    taperB2: numberEntry(values.taperB2, VALUE_RULES.taperB2),
    taperB3: numberEntry(values.taperB3, VALUE_RULES.taperB3),
  };
}

/** The check that takes several entries together. `ValueFields` shows the reason beside them. */
export function checkTaper(values: SpeciesValues, locale: Locale): void {
  if (taperProblem(values, locale)) throw new Refusal('taper', ({ t }) => t.common.checkFields);
}
