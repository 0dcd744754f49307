import type { ReactNode } from 'react';

import type { PhotoOwner } from '@/model/place';

export function PhotoStrip(_props: { owner: PhotoOwner }): ReactNode {
  return null;
}
