// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { DARK_COLORS, LIGHT_COLORS } from './constants/colors';
import { LANGUAGES } from './core/settings/settings';
import englishStrings from './locales/native/en.json';

const APPLICATION_ID = 'com.landplotdiary.app';
const DEFAULT_OSRM_BASE_URL = 'https://router.project-osrm.org';

const variableSchema = z.string().trim().default('');
const environmentSchema = z.object({
  GOOGLE_MAPS_ANDROID_API_KEY: variableSchema,
  GOOGLE_MAPS_IOS_API_KEY: variableSchema,
  OSRM_BASE_URL: variableSchema
    .transform((url) => url || DEFAULT_OSRM_BASE_URL)
    .pipe(z.url({ protocol: /^https$/, error: 'OSRM_BASE_URL must be an https URL' })),
});
const environment = environmentSchema.parse(process.env);

const config: ExpoConfig = {
  name: 'Land Plot Diary',
  slug: 'land-plot-diary',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_COLORS.primary,
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/native/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Cleartext is for the development server on the local network only.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // The phone's own backup includes the diary, so it must restore the settings too.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    // The default uploads the database and the photos to Google Drive.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays, because the camera needs it on Android 9 and older.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: englishStrings.ios.NSCameraUsageDescription,
        photosPermission: englishStrings.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // On Android the list would add a system language picker that the in-app setting overrides.
    ['expo-localization', { supportedLocales: { ios: LANGUAGES } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishStrings.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        // Android crops the image to a circle of 192 dp.
        imageWidth: 184,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
  // Read by device/readBuildConfig.ts.
  extra: {
    osrmBaseUrl: environment.OSRM_BASE_URL,
    hasGoogleMapsKey: {
      android: environment.GOOGLE_MAPS_ANDROID_API_KEY !== '',
      ios: environment.GOOGLE_MAPS_IOS_API_KEY !== '',
    },
  },
};

export default config;
