import type { Page } from '@playwright/test';
import { clipOf, expect, test } from './support';
import {
  attemptOf,
  backupOf,
  chooseBackup,
  openTab,
  overwriteRow,
  startWith,
  storedRecordings,
  storedRows,
  storedTakes,
} from './support/stored-data';

/** A page of the same origin that starts nothing. */
const NOT_THE_APP = '/metadata.json';

const notice = (page: Page) => page.getByTestId('storage-notice');
const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const scored = (...totals: number[]) => totals.map((total) => attemptOf({ total }));

/** Chromium's own limit, so that IndexedDB fails as it does on a full disk. */
async function quotaOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  return (quotaSize?: number) => session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

test.describe('nothing is lost', () => {
  test('a take survives a reload, and can be played back', async ({ page, microphone }) => {
    await page.goto('/practice/en.ih.ship');
    await microphone.say(clipOf('en.ship'));
    const total = await page.getByTestId('total-score').innerText();
    await expect.poll(() => storedTakes(page)).toHaveLength(1);

    await page.goto('/progress');
    await expect(page.getByTestId('attempt')).toContainText(total);
    await page.getByRole('button', { name: 'Play my ship' }).click();
    await expect(page.getByRole('button', { name: 'Stop playing' })).toBeVisible();
  });

  test('the browser asks before closing while a score is shown but not yet saved', async ({
    page,
    microphone,
  }) => {
    await page.goto('/practice/en.ih.ship');
    await expect(microphone.button).toBeVisible();
    // As if another tab were in the middle of a long write.
    await page.evaluate(
      () => void navigator.locks.request('phonetic-trainer', () => new Promise(() => undefined)),
    );
    await microphone.say(clipOf('en.ship'));
    await expect(page.getByTestId('total-score')).toBeVisible();

    const warning = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    expect((await warning).type()).toBe('beforeunload');
    await (await warning).dismiss();
  });

  test('a tab warns before closing while a favourite is still being saved', async ({ app, page }) => {
    await page.goto('/symbol/en.ih');
    await expect(app.button('Favourite')).toBeVisible();
    await page.evaluate(
      () => void navigator.locks.request('phonetic-trainer', () => new Promise(() => undefined)),
    );
    await app.button('Favourite').click();

    const warning = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    expect((await warning).type()).toBe('beforeunload');
    await (await warning).dismiss();
  });

  test('a load that fails overwrites nothing, is reported, and can be retried', async ({ page }) => {
    await startWith(page, scored(80), { favourites: ['en.ih'] });
    const before = await storedRows(page);
    await page.addInitScript(() => {
      const open = indexedDB.open.bind(indexedDB);
      indexedDB.open = (...args) => {
        if (sessionStorage.mended) return open(...args);
        throw new DOMException('Connection to Indexed Database server lost.', 'UnknownError');
      };
    });
    await page.reload();
    await expect(notice(page)).toContainText('Your progress could not be loaded');
    await page.getByRole('button', { name: 'Decrease speech rate' }).click();

    await page.evaluate(() => (sessionStorage.mended = 'yes'));
    await notice(page).getByRole('button', { name: 'Try again' }).click();
    await expect(notice(page)).toBeHidden();
    await expect.poll(() => storedRows(page)).toEqual({ ...before, 'setting/rate': '{"value":0.95}' });
    await openTab(page, 'Progress');
    await expect(figure(page, '80 average best')).toBeVisible();
  });

  test('corrupt data overwrites nothing, is reported, and can be repaired', async ({ page }) => {
    await startWith(page, scored(60, 80), { audioMs: 100 });
    await overwriteRow(page, 'en/cache/totals/all', '{"attem');
    const before = await storedRows(page);
    await page.reload();
    await expect(notice(page)).toContainText('Some saved progress cannot be read');
    await page.getByRole('switch', { name: 'Keep my recordings' }).click();
    expect(await storedRows(page)).toEqual(before);

    await notice(page).getByRole('button', { name: 'Repair' }).click();
    await expect(notice(page)).toBeHidden();
    await expect(page.getByText('2 recordings · 6 kB')).toBeVisible();
    await openTab(page, 'Progress');
    await expect(figure(page, '2 attempts')).toBeVisible();
  });

  test('with no room for audio, the attempt is saved without it and a notice shows', async ({
    page,
    microphone,
  }) => {
    await page.addInitScript(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (...args) {
        if (this.name === 'files') throw new DOMException('', 'QuotaExceededError');
        return put.apply(this, args);
      };
    });
    await page.goto('/practice/en.ih.ship');
    await microphone.say(clipOf('en.ship'));
    const result = page.getByRole('dialog', { name: 'Result' });
    await expect(result.getByText('Storage is full')).toBeVisible();
    await expect.poll(() => storedTakes(page)).toMatchObject([{ wordText: 'ship', recordingUri: null }]);

    await result.getByRole('button', { name: 'Close' }).click();
    await notice(page).getByRole('button', { name: 'OK' }).click();
    await expect(notice(page)).toBeHidden();
  });

  test('with no room at all, it is said, and the attempt is saved once there is', async ({
    page,
    microphone,
  }) => {
    // Set before the database is opened: Chromium remembers the room that it last found.
    await page.goto(NOT_THE_APP);
    const setQuota = await quotaOf(page);
    await setQuota(1);
    await page.goto('/practice/en.ih.ship');
    await microphone.say(clipOf('en.ship'));
    await expect(notice(page)).toContainText(/storage is full.*1 attempt waiting/is);

    const warning = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    await (await warning).dismiss();

    await setQuota();
    await expect.poll(() => storedTakes(page), { timeout: 40_000 }).toHaveLength(1);
    await expect(notice(page)).toContainText('saved without its recording');
  });

  test('a kill between the audio and the attempt leaves no broken row or stray file', async ({
    page,
    context,
  }) => {
    await startWith(page, scored(60), { audioMs: 100 });
    // The page hangs in the middle of the commit that would store the attempt, and is closed there.
    await page.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (value, key) {
        if (!String(key).includes('/takes/')) return put.call(this, value, key);
        put.call(this, value, key);
        console.log('hanging');
        for (;;);
      };
    });
    const hanging = page.waitForEvent('console', (message) => message.text() === 'hanging');
    await chooseBackup(page, backupOf(scored(80), { audioMs: 100 }));
    await hanging;
    await page.close();

    const restarted = await context.newPage();
    await restarted.goto(NOT_THE_APP);
    expect(await storedRecordings(restarted)).toHaveLength(2);
    await restarted.goto('/progress');
    await expect(restarted.getByTestId('attempt')).toHaveCount(1);
    const links = (await storedTakes(restarted)).map((take) => take.recordingUri);
    expect(await storedRecordings(restarted)).toEqual(links);
  });

  test('two tabs lose none of each other’s attempts, and each shows the other’s', async ({
    page,
    context,
  }) => {
    const other = await context.newPage();
    const many = (total: number) => backupOf(Array.from({ length: 1200 }, () => attemptOf({ total })));
    await page.goto('/settings');
    await other.goto('/settings');
    await chooseBackup(page, many(60));
    await chooseBackup(other, many(80));

    for (const tab of [page, other]) {
      await expect(tab.getByText('Added 1,200 attempts.')).toBeVisible();
      await openTab(tab, 'Progress');
    }
    for (const tab of [page, other]) await expect(figure(tab, '2,400 attempts')).toBeVisible();
    await other.getByRole('button', { name: 'Delete attempt at ship' }).first().click();
    await expect(figure(page, '2,399 attempts')).toBeVisible();
    expect(await storedTakes(page)).toHaveLength(2399);
  });

  test('the browser is asked to keep the data once there is an attempt', async ({ page }) => {
    await page.addInitScript(() => {
      navigator.storage.persist = async () => Boolean((sessionStorage.asked = 'yes'));
    });
    await page.goto('/settings');
    await expect(page.getByRole('button', { name: 'Test voice' })).toBeVisible();
    expect(await page.evaluate(() => sessionStorage.asked)).toBeUndefined();
    await startWith(page, scored(80));
    expect(await page.evaluate(() => sessionStorage.asked)).toBe('yes');
  });
});

