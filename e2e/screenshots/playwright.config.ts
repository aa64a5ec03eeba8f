import { defineConfig } from '@playwright/test';
import suites from '../../playwright.config';

export default defineConfig(suites, {
  testDir: '.',
  testMatch: '*.shots.ts',
  use: { deviceScaleFactor: 1.5 },
});
