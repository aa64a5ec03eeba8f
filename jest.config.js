// Renders the app as a phone does. Everything else is tested with Vitest and Playwright.
const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  'standard-navigation',
  '@gorhom',
  'react-freeze',
  'tinybase',
  'd3-',
  'immer',
  'p-limit',
  'yocto-queue',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.phone.test.tsx'],
  resolver: '<rootDir>/test/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone-setup.ts'],
  transform: {
    '\\.bin$': '<rootDir>/test/file-path-transform.js',
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), maxWorkers: 1, testTimeout: 300_000 };
