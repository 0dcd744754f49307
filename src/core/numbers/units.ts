export type UnitSystem = 'metric' | 'us';

export interface DisplayUnit {
  symbol: string;
  /** How many of the stored, metric unit make one of this. */
  size: number;
  /** Decimals shown by default. */
  digits: number;
}

const INCH_CM = 2.54;
const FOOT_M = 0.3048;
const ACRE_HA = 0.40468564224;
const SHORT_TON_T = 0.90718474;
const SQUARE_FOOT = FOOT_M ** 2;
const CUBIC_FOOT = FOOT_M ** 3;

function pair(
  [metric, metricDigits]: [string, number],
  [us, usDigits]: [string, number],
  size: number,
): Record<UnitSystem, DisplayUnit> {
  return {
    metric: { symbol: metric, size: 1, digits: metricDigits },
    us: { symbol: us, size, digits: usDigits },
  };
}

export const UNITS = {
  diameter: pair(['cm', 1], ['in', 1], INCH_CM),
  /** A stored diameter, shown as the tape reads it around the stem. */
  girth: {
    metric: { symbol: 'cm', size: 1 / Math.PI, digits: 1 },
    us: { symbol: 'in', size: INCH_CM / Math.PI, digits: 1 },
  },
  height: pair(['m', 1], ['ft', 1], FOOT_M),
  length: pair(['m', 2], ['ft', 1], FOOT_M),
  area: pair(['ha', 2], ['ac', 2], ACRE_HA),
  plotArea: pair(['m²', 0], ['ac', 3], ACRE_HA * 10_000),
  basalArea: pair(['m²', 3], ['ft²', 2], SQUARE_FOOT),
  volume: pair(['m³', 3], ['ft³', 1], CUBIC_FOOT),
  mass: pair(['t', 3], ['ton', 3], SHORT_TON_T),
  density: pair(['t/m³', 3], ['lb/ft³', 1], SHORT_TON_T / 2000 / CUBIC_FOOT),
  countPerArea: pair(['/ha', 1], ['/ac', 1], 1 / ACRE_HA),
  basalAreaPerArea: pair(['m²/ha', 2], ['ft²/ac', 1], SQUARE_FOOT / ACRE_HA),
  volumePerArea: pair(['m³/ha', 2], ['ft³/ac', 1], CUBIC_FOOT / ACRE_HA),
  massPerArea: pair(['t/ha', 2], ['ton/ac', 2], SHORT_TON_T / ACRE_HA),
  percent: pair(['%', 1], ['%', 1], 1),
  angle: pair(['°', 0], ['°', 0], 1),
  count: pair(['', 0], ['', 0], 1),
  ratio: pair(['', 2], ['', 2], 1),
} satisfies Record<string, Record<UnitSystem, DisplayUnit>>;

export type Quantity = keyof typeof UNITS;
