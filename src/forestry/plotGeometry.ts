import type { Plot } from '@/model/project';

/** A circle's radius or a square's side, in metres on the level. */
export const plotReach = (shape: Plot['shape'], sizeM2: number): number =>
  Math.sqrt(shape === 'circular' ? sizeM2 / Math.PI : sizeM2);

/** What to tape along sloping ground: a circle's radius, or a square's up-slope side. */
export function slopeReach(shape: Plot['shape'], sizeM2: number, slopeDeg: number): number {
  const cosine = Math.cos((slopeDeg * Math.PI) / 180);
  return plotReach(shape, sizeM2) / (shape === 'circular' ? Math.sqrt(cosine) : cosine);
}
