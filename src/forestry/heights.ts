import { LIMITS } from '@/model/limits';

import { curveValue, type HeightCurves } from './heightCurves';
import { LIVE, type Inventory, type Stems } from './stems';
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

function estimateHeights(
  stems: Stems,
  curves: HeightCurves,
  ratios: Float64Array | null,
): Float64Array {
  const { count, status, unit, species, place, dbhCm } = stems;
  const heights = stems.measuredM.slice();
  const tallest = LIMITS.heightM.max;
  for (let i = 0; i < count; i++) {
    if (status[i] !== LIVE || heights[i] !== 0) continue;
    const curve = curves.find(unit[i]!, species[i]!);
    if (!curve) continue;
    const height =
      BREAST_HEIGHT_M + curveValue(curve, dbhCm[i]!) * (ratios ? ratios[place[i]!]! : 1);
    heights[i] = height < tallest ? height : tallest;
  }
  return heights;
}

/** Every live tree's height: measured, else estimated, else zero where no curve exists. */
export function fillHeights(
  { project, trees, taperPoints }: Inventory,
  stems: Stems,
  curves: HeightCurves,
): Float64Array {
  const ratios = project.method === 'plots' ? plotRatios(stems, curves) : null;
  const heights = estimateHeights(stems, curves, ratios);

  // An estimate is never below something that was measured on the tree.
  const raise = (index: number, floorM: number): void => {
    if (heights[index] !== 0) heights[index] = Math.max(heights[index]!, floorM);
  };
  for (const index of stems.withMerchHeightOnly) raise(index, trees[index]!.merchHeightM!);
  if (taperPoints.length === 0) return heights;
  const highest = new Map<string, number>();
  for (const { treeId, heightM } of taperPoints)
    highest.set(treeId, Math.max(heightM, highest.get(treeId) ?? 0));
  trees.forEach(({ id, heightM }, index) => {
    if (heightM === null) raise(index, highest.get(id) ?? 0);
  });
  return heights;
}
