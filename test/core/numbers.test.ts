import fc from 'fast-check';

import { createLocale } from '@/core/i18n/locale';
import { readNumber } from '@/core/numbers/readNumber';
import { LIMITS } from '@/model/limits';
import { numberEntry } from '@/workflows/forms/entries';

import { holds } from '../support/properties';

const metric = createLocale('en', 'metric');
const us = createLocale('en', 'us');
const DBH = { quantity: 'diameter', range: LIMITS.dbhCm };
const AREA = { quantity: 'area', range: LIMITS.areaHa };
const PLOT = { quantity: 'plotArea', range: LIMITS.plotSizeM2 };

test.each([
  ['30,5', DBH, 30.5],
  [' 30.5 ', DBH, 30.5],
  ['30.', DBH, 30],
  ['30,125', DBH, 30.125],
  ['1,000', PLOT, 1000],
  ['1.182,5', AREA, 1182.5],
  ['1,182.5', AREA, 1182.5],
  ['1 182,5', AREA, 1182.5],
  [',5', AREA, 0.5],
])('%j is read as a number', (text, rule, value) => {
  expect(readNumber(text, rule, metric)).toEqual({ value });
});

test.each(['30cm', '3 0', '3.0.5', '30,5,', '1e2', '0x1F', 'Infinity', '.', '-', '12+8'])(
  '%j is refused, not trimmed',
  (text) => {
    expect(readNumber(text, DBH, metric)).toEqual({ error: 'That is not a number.' });
  },
);

test('a mark that could group thousands is asked about, unless it is the locale’s decimal mark', () => {
  expect(readNumber('1,250', AREA, metric).error).toBe(
    'This could mean 1250 or 1.25. Type one of those.',
  );
  expect(readNumber('1,250', AREA, createLocale('pt', 'metric'))).toEqual({ value: 1.25 });
});

test('girths and inches are stored as centimetres of diameter, with ranges that can be typed', () => {
  expect(readNumber('12', DBH, us).value).toBeCloseTo(30.48, 12);
  expect(readNumber('100', { ...DBH, quantity: 'girth' }, metric).value).toBeCloseTo(31.831, 3);
  expect(readNumber('200', DBH, us).error).toBe('Must be from 0.4 to 118.11\u00a0in.');
});

// Factors from NIST Special Publication 811.
test.each([
  ['area', 2.471054],
  ['volume', 35.31467],
  ['mass', 1.102311],
  ['density', 62.42796],
  ['basalAreaPerArea', 4.356],
  ['volumePerArea', 35.31467 / 2.471054],
  ['countPerArea', 0.4046856],
])('one metric unit of %s is %d US units', (quantity, value) => {
  expect(us.format.toDisplay(quantity, 1)).toBeCloseTo(value, 4);
});

test('a form that is saved untouched in other units keeps the stored value', () => {
  const entry = numberEntry(500, PLOT);
  expect(entry.read(entry.start(us), us)).toEqual({ value: 500 });
});

test('numbers follow the device’s region for the language', () => {
  expect(createLocale('device', 'metric', ['fr-FR', 'es-MX']).format.number(30.5, 1)).toBe('30.5');
  expect(createLocale('es', 'metric', ['en-US']).format.number(30.5, 1)).toBe('30,5');
  expect(createLocale('device', 'metric', ['ja-JP']).language).toBe('en');
});

test('what a field shows reads back as the same value, in every language and system', () => {
  const locales = fc.constantFrom(
    ...['en', 'es', 'pt'].flatMap((language) =>
      ['metric', 'us'].map((system) => createLocale(language, system)),
    ),
  );
  holds(
    fc.property(locales, fc.integer({ min: 20, max: 5e7 }), (locale, thousandths) => {
      const stored = locale.format.toStored('area', thousandths / 1000);
      expect(readNumber(locale.format.editable('area', stored), AREA, locale)).toEqual({
        value: stored,
      });
    }),
  );
});
