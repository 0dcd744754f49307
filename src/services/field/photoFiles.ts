import type { Folder, Images, PhotoFiles } from './types';

const THUMBNAIL_PX = 256;

const thumbnailOf = (path: string): string => `small-${path}`;

export function createPhotoFiles(folder: Folder, images: Images): PhotoFiles {
  let last: Promise<unknown> = Promise.resolve();
  /** One photo is decoded at a time, and none is removed while its thumbnail is being made. */
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }

  async function makeThumbnail(path: string): Promise<string | null> {
    const full = await folder.uri(path);
    if (full !== null && (await folder.uri(thumbnailOf(path))) === null) {
      await folder.write(thumbnailOf(path), await images.jpeg(full, THUMBNAIL_PX));
    }
    return folder.uri(thumbnailOf(path));
  }

  return {
    write: folder.write,
    read: folder.read,
    remove: (path) =>
      inTurn(async () => {
        await folder.remove(thumbnailOf(path));
        await folder.remove(path);
      }),
    async uri(path, size) {
      if (size === 'full') return folder.uri(path);
      return (await folder.uri(thumbnailOf(path))) ?? inTurn(() => makeThumbnail(path));
    },
    inline: (path, maxPx) =>
      inTurn(async () => {
        const full = await folder.uri(path);
        // A file that is no picture counts as missing, so that it cannot hold up a whole report.
        return full && images.inline(full, maxPx, 'jpeg').catch(() => null);
      }),
  };
}
