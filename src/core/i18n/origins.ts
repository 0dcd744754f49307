import type { Origin } from '@/model/species';

import { citationOf } from '../citations';
import type { Locale } from './locale';
import { dotted } from './names';

/** One line on where a coefficient came from: "Species value · BAAD · n = 24 · derived". */
export function describeOrigin(
  { level, sources, sampleSize, derived }: Origin,
  { t, format }: Locale,
): string {
  return dotted(
    t.terms.originLevels[level],
    sources.map((key) => citationOf(key).short).join(', '),
    sampleSize !== null && `n\u00a0=\u00a0${format.number(sampleSize)}`,
    sources.length > 0 && (derived ? t.catalog.derived : t.catalog.published),
  );
}
