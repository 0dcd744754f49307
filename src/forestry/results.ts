import { shareArea } from '@/model/areas';

import { layOutStrata, type Stratum } from './design';
import { HeightCurves } from './heightCurves';
import { fillHeights } from './heights';
import { tabulateStems, type Inventory } from './stems';
import { summariser, type Summary } from './summary';
import { tallyGroups, type Stand, type Tally } from './tally';

export interface UnitResult extends Stratum {
  /** Null for a unit with nothing measured, which is left out of `overall`. */
  summary: Summary | null;
}

/**
 * The one object that screens, workbook and report read. Tree rows, plot rows, stand tables,
 * products and pre-sampling are derived from it by the functions beside this file.
 */
export interface Results<Data extends Inventory = Inventory> extends Stand<Data> {
  units: UnitResult[];
  /** Null while nothing has been measured. Its `areaHa` is the area that the figures cover. */
  overall: Summary | null;
  unassignedHa: number;
  curves: HeightCurves;
  /** By place index. */
  tallies: Tally[];
}

export function computeResults<Data extends Inventory>(inventory: Data): Results<Data> {
  const { project } = inventory;
  const stems = tabulateStems(inventory);
  const curves = new HeightCurves(stems);
  fillHeights(inventory, stems, curves);
  const tallies = tallyGroups({ inventory, stems }, stems.place, stems.placeCount);
  const strata = layOutStrata(inventory, tallies);
  const summarise = summariser(project, tallies);
  return {
    inventory,
    units: strata.map((stratum) => ({ ...stratum, summary: summarise([stratum]) })),
    overall: summarise(strata),
    unassignedHa: shareArea(project.areaHa, inventory.units).unassignedHa,
    stems,
    curves,
    tallies,
  };
}

/** The results of some units only. Heights keep the curves of the whole project, so no unit changes. */
export function selectUnits<Data extends Inventory>(
  results: Results<Data>,
  unitIds: readonly string[],
): Results<Data> {
  const units = results.units.filter(({ unit }) => unitIds.includes(unit.id));
  if (units.length === results.units.length) return results;
  const overall = summariser(results.inventory.project, results.tallies)(units);
  return { ...results, units, overall };
}
