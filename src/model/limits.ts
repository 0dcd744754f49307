export interface Range {
  min: number;
  max: number;
}

/** What a stored value may be, in metric units. Forms, file readers and the server all check these. */
export const LIMITS = {
  dbhCm: { min: 1, max: 300 },
  heightM: { min: 1.3, max: 90 },
  merchHeightM: { min: 0.3, max: 90 },
  treeNumber: { min: 1, max: 999_999_999 },
  stem: { min: 1, max: 999 },
  plotSizeM2: { min: 50, max: 5000 },
  slopeDeg: { min: 0, max: 75 },
  areaHa: { min: 0.005, max: 1_000_000_000 },
  formFactor: { min: 0.1, max: 1 },
  carbonFraction: { min: 0.1, max: 1 },
  targetErrorPct: { min: 0.5, max: 50 },
  pilotVolumeM3Ha: { min: 0, max: 20_000 },
  densityTm3: { min: 0.05, max: 1.5 },
  bef: { min: 1, max: 10 },
  taperCoefficient: { min: -20, max: 20 },
  taperHeightM: { min: 0, max: 90 },
  taperDiameterCm: { min: 0, max: 600 },
  minSmallEndCm: { min: 0, max: 300 },
  logLengthM: { min: 0.3, max: 40 },
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
  accuracyM: { min: 0, max: 1_000_000 },
} as const satisfies Record<string, Range>;

/** The longest text of each kind, in characters. */
export const TEXT_LIMITS = { id: 120, name: 200, notes: 4000, logo: 1_000_000 } as const;

export const within = (value: number, { min, max }: Range): boolean => value >= min && value <= max;
