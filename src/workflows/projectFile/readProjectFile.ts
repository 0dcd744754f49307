import { Refusal } from '@/core/Refusal';
import type { Bundle } from '@/model/bundle';

import {
  BUNDLE_ENTRY,
  checkFileSize,
  checkPhotoSize,
  FILE_EXTENSION,
  photoEntry,
  type PhotoSource,
} from './layout';
import { checkJsonSize, refusalFor, unpackBundle } from './packing';
import type { OnProgress } from './progress';
import { damaged, listEntries, readEntry, type ZipEntry, type ZipFile } from './zipEntries';

export interface ProjectFile {
  bundle: Bundle;
  readPhoto: PhotoSource;
}

const LEAVES_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

function entriesByPath(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const byPath = new Map<string, ZipEntry>();
  for (const entry of entries) {
    // Some Windows tools write backslashes.
    const path = entry.name.replaceAll('\\', '/');
    if (LEAVES_FOLDER.test(path)) {
      throw new Refusal('unsafePath', ({ t }) =>
        t.projectFile.problems.unsafePath(path.slice(0, 100)),
      );
    }
    if (byPath.has(path)) throw damaged();
    byPath.set(path, entry);
  }
  return byPath;
}

/** A file that was unzipped and zipped again has everything inside a folder. */
function findProjectFolder(paths: readonly string[]): string {
  const [path, another] = paths.filter((one) => `/${one}`.endsWith(`/${BUNDLE_ENTRY}`));
  if (path === undefined && paths.some((one) => one.endsWith(`.${FILE_EXTENSION}`))) {
    throw new Refusal('wrapped', ({ t }) => t.projectFile.problems.wrapped);
  }
  if (path === undefined) throw refusalFor({ reason: 'foreign' });
  if (another !== undefined)
    throw new Refusal('several', ({ t }) => t.projectFile.problems.several);
  return path.slice(0, -BUNDLE_ENTRY.length);
}

async function readText(file: ZipFile, entry: ZipEntry, onProgress?: OnProgress): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  await readEntry(file, entry, (piece, offset) => {
    const end = offset + piece.length;
    try {
      parts.push(decoder.decode(piece, { stream: end < entry.size }));
    } catch {
      throw refusalFor({ reason: 'notJson' });
    }
    return onProgress?.({ stage: 'reading', done: end, total: entry.size });
  });
  return parts.join('');
}

/** Reads and checks the records of a project file. Its photos stay in it until they are asked for. */
export async function readProjectFile(
  file: ZipFile,
  onProgress?: OnProgress,
): Promise<ProjectFile> {
  checkFileSize(file.size);
  const entries = await listEntries(file);
  const byPath = entriesByPath(entries);
  const folder = findProjectFolder([...byPath.keys()]);
  const records = byPath.get(folder + BUNDLE_ENTRY)!;
  checkJsonSize(records.size);
  const bundle = unpackBundle(await readText(file, records, onProgress));

  const entryOf = (photoId: string): ZipEntry | undefined =>
    byPath.get(folder + photoEntry(photoId));
  const sizes = bundle.photos.map(({ id }) => entryOf(id)?.size ?? 0);
  sizes.forEach(checkPhotoSize);
  checkFileSize(sizes.reduce((sum, size) => sum + size, 0));

  return {
    bundle,
    async readPhoto(photoId) {
      const entry = entryOf(photoId);
      if (!entry) return null;
      const jpeg = new Uint8Array(entry.size);
      await readEntry(file, entry, (piece, offset) => jpeg.set(piece, offset));
      return jpeg;
    },
  };
}
