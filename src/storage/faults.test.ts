import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { RETRY_INTERVAL_MS } from './outbox';
import { statsOf } from './testing/device';
import {
  expectFilesToMatchLinks,
  historyOf,
  newDevice,
  noticeIn,
  practise,
  SHIP,
  summaryOf,
} from './testing/helpers';
import { takeOf } from './testing/samples';

afterEach(() => vi.useRealTimers());

/** A closed device with attempts of 60 and 80, a favourite and a setting. */
async function usedDevice() {
  const device = newDevice();
  const storage = await device.launch();
  storage.updateSettings({ rate: 0.5 });
  storage.setFavourite('en.ih', true);
  for (const total of [60, 80]) await practise(storage, total);
  await device.quit();
  return device;
}

/** What a learner who ignores the notice might do. */
async function carryOn(storage) {
  storage.updateSettings({ pitch: 2 });
  storage.setFavourite('en.th', true);
  return storage.savePractice(SHIP, takeOf(SHIP, 70));
}

const overwrite = (device, pattern: string, value: string) =>
  device.withSqlite((sqlite) =>
    sqlite
      .prepare('UPDATE entries SET value = ? WHERE key = (SELECT min(key) FROM entries WHERE key LIKE ?)')
      .run(value, pattern),
  );

describe('a load that fails', () => {
  it('overwrites nothing, says so, and merges what was done meanwhile once it succeeds', async () => {
    const device = await usedDevice();
    const before = readFileSync(device.databasePath);
    device.openError = new Error('disk I/O error');
    const storage = await device.launch();
    expect((await carryOn(storage))._unsafeUnwrapErr().kind).toBe('unavailable');
    expect(noticeIn(storage)).toMatchObject({ problem: 'not-loaded', unsavedAttempts: 1 });
    expect(readFileSync(device.databasePath).equals(before)).toBe(true);

    device.openError = null;
    await storage.start();
    // The take outlived the failure, but not its audio.
    expect(noticeIn(storage)?.problem).toBe('audio-not-saved');
    const restarted = await device.relaunch();
    expect(restarted.settings()).toMatchObject({ rate: 0.5, pitch: 2 });
    expect(restarted.store.getRowIds('favourite')).toEqual(['en.ih', 'en.th']);
    expect(summaryOf(restarted)).toMatchObject({ attempts: 3, averageBest: 80 });
  });

  it('leaves a file that is no database as it is, even when the learner starts afresh', async () => {
    const device = await usedDevice();
    const wrecked = readFileSync(device.databasePath).fill(7, 0, 200);
    writeFileSync(device.databasePath, wrecked);
    const files = device.recordingNames();
    const storage = await device.launch();
    await carryOn(storage);
    expect(noticeIn(storage)?.problem).toBe('damaged');
    expect((await storage.repair())._unsafeUnwrapErr().kind).toBe('damaged');
    expect(readFileSync(device.databasePath).equals(wrecked)).toBe(true);

    await storage.startAfresh();
    expect(readFileSync(join(device.folder, 'damaged.db')).equals(wrecked)).toBe(true);
    expect(device.recordingNames()).toEqual(files);
    expect((await historyOf(storage)).map((attempt) => attempt.total)).toEqual([70]);
  });

  it('leaves the data of a newer release alone', async () => {
    const device = await usedDevice();
    overwrite(device, 'format', '2');
    const before = device.rows();
    const storage = await device.launch();
    await carryOn(storage);
    await storage.reset(['en']);
    await storage.repair();
    expect(noticeIn(storage)?.problem).toBe('newer');
    expect(device.rows()).toEqual(before);
  });

  it.each([
    ['format', '"one"'],
    ['setting/rate', '{"value":99}'],
    ['favourite/%', '{"symb'],
    ['en/cache/totals/%', '[]'],
  ])('on a corrupt %s row overwrites nothing, and is repaired on request', async (pattern, value) => {
    const device = await usedDevice();
    overwrite(device, pattern, value);
    const before = device.rows();
    const storage = await device.launch();
    await carryOn(storage);
    expect(noticeIn(storage)).toMatchObject({ problem: 'damaged', unsavedAttempts: 1 });
    expect(device.rows()).toEqual(before);

    (await storage.repair())._unsafeUnwrap();
    expect(summaryOf(storage)).toEqual({ attempts: 3, symbolsPractised: 1, averageBest: 80 });
    expect(noticeIn(await device.relaunch())).toBeNull();
    expectFilesToMatchLinks(device);
  });

  it('on a corrupt attempt sets that one aside and recounts the rest', async () => {
    const device = await usedDevice();
    overwrite(device, 'en/takes/%', '{"total":');
    const storage = await device.launch();
    expect((await storage.readHistory({ language: 'en', log: 'takes' })).isErr()).toBe(true);
    expect(noticeIn(storage)?.problem).toBe('damaged');

    await storage.repair();
    expect((await statsOf(storage, 'en')).symbols['en.ih']).toMatchObject({
      attempts: 1,
      recentScores: [80],
    });
    const setAside = Object.entries(device.rows()).filter(([key]) => key.startsWith('damaged/'));
    expect(setAside.map(([, text]) => JSON.parse(text))).toEqual(['{"total":']);
  });
});

