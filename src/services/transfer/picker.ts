import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from './types';

function readRange(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

export const picker: FilePicker = {
  async pick(kind) {
    // Mail and messaging apps label documents with all sorts of types, and a filter would grey them out.
    const { assets } = await getDocumentAsync({ type: kind === 'image' ? 'image/*' : '*/*' });
    if (!assets?.[0]) return null;
    const { name, uri } = assets[0];
    const file = new File(uri);
    return {
      name,
      uri,
      size: file.size,
      read: (start, end) => new Promise((resolve) => resolve(readRange(file, start, end))),
    };
  },
};
