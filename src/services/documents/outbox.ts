import { File } from 'expo-file-system';

import { newOutboxFolder, promised, shareable } from './outboxFolder';
import type { Outbox } from './types';

export const outbox: Outbox = {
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
