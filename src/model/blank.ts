import { NO_POSITION } from './fields';
import type { Plot } from './project';
import type { Tree, TreePlace } from './tree';

/** A tree before anything has been measured on it. */
export function blankTree(
  { projectId, unitId, plotId }: TreePlace,
  {
    id,
    number,
    stem,
    speciesId,
    updatedAt,
  }: Pick<Tree, 'id' | 'number' | 'stem' | 'speciesId' | 'updatedAt'>,
): Tree {
  return {
    id,
    projectId,
    unitId,
    plotId,
    number,
    stem,
    speciesId,
    dbhCm: null,
    heightM: null,
    merchHeightM: null,
    quality: null,
    dead: false,
    notes: '',
    lat: null,
    lon: null,
    accuracyM: null,
    draft: null,
    updatedAt,
  };
}

/** What a plot has before anyone has been to it. */
export const PLANNED_PLOT = {
  slopeDeg: null,
  ...NO_POSITION,
  isPilot: false,
  isEmpty: false,
  measuredAt: null,
} satisfies Partial<Plot>;
