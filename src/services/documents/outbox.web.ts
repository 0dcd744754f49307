import type { Outbox } from './types';

/** Long enough for the browser to ask where to save. */
const LINK_LIFE_MS = 10 * 60 * 1000;

export const outbox: Outbox = {
  create(fileName, mimeType) {
    // As blobs, the pieces are the browser's to keep on disk.
    const pieces: Blob[] = [];
    return Promise.resolve({
      append: (bytes) => Promise.resolve(void pieces.push(new Blob([bytes as BlobPart]))),
      discard: () => Promise.resolve(void pieces.splice(0)),
      deliver() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(pieces.splice(0), { type: mimeType }));
        link.download = fileName;
        link.click();
        setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
        return Promise.resolve();
      },
    });
  },
};
