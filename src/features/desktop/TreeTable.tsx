import type { ReactNode } from 'react';

import type { PlaceDetails } from '@/db/places';

export function TreeTable(_props: { place: PlaceDetails }): ReactNode {
  return null;
}
