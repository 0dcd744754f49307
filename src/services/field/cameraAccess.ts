import { PermissionStatus, type PermissionResponse } from 'expo';

import type { Camera, CameraAccess } from './types';

function accessOf({ granted, status, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}

const permissions = async () => (await import('expo-camera')).Camera;

export const cameraAccess: Pick<Camera, 'access' | 'request'> = {
  access: async () => accessOf(await (await permissions()).getCameraPermissionsAsync()),
  request: async () => accessOf(await (await permissions()).requestCameraPermissionsAsync()),
};
