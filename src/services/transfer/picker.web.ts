import { getDocumentAsync } from 'expo-document-picker';

import type { FileKind, FilePicker } from './types';

const OFFERED: Record<FileKind, string[]> = {
  project: ['.stemtally', '.zip'],
  spreadsheet: ['.csv', '.tsv', '.txt', '.xlsx'],
  image: ['image/*'],
};

export const picker: FilePicker = {
  async pick(kind) {
    const { assets } = await getDocumentAsync({ type: OFFERED[kind], base64: false });
    if (!assets?.[0]?.file) return null;
    const { name, uri, file } = assets[0];
    return {
      name,
      uri,
      size: file.size,
      read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    };
  },
};
