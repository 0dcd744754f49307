import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';

import { deviceImages } from './deviceImages';

export async function takeJpeg(view: CameraView, maxPx: number): Promise<Uint8Array> {
  const { uri } = await view.takePictureAsync();
  return deviceImages.jpeg(uri, maxPx).finally(() => new File(uri).delete());
}
