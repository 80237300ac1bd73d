import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = process.env.PUMPFOIL_BUNDLE_ID ?? 'app.pumpfoil.tracker';

// Only scripts/build-web.ts sets this. A base URL would also move a native build's assets.
const webBaseUrl = process.env.PUMPFOIL_WEB_BASE_URL;

if (!webBaseUrl && !/^https?:\/\/./.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your server, such as https://foil.example.org.');
}

const config: ExpoConfig = {
  name: 'Pumpfoil',
  slug: 'pumpfoil',
  scheme: 'pumpfoil',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: BUNDLE_ID, usesAppleSignIn: true, config: { usesNonExemptEncryption: false } },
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
  ],
};

export default config;
