import type { Page } from '@playwright/test';
import { clipOf, expect, test } from './support';
import { openTab, startWith } from './support/stored-data';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('Learn remembers the last language after a restart', async ({ app, page }) => {
  await page.goto('/');
  await page.getByTestId('language-de').click();
  await expect(page).toHaveTitle('German – Phonetic Trainer');
  await app.button('Back').click();
  const german = page.getByRole('button', { name: /^German, .*last used$/ });
  await expect(german).toBeVisible();
  await page.reload();
  await expect(german).toBeVisible();
});

test('a long press practises a word without playing it, and so does its button', async ({
  app,
  page,
  speech,
}) => {
  await page.goto('/symbol/en.ih');
  await app.button('Play fish').click({ delay: 900 });
  await expect(heading(page, 'fish')).toBeVisible();
  expect(await speech.spoken()).toEqual([]);
  await app.button('Back').click();
  await app.button('Practise six').click();
  await expect(heading(page, 'six')).toBeVisible();
});

test('Review all keeps its place when a star is taken off', async ({ app, page }) => {
  await startWith(page, [], { favourites: ['en.ih', 'fr.y', 'de.ich'] });
  await openTab(page, 'Favourites');
  await app.button('Review all').click();
  await app.button('Next favourite').click();
  await expect(heading(page, 'French · 2 of 3')).toBeVisible();
  await app.button('Favourite').click();
  await app.button('Next favourite').click();
  await expect(heading(page, 'German · 3 of 3')).toBeVisible();
  await app.button('Done').click();
  await expect(page.getByTestId(/^favourite-/)).toHaveCount(2);
});

test('a toast does not cover the buttons at the foot of the page', async ({ app, page }) => {
  await startWith(page, [], { favourites: ['en.ih', 'fr.y'] });
  await openTab(page, 'Favourites');
  await page
    .getByRole('button', { name: /^Remove/ })
    .first()
    .click();
  await app.button('Undo').waitFor();
  const toast = (await page.getByRole('status').boundingBox())!;
  expect(toast.y + toast.height).toBeLessThan((await app.button('Review all').boundingBox())!.y);
});

test('changing the word in mid-take drops the take', async ({ app, page, microphone }) => {
  await page.goto('/practice/en.ih.ship');
  await microphone.load(clipOf('en.ship'));
  await microphone.button.click();
  await microphone.cue.waitFor();
  await app.button('Next example').click();
  await microphone.expectClosed();
  await expect(heading(page, 'sit')).toBeVisible();
  await expect(page.getByText('Hold to record')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the result closes when dragged down, or tapped outside', async ({ app, page, microphone }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/practice/en.ih.ship');
  await microphone.say(clipOf('en.ship'));
  await expect(app.button('Retry')).toBeInViewport({ ratio: 1 });
  await page.mouse.move(195, 58);
  await page.mouse.down();
  await page.mouse.move(195, 760, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await microphone.say(clipOf('en.ship'));
  await expect(app.button('Retry')).toBeInViewport({ ratio: 1 });
  await page.mouse.click(195, 20);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a symbol that cannot be judged alone says so', async ({ app, page }) => {
  await page.goto('/language/en');
  await page.getByRole('tab', { name: 'Special' }).click();
  await page.getByRole('button', { name: /^secondary stress/ }).click();
  await app.button('Practise').click();
  await expect(page.getByText('The word is rated as a whole.')).toBeVisible();
});

for (const route of ['/nowhere', '/language/xx', '/symbol/en.nothing', '/practice/nothing']) {
  test(`${route} says that there is no such page, and leads back to Learn`, async ({ app, page }) => {
    await page.goto(route);
    await expect(page.getByText('There is no such page')).toBeVisible();
    await app.button('Go to Learn').click();
    await expect(page.getByTestId('language-en')).toBeVisible();
  });
}
