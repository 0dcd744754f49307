import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const IDENTIFIER = 'app.stemtally.field';
const GREEN = '#1D4433';

/** Without a key, Android builds draw the map on a plain grid. */
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: 'Stemtally',
  slug: 'stemtally',
  scheme: 'stemtally',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/mark-light.png',
      monochromeImage: './assets/mark-light.png',
      backgroundColor: GREEN,
    },
    // With it on, the back gesture can close the app in place of the screen.
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'RECORD_AUDIO',
    ].map((name) => `android.permission.${name}`),
  },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'Stemtally usa la cámara para fotografiar parcelas, árboles y puntos de campo.',
        NSLocationWhenInUseUsageDescription:
          'Stemtally usa su ubicación para situar parcelas, árboles y fotos en el mapa.',
        NSMotionUsageDescription: 'Stemtally no lee su actividad física.',
      },
    },
    pt: {
      ios: {
        NSCameraUsageDescription:
          'O Stemtally usa a câmera para fotografar parcelas, árvores e pontos de campo.',
        NSLocationWhenInUseUsageDescription:
          'O Stemtally usa sua localização para situar parcelas, árvores e fotos no mapa.',
        NSMotionUsageDescription: 'O Stemtally não lê sua atividade física.',
      },
    },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-font',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'es', 'pt'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark-green.png',
        imageWidth: 240,
        backgroundColor: '#F5F2E9',
        dark: { image: './assets/mark-light.png', backgroundColor: '#141612' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Stemtally uses the camera to photograph plots, trees and field points.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Stemtally uses your location to place plots, trees and photos on the map.',
        locationAlwaysPermission: false,
        // Never asked for, but the library links the API, and the App Store wants a text for it.
        motionUsagePermission: 'Stemtally does not read your motion or fitness activity.',
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
