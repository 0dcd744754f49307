import { Directory, File, Paths } from 'expo-file-system';

import type { Folder } from './types';

/** Under the documents folder, which the system never empties to make room. */
export function openFolder(folderName: string): Folder {
  const inFolder = <T>(work: (directory: Directory) => T | Promise<T>): Promise<T> =>
    new Promise((resolve) => {
      const directory = new Directory(Paths.document, folderName);
      if (!directory.exists) directory.create();
      resolve(work(directory));
    });
  const withFile = <T>(name: string, work: (file: File) => T | Promise<T>): Promise<T | null> =>
    inFolder((directory) => {
      const file = new File(directory, name);
      return file.exists ? work(file) : null;
    });

  return {
    write: (name, bytes) =>
      inFolder((directory) => {
        // A file gets its name only once it is whole.
        const part = new File(directory, 'unfinished');
        part.write(bytes);
        part.moveSync(new File(directory, name), { overwrite: true });
      }),
    read: (name) => withFile(name, (file) => file.bytes()),
    uri: (name) => withFile(name, (file) => file.uri),
    remove: async (name) => void (await withFile(name, (file) => file.delete())),
    usage: () =>
      inFolder((directory) => {
        const { files = [], size = 0 } = directory.info();
        return { files: files.length, bytes: size };
      }),
    clear: () => inFolder((directory) => directory.delete()),
  };
}
