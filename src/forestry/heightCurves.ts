import type { Run, Stems } from './stems';
import { BREAST_HEIGHT_M } from './tree';

export const HEIGHTS_PER_CURVE = 10;
export const LOWEST_CURVE_VALUE = 0.1;
/** Sums of ln(DBH) are taken around a typical value, which keeps their squares precise. */
const TYPICAL_LOG_DBH = 3;
/** Below this variance of ln(DBH) all the trees are the same size, and give no slope. */
const LEAST_VARIANCE = 1e-12;

/** H − 1.3 = a + b·ln(DBH), fitted on `count` measured heights. */
export interface HeightCurve {
  group: 'speciesInUnit' | 'species' | 'unit' | 'project';
  a: number;
  b: number;
  count: number;
}

/** The curve's metres above breast height. */
export function curveValue(curve: HeightCurve, dbhCm: number): number {
  const value = curve.a + curve.b * Math.log(dbhCm);
  return value > LOWEST_CURVE_VALUE ? value : LOWEST_CURVE_VALUE;
}

class LeastSquares {
  private count = 0;
  private x = 0;
  private y = 0;
  private xx = 0;
  private xy = 0;
  private fitted: HeightCurve | null | undefined;

  add(x: number, y: number): void {
    this.count += 1;
    this.x += x;
    this.y += y;
    this.xx += x * x;
    this.xy += x * y;
  }

  merge(other: LeastSquares): void {
    this.count += other.count;
    this.x += other.x;
    this.y += other.y;
    this.xx += other.xx;
    this.xy += other.xy;
  }

  curve(group: HeightCurve['group']): HeightCurve | null {
    if (this.fitted !== undefined) return this.fitted;
    const { count, x, y } = this;
    const spread = this.xx - (x * x) / count;
    const b = (this.xy - (x * y) / count) / spread;
    const a = y / count - b * (x / count + TYPICAL_LOG_DBH);
    // Equal heights have a slope of zero, which the sums give only to within rounding.
    const usable = count >= HEIGHTS_PER_CURVE && spread > LEAST_VARIANCE * count && b > 1e-9;
    this.fitted = usable ? { group, a, b, count } : null;
    return this.fitted;
  }
}

/** Adds a run's measured heights to its unit's sums, which are by species. */
function sumHeights(
  { measured, species, dbhCm, heightM }: Stems,
  { start, end }: Run,
  sums: LeastSquares[],
): void {
  for (let i = start; i < end; i++) {
    if (measured[i] === 0) continue;
    const cell = (sums[species[i]!] ??= new LeastSquares());
    cell.add(Math.log(dbhCm[i]!) - TYPICAL_LOG_DBH, heightM[i]! - BREAST_HEIGHT_M);
  }
}

export class HeightCurves {
  /** The curve of all the project's measured heights. */
  readonly project: HeightCurve | null;
  private readonly cells: LeastSquares[][] = [];
  private readonly bySpecies: LeastSquares[] = [];
  private readonly byUnit: LeastSquares[] = [];
  private readonly chosen: (HeightCurve | null)[][] = [];
  private readonly stems: Stems;

  constructor(stems: Stems) {
    this.stems = stems;
    const all = new LeastSquares();
    stems.runs.forEach((run) => sumHeights(stems, run, (this.cells[run.unit] ??= [])));
    this.cells.forEach((row, unit) =>
      row.forEach((cell, species) => {
        (this.bySpecies[species] ??= new LeastSquares()).merge(cell);
        (this.byUnit[unit] ??= new LeastSquares()).merge(cell);
        all.merge(cell);
      }),
    );
    this.project = all.curve('project');
  }

  /** The curve that the tree at an index had its height estimated from, if it had. */
  usedFor(index: number): HeightCurve | null {
    const { measured, heightM, unitOfPlace, place, species } = this.stems;
    if (measured[index] === 1 || heightM[index] === 0) return null;
    return this.inUnit(unitOfPlace[place[index]!]!)[species[index]!]!;
  }

  /** The curve of each species in a unit, by their indexes. */
  inUnit(unit: number): (HeightCurve | null)[] {
    return (this.chosen[unit] ??= Array.from(
      { length: this.stems.speciesCount },
      (_, species) =>
        this.cells[unit]?.[species]?.curve('speciesInUnit') ??
        this.bySpecies[species]?.curve('species') ??
        this.byUnit[unit]?.curve('unit') ??
        this.project,
    ));
  }
}
