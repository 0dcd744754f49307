const dataUri = (bytes, format = 'jpeg') =>
  `data:image/${format};base64,${Buffer.from(bytes).toString('base64')}`;

/** Photo files in memory. `files` maps each path to its bytes. */
export function memoryPhotoFiles() {
  const files = new Map();
  const inline = async (path) => (files.has(path) ? dataUri(files.get(path)) : null);
  return {
    files,
    write: async (path, jpeg) => void files.set(path, Uint8Array.from(jpeg)),
    read: async (path) => files.get(path) ?? null,
    remove: async (path) => void files.delete(path),
    uri: inline,
    inline,
  };
}

/** An image's bytes here are its address and the size asked for. */
const describedImages = () => ({
  jpeg: async (uri, maxPx) => Uint8Array.from(Buffer.from(`${uri} at ${maxPx}`)),
  inline: async (uri, maxPx, format) => dataUri(`${uri} at ${maxPx}`, format),
});

export const fieldDoubles = () => ({ photoFiles: memoryPhotoFiles(), images: describedImages() });
