import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'com.example.hedgefinder';

const config: ExpoConfig = {
  name: 'Hedge Finder',
  slug: 'hedge-finder',
  version,
  scheme: 'hedgefinder',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // The offline cache holds the user's positions, which must not outlive sign-out in a backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#312A9E',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Built with the iOS 27 SDK, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Android 12's phone-to-phone transfer ignores allowBackup. This plugin's rules keep the token
    // and AsyncStorage's database out of it.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
