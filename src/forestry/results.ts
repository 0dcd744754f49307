import { shareArea } from '@/model/areas';

import { layOutStrata, type Stratum } from './design';
import { fitHeightCurves, type HeightCurves } from './heightCurves';
import { fillHeights } from './heights';
import { tabulateStems, type Inventory, type Stems } from './stems';
import { summariser, type Summary } from './summary';
import { emptyTally, treeAdder, type Tally } from './tally';

export interface UnitResult extends Stratum {
  /** Null for a unit with nothing measured, which is left out of `overall`. */
  summary: Summary | null;
}

/**
 * The one object that screens, workbook and report read. Tree rows, plot rows, stand tables,
 * products and pre-sampling are derived from it by the functions beside this file.
 */
export interface Results<Data extends Inventory = Inventory> {
  inventory: Data;
  units: UnitResult[];
  /** Null while nothing has been measured. Its `areaHa` is the area that the figures cover. */
  overall: Summary | null;
  unassignedHa: number;
  stems: Stems;
  /** Measured or estimated, by tree index; zero where there is neither. */
  heightsM: Float64Array;
  curves: HeightCurves;
  /** By place index. */
  tallies: Tally[];
}

export function computeResults<Data extends Inventory>(inventory: Data): Results<Data> {
  const { project } = inventory;
  const stems = tabulateStems(inventory);
  const curves = fitHeightCurves(stems);
  const heightsM = fillHeights(inventory, stems, curves);
  const tallies = tallyPlaces(stems, treeAdder(inventory, stems, heightsM));
  const strata = layOutStrata(inventory, tallies);
  const summarise = summariser(project, tallies);
  return {
    inventory,
    units: strata.map((stratum) => ({ ...stratum, summary: summarise([stratum]) })),
    overall: summarise(strata),
    unassignedHa: shareArea(project.areaHa, inventory.units).unassignedHa,
    stems,
    heightsM,
    curves,
    tallies,
  };
}

function tallyPlaces(
  { count, place, placeCount }: Stems,
  add: ReturnType<typeof treeAdder>,
): Tally[] {
  const tallies = Array.from({ length: placeCount }, emptyTally);
  for (let i = 0; i < count; i++) add(tallies[place[i]!]!, i, 1);
  return tallies;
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
