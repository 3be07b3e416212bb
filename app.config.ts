import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const BRAND_COLOR = '#2563eb';

const { env } = process;
// Expo sets NODE_ENV for a release bundle, so a forgotten APP_VARIANT cannot relax the checks.
const isDevelopment = env.APP_VARIANT === 'development' && env.NODE_ENV !== 'production';
const applicationId = env.APPLICATION_ID ?? 'com.example.revoir';

function readApiUrl(): string {
  const value = env.EXPO_PUBLIC_API_URL ?? '';
  // A development build takes the URL from `npm run dev:device` when it connects.
  if (isDevelopment) return value;
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https origin in a release build, got "${value}". ` +
        'Set APP_VARIANT=development for a development build.',
    );
  }
  return url.origin;
}

/** Google Maps crashes the app when a map opens without a key. */
function readMapsKey(name: string): string | undefined {
  if (!env[name] && !isDevelopment) throw new Error(`${name} is required in a release build.`);
  return env[name];
}

/** Android's default of 6 MB can fill with the cache alone, which would block the write queue. */
function withAsyncStorageSize(config: ExpoConfig, sizeMb: number): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((entry) => entry.type !== 'property' || entry.key !== key),
      { type: 'property', key, value: String(sizeMb) },
    ];
    return gradle;
  });
}

const config: ExpoConfig = {
  name: 'Revoir',
  slug: 'revoir',
  scheme: 'revoir',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { en: './assets/locales/en.json', fr: './assets/locales/fr.json' },
  extra: { apiUrl: readApiUrl() },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: env.BUILD_NUMBER ?? '1',
    appleTeamId: env.APPLE_TEAM_ID,
    googleServicesFile: env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist',
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { LSApplicationQueriesSchemes: ['findmy'] },
  },
  android: {
    package: applicationId,
    versionCode: Number(env.BUILD_NUMBER ?? 1),
    googleServicesFile: env.GOOGLE_SERVICES_JSON ?? './google-services.json',
    // The cache holds contact details and finders' positions.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // Libraries and the project template declare these. The camera needs WRITE_EXTERNAL_STORAGE
    // up to Android 9, so that one stays.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    '@react-native-community/datetimepicker',
    '@react-native-firebase/crashlytics',
    // Firebase requires static frameworks, which exclude its Swift Package Manager build.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: BRAND_COLOR,
        defaultChannel: 'scans',
        mode: isDevelopment ? 'development' : 'production',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 144,
        backgroundColor: '#f9fafb',
        dark: { image: './assets/icons/splash.png', backgroundColor: '#111827' },
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: readMapsKey('GOOGLE_MAPS_IOS_API_KEY'),
        androidGoogleMapsApiKey: readMapsKey('GOOGLE_MAPS_ANDROID_API_KEY'),
      },
    ],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: englishTexts.ios.NFCReaderUsageDescription,
        // The App Store rejects an upload that has the NDEF entitlement.
        includeNdefEntitlement: false,
        // iOS detects an NFC Forum Type 4 tag only if its NDEF application is listed.
        selectIdentifiers: ['D2760000850101'],
      },
    ],
  ],
};

export default withAsyncStorageSize(config, 64);
