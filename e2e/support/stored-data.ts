import { expect, type Page } from '@playwright/test';
import { fromByteArray } from 'base64-js';
import { BACKUP_FORMAT } from '@/storage/backup/format';
import { type Attempt, FORMAT_VERSION } from '@/storage/schema';
import { encodeRecording } from '@/storage/wav';
import { silence } from './microphone';

// Data reaches the app as a learner's would, through an import; only checks and faults go behind its back.

export const openTab = (page: Page, name: string) =>
  page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name }).click();

interface AttemptOutline {
  example?: string;
  total: number;
  at?: string;
  text?: string;
}

let serial = 0;

/** A practice attempt. Each is a little later than the one before unless `at` says otherwise. */
export function attemptOf({ example = 'en.ih.ship', total, at, text }: AttemptOutline): Attempt {
  const [language, symbol, word] = example.split('.');
  return {
    kind: 'practice',
    id: `attempt-${String(++serial).padStart(6, '0')}`,
    languageCode: language as Attempt['languageCode'],
    createdAt: new Date(at ?? Date.now() - 1000).toISOString(),
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
    wordId: `${language}.${word}`,
    wordText: text ?? word,
    exampleWordId: example,
    symbolId: `${language}.${symbol}`,
    total,
    soundScore: total,
    lengthScore: total,
    pitchScore: total,
    phones: [],
    faults: [],
    tipIds: [],
    scorerVersion: 1,
    recordingUri: null,
  };
}

export function backupOf(attempts: Attempt[], { favourites = [] as string[], audioMs = 0 } = {}): string {
  const wavBase64 = audioMs > 0 ? fromByteArray(encodeRecording(silence(audioMs))) : undefined;
  const records = [
    ...favourites.map((symbolId, index) => ({
      type: 'favourite',
      favourite: { symbolId, addedAt: new Date(index * 1000).toISOString() },
    })),
    ...attempts.map((attempt) => ({ type: 'attempt', attempt, wavBase64 })),
  ];
  return [
    { format: BACKUP_FORMAT, version: FORMAT_VERSION },
    ...records,
    { type: 'end', records: records.length },
  ]
    .map((line) => `${JSON.stringify(line)}\n`)
    .join('');
}

/** Chooses a file on the Settings screen, which must be open. */
export async function chooseBackup(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a backup' }).click();
  await (
    await chooser
  ).setFiles({ name: 'backup.jsonl', mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Opens the app on Settings, with this history. */
export async function startWith(page: Page, ...backup: Parameters<typeof backupOf>) {
  await page.goto('/settings');
  await chooseBackup(page, backupOf(...backup));
  await expect(page.getByText('Backup imported')).toBeVisible();
}

const readStore = (page: Page, name: string, store: string) =>
  page.evaluate(
    async ([name, store]) => {
      const result = <T>(request: IDBRequest<T>) =>
        new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
      if (!(await indexedDB.databases()).some((each) => each.name === name)) return {};
      const database = await result(indexedDB.open(name));
      const rows = database.transaction(store).objectStore(store);
      const [keys, values] = await Promise.all([result(rows.getAllKeys()), result(rows.getAll())]);
      database.close();
      return Object.fromEntries(
        keys.map((key, index) => [key, typeof values[index] === 'string' ? values[index] : '']),
      );
    },
    [name, store],
  ) as Promise<Record<string, string>>;

export const storedRows = (page: Page) => readStore(page, 'phonetic-trainer', 'entries');

export const storedRecordings = async (page: Page) =>
  Object.keys(await readStore(page, 'phonetic-trainer-recordings', 'files')).sort();

export const storedTakes = async (page: Page) =>
  Object.entries(await storedRows(page))
    .filter(([key]) => /^\w+\/takes\//.test(key))
    .map(([, text]) => JSON.parse(text));

export const overwriteRow = (page: Page, key: string, value: string) =>
  page.evaluate(
    ([key, value]) =>
      new Promise((resolve) => {
        const request = indexedDB.open('phonetic-trainer');
        request.onsuccess = () => {
          const transaction = request.result.transaction('entries', 'readwrite');
          transaction.objectStore('entries').put(value, key);
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    [key, value],
  );
