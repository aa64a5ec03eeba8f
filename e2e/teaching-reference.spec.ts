import type { Locator, Page } from '@playwright/test';

import { clipOf, expect, test } from './support';
import { axeFindings } from './support/axe';
import { attemptOf, startWith } from './support/stored-data';

const sideView = (page: Page | Locator) => page.getByRole('img', { name: /^Side view of the mouth/ });
const tongueOf = (view: Locator) => view.locator('path[stroke-width="2.2"]:not([stroke-dasharray])').first();
const dashedOutlines = (view: Locator) => view.locator('path[stroke-dasharray="5 4"]');
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

/** How many different shapes the tongue takes in the next two seconds. */
const tongueShapes = (view: Locator) =>
  tongueOf(view).evaluate(async (tongue) => {
    const shapes = new Set([tongue.getAttribute('d')]);
    new MutationObserver(() => shapes.add(tongue.getAttribute('d'))).observe(tongue, { attributes: true });
    await new Promise((resolve) => setTimeout(resolve, 2000));
    return shapes.size;
  });

async function openChart(page: Page, language: string, group: string, view = 'Chart') {
  await page.goto(`/language/${language}`);
  await tab(page, group).click();
  await tab(page, view).click();
  await expect(page.getByTestId(/^chart-/).first()).toBeVisible();
}

test.describe('mouth diagrams', () => {
  test('a sound has a side view and a front view, each also in words', async ({ page }) => {
    await page.goto('/symbol/en.ng');
    await expect(sideView(page)).toHaveAccessibleName(/soft palate, air through the nose, voice on/);
    await expect(sideView(page)).toContainText('soft palate');
    await expect(page.getByRole('img', { name: 'Front view of the mouth. Lips relaxed.' })).toBeVisible();

    await page.goto('/symbol/en.stress');
    await expect(page.getByRole('heading', { name: 'How to say it' })).toBeVisible();
    await expect(sideView(page)).toHaveCount(0);
  });

  for (const id of ['en.eye', 'de.ts']) {
    test(`${id} moves, and moves again on request`, async ({ page }) => {
      await page.goto(`/symbol/${id}`);
      await page.getByRole('button', { name: 'Show the movement again' }).click();
      expect(await tongueShapes(sideView(page))).toBeGreaterThan(2);
    });
  }

  test('with Reduce Motion a diphthong stands still and shows its start and end', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.goto('/symbol/en.eye');
    expect(await tongueShapes(sideView(page))).toBe(1);
    await expect(dashedOutlines(sideView(page)).first()).toBeVisible();
    await expect(page.getByRole('button', { name: 'Show the movement again' })).toHaveCount(0);
  });

  test('after a mistake, the sound heard moves to the target', async ({ page, microphone }) => {
    await page.goto('/practice/fr.y.rue');
    await microphone.say(clipOf('fr.roue'));
    const result = page.getByRole('dialog', { name: 'Result' });
    await expect(result.getByText('yours u')).toBeVisible();
    await expect(result.getByText('target y')).toBeVisible();
    await expect(result.getByText('Move the tongue forward.', { exact: true })).toBeVisible();
    await result.getByRole('button', { name: 'Show the movement again' }).click();
    expect(await tongueShapes(sideView(result))).toBeGreaterThan(2);
  });
});

