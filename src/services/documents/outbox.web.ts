import type { Outbox } from './types';

/** Long enough for the browser to ask where to save, and to copy the file there. */
const KEPT_FOR_MS = 30 * 60 * 1000;

/** On disk, in the browser's file storage: it would hold blobs in memory. */
const openFolder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('outbox', { create: true });

/** Each file is named after the time that it was started. */
async function removeUpTo(time: number): Promise<void> {
  const folder = await openFolder();
  const names: string[] = [];
  for await (const name of folder.keys()) if (Number(name) <= time) names.push(name);
  // One that is still being written cannot be removed, and goes another time.
  await Promise.allSettled(names.map((name) => folder.removeEntry(name)));
}

export const outbox: Outbox = {
  clear: () => removeUpTo(Infinity),
  async create(fileName, mimeType) {
    const started = Date.now();
    await removeUpTo(started - KEPT_FOR_MS);
    const folder = await openFolder();
    const handle = await folder.getFileHandle(String(started), { create: true });
    const stream = await handle.createWritable();
    return {
      append: (bytes) => stream.write(bytes as BufferSource),
      async discard() {
        await stream.abort();
        await folder.removeEntry(handle.name);
      },
      async deliver() {
        await stream.close();
        const file = await handle.getFile();
        const link = document.createElement('a');
        link.href = URL.createObjectURL(file.slice(0, file.size, mimeType));
        link.download = fileName;
        link.click();
        setTimeout(() => {
          URL.revokeObjectURL(link.href);
          void removeUpTo(started);
        }, KEPT_FOR_MS);
      },
    };
  },
};
