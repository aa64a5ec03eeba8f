import type { Page } from '@playwright/test';
import { clipOf, expect, test } from './support';
import { played, watchPlayback } from './support/playback';

const total = async (page: Page) => Number(await page.getByTestId('total-score').textContent());

test.beforeEach(watchPlayback);

test('tapping a phone gives its advice and plays that part of the take', async ({
  app,
  page,
  microphone,
}) => {
  await page.goto('/practice/en.ih.ship');
  await microphone.say(clipOf('en.sheep'));
  const vowel = page.getByTestId('phone-1');
  await expect(vowel).toHaveAccessibleName(/^short i, as in ship: off, \d+, sounded closer to long ee/);
  await expect(vowel).toContainText('/i/');

  await vowel.click();
  await expect(page.getByText(/^short i, as in ship · \d+$/)).toBeVisible();
  await expect(page.getByTestId('phone-advice')).toContainText('Drop your jaw');
  await expect.poll(() => played(page)).toHaveLength(1);
  await app.button('Play mine').click();
  await expect.poll(() => played(page)).toHaveLength(2);
  const [part, whole] = await played(page);
  expect(part).toBeGreaterThan(0.05);
  expect(part).toBeLessThan(whole / 2);
});

test('a mistake shows the mouth moving to the target, and leads to its drill', async ({
  app,
  page,
  microphone,
}) => {
  await page.goto('/practice/en.ih.ship');
  await microphone.say(clipOf('en.sheep'));
  await expect(page.getByRole('img', { name: 'yours: long ee, as in sheep' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'target: short i, as in ship' })).toBeVisible();
  await app.button('Drill these two sounds').click();
  await expect(page).toHaveURL(/drill\/en\.ih-ee/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Retry records in one touch, and shows the change since the last try', async ({
  app,
  page,
  microphone,
}) => {
  await page.goto('/practice/en.ih.ship');
  await microphone.say(clipOf('en.sheep'));
  await expect(page.getByText('First try at this word')).toBeVisible();
  const first = await total(page);

  const durationMs = await microphone.load(clipOf('en.ship'));
  await app.button('Retry').click();
  await microphone.cue.waitFor();
  await expect(page.getByTestId('level-meter')).toBeVisible();
  await page.waitForTimeout(durationMs);
  await microphone.button.click();
  await expect(page.getByText(`Up ${(await total(page)) - first} since your last try`)).toBeVisible();
});

test('Japanese shows the accent before the take, and under the pitch curves after it', async ({
  app,
  page,
  microphone,
}) => {
  const pattern = { name: 'Pitch accent: か high, then a fall, さ low' };
  await page.goto('/practice/ja.k.kasa');
  await expect(page.getByRole('img', pattern)).toBeVisible();
  await app.button('Hear the melody as a hum').click();
  await expect.poll(() => played(page)).toHaveLength(1);

  await microphone.say(clipOf('ja.kasa'));
  const sheet = page.getByRole('dialog', { name: 'Result' });
  await expect(sheet.getByRole('img', { name: /^Pitch curve\. .* The native one .*falls/ })).toBeVisible();
  await expect(sheet.getByRole('img', pattern)).toBeVisible();
  for (const curve of ['take-pitch', 'native-pitch']) {
    await expect(sheet.getByTestId(curve)).toHaveAttribute('d', /^M[\d.,CLMZe-]{60,}$/);
  }
});

test('the pitch curves mark the stressed syllable', async ({ page, microphone }) => {
  await page.goto('/practice/en.ih.dinner');
  await microphone.say(clipOf('en.dinner'));
  await expect(page.getByText('stressed syllable', { exact: true })).toBeVisible();
  const band = (await page.getByTestId('stressed-syllable').boundingBox())!;
  const plot = (await page.getByRole('img', { name: /^Pitch curve/ }).boundingBox())!;
  expect(band.x).toBeCloseTo(plot.x, 0);
  expect(band.width / plot.width).toBeCloseTo(2 / 4, 1);
});
