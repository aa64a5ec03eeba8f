// Only native modules are replaced. The routes, the storage, its SQL and the scorer are the app's own.
jest.mock('react-native-audio-api', () => jest.requireActual('./fakes/audio-api'));
jest.mock('expo-speech', () => jest.requireActual('./fakes/speech'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => {
  const Sqlite = jest.requireActual('better-sqlite3');
  const { expoConnection } = jest.requireActual('@/storage/testing/sqlite-connection');
  return { openDatabaseAsync: async () => expoConnection(new Sqlite(':memory:'), async () => undefined) };
});
jest.mock('@/device/assets/read-asset', () => ({
  readAsset: async (path: string) => new Uint8Array(jest.requireActual('node:fs').readFileSync(path)),
}));
// Without it, react-native-screens logs that it is not linked.
jest
  .requireActual('react-native')
  .UIManager.getViewManagerConfig.mockImplementation(() => ({ Commands: {}, Constants: {} }));
