import { jStat } from 'jstat';

const quantiles = new Map<string, number>();

/** Student's t for a two-sided interval. */
export function studentT(confidence: number, df: number): number {
  const key = `${confidence} ${df}`;
  const value = quantiles.get(key) ?? jStat.studentt.inv(1 - (1 - confidence) / 2, df);
  quantiles.set(key, value);
  return value;
}

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  let sum = 0;
  for (let i = 0; i < items.length; i++) sum += valueOf(items[i]!);
  return sum;
}

/** The mean, and the sample standard deviation where there are at least two values. */
export function spreadOf(values: readonly number[]): { mean: number; sd: number | null } {
  const count = values.length;
  let sum = 0;
  for (let i = 0; i < count; i++) sum += values[i]!;
  const mean = sum / count;
  if (count < 2) return { mean, sd: null };
  let squares = 0;
  for (let i = 0; i < count; i++) squares += (values[i]! - mean) * (values[i]! - mean);
  return { mean, sd: Math.sqrt(squares / (count - 1)) };
}

/** What is left of 1 after adding up plots that cover their whole unit. */
const ROUNDING_DUST = 1e-12;

/** The standard error of a mean, corrected for the fraction of the area that was sampled. */
export function standardError(sd: number, count: number, sampledFraction: number): number {
  const unsampled = 1 - sampledFraction;
  return unsampled < ROUNDING_DUST ? 0 : (sd / Math.sqrt(count)) * Math.sqrt(unsampled);
}
