import type { PlaceDetails } from '@/db/places';

import { useResults } from '../results';

/** Estimates need the whole project read, which past this size would hold up a phone's next tree. */
const MOST_TREES = 5000;

/** The estimated heights of a place's trees, by tree id. A large project's lists go without. */
export function useEstimatedHeights({
  project,
  unitId,
  plotId,
}: PlaceDetails): Map<string, number> {
  const { data } = useResults(project.id, project.treeCount <= MOST_TREES);
  const estimates = new Map<string, number>();
  data?.inventory.trees.forEach((tree, index) => {
    const heightM = data.stems.heightM[index];
    if (tree.unitId === unitId && tree.plotId === plotId && tree.heightM === null && heightM)
      estimates.set(tree.id, heightM);
  });
  return estimates;
}
