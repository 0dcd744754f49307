import { basalArea } from '../tree';
import type { StemProfile } from './profile';

/** (d/DBH)² = b1 + b2·z + b3·z², with z = h/H, and the values of z where that changes sign. */
export interface Quadratic {
  b1: number;
  b2: number;
  b3: number;
  roots: number[];
}

export function quadratic(b1: number, b2: number, b3: number): Quadratic {
  // This form of the roots stays accurate when b3 is zero or tiny.
  const q = -(b2 + (b2 < 0 ? -1 : 1) * Math.sqrt(b2 * b2 - 4 * b3 * b1)) / 2;
  const roots = [q / b3, b1 / q].filter(Number.isFinite).sort((a, b) => a - b);
  return { b1, b2, b3, roots };
}

/** The model of Kozak, Munro & Smith (1969), never below zero. */
export class QuadraticProfile implements StemProfile {
  readonly kind: 'species' | 'bole';
  readonly heightM: number;
  private readonly dbhCm: number;
  private readonly shape: Quadratic;

  constructor(kind: 'species' | 'bole', dbhCm: number, heightM: number, shape: Quadratic) {
    this.kind = kind;
    this.heightM = heightM;
    this.dbhCm = dbhCm;
    this.shape = shape;
  }

  diameterAt(heightM: number): number {
    const { b1, b2, b3 } = this.shape;
    const z = heightM / this.heightM;
    const squared = b1 + z * (b2 + z * b3);
    return squared > 0 ? this.dbhCm * Math.sqrt(squared) : 0;
  }

  volumeBetween(fromM: number, toM: number): number {
    if (toM <= fromM) return 0;
    const end = toM / this.heightM;
    let start = fromM / this.heightM;
    let sum = 0;
    for (const root of this.shape.roots) {
      if (root <= start || root >= end) continue;
      sum += this.areaUnder(start, root);
      start = root;
    }
    return basalArea(this.dbhCm) * this.heightM * (sum + this.areaUnder(start, end));
  }

  /** Over a stretch where the curve keeps its sign; zero where that is negative. */
  private areaUnder(from: number, to: number): number {
    const { b1, b2, b3 } = this.shape;
    const mean = b1 + (b2 * (from + to)) / 2 + (b3 * (from * from + from * to + to * to)) / 3;
    return Math.max(0, mean * (to - from));
  }
}
