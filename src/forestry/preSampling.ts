import type { Unit } from '@/model/project';

import { plotResults } from './plotResults';
import type { Results } from './results';
import { requiredPlots, sharePlots } from './sampleSize';
import { spreadOf, standardError, studentT, sumOf } from './statistics';
import { expansionFactor } from './tree';

const COMPARED_ERRORS_PCT = [5, 10, 15, 20];

export interface StratumShare {
  unit: Unit;
  areaHa: number;
  required: number;
  measured: number;
  stillNeeded: number;
}

export interface SurveyPlan {
  mean: number;
  sd: number;
  cvPct: number;
  /** The error of the pilots alone. */
  currentErrorPct: number;
  possiblePlots: number;
  required: number;
  /** Student's t at `required` − 1 degrees of freedom. */
  t: number;
  strata: StratumShare[];
  stillNeeded: number;
  alternatives: { errorPct: number; required: number }[];
}

export interface PreSampling {
  /** The pilot volumes, m³/ha: ticked plots that have one, then typed values. */
  values: number[];
  /** Null with fewer than two values, or when all are zero. */
  plan: SurveyPlan | null;
}

export function preSampling(results: Results): PreSampling {
  const fromPlots = plotResults(results).flatMap(({ plot, perHa }) =>
    plot.isPilot && perHa && perHa.volume !== null ? [perHa.volume] : [],
  );
  const values = [...fromPlots, ...results.inventory.pilotValues.map((one) => one.volumeM3Ha)];
  const { mean, sd } = spreadOf(values);
  if (sd === null || mean === 0) return { values, plan: null };

  const { areaHa, plotSizeM2, confidence, targetErrorPct } = results.inventory.project;
  const cvPct = (100 * sd) / mean;
  const possiblePlots = areaHa * expansionFactor(plotSizeM2);
  const requiredFor = (errorPct: number): number =>
    requiredPlots({ cvPct, errorPct, possiblePlots, confidence });
  const required = requiredFor(targetErrorPct);
  const strata = shareAmongStrata(results, required);
  const se = standardError(sd, values.length, values.length / possiblePlots);
  return {
    values,
    plan: {
      mean,
      sd,
      cvPct,
      currentErrorPct: (100 * studentT(confidence, values.length - 1) * se) / mean,
      possiblePlots,
      required,
      t: studentT(confidence, required - 1),
      strata,
      stillNeeded: sumOf(strata, (stratum) => stratum.stillNeeded),
      alternatives: COMPARED_ERRORS_PCT.map((errorPct) => ({
        errorPct,
        required: requiredFor(errorPct),
      })),
    },
  };
}

function shareAmongStrata({ units }: Results, count: number): StratumShare[] {
  const strata = units.filter(({ areaHa }) => areaHa > 0);
  const shares = sharePlots(
    count,
    strata.map(({ areaHa }) => areaHa),
  );
  return strata.map(({ unit, areaHa, summary }, index) => {
    const required = shares[index]!;
    const measured = summary?.plotCount ?? 0;
    return { unit, areaHa, required, measured, stillNeeded: Math.max(0, required - measured) };
  });
}
