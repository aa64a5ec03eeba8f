const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

// Each layer may import only from those after it.
const LAYERS = ['app', 'features', 'ui', 'storage', 'device', 'catalogue', 'scoring'];

const layering = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(0, index + 1).map((above) => `./src/${above}`), './tools'],
}));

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
    files: ['src/scoring/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] }],
    },
  },
]);
