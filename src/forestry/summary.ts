import type { Project } from '@/model/project';

import type { Stratum } from './design';
import { combineUnits, estimateUnit, scaleEstimate, type Estimate } from './estimates';
import type { Tally } from './tally';
import { CO2_PER_CARBON, diameterOfBasalArea } from './tree';

/** The headline figures, in the order that they are shown. */
export const MEASURES = ['trees', 'basalArea', 'volume', 'biomass', 'carbon', 'co2e'] as const;
export type Measure = (typeof MEASURES)[number] | 'deadTrees';

/** The figures of one unit, or of all the units that have data. */
export interface Summary {
  areaHa: number;
  /** Measured plots, empty ones included. Zero in a census. */
  plotCount: number;
  sampledHa: number;
  liveStems: number;
  deadStems: number;
  estimatedHeights: number;
  /** While any tree lacks a height, volume and all that follows from it are null. */
  missingHeights: number;
  trees: Estimate;
  deadTrees: Estimate;
  basalArea: Estimate;
  volume: Estimate | null;
  biomass: Estimate | null;
  carbon: Estimate | null;
  co2e: Estimate | null;
  quadraticMeanDbhCm: number | null;
  meanHeightM: number | null;
  /** Whether the error of volume is within the project's target. Null where there is none to judge. */
  targetMet: boolean | null;
}

type Counts = Record<
  'places' | 'sampledHa' | 'liveStems' | 'deadStems' | 'estimatedHeights' | 'missingHeights',
  number
>;

function countObserved(strata: readonly Stratum[], tallies: readonly Tally[]): Counts {
  const counts = {
    places: 0,
    sampledHa: 0,
    liveStems: 0,
    deadStems: 0,
    estimatedHeights: 0,
    missingHeights: 0,
  };
  for (const { observations } of strata) {
    observations.forEach(({ place, areaHa }) => {
      const tally = tallies[place]!;
      counts.places += 1;
      counts.sampledHa += areaHa;
      counts.liveStems += tally.live;
      counts.deadStems += tally.dead;
      counts.estimatedHeights += tally.estimatedHeights;
      counts.missingHeights += tally.missingHeights;
    });
  }
  return counts;
}

/**
 * Returns a function that sums up any strata, or gives null if none has data. Each stratum's
 * estimates are worked out once, however many summaries it is part of.
 */
export function summariser(
  project: Project,
  tallies: readonly Tally[],
): (strata: readonly Stratum[]) => Summary | null {
  const known = new Map<Stratum, Partial<Record<keyof Tally, Estimate>>>();
  const estimateIn = (stratum: Stratum, key: keyof Tally): Estimate => {
    const estimates = known.get(stratum) ?? {};
    known.set(stratum, estimates);
    return (estimates[key] ??= estimateUnit(project, stratum, (place) => tallies[place]![key]));
  };

  return (all) => {
    const strata = all.filter((stratum) => stratum.observations.length > 0);
    if (strata.length === 0) return null;
    const { places, ...counts } = countObserved(strata, tallies);
    const estimate = (key: keyof Tally): Estimate => {
      const estimates = strata.map((stratum) => estimateIn(stratum, key));
      return estimates.length === 1 ? estimates[0]! : combineUnits(project, estimates);
    };

    const trees = estimate('live');
    const basalArea = estimate('basalArea');
    const volume = counts.missingHeights > 0 ? null : estimate('volume');
    const biomass = volume && estimate('biomass');
    const carbon = biomass && scaleEstimate(biomass, project.carbonFraction);
    const stocked = trees.perHa > 0;
    return {
      areaHa: trees.areaHa,
      plotCount: project.method === 'plots' ? places : 0,
      ...counts,
      trees,
      deadTrees: estimate('dead'),
      basalArea,
      volume,
      biomass,
      carbon,
      co2e: carbon && scaleEstimate(carbon, CO2_PER_CARBON),
      quadraticMeanDbhCm: stocked ? diameterOfBasalArea(basalArea.perHa / trees.perHa) : null,
      meanHeightM: stocked && volume ? estimate('heights').perHa / trees.perHa : null,
      targetMet: stocked && volume?.error?.df ? volume.error.pct <= project.targetErrorPct : null,
    };
  };
}
