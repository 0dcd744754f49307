import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { newOutboxFolder } from './outboxFolder';
import type { Outbox } from './types';

/** The file system's calls are synchronous, and their failures belong in the promise. */
const promised = <Value>(work: () => Value): Promise<Value> => Promise.resolve().then(work);

export const outbox: Outbox = {
  create: (fileName, mimeType) =>
    promised(() => {
      const folder = newOutboxFolder();
      const file = new File(folder, fileName);
      file.create({ overwrite: true });
      return {
        append: (bytes) => promised(() => file.write(bytes, { append: true })),
        deliver: () => shareAsync(file.uri, { mimeType, dialogTitle: fileName }),
        discard: () => promised(() => folder.delete()),
      };
    }),
};
