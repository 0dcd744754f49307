import { fitWithin, JPEG_QUALITY } from './imageSize';
import type { Images } from './types';

// expo-image-manipulator resamples in JavaScript here, which stalls the page on every photo.
async function draw(uri: string, maxPx: number): Promise<HTMLCanvasElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), fitWithin(image, maxPx));
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export const deviceImages: Images = {
  async jpeg(uri, maxPx) {
    const canvas = await draw(uri, maxPx);
    const blob = await new Promise<Blob | null>((resolve) =>
      canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
    );
    if (!blob) throw new Error('The image could not be encoded');
    return new Uint8Array(await blob.arrayBuffer());
  },
  inline: async (uri, maxPx, format) =>
    (await draw(uri, maxPx)).toDataURL(`image/${format}`, JPEG_QUALITY),
};
