import { expect, onTestFinished } from 'vitest';
import type { LanguageCode } from '@/scoring';
import { exportBackup } from '../backup/export';
import { type Log, positionOf } from '../keys';
import { tableOf } from '../mirror';
import { noticeOf, type StorageNotice } from '../notice';
import type { Attempt } from '../schema';
import { type LanguageSummary, summarise } from '../statistics/language-stats';
import { NO_TOTALS } from '../statistics/slots';
import type { PracticeStorage, SavedTake } from '../storage';
import { TestDevice } from './device';
import { example, takeOf } from './samples';

export const SHIP = example('en.ih.ship');

/** A device that is cleared away when the test ends. */
export function newDevice(): TestDevice {
  const device = new TestDevice();
  onTestFinished(() => device.dispose());
  return device;
}

export const practise = async (
  storage: PracticeStorage,
  total: number,
  word = SHIP,
  heard?: string,
): Promise<SavedTake> => (await storage.savePractice(word, takeOf(word, total, heard)))._unsafeUnwrap();

/** The whole log, newest first, read page by page as the screen does. */
export async function historyOf(
  storage: PracticeStorage,
  language: LanguageCode = 'en',
  log: Log = 'takes',
): Promise<Attempt[]> {
  const attempts: Attempt[] = [];
  for (;;) {
    const last = attempts.at(-1);
    const page = (
      await storage.readHistory({ language, log, before: last && positionOf(last) })
    )._unsafeUnwrap();
    attempts.push(...page.attempts);
    if (!page.hasOlder) return attempts;
  }
}

export const summaryOf = ({ store }: PracticeStorage, language: LanguageCode = 'en'): LanguageSummary =>
  summarise({ ...NO_TOTALS, ...store.getRow(tableOf(language, 'totals'), 'all') });

export const noticeIn = ({ store }: PracticeStorage): StorageNotice | null => noticeOf(store.getValues());

export async function backupOf(storage: PracticeStorage, withRecordings = true): Promise<string> {
  const pieces: string[] = [];
  (await exportBackup(storage, (text) => pieces.push(text), { withRecordings }))._unsafeUnwrap();
  return pieces.join('');
}

/** No link without its file, and no file without its link. */
export function expectFilesToMatchLinks(device: TestDevice): void {
  const links = Object.entries(device.rows())
    .filter(([key]) => /^\w+\/takes\//.test(key))
    .flatMap(([, text]) => JSON.parse(text).recordingUri ?? []);
  expect(device.recordingNames()).toEqual(links.sort());
}