test.describe('Progress', () => {
  test('deletes an attempt with its file, and undoes both', async ({ page }) => {
    await startWith(page, scored(60, 80), { audioMs: 100 });
    await openTab(page, 'Progress');
    await page.getByRole('button', { name: 'Delete attempt at ship, score 80' }).click();
    await expect(figure(page, '60 average best')).toBeVisible();
    await expect.poll(() => storedRecordings(page)).toHaveLength(1);

    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(figure(page, '80 average best')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Play my ship' })).toHaveCount(2);
  });

  test('pages through the history, which outlives a word that the catalogue drops', async ({ page }) => {
    const dropped = attemptOf({ example: 'en.gone.thou', total: 12, at: '2020-02-03T12:00Z' });
    await startWith(page, [dropped, ...scored(...Array.from({ length: 20 }, () => 70))]);
    await openTab(page, 'Progress');
    await expect(page.getByTestId('attempt')).toHaveCount(20);
    await page.getByRole('button', { name: 'Older' }).click();
    await expect(page.getByTestId('attempt')).toHaveText([/thou3 Feb 2020/]);

    await page.getByRole('button', { name: 'Delete attempt at thou' }).click();
    await expect(page.getByTestId('attempt')).toHaveCount(20);
    await expect(page.getByRole('button', { name: 'Older' })).toBeHidden();
  });

  test('charts local days with gaps, lists them, and moves on at midnight', async ({ page }) => {
    const on = (date: number, total: number) =>
      attemptOf({ total, at: new Date(2027, 2, date, 23, 30).toISOString() });
    await page.clock.install({ time: new Date(2027, 2, 10, 23, 50) });
    await startWith(page, [on(5, 40), on(6, 50), on(6, 61), on(9, 70), on(10, 90)]);
    await openTab(page, 'Progress');
    await expect(page.getByRole('img', { name: /from 40 to 90 over 4 days/ })).toBeVisible();
    await expect(page.getByTestId('daily-line')).toHaveAttribute('d', /^M[\d.,]+L[\d.,]+M[\d.,]+L[\d.,]+$/);

    await page.getByRole('button', { name: 'Show as list' }).click();
    await expect(figure(page, '6 Mar: average 56 over 2 attempts')).toBeVisible();
    await expect(figure(page, 'Today: average 90 over 1 attempt')).toBeVisible();
    await page.clock.fastForward('20:00');
    await expect(figure(page, 'Yesterday: average 90 over 1 attempt')).toBeVisible();
  });

  test('lists the five weakest symbols, and opens one', async ({ page }) => {
    const symbols = ['ee', 'th', 'ih', 'p', 'b', 't'];
    await startWith(
      page,
      symbols.map((symbol, index) => attemptOf({ example: `en.${symbol}.word`, total: 90 - index })),
    );
    await openTab(page, 'Progress');
    const weak = page.getByTestId(/^weak-/);
    await expect(weak).toHaveText([/85$/, /86$/, /87$/, /88$/, /89$/]);
    await weak.first().click();
    await expect(page).toHaveURL(/\/symbol\/en\.t$/);
  });
});

test.describe('Favourites', () => {
  test('filters by language, undoes a removal in place, and reviews in order', async ({ page }) => {
    await startWith(page, [], { favourites: ['en.ih', 'de.ich', 'en.th'] });
    await openTab(page, 'Favourites');
    const listed = () =>
      page.getByTestId(/^favourite-/).evaluateAll((rows) => rows.map((row) => row.dataset.testid));
    const all = ['favourite-en.th', 'favourite-en.ih', 'favourite-de.ich'];
    await expect.poll(listed).toEqual(all);

    await page.getByRole('button', { name: /^Remove short i/ }).click();
    await expect.poll(listed).toHaveLength(2);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect.poll(listed).toEqual(all);

    await page.getByRole('tab', { name: 'French' }).click();
    await expect(page.getByText('No French favourites yet')).toBeVisible();
    await page.getByRole('tab', { name: 'English' }).click();
    await page.getByRole('button', { name: 'Review all' }).click();
    await expect(page).toHaveURL(/symbol\/en\.th\?review=en/);
  });
});

test.describe('Settings', () => {
  test('turning recordings off offers to delete the kept ones, and the scores stay', async ({ page }) => {
    await startWith(page, scored(60, 80), { audioMs: 1000 });
    await expect(page.getByText('2 recordings · 64 kB')).toBeVisible();
    await page.getByRole('switch', { name: 'Keep my recordings' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('Recordings deleted')).toBeVisible();
    expect(await storedRecordings(page)).toEqual([]);
    expect(await storedTakes(page)).toMatchObject([{ recordingUri: null }, { recordingUri: null }]);
  });

  test('a reset asks first, and clears only its language', async ({ page }) => {
    await startWith(page, [...scored(80), attemptOf({ example: 'de.ich.licht', total: 50 })], {
      audioMs: 100,
    });
    const dialog = page.getByRole('dialog');
    for (const answer of ['Cancel', 'Reset']) {
      expect(await storedTakes(page)).toHaveLength(2);
      await page.getByRole('button', { name: 'Reset progress' }).click();
      await dialog.getByRole('button', { name: 'German' }).click();
      await dialog.getByRole('button', { name: answer, exact: true }).click();
    }
    await expect(page.getByText('Cleared German progress')).toBeVisible();
    expect(await storedTakes(page)).toMatchObject([{ languageCode: 'en' }]);
    expect(await storedRecordings(page)).toEqual([expect.stringMatching(/^en\//)]);
  });

  test('tests the voice with the chosen settings, and credits its sources', async ({ page, speech }) => {
    await page.goto('/settings');
    await page.getByRole('slider', { name: 'Pitch' }).press('End');
    await page.getByRole('button', { name: 'Decrease volume' }).click();
    await page.getByRole('button', { name: 'Test voice' }).click();
    await expect.poll(speech.last).toMatchObject({ lang: 'en-US', rate: 1, pitch: 2, volume: 0.95 });

    await page.getByRole('button', { name: 'Credits' }).click();
    await expect(page.getByText('CMU Pronouncing Dictionary')).toBeVisible();
  });
});
