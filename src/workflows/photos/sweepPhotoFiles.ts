import type { Database } from '@/db/database';
import { forgetLooseFiles, listLooseFiles } from '@/db/looseFiles';
import type { PhotoFiles } from '@/services/field/types';

/**
 * Removes the files of deleted photos, and `withStaged` those that an interrupted import left. A
 * file that will not go stays listed for the next sweep.
 */
export async function sweepPhotoFiles(
  db: Database,
  files: Pick<PhotoFiles, 'remove'>,
  { withStaged = false } = {},
): Promise<void> {
  const removed: string[] = [];
  for (const path of await db.read((sql) => listLooseFiles(sql, withStaged))) {
    await files.remove(path).then(
      () => removed.push(path),
      () => undefined,
    );
  }
  // One statement that no screen shows: as a `write` it would reload them all, and sweep again.
  if (removed.length > 0) await db.read((sql) => forgetLooseFiles(sql, removed));
}
