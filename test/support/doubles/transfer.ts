import { appWindow } from '@/services/transfer/appWindow';

/** A file as the picker hands it over. `contents` is bytes or text. */
export function pickedFile(name, contents) {
  const bytes = new Uint8Array(Buffer.from(contents));
  return {
    name,
    size: bytes.length,
    uri: `file:///picked/${name}`,
    read: async (start, end) => bytes.slice(start, end),
  };
}

/** Hands over these files one after the other, and then acts as if the user cancelled. */
export const pickerOf = (...files) => ({ files, pick: async () => files.shift() ?? null });

export const transferDoubles = () => ({ picker: pickerOf(), appWindow });
