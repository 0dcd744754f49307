import { execFileSync } from 'node:child_process';

// What `expo prebuild` would write, worked out in memory.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { android, ios } = config._internal.modResults;

test('Android asks only for what the app uses', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('iOS declares no microphone or background location, and has its texts in every language', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) =>
    /UsageDescription$|^UIBackgroundModes$/.test(key),
  );
  expect(asked.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  for (const language of ['es', 'pt'])
    expect(Object.keys(config.locales[language].ios)).toEqual(asked);
});
