import { useEffect, useEffectEvent } from 'react';

import { createTileCache } from '@/services/field/tileCache';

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

export function memoryFolder() {
  const { files, write, read, remove } = memoryPhotoFiles();
  return {
    files,
    write,
    read,
    remove,
    uri: async (name) => (files.has(name) ? `memory:///${name}` : null),
    usage: async () => ({ files: files.size, bytes: Buffer.concat([...files.values()]).length }),
    clear: async () => files.clear(),
  };
}

/** A receiver that reports what the test gives it. With a `problem`, every watch ends in that. */
export function scriptedGps(problem = null) {
  const watchers = new Set();
  return {
    watchers,
    report: (fix) => watchers.forEach((onFix) => onFix(fix)),
    isAllowed: async () => problem !== 'denied',
    watch(onFix, onProblem) {
      if (problem) void Promise.resolve(problem).then(onProblem);
      else watchers.add(onFix);
      return () => watchers.delete(onFix);
    },
  };
}

/** A camera whose access starts as `first`, and becomes `answer` when it is asked for. */
export function scriptedCamera(first = 'unasked', answer = 'granted') {
  let access = first;
  return {
    access: async () => access,
    request: async () => (access = answer),
    Viewfinder({ onReady }) {
      const ready = useEffectEvent(() => onReady((maxPx) => describedImages().jpeg('shot', maxPx)));
      useEffect(() => ready(), []);
      return null;
    },
  };
}

export const fieldDoubles = () => ({
  gps: scriptedGps(),
  camera: scriptedCamera(),
  photoFiles: memoryPhotoFiles(),
  images: describedImages(),
  tiles: createTileCache(memoryFolder()),
  openSystemSettings: jest.fn(async () => {}),
});
