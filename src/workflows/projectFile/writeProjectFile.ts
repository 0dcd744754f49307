import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Bundle } from '@/model/bundle';

import {
  BUNDLE_ENTRY,
  checkFileSize,
  checkPhotoSize,
  photoEntry,
  type PhotoSource,
} from './layout';
import { packBundle } from './packing';
import type { OnProgress } from './progress';

const PIECE_BYTES = 1024 * 1024;

interface Writing {
  readPhoto: PhotoSource;
  append: (bytes: Uint8Array) => Promise<void>;
  onProgress?: OnProgress;
}

/** Writes a project file a piece at a time. Resolves to how many photos went into it. */
export async function writeProjectFile(
  bundle: Bundle,
  { readPhoto, append, onProgress }: Writing,
): Promise<number> {
  const pending: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pending.push(bytes);
  });
  let size = 0;
  const flush = async (): Promise<void> => {
    for (const bytes of pending.splice(0)) {
      size += bytes.length;
      checkFileSize(size);
      await append(bytes);
    }
  };

  const json = packBundle(bundle);
  // Most of what is left after the quickest level is random ids, which no level shrinks.
  const records = new ZipDeflate(BUNDLE_ENTRY, { level: 1 });
  zip.add(records);
  for (let at = 0; at < json.length; at += PIECE_BYTES) {
    await onProgress?.({ stage: 'writing', done: at, total: json.length });
    records.push(json.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= json.length);
    await flush();
  }

  let written = 0;
  for (const [done, { id }] of bundle.photos.entries()) {
    const jpeg = await readPhoto(id);
    if (!jpeg) continue;
    await onProgress?.({ stage: 'photos', done, total: bundle.photos.length });
    checkPhotoSize(jpeg.length);
    const photo = new ZipPassThrough(photoEntry(id));
    zip.add(photo);
    photo.push(jpeg, true);
    await flush();
    written++;
  }
  zip.end();
  await flush();
  return written;
}
