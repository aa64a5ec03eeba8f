import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.phonetictrainer';
const PAPER = { light: '#FBF8F1', dark: '#161412' };

// Only a development build talks to the network, to fetch its code from Metro.
const isDevelopment = process.env.APP_VARIANT === 'development';

// Expo's template and libraries ask for these. The app uses none of them.
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];
const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];

const config: ExpoConfig = {
  name: 'Phonetic Trainer',
  slug: 'phonetic-trainer',
  scheme: 'phonetic-trainer',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopment ? [] : NETWORK_PERMISSIONS)].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: PAPER.light,
    },
  },
  web: { output: 'single', lang: 'en-GB' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-asset',
    'expo-font',
    'expo-status-bar',
    'expo-sharing',
    './plugins/with-no-icloud-backup.ts',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: PAPER.light,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: PAPER.dark },
      },
    ],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission:
          'The microphone is used to score your pronunciation. Recordings stay on this device.',
        iosBackgroundMode: false,
        androidPermissions: ['android.permission.RECORD_AUDIO'],
        androidForegroundService: false,
        // Without these two, the native build downloads nothing. WAV, MP3 and FLAC still decode.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
