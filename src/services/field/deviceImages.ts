import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitWithin, JPEG_QUALITY } from './imageSize';
import type { Images } from './types';

async function shrink<T>(
  uri: string,
  maxPx: number,
  format: SaveFormat,
  read: (file: File) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes tens of megabytes, too many to leave to the garbage collector.
  const held: { release: () => void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const shrunk = await context.resize(fitWithin(original, maxPx)).renderAsync();
    held.push(shrunk);
    const file = new File((await shrunk.saveAsync({ format, compress: JPEG_QUALITY })).uri);
    return await read(file).finally(() => file.delete());
  } finally {
    held.forEach((native) => native.release());
  }
}

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const deviceImages: Images = {
  jpeg: (uri, maxPx) => shrink(uri, maxPx, SaveFormat.JPEG, (file) => file.bytes()),
  async inline(uri, maxPx, format) {
    const base64 = await shrink(uri, maxPx, FORMATS[format], (file) => file.base64());
    return `data:image/${format};base64,${base64}`;
  },
};
