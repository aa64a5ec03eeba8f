import { symbolById } from '@/catalogue';
import { ALL_VOICES, expect, silence, test } from './support';
import { attemptOf, startWith, storedRecordings } from './support/stored-data';

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('1. Fresh install, offline', async ({ app, context, page }) => {
    await app.install();
    await context.setOffline(true);
    await page.reload();

    await page.getByTestId('language-fr').click();
    await app.tab('Vowels').click();
    const tiles = page.getByTestId(/^symbol-fr\./);
    await expect(tiles).toHaveCount(16);
    await expect(tiles.filter({ hasText: '—' })).toHaveCount(16);
    await app.open('Progress');
    await expect(app.text('No practice yet')).toBeVisible();
  });
});

test('2. Example word playback', async ({ app, page, speech }) => {
  await page.goto('/settings');
  await page.getByRole('slider', { name: 'Pitch' }).press('End');
  await app.button('Decrease volume').click();
  await app.open('Learn');
  await page.getByTestId('language-en').click();
  await page.getByTestId('symbol-en.ih').click();

  await app.button('Play ship').click();
  await expect
    .poll(speech.spoken)
    .toMatchObject([{ text: 'ship', lang: 'en-US', voice: 'en-US one', rate: 1, pitch: 2, volume: 0.95 }]);
});

test('3. Speech rate', async ({ app, page, speech }) => {
  await page.goto('/settings');
  await page.getByRole('slider', { name: 'Speech rate' }).press('Home');
  await app.open('Learn');
  await page.getByTestId('language-en').click();
  await page.getByTestId('symbol-en.ih').click();
  await app.button('Play ship').click();
  await expect.poll(speech.last).toMatchObject({ text: 'ship', rate: 0.5 });

  await page.reload();
  await app.button('Play ship').click();
  await expect.poll(speech.last).toMatchObject({ text: 'ship', rate: 0.5 });
  await app.open('Settings');
  await expect(page.getByRole('slider', { name: 'Speech rate' })).toHaveAttribute('aria-valuetext', '0.5×');
});

test.describe(() => {
  test.use({ voices: { installed: ALL_VOICES.filter(({ lang }) => lang !== 'de-DE') } });

  test('4. Missing voice', async ({ app, page, speech }) => {
    await page.goto('/symbol/de.ich');

    await expect(app.text('Install a German voice in system settings')).toBeVisible();
    await expect(app.text('No offline voice installed')).toBeVisible();
    await expect(app.button('Listen to the sound')).toBeDisabled();
    for (const { word } of symbolById('de.ich')!.examples) {
      await expect(app.button(`Play ${word.text}, ${word.meaning}`)).toBeDisabled();
    }
    expect(await speech.spoken()).toEqual([]);
  });
});

test('5. Microphone denied', async ({ app, microphone, page }) => {
  await page.goto('/practice/en.ih.ship');
  await microphone.setPermission('denied');
  await microphone.button.click();

  await expect(app.text('The app needs the microphone')).toBeVisible();
  await app.button('Open settings').click();
  await expect(app.text('allow the microphone for this site')).toBeVisible();
  await app.expectNoAttempts();
});

test('6. Silent take rejected', async ({ app, microphone, page }) => {
  await page.goto('/practice/en.ih.ship');
  await microphone.say(silence(1000), 0);

  await expect(app.text('Too quiet or too short')).toBeVisible();
  await app.expectNoAttempts();
});

test('7. Scoring a valid take', async ({ app, page }) => {
  const total = await app.practise('en.ih.ship');

  expect(total).toBeGreaterThan(0);
  expect(total).toBeLessThanOrEqual(100);
  for (const name of ['Sound match', 'Length', 'Pitch contour']) {
    await expect(app.result.getByRole('progressbar', { name })).toHaveAttribute(
      'aria-valuenow',
      /^(\d\d?|100)$/,
    );
  }
  expect([1, 2, 3]).toContain(await app.result.getByTestId('tip').count());

  await app.closeResult();
  await app.openProgress('English');
  await expect(app.attempts).toHaveText([new RegExp(`ship.*${total}`)]);
  await app.open('Learn');
  await page.getByTestId('language-en').click();
  await expect(page.getByTestId('symbol-en.ih')).toContainText(String(total));
});

test('8. Favourites', async ({ app, page }) => {
  await page.goto('/favourites');
  await expect(app.text('No favourites yet — tap the star on any symbol.')).toBeVisible();
  const openSymbol = async (id: string) => {
    await app.open('Learn');
    await page.getByTestId(`language-${id.slice(0, 2)}`).click();
    await page.getByTestId(`symbol-${id}`).click();
  };
  for (const id of ['en.ih', 'fr.y']) {
    await openSymbol(id);
    await app.button('Favourite').click();
  }

  await app.open('Favourites');
  const listed = page
    .getByRole('heading', { name: /^(English|French)$/ })
    .or(page.getByTestId(/^favourite-/));
  await expect(listed.filter({ visible: true })).toHaveText([/English/i, /ɪ/, /French/i, /y/]);

  await app.swipeAway(page.getByTestId('favourite-en.ih'));
  await expect(listed.filter({ visible: true })).toHaveText([/French/i, /y/]);
  await openSymbol('en.ih');
  await expect(app.button('Favourite')).toHaveAttribute('aria-pressed', 'false');
});

test('9. Deleting attempts', async ({ app, page }) => {
  await startWith(page, [attemptOf({ total: 80 }), attemptOf({ total: 60 })]);
  const expectBest = async (score: number) => {
    await app.open('Learn');
    await page.getByTestId('language-en').click();
    await expect(page.getByTestId('symbol-en.ih')).toContainText(String(score));
  };
  await expectBest(80);

  await app.openProgress('English');
  await app.swipeAway(app.attempts.filter({ has: page.getByText('80', { exact: true }) }));
  await expect(app.attempts).toHaveCount(1);
  await expectBest(60);
});

test('10. Reset one language', async ({ app, page }) => {
  await page.goto('/symbol/ja.a');
  await app.button('Favourite').click();
  await expect(app.button('Favourite')).toHaveAttribute('aria-pressed', 'true');
  await app.practise('ja.k.kasa');
  const english = await app.practise('en.ih.ship');
  await app.closeResult();
  await app.openProgress('Japanese');
  await expect(app.attempts).toHaveCount(1);

  await app.open('Settings');
  await app.button(/^Reset progress/).click();
  await app.button('Japanese').click();
  await app.button('Reset').click();
  await expect(app.text('Cleared Japanese progress')).toBeVisible();

  await app.openProgress('Japanese');
  await expect(app.text('No practice yet')).toBeVisible();
  await app.openProgress('English');
  await expect(app.attempts).toHaveCount(1);
  await expect(page.getByRole('group', { name: `${english} average best` })).toBeVisible();
  await app.open('Favourites');
  await expect(page.getByTestId('favourite-ja.a')).toBeVisible();
  expect(await storedRecordings(page)).toEqual([expect.stringMatching(/^en\//)]);
});

test('11. Recordings off', async ({ app, page }) => {
  await page.goto('/settings');
  const keep = page.getByRole('switch', { name: /^Keep my recordings/ });
  await keep.click();
  await expect(keep).not.toBeChecked();
  await app.practise('en.ih.ship');

  await expect(app.button('Play mine')).toBeDisabled();
  await app.closeResult();
  await app.openProgress('English');
  await expect(app.attempts).toHaveCount(1);
  await expect(app.button('Play my ship')).toHaveCount(0);
  expect(await storedRecordings(page)).toEqual([]);
});
