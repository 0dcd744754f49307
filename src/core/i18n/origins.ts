import type { Origin } from '@/model/species';

import type { Locale } from './locale';

/** One line on where a coefficient came from. */
export function describeOrigin(origin: Origin, { t }: Locale): string {
  return t.terms.originLevels[origin.level];
}
