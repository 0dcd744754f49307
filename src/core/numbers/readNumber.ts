import { within, type Range } from '@/model/limits';

import type { Locale } from '../i18n/locale';
import { parseWithMark, readingsOf } from './parse';
import type { Quantity } from './units';

export interface NumberRule {
  quantity: Quantity;
  /** In stored units, from `LIMITS`. */
  range: Range;
  integer?: boolean;
  /** Blank is accepted, as null. */
  optional?: boolean;
}

export type Reading<Value> = { value: Value; error?: never } | { value?: never; error: string };

/** "Enter 1 to 300 cm", rounded inward so that both ends are accepted as shown. */
export function describeRange({ quantity, range }: NumberRule, { t, format }: Locale): string {
  const digits = format.unit(quantity).digits + 1;
  const inward = (limit: number, round: (value: number) => number): number => {
    const scaled = Number((format.toDisplay(quantity, limit) * 10 ** digits).toPrecision(14));
    return format.toStored(quantity, round(scaled) / 10 ** digits);
  };
  return t.common.outOfRange(
    format.editable(quantity, inward(range.min, Math.ceil)),
    format.brief(quantity, inward(range.max, Math.floor), digits),
  );
}

/** Reads what was typed, in the user's units, into a stored value, or says why it cannot. */
export function readNumber(text: string, rule: NumberRule, locale: Locale): Reading<number | null> {
  const { t, format } = locale;
  if (text.trim() === '') return rule.optional ? { value: null } : { error: t.common.needsNumber };

  const readings = readingsOf(text);
  if (readings.length === 0) return { error: t.common.notANumber };
  const whole = rule.integer ? readings.filter(Number.isInteger) : readings;
  if (whole.length === 0) return { error: t.common.notWhole };

  const stored = (shown: number): number => format.toStored(rule.quantity, shown);
  const [small, large] = whole.filter((shown) => within(stored(shown), rule.range));
  if (small === undefined) return { error: describeRange(rule, locale) };
  if (large !== undefined && parseWithMark(text, format.decimalMark) !== small) {
    const written = (shown: number): string => format.editable('ratio', shown);
    return { error: t.common.ambiguousNumber(written(large), written(small)) };
  }
  return { value: stored(small) };
}
