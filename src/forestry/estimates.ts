import type { Project } from '@/model/project';

import type { Stratum } from './design';
import { spreadOf, standardError, studentT, sumOf } from './statistics';

/** Sampling error alone. In a census it is all zeros. */
export interface SamplingError {
  se: number;
  df: number;
  t: number;
  /** The ± of the per-hectare figure, of the total, and as a percentage of either. */
  perHa: number;
  total: number;
  pct: number;
}

export interface Estimate {
  areaHa: number;
  perHa: number;
  total: number;
  /** Between a unit's plots. Null for a single plot, a census and a whole project. */
  sd: number | null;
  /** Null where a unit has a single plot. */
  error: SamplingError | null;
}

type Survey = Pick<Project, 'method' | 'confidence'>;

function withError(
  { areaHa, perHa, sd }: Pick<Estimate, 'areaHa' | 'perHa' | 'sd'>,
  spread: { se: number; df: number } | null,
  confidence: number,
): Estimate {
  const total = perHa * areaHa;
  if (!spread) return { areaHa, perHa, total, sd, error: null };
  const t = spread.df > 0 ? studentT(confidence, spread.df) : 0;
  const half = t * spread.se;
  const pct = half === 0 ? 0 : (100 * half) / perHa;
  const error = { ...spread, t, perHa: half, total: half * areaHa, pct };
  return { areaHa, perHa, total, sd, error };
}

/** A unit's estimate of any quantity, given the sum of that quantity in each place. */
export function estimateUnit(
  { method, confidence }: Survey,
  { areaHa, observations }: Stratum,
  sumAt: (place: number) => number,
): Estimate {
  const count = observations.length;
  const { mean, sd } = spreadOf(observations.map((one) => sumAt(one.place) / one.areaHa));
  const level = { areaHa, perHa: mean, sd };
  if (method === 'census') return withError(level, { se: 0, df: 0 }, confidence);
  if (sd === null) return withError(level, null, confidence);
  const sampled = sumOf(observations, (one) => one.areaHa) / areaHa;
  return withError(level, { se: standardError(sd, count, sampled), df: count - 1 }, confidence);
}

/** The stratified estimator: the units' estimates, weighted by area. */
export function combineUnits({ confidence }: Survey, units: readonly Estimate[]): Estimate {
  const areaHa = sumOf(units, (unit) => unit.areaHa);
  const level = { areaHa, perHa: sumOf(units, (unit) => unit.total) / areaHa, sd: null };
  if (units.some((unit) => !unit.error)) return withError(level, null, confidence);
  const variance = sumOf(units, (unit) => ((unit.areaHa / areaHa) * unit.error!.se) ** 2);
  const df = sumOf(units, (unit) => unit.error!.df);
  return withError(level, { se: Math.sqrt(variance), df }, confidence);
}

/** The estimate of a quantity that is a fixed multiple of another. */
export function scaleEstimate({ areaHa, perHa, total, sd, error }: Estimate, by: number): Estimate {
  return {
    areaHa,
    perHa: perHa * by,
    total: total * by,
    sd: sd === null ? null : sd * by,
    error: error && {
      ...error,
      se: error.se * by,
      perHa: error.perHa * by,
      total: error.total * by,
    },
  };
}
