import { randomLcg } from 'd3-random';

import type { ProjectData } from '@/model/projectData';

import { syntheticProject, type Size } from './syntheticProject';

/** About 3 km. */
const SIDE_DEG = 0.027;

/** A made-up forest whose plots, or in a census whose trees, are scattered over a square. */
export function locatedProject(size: Size): ProjectData {
  const data = syntheticProject(size);
  const random = randomLcg(1);
  for (const record of size.plots > 0 ? data.plots : data.trees) {
    record.lat = -3 + random() * SIDE_DEG;
    record.lon = -60 + random() * SIDE_DEG;
  }
  return data;
}
