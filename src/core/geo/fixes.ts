import { mean } from 'd3-array';
import { getCenter, getDistance } from 'geolib';

import type { Position } from '@/model/fields';
import { LIMITS } from '@/model/limits';

import type { LatLon } from './coordinates';

/** One reading of the receiver, or an average of several. */
export interface Fix extends Position {
  accuracyM: number;
}

export const POOR_ACCURACY_M = 15;
/** A poor fix this many times worse than the best came from a mast or a receiver still warming up. */
const STRAY_FACTOR = 3;

export const isPoor = ({ accuracyM }: Pick<Position, 'accuracyM'>): boolean =>
  accuracyM !== null && accuracyM > POOR_ACCURACY_M;

export const metresBetween = (from: LatLon, to: LatLon): number => getDistance(from, to, 0.01);

/** A fix from what the phone or the browser reports. */
export const toFix = (reported: Record<'latitude' | 'longitude' | 'accuracy', number>): Fix => ({
  lat: reported.latitude,
  lon: reported.longitude,
  accuracyM: Math.min(Math.round(reported.accuracy * 10) / 10, LIMITS.accuracyM.max),
});

/**
 * The centre of the fixes, or null for none. Fixes seconds apart share most of their error, so the
 * accuracy does not shrink with their number: it is the receiver's own, or their scatter if wider.
 */
export function averageFixes(fixes: readonly Fix[]): Fix | null {
  const best = Math.min(...fixes.map(({ accuracyM }) => accuracyM));
  const kept = fixes.filter((fix) => !isPoor(fix) || fix.accuracyM <= STRAY_FACTOR * best);
  const centre = getCenter(kept);
  if (!centre) return null;
  const place = { lat: centre.latitude, lon: centre.longitude };
  const scatter = Math.sqrt(mean(kept, (fix) => metresBetween(fix, place) ** 2)!);
  const reported = mean(kept, ({ accuracyM }) => accuracyM)!;
  return toFix({ ...centre, accuracy: Math.max(reported, scatter) });
}
