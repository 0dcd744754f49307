import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Location from 'expo-location';

import { cameraAccess } from '@/services/field/cameraAccess';
import { deviceGps } from '@/services/field/deviceGps';
import { openFolder } from '@/services/field/folder';
import { takeJpeg } from '@/services/field/takeJpeg';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const settled = () => new Promise((resolve) => setTimeout(resolve));

describe('the phone’s GPS', () => {
  function watch({ granted = true, enabled = true } = {}) {
    const [onFix, onProblem, remove] = [jest.fn(), jest.fn(), jest.fn()];
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.hasServicesEnabledAsync.mockResolvedValue(enabled);
    Location.watchPositionAsync.mockReset().mockResolvedValue({ remove });
    const send = (latitude, timestamp, accuracy = 5) =>
      Location.watchPositionAsync.mock.lastCall[1]({
        timestamp,
        coords: { latitude, longitude: 7, accuracy },
      });
    const latitudes = () => onFix.mock.calls.map(([{ lat }]) => lat);
    return { stop: deviceGps.watch(onFix, onProblem), send, latitudes, onProblem, remove };
  }

  test('the last known place, a repeat and an invalid reading are no fixes', async () => {
    const { send, latitudes, stop, remove } = watch();
    await settled();
    const now = Date.now();
    send(1, now - 600_000);
    send(2, now);
    send(3, now);
    send(4, now + 1000, -1);
    send(5, now + 2000);
    stop();
    send(6, now + 3000);
    await settled();
    expect(latitudes()).toEqual([2, 5]);
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('a phone whose clock is an hour out still gets fixes', async () => {
    const { send, latitudes } = watch();
    await settled();
    for (const second of [1, 2, 3]) send(second, Date.now() - 3_600_000 + second * 1000);
    expect(latitudes()).toEqual([2, 3]);
  });

  test('stopping while permission is asked for never starts the receiver', async () => {
    watch().stop();
    await settled();
    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  test.each([
    [{ granted: false }, 'denied'],
    [{ enabled: false }, 'off'],
  ])('%j is reported as %s', async (state, problem) => {
    const { onProblem } = watch(state);
    await settled();
    expect(onProblem.mock.calls).toEqual([[problem]]);
  });
});

test.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'unasked'],
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('the camera permission %j is %s', async (response, access) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  expect(await cameraAccess.access()).toBe(access);
});

test('the phone’s folder keeps, replaces, counts and removes files', async () => {
  const folder = openFolder('photos');
  await folder.write('a.jpg', Uint8Array.of(9));
  await folder.write('a.jpg', Uint8Array.of(1, 2, 3));
  await folder.write('b.jpg', Uint8Array.of(4));
  expect([...(await folder.read('a.jpg'))]).toEqual([1, 2, 3]);
  expect(await folder.uri('a.jpg')).toBe(new File(Paths.document, 'photos/a.jpg').uri);
  expect(await folder.usage()).toEqual({ files: 2, bytes: 4 });
  await folder.remove('a.jpg');
  await folder.remove('a.jpg');
  expect(await folder.read('a.jpg')).toBeNull();
  await folder.clear();
  expect(await folder.uri('b.jpg')).toBeNull();
});

test('a shot is brought down in size, leaving no temporary file or bitmap', async () => {
  const [original, shrunk] = ['shot.jpg', 'shrunk.jpg'].map((name) => new File(Paths.cache, name));
  original.write(Uint8Array.of(1));
  shrunk.write(Uint8Array.of(2));
  const release = jest.fn();
  const context = {
    release,
    resize: jest.fn(() => context),
    renderAsync: async () => ({
      width: 3000,
      height: 4000,
      release,
      saveAsync: async () => shrunk,
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  expect([...(await takeJpeg({ takePictureAsync: async () => original }, 2048))]).toEqual([2]);
  expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  expect(release).toHaveBeenCalledTimes(3);
  expect([original.exists, shrunk.exists]).toEqual([false, false]);
});
