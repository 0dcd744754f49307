import { studentT, sumOf } from './statistics';

export const LEAST_PLOTS = 2;

interface Precision {
  cvPct: number;
  errorPct: number;
  /** How many plots would cover the whole area. */
  possiblePlots: number;
  confidence: number;
}

/**
 * The smallest n that is enough when t is taken at n − 1 degrees of freedom. The need falls as n
 * grows, so halving finds it; feeding n back into t can cycle for ever.
 */
export function requiredPlots({ cvPct, errorPct, possiblePlots, confidence }: Precision): number {
  const needAt = (count: number): number => {
    const unlimited = ((studentT(confidence, count - 1) * cvPct) / errorPct) ** 2;
    return unlimited / (1 + unlimited / possiblePlots);
  };
  let low = LEAST_PLOTS;
  let high = LEAST_PLOTS;
  while (high < needAt(high)) [low, high] = [high + 1, high * 2];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (middle >= needAt(middle)) high = middle;
    else low = middle + 1;
  }
  return high;
}

/** Shares plots among strata by area (largest remainders first), with at least two in each. */
export function sharePlots(count: number, areasHa: readonly number[]): number[] {
  const totalHa = sumOf(areasHa, (area) => area);
  const exact = areasHa.map((area) => (count * area) / totalHa);
  const shares = exact.map(Math.floor);
  const spare = count - sumOf(shares, (share) => share);
  const byRemainder = exact
    .map((value, index) => ({ index, remainder: value % 1 }))
    .sort((a, b) => b.remainder - a.remainder);
  for (const { index } of byRemainder.slice(0, spare)) shares[index]! += 1;
  return shares.map((share) => Math.max(LEAST_PLOTS, share));
}
