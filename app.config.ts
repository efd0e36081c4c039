import type { ExpoConfig } from 'expo/config';

const NAVY = '#11224e';
const APPLICATION_ID = 'com.mitreline.app';

const cameraPermission = 'Mitreline uses the camera to photograph the openings that you measure.';
const microphonePermission =
  'Mitreline uses the microphone to record voice notes about an opening.';
const photosPermission = 'Mitreline attaches the photos that you choose to an opening.';

const config: ExpoConfig = {
  name: 'Mitreline',
  slug: 'mitreline',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
  },
  locales: { es: './locales/permissions/es.json', it: './locales/permissions/it.json' },
  plugins: [
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'it'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: '#ffffff' },
    ],
    'expo-image',
    'expo-sqlite',
  ],
};

/** A function, since Expo loads this module once, before it sets NODE_ENV. */
export default function getConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL ?? '';
  // The app refuses such an address at launch, so a release built with it could never start.
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, but is "${apiUrl}".`);
  }
  return { ...config, extra: { apiUrl } };
}
