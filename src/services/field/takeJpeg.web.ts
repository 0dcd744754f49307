import type { CameraView } from 'expo-camera';

import { deviceImages } from './deviceImages';

const RETRY_MS = 100;
const RETRIES = 50;

/** A browser's camera calls itself ready before it has a frame, so an early shot waits for one. */
export async function takeJpeg(view: CameraView, maxPx: number): Promise<Uint8Array> {
  for (let tries = 0; ; tries++) {
    try {
      const { uri } = await view.takePictureAsync({ imageType: 'jpg' });
      return await deviceImages.jpeg(uri, maxPx);
    } catch (error) {
      const early = (error as { code?: unknown }).code === 'ERR_CAMERA_NOT_READY';
      if (!early || tries === RETRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}
