import { File, FileMode } from 'expo-file-system';

import { clearOutbox, newOutboxFolder, promised, shareable } from './outboxFolder';
import type { Outbox } from './types';

/** Through a handle, because on iOS a full disk makes `File.write` crash where a handle throws. */
function appendTo(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export const outbox: Outbox = {
  clear: () => promised(clearOutbox),
  create: (fileName, mimeType) =>
    promised(() => {
      const file = new File(newOutboxFolder(), fileName);
      file.create({ overwrite: true });
      return {
        ...shareable(file, mimeType),
        append: (bytes) => promised(() => appendTo(file, bytes)),
      };
    }),
};
