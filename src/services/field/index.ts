import { lazy } from 'react';
import { Linking, Platform } from 'react-native';

import { cameraAccess } from './cameraAccess';
import { deviceGps } from './deviceGps';
import { deviceImages } from './deviceImages';
import { openFolder } from './folder';
import { createPhotoFiles } from './photoFiles';
import { createTileCache } from './tileCache';
import type { FieldServices } from './types';

export const fieldServices: FieldServices = {
  gps: deviceGps,
  camera: { ...cameraAccess, Viewfinder: lazy(() => import('./Viewfinder')) },
  images: deviceImages,
  photoFiles: createPhotoFiles(openFolder('photos'), deviceImages),
  tiles: createTileCache(openFolder('tiles')),
  openSystemSettings: Platform.OS === 'web' ? null : () => Linking.openSettings(),
};
