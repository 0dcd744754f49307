import type { TaperPoint } from '@/model/tree';

import { basalArea, BREAST_HEIGHT_M } from '../tree';
import { smalian, type StemProfile } from './profile';

export type StemPoint = Pick<TaperPoint, 'heightM' | 'diameterCm'>;

function between(lower: StemPoint, upper: StemPoint, heightM: number): number {
  const share = (heightM - lower.heightM) / (upper.heightM - lower.heightM);
  return lower.diameterCm * (1 - share) + upper.diameterCm * share;
}

function frustum(lengthM: number, lowerCm: number, upperCm: number): number {
  const [lower, upper] = [basalArea(lowerCm), basalArea(upperCm)];
  return (lengthM * (lower + upper + Math.sqrt(lower * upper))) / 3;
}

/** Straight lines between measured points. Sections are scaled by Smalian, and the tip as a cone. */
export class MeasuredProfile implements StemProfile {
  readonly kind = 'measured';
  readonly heightM: number;
  private readonly knots: StemPoint[];
  /** Where the unmeasured top of the stem begins. */
  private readonly topFromM: number;

  constructor(dbhCm: number, heightM: number, points: readonly StemPoint[], endsInTip: boolean) {
    const knots = [...points];
    const spansBreastHeight =
      points.some((point) => point.heightM <= BREAST_HEIGHT_M) &&
      points.some((point) => point.heightM >= BREAST_HEIGHT_M);
    if (!spansBreastHeight) knots.push({ heightM: BREAST_HEIGHT_M, diameterCm: dbhCm });
    knots.sort((a, b) => a.heightM - b.heightM);

    const lowest = knots[0]!;
    const highest = knots[knots.length - 1]!;
    if (lowest.heightM > 0) knots.unshift({ heightM: 0, diameterCm: lowest.diameterCm });
    if (highest.heightM < heightM) {
      knots.push({ heightM, diameterCm: endsInTip ? 0 : highest.diameterCm });
    }
    this.heightM = heightM;
    this.knots = knots;
    this.topFromM = highest.heightM;
  }

  diameterAt(heightM: number): number {
    const { knots } = this;
    for (let i = 1; i < knots.length; i++) {
      if (heightM <= knots[i]!.heightM) return between(knots[i - 1]!, knots[i]!, heightM);
    }
    return knots[knots.length - 1]!.diameterCm;
  }

  volumeBetween(fromM: number, toM: number): number {
    let volume = 0;
    for (let i = 1; i < this.knots.length; i++) {
      const lower = this.knots[i - 1]!;
      const upper = this.knots[i]!;
      const start = Math.max(fromM, lower.heightM);
      const end = Math.min(toM, upper.heightM);
      if (end <= start) continue;
      const section = lower.heightM >= this.topFromM ? frustum : smalian;
      volume += section(end - start, between(lower, upper, start), between(lower, upper, end));
    }
    return volume;
  }
}
