import { UNITS, type Quantity } from '@/core/numbers/units';
import { M2_PER_HA } from '@/model/areas';

/** How headers and cells spell each unit, in English, Spanish and Portuguese. */
const SPELLINGS = {
  'kg/m³': 'kg ?m ?3',
  'g/cm³': 'gr? ?cm ?3|g cc',
  't/m³': '(?:t|mg) ?m ?3',
  'lb/ft³': 'lbs? ?ft ?3',
  'm²': 'm2|sq ?m',
  'ft²': 'ft2|sq ?ft',
  ha: 'has?|hectare\\w*',
  ac: 'ac|acres?',
  mm: 'mm|mill?imet\\w+',
  cm: 'cms?|centimet\\w+',
  dm: 'dm|decimet\\w+',
  m: 'm|mts?|met(?:er|re|ro)s?',
  in: 'in|inch|inches|pulg\\w*|pol|polegadas?',
  ft: 'ft|feet|foot',
} as const;

export type FileUnit = keyof typeof SPELLINGS;

const SYMBOLS = Object.keys(SPELLINGS) as FileUnit[];
const ANY_UNIT = new RegExp(
  `\\b(?:${SYMBOLS.map((symbol) => `(${SPELLINGS[symbol]})`).join('|')})\\b`,
  'g',
);

/** The last unit that some lower-case words name, so cm for "dbh in cm". */
export function unitIn(words: string): FileUnit | undefined {
  const last = [...words.matchAll(ANY_UNIT)].pop();
  return last && SYMBOLS.find((_, index) => last[index + 1] !== undefined);
}

export const withoutUnits = (words: string): string => words.replace(ANY_UNIT, '');

type Convert = (written: number) => number;
/** The units that a column may be in, and how each becomes the stored one. */
export type Conversions = Partial<Record<FileUnit, Convert>>;

const same: Convert = (written) => written;
/** Rounds off the error of the product, so that 13 dm is 1.3 m and within the limit. */
const times =
  (factor: number): Convert =>
  (written) =>
    Number((written * factor).toPrecision(14));
const fromUs = (quantity: Quantity): Convert => times(UNITS[quantity].us.size);

export const CONVERSIONS = {
  diameter: { cm: same, mm: times(0.1), m: times(100), in: fromUs('diameter') },
  height: { m: same, dm: times(0.1), cm: times(0.01), ft: fromUs('height') },
  area: { ha: same, 'm²': times(1 / M2_PER_HA), ac: fromUs('area') },
  plotArea: {
    'm²': same,
    ha: times(M2_PER_HA),
    ac: fromUs('plotArea'),
    'ft²': fromUs('basalArea'),
  },
  density: { 't/m³': same, 'g/cm³': same, 'kg/m³': times(0.001), 'lb/ft³': fromUs('density') },
} satisfies Partial<Record<Quantity, Conversions>>;
