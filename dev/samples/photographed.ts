import { randomBytes, randomUUID } from 'node:crypto';

import type { Bundle } from '@/model/bundle';
import { NO_POSITION } from '@/model/fields';

import { syntheticProject } from './syntheticProject';

export interface Photographed {
  bundle: Bundle;
  /** By photo id. */
  pictures: Map<string, Uint8Array>;
}

/** Begins like a JPEG and is as incompressible as one, but shows nothing. */
export const noisePicture = (bytes = 2000): Buffer =>
  Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), randomBytes(bytes - 4)]);

/** A made-up project that was never backed up, with a photo of one tree for each picture. */
export function photographed(name: string, trees: number, jpegs: Uint8Array[] = []): Photographed {
  const plots = Math.ceil(trees / 25);
  const data = syntheticProject({ trees, plots, units: 1, species: 3, project: { name } });
  const photos = jpegs.map((_, index): Bundle['photos'][number] => ({
    id: randomUUID(),
    projectId: data.project.id,
    ownerType: 'tree',
    ownerId: data.trees[index % trees]!.id,
    ...NO_POSITION,
    positionFrom: null,
    takenAt: new Date(Date.parse(data.project.createdAt) + index * 1000).toISOString(),
  }));
  return {
    bundle: { ...data, photos, baseVersion: null, backupRecord: null },
    pictures: new Map(photos.map(({ id }, index) => [id, jpegs[index]!])),
  };
}
