// Stand-ins for the native halves of libraries.
process.env.EXPO_PUBLIC_SERVER_URL = 'http://127.0.0.1';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings', () => ({
  installUIRuntimeBindings() {},
}));
jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  LineLayer: 'LineLayer',
  CircleLayer: 'CircleLayer',
  MarkerView: 'MarkerView',
  setAccessToken: jest.fn(async (token) => token),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItem: (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock('./src/platform/file-store', () => {
  const { memoryFiles } = require('./src/features/sync/testing/memory-storage.ts');
  const folders = {};
  return { openFileStore: (folder) => (folders[folder] ??= memoryFiles()) };
});
