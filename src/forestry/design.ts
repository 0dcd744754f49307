import { M2_PER_HA, shareArea } from '@/model/areas';
import type { Unit } from '@/model/project';

import type { Inventory } from './stems';
import type { Tally } from './tally';

/** A measured plot, or a cutting unit that has been started. */
export interface Observation {
  /** Its index in `Stems.place`. */
  place: number;
  areaHa: number;
}

/** A unit, and what has been observed in it. */
export interface Stratum {
  unit: Unit;
  areaHa: number;
  observations: Observation[];
  plannedPlots: number;
}

export function layOutStrata(
  { project, units, plots }: Inventory,
  tallies: readonly Tally[],
): Stratum[] {
  const { byUnit } = shareArea(project.areaHa, units);
  const hasTrees = (place: number): boolean => tallies[place]!.live + tallies[place]!.dead > 0;
  const strata = units.map((unit): Stratum => ({
    unit,
    areaHa: byUnit.get(unit.id)!,
    observations: [],
    plannedPlots: 0,
  }));

  if (project.method === 'census') {
    strata.forEach(({ areaHa, observations }, place) => {
      if (hasTrees(place)) observations.push({ place, areaHa });
    });
    return strata;
  }

  const byId = new Map(strata.map((stratum) => [stratum.unit.id, stratum]));
  plots.forEach((plot, place) => {
    const stratum = byId.get(plot.unitId)!;
    if (plot.isEmpty || hasTrees(place)) {
      stratum.observations.push({ place, areaHa: plot.sizeM2 / M2_PER_HA });
    } else {
      stratum.plannedPlots += 1;
    }
  });
  return strata;
}
