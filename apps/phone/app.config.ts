import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = process.env.PUMPFOIL_BUNDLE_ID ?? 'app.pumpfoil.tracker';

// Only scripts/build-web.ts sets this. A base URL would also move a native build's assets.
const webBaseUrl = process.env.PUMPFOIL_WEB_BASE_URL;

if (!webBaseUrl && !/^https?:\/\/./.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your server, such as https://foil.example.org.');
}

/** What an account holds. All of it serves the app's own functions, and none of it tracking. */
const COLLECTED_DATA = [
  'Name',
  'UserID',
  'Health',
  'Fitness',
  'PreciseLocation',
  'OtherUserContent',
  'CustomerSupport',
];

/** Apple's reason codes for the APIs that React Native, Expo and the watch link use. */
const API_REASONS = { UserDefaults: 'CA92.1', FileTimestamp: 'C617.1', SystemBootTime: '35F9.1', DiskSpace: 'E174.1' };

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: BUNDLE_ID,
  appleTeamId: process.env.PUMPFOIL_APPLE_TEAM_ID,
  // Set here and not by EAS, because the watch app must carry the same number.
  buildNumber: process.env.PUMPFOIL_BUILD_NUMBER ?? '1',
  usesAppleSignIn: true,
  config: { usesNonExemptEncryption: false },
  // App Review asks for these because the watch app uses HealthKit, and the map uses Core Location.
  infoPlist: {
    NSHealthShareUsageDescription: 'Your watch reads your heart rate during a session.',
    NSHealthUpdateUsageDescription: 'Your watch saves each session to Health as a workout.',
    NSLocationWhenInUseUsageDescription:
      'Your location finds the spots near you. On the watch it gives your speed, runs and track.',
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([api, reason]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    })),
    NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((kind) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  },
};

const config: ExpoConfig = {
  name: 'Pumpfoil',
  slug: 'pumpfoil',
  scheme: 'pumpfoil',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios,
  android: { package: BUNDLE_ID },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: webBaseUrl },
  plugins: [
    'expo-apple-authentication',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de', 'fr'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0B0E12' },
      },
    ],
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    'expo-background-task',
    // Adds targets/watch. It would ask a web build for an Apple team.
    ...(webBaseUrl ? [] : ['@bacons/apple-targets']),
  ],
};

export default config;
