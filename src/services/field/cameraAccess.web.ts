import type { Camera, CameraAccess } from './types';

const STATES = { granted: 'granted', denied: 'blocked', prompt: 'unasked' } as const;

const access = (): Promise<CameraAccess> =>
  navigator.permissions.query({ name: 'camera' }).then(
    ({ state }) => STATES[state],
    () => 'unasked',
  );

// expo-camera reports a computer without a camera as a refusal, which no setting could mend.
export const cameraAccess: Pick<Camera, 'access' | 'request'> = {
  access,
  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach((track) => track.stop());
      return 'granted';
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'NotAllowedError')) return 'noCamera';
      return (await access()) === 'unasked' ? 'denied' : 'blocked';
    }
  },
};
