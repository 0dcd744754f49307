import { deviceImages } from './deviceImages';
import { openFolder } from './folder';
import { createPhotoFiles } from './photoFiles';
import type { FieldServices } from './types';

export const fieldServices: FieldServices = {
  images: deviceImages,
  photoFiles: createPhotoFiles(openFolder('photos'), deviceImages),
};
