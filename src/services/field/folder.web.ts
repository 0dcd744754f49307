import type { Folder } from './types';

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** In the browser's private file system for this site. */
export function openFolder(folderName: string): Folder {
  const addresses = new Map<string, string>();
  const directory = async (): Promise<FileSystemDirectoryHandle> =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, { create: true });

  async function find(name: string): Promise<File | null> {
    const handle = await (await directory()).getFileHandle(name).catch(nullIfMissing);
    const file = await handle?.getFile().catch(nullIfMissing);
    // A file stays empty until its write has finished.
    return file && file.size > 0 ? file : null;
  }

  async function names(): Promise<string[]> {
    const all: string[] = [];
    for await (const name of (await directory()).keys()) all.push(name);
    return all;
  }

  function forget(name: string): void {
    const address = addresses.get(name);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(name);
  }

  async function remove(name: string): Promise<void> {
    forget(name);
    await (await directory()).removeEntry(name).catch(nullIfMissing);
  }

  return {
    remove,
    async write(name, bytes) {
      const handle = await (await directory()).getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
      forget(name);
    },
    async read(name) {
      const file = await find(name);
      return file && new Uint8Array(await file.arrayBuffer());
    },
    async uri(name) {
      const file = addresses.has(name) ? null : await find(name);
      if (file && !addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
      return addresses.get(name) ?? null;
    },
    async usage() {
      const files = (await Promise.all((await names()).map(find))).filter((file) => file !== null);
      return { files: files.length, bytes: files.reduce((sum, { size }) => sum + size, 0) };
    },
    clear: async () => void (await Promise.all((await names()).map(remove))),
  };
}
