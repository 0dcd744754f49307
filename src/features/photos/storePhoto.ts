import type { Database } from '@/db/database';
import { addPhoto } from '@/db/photos';
import type { Photo } from '@/model/place';
import type { PhotoFiles } from '@/services/field/types';
import { PhotoStage } from '@/workflows/photos/PhotoStage';

/** Writes the file and then its row, so that no row ever names a file that is not there. */
export async function storePhoto(
  db: Database,
  files: PhotoFiles,
  photo: Omit<Photo, 'id'>,
  jpeg: Uint8Array,
): Promise<void> {
  const stage = new PhotoStage(db, files);
  try {
    await addPhoto(db, { ...photo, id: db.newId() }, await stage.add(jpeg));
  } catch (error) {
    await stage.close();
    throw error;
  }
}
