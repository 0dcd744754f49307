import { basalArea, BREAST_HEIGHT_M } from '../tree';
import type { StemProfile } from './profile';

const MOST_STEPS = 60;

/**
 * The smallest k ≥ 0 with (H/(H − 1.3))^k / (k + 1) = form factor, or for a tree too short to have
 * one, the k of least volume. In logarithms the left side is convex, so Newton's steps from zero
 * climb straight to the first root.
 */
function exponentFor(heightM: number, formFactor: number): number {
  const stretch = Math.log(heightM / (heightM - BREAST_HEIGHT_M));
  const leastVolumeAt = 1 / stretch - 1;
  if (!(leastVolumeAt > 0)) return 0;
  const target = Math.log(formFactor);
  if (leastVolumeAt * stretch + Math.log(stretch) >= target) return leastVolumeAt;

  let k = 0;
  for (let step = 0; step < MOST_STEPS; step++) {
    const gap = k * stretch - Math.log(k + 1) - target;
    if (gap < 1e-13) break;
    k += gap / (1 / (k + 1) - stretch);
  }
  return k;
}

/** (d/DBH)² = ((H − h)/(H − 1.3))^k, shaped so that the stem holds g·H·form factor. */
export class FormFactorProfile implements StemProfile {
  readonly kind = 'formFactor';
  readonly heightM: number;
  private readonly dbhCm: number;
  private readonly k: number;

  constructor(dbhCm: number, heightM: number, formFactor: number) {
    this.heightM = heightM;
    this.dbhCm = dbhCm;
    this.k = exponentFor(heightM, formFactor);
  }

  diameterAt(heightM: number): number {
    if (heightM >= this.heightM) return 0;
    if (this.k === 0) return this.dbhCm;
    const share = (this.heightM - heightM) / (this.heightM - BREAST_HEIGHT_M);
    return this.dbhCm * Math.exp((this.k / 2) * Math.log(share));
  }

  volumeBetween(fromM: number, toM: number): number {
    return Math.max(0, this.volumeAbove(fromM) - this.volumeAbove(toM));
  }

  private volumeAbove(heightM: number): number {
    return (basalArea(this.diameterAt(heightM)) * (this.heightM - heightM)) / (this.k + 1);
  }
}