describe('with storage full', () => {
  it('the attempt is saved without audio, and a notice shows', async () => {
    const device = newDevice();
    const storage = await device.launch();
    device.filesFull = true;
    await practise(storage, 75);
    expect(await historyOf(storage)).toMatchObject([{ total: 75, recordingUri: null }]);
    expect(noticeIn(storage)).toEqual({ problem: 'audio-not-saved', storageFull: true, unsavedAttempts: 0 });
    expect(device.recordingNames()).toEqual([]);

    device.filesFull = false;
    await practise(storage, 76);
    expect(noticeIn(storage)).toBeNull();
  });

  it('an attempt that does not fit either is reported, and retried until it does', async () => {
    vi.useFakeTimers();
    const device = newDevice();
    const storage = await device.launch();
    device.setDatabaseFull(true);
    const results = [];
    for (let total = 0; total < 8; total++)
      results.push(await storage.savePractice(SHIP, takeOf(SHIP, total)));
    const unsaved = results.filter((result) => result.isErr());
    expect(unsaved.at(-1)!.error.kind).toBe('full');
    expect(noticeIn(storage)).toEqual({
      problem: 'not-saved',
      storageFull: true,
      unsavedAttempts: unsaved.length,
    });
    expect(summaryOf(storage).attempts).toBe(8 - unsaved.length);

    await vi.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
    expect(noticeIn(storage)?.problem).toBe('not-saved');
    device.setDatabaseFull(false);
    await vi.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
    expect(noticeIn(storage)?.problem).toBe('audio-not-saved');
    expect(await historyOf(await device.relaunch())).toHaveLength(8);
    expectFilesToMatchLinks(device);
  });
});

describe('a kill at any write leaves no broken row and no stray file', () => {
  const oldest = async (storage) => (await historyOf(storage)).at(-1)!;
  const operations = {
    'saving and pruning': { run: (storage) => practise(storage, 99), attemptsAfter: 21 },
    deleting: { run: async (storage) => storage.deleteAttempt(await oldest(storage)), attemptsAfter: 19 },
    resetting: { run: (storage) => storage.reset(['en']), attemptsAfter: 0 },
    'deleting recordings': { run: (storage) => storage.deleteRecordings(), attemptsAfter: 20 },
    repairing: { run: (storage) => storage.repair(), attemptsAfter: 20 },
  };

  it.each(Object.entries(operations))('while %s', async (name, { run, attemptsAfter }) => {
    let writes = 0;
    for (let killed = true; killed; writes++) {
      const device = newDevice();
      const storage = await device.launch();
      for (let total = 0; total < 20; total++) await practise(storage, total);
      killed = await device.killDuring(() => run(storage), writes);

      const restarted = await device.relaunch();
      if (name === 'repairing' && noticeIn(restarted)?.problem === 'damaged') await restarted.repair();
      expect(noticeIn(restarted)).toBeNull();
      expectFilesToMatchLinks(device);
      const { length } = await historyOf(restarted);
      expect(killed ? [20, attemptsAfter] : [attemptsAfter]).toContain(length);
      expect(summaryOf(restarted).attempts).toBe(length);
    }
    expect(writes).toBeGreaterThan(4);
  });
});

it('two tabs lose none of each other’s changes', async () => {
  const device = newDevice();
  const [one, two] = [await device.launch(), await device.launch()];
  one.setFavourite('en.ih', true);
  two.setFavourite('en.th', true);
  one.updateSettings({ rate: 0.5 });
  two.updateSettings({ pitch: 2 });
  await Promise.all(Array.from({ length: 30 }, (_, total) => practise(total % 2 ? one : two, total)));

  const storage = await device.relaunch();
  expect(await historyOf(storage)).toHaveLength(30);
  expect(summaryOf(storage)).toMatchObject({ attempts: 30, averageBest: 29 });
  expect(storage.store.getRowIds('favourite')).toEqual(['en.ih', 'en.th']);
  expect(storage.settings()).toMatchObject({ rate: 0.5, pitch: 2 });
  expectFilesToMatchLinks(device);
});
