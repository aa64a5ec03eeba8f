import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { serveWebApp, type WebServer } from '../../tools/web/server';
import { App } from './app';
import { installMicrophoneWatcher, Microphone } from './microphone';
import { ALL_VOICES, installSpeechStandIn, Speech, type StandInVoice } from './speech';

export { expect };

const QUIET_BROWSER = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Waits, for three seconds at most, until the page would let itself be closed without a warning. */
const untilSaved = (page: Page) =>
  page.evaluate(async () => {
    const mayClose = () => dispatchEvent(new Event('beforeunload', { cancelable: true }));
    for (let tries = 0; tries < 100 && !mayClose(); tries++)
      await new Promise((done) => setTimeout(done, 30));
  });

interface TestFixtures {
  /** The device's voices: `test.use({ voices: { installed: [] } })`. */
  voices: { installed: StandInVoice[] };
  speech: Speech;
  microphone: Microphone;
  app: App;
  /** Page errors and foreign requests. Any left here fail the test; one that expects some takes them out. */
  faults: string[];
}

interface WorkerFixtures {
  server: WebServer;
  microphoneFile: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await serveWebApp(process.env.WEB_BUILD!, 0);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  microphoneFile: [
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'microphone-'));
      await provide(join(folder, 'take.wav'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ microphoneFile }, provide) =>
      provide({
        executablePath: process.env.CHROMIUM_PATH,
        args: [
          ...QUIET_BROWSER,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${microphoneFile}%noloop`,
        ],
      }),
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  voices: [{ installed: ALL_VOICES }, { option: true }],

  context: async ({ context, voices }, provide) => {
    await context.addInitScript(installSpeechStandIn, voices.installed);
    await context.addInitScript(installMicrophoneWatcher);
    await provide(context);
  },
  // Playwright leaves a page whatever it warns of, so a load straight after a touch would race with its save.
  page: async ({ page }, provide) => {
    const [goto, reload] = [page.goto.bind(page), page.reload.bind(page)];
    page.goto = (...args) => untilSaved(page).then(() => goto(...args));
    page.reload = (...args) => untilSaved(page).then(() => reload(...args));
    await provide(page);
  },
  speech: ({ page }, provide) => provide(new Speech(page)),
  microphone: async ({ page, microphoneFile }, provide) => {
    const microphone = new Microphone(page, microphoneFile);
    await microphone.load(new Float32Array());
    await provide(microphone);
  },
  app: ({ page, microphone }, provide) => provide(new App(page, microphone)),

  faults: [
    async ({ context, baseURL }, provide) => {
      const faults: string[] = [];
      context.on('weberror', (error) => faults.push(`page error: ${error.error().stack}`));
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) faults.push(`foreign request: ${request.url()}`);
      });
      // The page's own policy stops most foreign requests before they are made.
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy'))
          faults.push(`foreign request: ${message.text()}`);
      });
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
