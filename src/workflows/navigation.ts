import { router, type Href } from 'expo-router';

import type { TreePlace } from '@/model/tree';

/** Goes back, or to `fallback` when the screen was opened by a link or a reload. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** The screen that lists a place's trees. */
export const placeHref = ({ unitId, plotId }: TreePlace): Href =>
  plotId === null ? `/unit/${unitId}` : `/plot/${plotId}`;

/** Tree entry for a tree that is stored only once something has been typed. */
export const newTreeHref = (id: string, { unitId, plotId }: Omit<TreePlace, 'projectId'>): Href =>
  `/tree/${id}?unit=${unitId}&plot=${plotId ?? ''}`;
