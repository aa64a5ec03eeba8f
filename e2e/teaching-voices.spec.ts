import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Page } from '@playwright/test';
import { contrastById } from '@/catalogue';
import { CLIPS_FOLDER } from '../tools/e2e/clips';
import { listingOf, runVoices } from '../tools/voices/testing';
import { serveWebApp } from '../tools/web/server';
import { clipOf, expect, test } from './support';
import { axeFindings } from './support/axe';
import { overflowing } from './support/layout';
import { played, watchPlayback } from './support/playback';

const EXPORT_MS = 600_000;
const nativeSpeaker = (page: Page) =>
  page.getByRole('button', { name: /^Native speaker/ }).filter({ visible: true });

/** Synthetic clips stand in for the corpus. The second "ship" is cut short, so that it can be told apart. */
async function prepareVoices(folder: string) {
  const pairs = contrastById('en.ih-ee')!.pairs;
  const [ship, sheep] = [await listingOf('en.ship'), await listingOf('en.sheep')];
  const sources = {
    ...Object.fromEntries(
      pairs.flatMap(([short, long]) => [
        [short.id, [ship]],
        [long.id, [sheep]],
      ]),
    ),
    'en.ship': [ship, { ...ship, endMs: 200, speaker: 'second', credit: 'Another voice', licence: 'CC0' }],
    'fr.rue': [await listingOf('fr.rue', { licence: 'GPL-3.0+', credit: 'A copyleft voice' })],
    'ja.kasa': [await listingOf('ja.kasa', { accentAgrees: false })],
  };
  const list = join(folder, 'sources.json');
  writeFileSync(list, JSON.stringify(sources));
  expect(await runVoices(['--corpus', CLIPS_FOLDER, '--sources', list, '--out', folder])).toMatchObject({
    status: 0,
  });
}

/** A test of an app that is exported for it, with the voices that `prepare` puts in a folder. */
const testOfBuild = (prepare?: (folder: string) => Promise<void>) =>
  test.extend({
    server: [
      async ({}, provide) => {
        // Metro bundles only what lies inside the project.
        mkdirSync('build', { recursive: true });
        const folder = mkdtempSync(resolve('build/voices-'));
        try {
          await prepare?.(folder);
          const app = join(folder, 'app');
          execFileSync('npm', ['run', '-s', 'build:web', '--', '--out', app], {
            env: { ...process.env, VOICES_FOLDER: folder },
          });
          const server = await serveWebApp(app, 0);
          await provide(server);
          await server.close();
        } finally {
          rmSync(folder, { recursive: true });
        }
      },
      { scope: 'worker', timeout: EXPORT_MS },
    ],
  });

const withVoices = testOfBuild(prepareVoices);
const withoutVoices = existsSync('assets/voices') ? testOfBuild() : test;

test.beforeEach(watchPlayback);

withoutVoices('a build without native voices shows nothing of them', async ({ page, microphone }) => {
  await page.goto('/symbol/en.ih');
  await expect(page.getByRole('button', { name: 'Play ship' })).toBeVisible();
  await expect(nativeSpeaker(page)).toHaveCount(0);

  await page.goto('/practice/en.ih.ship');
  await microphone.say(clipOf('en.ship'));
  await expect(page.getByRole('button', { name: 'Play standard' })).toBeVisible();
  await expect(nativeSpeaker(page)).toHaveCount(0);

  await page.goto('/drill/en.ih-ee?mode=listening');
  await expect(page.getByText('This device’s voice')).toBeVisible();
  await page.goto('/credits');
  await expect(page.getByRole('heading', { name: 'Dictionaries' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Native speakers' })).toHaveCount(0);
});

withVoices(
  '“Native speaker” plays each speaker in turn, beside the speech voice',
  async ({ page, speech }) => {
    await page.goto('/practice/en.ih.ship');
    for (const count of [1, 2, 3]) {
      await nativeSpeaker(page).click();
      await expect.poll(() => played(page)).toHaveLength(count);
    }
    const [first, second, third] = await played(page);
    expect(Math.abs(first - (await listingOf('en.ship')).endMs / 1000)).toBeLessThan(0.12);
    expect(Math.abs(second - 0.2)).toBeLessThan(0.12);
    expect(third).toBe(first);

    await page.getByRole('button', { name: 'Listen', exact: true }).click();
    await expect.poll(() => speech.spoken()).toMatchObject([{ text: 'ship' }]);
  },
);

withVoices('it is silent during a take, and offered again with the result', async ({ page, microphone }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/practice/en.ih.ship');
  const durationMs = await microphone.load(clipOf('en.ship'));
  await microphone.hold();
  await microphone.cue.waitFor();
  await expect(nativeSpeaker(page)).toBeDisabled();
  await page.waitForTimeout(durationMs);
  await microphone.release();

  await page.getByRole('dialog', { name: 'Result' }).getByRole('button', { name: 'Native speaker' }).click();
  await expect.poll(() => played(page)).toHaveLength(1);
  expect(await overflowing(page)).toEqual([]);
});

withVoices('only words with a recording to copy offer it', async ({ page }) => {
  await page.goto('/symbol/en.ih');
  await page.getByRole('button', { name: 'Native speaker: ship' }).click();
  await expect.poll(() => played(page)).toHaveLength(1);
  expect(await nativeSpeaker(page).count()).toBeLessThan(await page.getByTestId(/^example-/).count());
  expect(await axeFindings(page)).toEqual([]);

  // One is GPL, and the other has a wrong accent.
  for (const id of ['fr.y.rue', 'ja.k.kasa']) {
    await page.goto(`/practice/${id}`);
    await expect(page.getByRole('button', { name: 'Listen', exact: true })).toBeVisible();
    await expect(nativeSpeaker(page)).toHaveCount(0);
  }
});

withVoices('a listening drill prefers native speakers to the speech voice', async ({ page, speech }) => {
  await page.goto('/drill/en.ih-ee?mode=listening');
  await expect(page.getByText('A native speaker')).toBeVisible();
  await page.getByRole('button', { name: 'Play again' }).click();
  await expect.poll(async () => (await played(page)).length).toBeGreaterThan(0);
  expect(await speech.spoken()).toEqual([]);
});

withVoices('each speaker is credited, with the licence', async ({ page }) => {
  await page.goto('/credits');
  await expect(page.getByRole('heading', { name: 'Native speakers' })).toBeVisible();
  await expect(page.getByText(/^1 English recording\s*Another voice\s*CC0$/).first()).toBeVisible();
  await expect(page.getByText(/^1 Japanese recording\s*A test voice\s*CC BY-SA 4\.0$/).first()).toBeVisible();
  await expect(page.getByText('A copyleft voice')).toHaveCount(0);
});
