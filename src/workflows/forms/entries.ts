import type { Locale } from '@/core/i18n/locale';
import { readNumber, type NumberRule, type Reading } from '@/core/numbers/readNumber';
import { TEXT_LIMITS } from '@/model/limits';

/** One input of a form: what it starts with, and how what it holds becomes a value. */
export interface Entry<Input, Value> {
  start(locale: Locale): Input;
  read(input: Input, locale: Locale): Reading<Value>;
  unit?(locale: Locale): string;
}

export function readText(
  text: string,
  { optional = false, limit = TEXT_LIMITS.name }: { optional?: boolean; limit?: number },
  { t }: Locale,
): Reading<string> {
  const value = text.trim();
  if (value === '' && !optional) return { error: t.common.needsText };
  return value.length > limit ? { error: t.common.tooLong(limit) } : { value };
}

export const textEntry = (
  initial: string,
  rule: Parameters<typeof readText>[1] = {},
): Entry<string, string> => ({
  start: () => initial,
  read: (text, locale) => readText(text, rule, locale),
});

type NumberOf<Rule> = Rule extends { optional: true } ? number | null : number;

export function numberEntry<const Rule extends NumberRule>(
  initial: number | null,
  rule: Rule,
): Entry<string, NumberOf<Rule>> {
  const start = ({ format }: Locale): string => format.editable(rule.quantity, initial);
  return {
    start,
    unit: ({ format }) => format.unit(rule.quantity).symbol,
    read(text, locale) {
      // Text that was not touched keeps the stored value, which its rounded form would change.
      const untouched = initial !== null && text === start(locale);
      const reading = untouched ? { value: initial } : readNumber(text, rule, locale);
      return reading as Reading<NumberOf<Rule>>;
    },
  };
}

/** A switch, or one of several options. */
export const choiceEntry = <Value>(initial: Value): Entry<Value, Value> => ({
  start: () => initial,
  read: (value) => ({ value }),
});
