import { File } from 'expo-file-system';

import { clearOutbox, newOutboxFolder, promised, shareable } from './outboxFolder';
import type { Outbox } from './types';

export const outbox: Outbox = {
  clear: () => promised(clearOutbox),
  create: (fileName, mimeType) =>
    promised(() => {
      const file = new File(newOutboxFolder(), fileName);
      file.create({ overwrite: true });
      return {
        ...shareable(file, mimeType),
        append: (bytes) => promised(() => file.write(bytes, { append: true })),
      };
    }),
};
