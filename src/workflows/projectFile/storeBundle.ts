import { Refusal } from '@/core/Refusal';
import { findOtherOwner, putBundle, readPhotoPaths } from '@/db/bundles';
import type { Database, Sql } from '@/db/database';
import type { Bundle } from '@/model/bundle';
import type { PhotoFiles } from '@/services/field/types';

import { PhotoStage } from '../photos/PhotoStage';
import { copyBundle } from './copyBundle';
import type { PhotoSource } from './layout';
import type { OnProgress } from './progress';

/** `replace` keeps the bundle's ids, and so takes the place of a project that has its id. */
export type Placement = { mode: 'replace' } | { mode: 'copy'; name: string };

type Storing = Placement & {
  readPhoto: PhotoSource;
  onProgress?: OnProgress;
  /** Runs last inside the transaction that stores the project. */
  finish?: (sql: Sql, projectId: string) => PromiseLike<unknown>;
};

export interface Stored {
  projectId: string;
  /** The photos whose picture neither the source nor this device had. */
  missingPhotos: number;
}

/**
 * Stores a checked bundle and its photo files, all or nothing. Where the source lacks a picture
 * that this device has, the device's is used.
 */
export async function storeBundle(
  db: Database,
  files: Pick<PhotoFiles, 'read' | 'write'>,
  source: Bundle,
  storing: Storing,
): Promise<Stored> {
  const { readPhoto, onProgress, finish } = storing;
  const copying = storing.mode === 'copy';
  const bundle = copying ? copyBundle(source, storing.name, db.newId) : source;
  const projectId = bundle.project.id;
  const owner = copying ? null : await db.read((sql) => findOtherOwner(sql, bundle));
  if (owner !== null)
    throw new Refusal('idTaken', ({ t }) => t.projectFile.problems.idTaken(owner));

  const originals = copying ? await db.read((sql) => readPhotoPaths(sql, source.project.id)) : null;
  const stage = new PhotoStage(db, files);
  try {
    const staged = new Map<string, string>();
    for (const [done, { id }] of source.photos.entries()) {
      await onProgress?.({ stage: 'photos', done, total: source.photos.length });
      const original = originals?.get(id);
      const jpeg = (await readPhoto(id)) ?? (original ? await files.read(original) : null);
      if (jpeg) staged.set(bundle.photos[done]!.id, await stage.add(jpeg));
    }
    await onProgress?.({ stage: 'saving' });
    return await db.write(async (sql) => {
      const paths = new Map([...(await readPhotoPaths(sql, projectId)), ...staged]);
      await putBundle(db, sql, bundle, paths);
      await finish?.(sql, projectId);
      // Cancel may have been pressed while the rows went in, and still undoes everything here.
      await onProgress?.({ stage: 'saving' });
      return { projectId, missingPhotos: bundle.photos.filter(({ id }) => !paths.has(id)).length };
    });
  } finally {
    await stage.close();
  }
}
