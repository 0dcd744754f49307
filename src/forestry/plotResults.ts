import type { Plot, Unit } from '@/model/project';

import type { Results } from './results';
import { amountsOf, type Amounts, type Tally } from './tally';
import { expansionFactor } from './tree';

export interface PlotResult {
  plot: Plot;
  unit: Unit;
  status: 'planned' | 'empty' | 'measured';
  tally: Tally;
  /** Null for a planned plot. */
  perHa: Amounts | null;
}

/** Every plot of the results' units, planned ones too. */
export function plotResults({ inventory, units, tallies }: Results): PlotResult[] {
  const unitsById = new Map(units.map(({ unit }) => [unit.id, unit]));
  const observed = new Set(units.flatMap((unit) => unit.observations.map(({ place }) => place)));
  return inventory.plots.flatMap((plot, place): PlotResult[] => {
    const unit = unitsById.get(plot.unitId);
    const tally = tallies[place]!;
    if (!unit) return [];
    if (!observed.has(place)) return [{ plot, unit, status: 'planned', tally, perHa: null }];
    const perHa = amountsOf(tally, expansionFactor(plot.sizeM2), inventory.project.carbonFraction);
    const status = tally.live + tally.dead > 0 ? 'measured' : 'empty';
    return [{ plot, unit, status, tally, perHa }];
  });
}
