import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.kinstay';
const BRAND_COLOR = '#0066d6';

const config: ExpoConfig = {
  name: 'Kinstay',
  slug: 'kinstay',
  scheme: 'kinstay',
  description: 'One calendar for the family place',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // Without the operator's google-services.json, Android issues no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would keep the offline cache after the user has left a group.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND_COLOR },
  // `export:web` sets the path under which the server serves the web app.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#f5f5f5',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#000000' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Kinstay adds your family’s stays to the calendar on this phone.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Kinstay shares the photos that you choose in albums, posts and guides.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Kinstay uses your location to place a property, for its weather.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, so the App Store refuses a build without this text.
        motionUsagePermission: 'Kinstay does not read motion or fitness activity.',
      },
    ],
  ],
};

export default config;