test.describe('charts', () => {
  test('the vowel chart puts vowels where the tongue is, and opens them', async ({ page }) => {
    await openChart(page, 'fr', 'Vowels');
    const [i, y, u, a] = await Promise.all(
      ['i', 'y', 'u', 'a'].map(async (key) => (await page.getByTestId(`chart-fr.${key}`).boundingBox())!),
    );
    expect(i.x).toBeLessThan(y.x);
    expect(y.x).toBeLessThan(u.x);
    expect(a.y).toBeGreaterThan(i.y);
    await page.getByTestId('chart-fr.y').click();
    await expect(page).toHaveURL(/\/symbol\/fr\.y$/);
  });

  test('a practised symbol shows its best score, in figures as well as colour', async ({ page }) => {
    await startWith(page, [attemptOf({ total: 91 }), attemptOf({ total: 60 })]);
    await openChart(page, 'en', 'Vowels');
    const [practised, fresh] = [page.getByTestId('chart-en.ih'), page.getByTestId('chart-en.ae')];
    await expect(practised).toHaveAccessibleName(/best score 91$/);
    await expect(practised).toContainText('91');
    await expect(fresh).toHaveAccessibleName(/not practised$/);
    const colourOf = (glyph: Locator) => glyph.evaluate((element) => getComputedStyle(element).color);
    expect(await colourOf(practised.getByText('ɪ'))).not.toBe(await colourOf(fresh.getByText('æ')));
  });

  test('a kana opens its sound', async ({ page }) => {
    await openChart(page, 'ja', 'Vowels', 'Kana');
    await expect(page.getByTestId('chart-ふ')).toContainText('ɸɯ');
    await page.getByTestId('chart-ふ').click();
    await expect(page).toHaveURL(/\/symbol\/ja\.f$/);
  });

  for (const [language, group, view] of [
    ['de', 'Vowels', 'Chart'],
    ['ja', 'Consonants', 'Chart'],
    ['ja', 'Consonants', 'Kana'],
  ]) {
    test(`${language} ${group} ${view} fits a 320 px phone and passes axe`, async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await openChart(page, language, group, view);
      const misfits = await page.getByTestId(/^chart-/).evaluateAll((cells) =>
        cells
          .filter((cell) => {
            const { left, right, width, height } = cell.getBoundingClientRect();
            return left < 0 || right > 320 || Math.min(width, height) < 43.9;
          })
          .map((cell) => cell.textContent),
      );
      expect(misfits).toEqual([]);
      expect(await axeFindings(page)).toEqual([]);
    });
  }
});

test.describe('search', () => {
  test('finds by symbol, spelling, word, transcription and kana', async ({ page }) => {
    await page.goto('/language/en');
    await page.getByRole('button', { name: 'Search' }).click();
    const field = page.getByRole('searchbox');
    const firstWord = page.getByTestId(/^example-/).first();

    await page.getByRole('button', { name: /^Type short i/ }).click();
    await expect(field).toHaveValue('ɪ');
    await expect(page.getByTestId('found-en.ih')).toBeVisible();
    await field.fill('th');
    await expect(page.getByTestId('found-en.dh')).toBeVisible();
    await field.fill('SHIP');
    await expect(firstWord).toContainText('ship');
    await field.fill('/ʃi:p/');
    await expect(firstWord).toContainText('sheep');

    await field.fill('カサ');
    await expect(page.getByText('Nothing in English')).toBeVisible();
    await page.getByRole('button', { name: 'Show it in Japanese' }).click();
    await firstWord.getByRole('button', { name: 'Practise 傘' }).click();
    await expect(page).toHaveURL(/\/practice\/ja\./);
    await page.goBack();
    await expect(field).toHaveValue('カサ');
  });
});

test.describe('across languages', () => {
  test('French u names its kin in the other three, plays them and opens them', async ({ page, speech }) => {
    await page.goto('/symbol/fr.u');
    await expect(page.getByTestId('across-en')).toContainText('u');
    await expect(page.getByTestId('across-de')).toContainText('uː');
    const japanese = page.getByTestId('across-ja');
    await expect(japanese).toContainText(/ɯ.*the nearest.*lips/i);

    await japanese.getByRole('button', { name: /^Play Japanese/ }).click();
    await expect.poll(async () => (await speech.last())?.voice).toMatch(/^ja/);
    await japanese.getByRole('button', { name: /^Japanese/ }).click();
    await expect(page).toHaveURL(/\/symbol\/ja\.u$/);
  });

  test('says so where a language has nothing comparable', async ({ page }) => {
    await page.goto('/symbol/de.h');
    await expect(page.getByText('French has nothing like it.')).toBeVisible();
  });
});
