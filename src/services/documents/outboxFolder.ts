import { Directory, Paths, type File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Printout } from './types';

/** Another app may read a shared file long after the share sheet has closed, once it has signal. */
const KEPT_FOR_MS = 3 * 24 * 60 * 60 * 1000;

function openRoot(): Directory {
  const root = new Directory(Paths.cache, 'outbox');
  root.create({ idempotent: true });
  return root;
}

export const clearOutbox = (): void => openRoot().delete();

/** An empty folder in the cache for one outgoing file. Those of earlier days are cleared away. */
export function newOutboxFolder(): Directory {
  const root = openRoot();
  const now = Date.now();
  for (const earlier of root.list()) {
    if (now - Number(earlier.name) > KEPT_FOR_MS) earlier.delete();
  }
  const folder = new Directory(root, String(now));
  folder.create({ idempotent: true });
  return folder;
}

/** The file system's calls are synchronous, and their failures belong in the promise. */
export const promised = <Value>(work: () => Value): Promise<Value> => Promise.resolve().then(work);

export const shareable = (file: File, mimeType: string): Printout => ({
  deliver: () => shareAsync(file.uri, { mimeType }),
  discard: () => promised(() => file.delete()),
});
