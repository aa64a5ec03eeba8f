import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, test } from './support';
import {
  attemptOf,
  backupOf,
  chooseBackup,
  openTab,
  startWith,
  storedRecordings,
  storedRows,
} from './support/stored-data';

const FORMAT_1_BACKUP = 'src/storage/fixtures/format-1/backup.jsonl';

const history = () => [attemptOf({ total: 80 }), attemptOf({ example: 'ja.k.kasa', text: '傘', total: 55 })];

async function download(page: Page, button: string) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

test('a backup carries everything to another browser, and a second import changes nothing', async ({
  page,
  browser,
  baseURL,
}) => {
  await startWith(page, history(), { favourites: ['en.ih'], audioMs: 500 });
  await page.getByRole('slider', { name: 'Speech rate' }).press('Home');
  const backup = await download(page, 'Export a backup');
  expect(backup.name).toMatch(/^phonetic-trainer-backup-\d{4}-\d\d-\d\d\.jsonl$/);

  const newPhone = await browser.newPage({ baseURL });
  await newPhone.goto('/settings');
  for (const report of ['Added 2 attempts, 2 recordings and 1 favourite.', 'There was nothing new to add.']) {
    await chooseBackup(newPhone, backup.bytes);
    await expect(newPhone.getByText(report)).toBeVisible();
    expect(await storedRows(newPhone)).toEqual(await storedRows(page));
    expect(await storedRecordings(newPhone)).toEqual(await storedRecordings(page));
  }
  await expect(newPhone.getByRole('slider', { name: 'Speech rate' })).toHaveAttribute(
    'aria-valuetext',
    '0.5×',
  );
  await newPhone.close();
});

test('recordings can be left out', async ({ page }) => {
  await startWith(page, history(), { audioMs: 500 });
  await page.getByRole('switch', { name: 'Include recordings' }).click();
  const { bytes } = await download(page, 'Export a backup');
  expect(bytes.toString()).toContain('"wordText":"傘"');
  expect(bytes.toString()).not.toContain('wavBase64');
});

test('a bad file is refused with the cause, and nothing changes', async ({ page }) => {
  await startWith(page, history());
  const before = await storedRows(page);
  const good = backupOf(history());
  const files = {
    'The backup is cut short': good.slice(0, -40),
    'not a Phonetic Trainer backup': 'word,total\nship,80\n',
    'a newer version of the app': good.replace('"version":1', '"version":2'),
    'too large for a backup': good.replace('ship', 'x'.repeat(3_000_000)),
    'Line 3 has an invalid attempt.total': good.replace('"total":55', '"total":"55"'),
    'The file is empty': '',
  };
  for (const [cause, content] of Object.entries(files)) {
    await chooseBackup(page, content);
    await expect(page.getByRole('alert')).toContainText(cause);
    await expect(page.getByRole('alert')).toContainText('Nothing was changed.');
  }
  expect(await storedRows(page)).toEqual(before);
});

test('the history downloads as CSV, with kana and IPA intact and no formula', async ({ page }) => {
  await startWith(page, [...history(), attemptOf({ text: '=HYPERLINK("x")', total: 1 })]);
  const { name, bytes } = await download(page, 'Export history as CSV');
  expect(name).toMatch(/\.csv$/);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString()).toContain(',English,practice,ship,,ɪ,80,');
  expect(bytes.toString()).toContain(',Japanese,practice,傘,');
  expect(bytes.toString()).toContain(`,"'=HYPERLINK(""x"")",`);
});

test('a long import shows its progress', async ({ page }) => {
  await page.goto('/settings');
  await chooseBackup(
    page,
    backupOf(Array.from({ length: 20_000 }, (_, index) => attemptOf({ total: index % 100 }))),
  );
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
  await expect(page.getByText('Added 20,000 attempts.')).toBeVisible({ timeout: 90_000 });
  await openTab(page, 'Progress');
  await expect(page.getByTestId('attempt')).toHaveCount(20);
});

test('a backup of format 1 opens', async ({ page }) => {
  await page.goto('/settings');
  await chooseBackup(page, readFileSync(FORMAT_1_BACKUP));
  await expect(page.getByText('Added 8 attempts, 4 recordings and 2 favourites.')).toBeVisible();
});
