import { defineConfig } from '@playwright/test';

// `npm run test:e2e` exports the app and finds a browser, then runs this.
export default defineConfig({
  testDir: 'e2e',
  // Recordings play into the microphone in real time, and a crowded processor would garble them.
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    permissions: ['microphone'],
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
