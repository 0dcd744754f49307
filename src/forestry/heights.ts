import { LIMITS } from '@/model/limits';

import { curveValue, type HeightCurves } from './heightCurves';
import { LIVE, type Inventory, type Run, type Stems } from './stems';
import { BREAST_HEIGHT_M } from './tree';

const HEIGHTS_PER_PLOT_RATIO = 3;
const PLOT_RATIO = { min: 0.5, max: 2 };

/** Each plot's measured heights against their curves, weighted by DBH². */
type PlotSums = Record<'count' | 'measured' | 'expected', Float64Array>;

function sumRun(stems: Stems, run: Run, curves: HeightCurves, sums: PlotSums): void {
  const { measured, species, dbhCm, heightM } = stems;
  const { end, place } = run;
  const ofSpecies = curves.inUnit(run.unit);
  for (let i = run.start; i < end; i++) {
    const curve = measured[i] === 1 && ofSpecies[species[i]!];
    if (!curve) continue;
    const dbh = dbhCm[i]!;
    sums.count[place]! += 1;
    sums.measured[place]! += dbh * dbh * (heightM[i]! - BREAST_HEIGHT_M);
    sums.expected[place]! += dbh * dbh * curveValue(curve, dbh);
  }
}

/** How much taller than their curves each plot's measured trees are; 1 where too few tell. */
function plotRatios(stems: Stems, curves: HeightCurves): Float64Array {
  const column = (): Float64Array => new Float64Array(stems.placeCount);
  const sums = { count: column(), measured: column(), expected: column() };
  stems.runs.forEach((run) => sumRun(stems, run, curves, sums));
  return sums.measured.map((sum, plot) =>
    sums.count[plot]! < HEIGHTS_PER_PLOT_RATIO
      ? 1
      : Math.min(PLOT_RATIO.max, Math.max(PLOT_RATIO.min, sum / sums.expected[plot]!)),
  );
}

function estimateRun(stems: Stems, run: Run, curves: HeightCurves, ratio: number): void {
  const { status, measured, species, dbhCm, heightM } = stems;
  const ofSpecies = curves.inUnit(run.unit);
  const tallest = LIMITS.heightM.max;
  for (let i = run.start, { end } = run; i < end; i++) {
    if (status[i] !== LIVE || measured[i] === 1) continue;
    const curve = ofSpecies[species[i]!];
    if (!curve) continue;
    const height = BREAST_HEIGHT_M + curveValue(curve, dbhCm[i]!) * ratio;
    heightM[i] = height < tallest ? height : tallest;
  }
}

/** Writes an estimate into `stems.heightM` for each live tree that lacks a height and has a curve. */
export function fillHeights(
  { project, trees, taperPoints }: Inventory,
  stems: Stems,
  curves: HeightCurves,
): void {
  const ratios = project.method === 'plots' ? plotRatios(stems, curves) : null;
  stems.runs.forEach((run) => estimateRun(stems, run, curves, ratios?.[run.place] ?? 1));

  // An estimate is never below something that was measured on the tree.
  const { heightM } = stems;
  const raise = (index: number, floorM: number): void => {
    if (heightM[index] !== 0) heightM[index] = Math.max(heightM[index]!, floorM);
  };
  for (const index of stems.withMerchHeightOnly) raise(index, trees[index]!.merchHeightM!);
  if (taperPoints.length === 0) return;
  const highest = new Map<string, number>();
  for (const point of taperPoints)
    highest.set(point.treeId, Math.max(point.heightM, highest.get(point.treeId) ?? 0));
  trees.forEach((tree, index) => {
    if (tree.heightM === null) raise(index, highest.get(tree.id) ?? 0);
  });
}
