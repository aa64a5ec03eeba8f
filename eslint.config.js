const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

// Each layer may import only from those after it.
const LAYERS = ['app', 'features', 'ui', 'storage', 'device', 'catalogue', 'scoring'];

const layering = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(0, index).map((above) => `./src/${above}`), './tools', './test', './e2e'],
}));

const TEST_CODE = ['**/*.test.{ts,tsx}', 'src/**/testing/**'];

const forbid = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [{ regex: '/testing/', message: 'The app holds no test code.' }, ...patterns] },
  ],
});

const PLATFORM_CODE = [
  { regex: '^react-native$', importNames: ['Platform'], message: 'Only src/device differs by platform.' },
  {
    regex:
      '^(react-native-audio-api|expo-(speech|sqlite|file-system|haptics|sharing|document-picker|asset)|idb)$',
    message: 'Reach the device through src/device.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist', 'build', '.expo', '.venv', 'ios', 'android', 'test-results', 'playwright-report'] },
  expo,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    settings: { 'import/resolver': { typescript: true } },
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['{src,tools,plugins}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['makeStyles'] },
      ],
      'import/no-restricted-paths': ['error', { zones: layering }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_CODE,
    rules: { 'import/no-nodejs-modules': 'error', ...forbid() },
  },
  {
    files: ['src/{app,features,ui,storage}/**/*.{ts,tsx}'],
    ignores: TEST_CODE,
    rules: forbid(...PLATFORM_CODE),
  },
  {
    files: ['src/{catalogue,scoring}/**/*.ts'],
    ignores: TEST_CODE,
    rules: forbid({ regex: '^@?(react|expo)', message: 'The command line runs this code too.' }),
  },
  {
    files: ['**/*.test.{ts,tsx}', '{e2e,test}/**/*.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      'import/no-named-as-default-member': 'off',
      // Playwright reads the fixtures that a function needs from its pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
]);
