import { LIMITS } from '@/model/limits';

import { curveValue, type HeightCurves } from './heightCurves';
import type { Inventory, Stems } from './stems';
import { BREAST_HEIGHT_M } from './tree';

const HEIGHTS_PER_PLOT_RATIO = 3;
const PLOT_RATIO = { min: 0.5, max: 2 };

/** How much taller than their curves each plot's measured trees are; 1 where too few tell. */
function plotRatios(stems: Stems, curves: HeightCurves): Float64Array {
  const { withHeight, unit, species, place, placeCount, dbhCm, measuredM } = stems;
  const heights = new Int32Array(placeCount);
  const measured = new Float64Array(placeCount);
  const expected = new Float64Array(placeCount);
  for (let k = 0, count = withHeight.length; k < count; k++) {
    const i = withHeight[k]!;
    const curve = curves.find(unit[i]!, species[i]!);
    if (!curve) continue;
    const dbh = dbhCm[i]!;
    const plot = place[i]!;
    heights[plot]! += 1;
    measured[plot]! += dbh * dbh * (measuredM[i]! - BREAST_HEIGHT_M);
    expected[plot]! += dbh * dbh * curveValue(curve, dbh);
  }
  return measured.map((sum, plot) =>
    heights[plot]! < HEIGHTS_PER_PLOT_RATIO
      ? 1
      : Math.min(PLOT_RATIO.max, Math.max(PLOT_RATIO.min, sum / expected[plot]!)),
  );
}

function highestTaperPoints({ taperPoints }: Inventory): Map<string, number> {
  const highest = new Map<string, number>();
  for (const { treeId, heightM } of taperPoints) {
    highest.set(treeId, Math.max(heightM, highest.get(treeId) ?? 0));
  }
  return highest;
}

/** Every tree's height: measured, else for a live tree estimated, else zero where no curve exists. */
export function fillHeights(
  inventory: Inventory,
  stems: Stems,
  curves: HeightCurves,
): Float64Array {
  const { withoutHeight, unit, species, place, dbhCm, merchM } = stems;
  const heights = stems.measuredM.slice();
  if (withoutHeight.length === 0) return heights;

  const { trees } = inventory;
  const { find } = curves;
  const ratios = inventory.project.method === 'plots' ? plotRatios(stems, curves) : null;
  const tapered = inventory.taperPoints.length > 0 ? highestTaperPoints(inventory) : null;
  const tallest = LIMITS.heightM.max;
  for (let k = 0, count = withoutHeight.length; k < count; k++) {
    const i = withoutHeight[k]!;
    const curve = find(unit[i]!, species[i]!);
    if (!curve) continue;
    let height = BREAST_HEIGHT_M + curveValue(curve, dbhCm[i]!) * (ratios ? ratios[place[i]!]! : 1);
    if (height > tallest) height = tallest;
    if (height < merchM[i]!) height = merchM[i]!;
    if (tapered) height = Math.max(height, tapered.get(trees[i]!.id) ?? 0);
    heights[i] = height;
  }
  return heights;
}
