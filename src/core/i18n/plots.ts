import { plotReach, slopeReach } from '@/forestry/plotGeometry';
import type { Plot } from '@/model/project';

import type { Locale } from './locale';

type Outline = Pick<Plot, 'shape' | 'sizeM2'>;

/** "Radius 12.62 m". */
export const describeReach = ({ shape, sizeM2 }: Outline, { t, format }: Locale): string =>
  t.plots.reach[shape](format.measure('length', plotReach(shape, sizeM2)));

/** What to tape along the ground on a slope. */
export const describeSlopeReach = (
  { shape, sizeM2 }: Outline,
  slopeDeg: number,
  { t, format }: Locale,
): string =>
  t.plots.slopeReach[shape](
    format.brief('angle', slopeDeg, 1),
    format.measure('length', slopeReach(shape, sizeM2, slopeDeg)),
  );
