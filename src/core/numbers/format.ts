import type { DecimalMark } from './parse';
import { UNITS, type DisplayUnit, type Quantity, type UnitSystem } from './units';

/** Turns stored, metric values into text in one locale and system of units. */
export interface Format {
  locale: string;
  system: UnitSystem;
  decimalMark: DecimalMark;
  unit: (quantity: Quantity) => DisplayUnit;
  toDisplay: (quantity: Quantity, stored: number) => number;
  toStored: (quantity: Quantity, shown: number) => number;
  number: (value: number, digits?: number) => string;
  /** Converted and rounded, without its unit. */
  value: (quantity: Quantity, stored: number, digits?: number) => string;
  /** Converted and rounded, with its unit: "14.14 m³/ha". */
  measure: (quantity: Quantity, stored: number, digits?: number) => string;
  /** Like `measure`, without trailing zeros, for values that someone typed: "10 ha". */
  brief: (quantity: Quantity, stored: number, digits?: number) => string;
  /** As it stands in a text field: no grouping, no trailing zeros, and empty for null. */
  editable: (quantity: Quantity, stored: number | null) => string;
  date: (iso: string) => string;
  dateTime: (iso: string) => string;
}

const NO_BREAK_SPACE = '\u00a0';
const EXTRA_EDITABLE_DIGITS = 2;

export function createFormat(locale: string, system: UnitSystem): Format {
  const formatters = new Map<string, Intl.NumberFormat>();
  const write = (value: number, least: number, most: number, useGrouping = true): string => {
    const key = `${least} ${most} ${useGrouping}`;
    let formatter = formatters.get(key);
    if (!formatter) {
      const options = { minimumFractionDigits: least, maximumFractionDigits: most, useGrouping };
      formatter = new Intl.NumberFormat(locale, options);
      formatters.set(key, formatter);
    }
    return formatter.format(value);
  };
  const unit: Format['unit'] = (quantity) => UNITS[quantity][system];
  const toDisplay: Format['toDisplay'] = (quantity, stored) => stored / unit(quantity).size;
  const withSymbol = (quantity: Quantity, text: string): string => {
    const { symbol } = unit(quantity);
    return symbol === '' || symbol === '°' ? text + symbol : text + NO_BREAK_SPACE + symbol;
  };
  const value: Format['value'] = (quantity, stored, digits = unit(quantity).digits) =>
    write(toDisplay(quantity, stored), digits, digits);
  const day = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const dates = new Intl.DateTimeFormat(locale, day);
  const times = new Intl.DateTimeFormat(locale, { ...day, hour: 'numeric', minute: '2-digit' });

  return {
    locale,
    system,
    decimalMark: write(0.5, 1, 1).includes(',') ? ',' : '.',
    unit,
    toDisplay,
    toStored: (quantity, shown) => shown * unit(quantity).size,
    number: (number, digits = 0) => write(number, digits, digits),
    value,
    measure: (quantity, stored, digits) => withSymbol(quantity, value(quantity, stored, digits)),
    brief: (quantity, stored, digits = unit(quantity).digits) =>
      withSymbol(quantity, write(toDisplay(quantity, stored), 0, digits)),
    editable(quantity, stored) {
      if (stored === null) return '';
      const digits = unit(quantity).digits + EXTRA_EDITABLE_DIGITS;
      return write(toDisplay(quantity, stored), 0, digits, false);
    },
    date: (iso) => dates.format(new Date(iso)),
    dateTime: (iso) => times.format(new Date(iso)),
  };
}
