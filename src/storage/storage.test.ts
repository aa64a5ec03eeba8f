import { catalogueOf } from '@/catalogue';
import { describe, expect, it } from 'vitest';
import { FAVOURITE, favouritesOf } from './preferences';
import { reviewOrder } from './review-order';
import { rankByWeakness } from './statistics/language-stats';
import { statsOf } from './testing/device';
import { expectFilesToMatchLinks, historyOf, newDevice, practise, SHIP, summaryOf } from './testing/helpers';
import { takeOf } from './testing/samples';

const JAPANESE = catalogueOf('ja').symbols[0].examples[0];
const OTHER = catalogueOf('en').symbols.find((symbol) => symbol.id === 'en.th')!.examples[0];
const favourites = (storage) => favouritesOf(storage.store.getTable(FAVOURITE));

describe('attempts', () => {
  it('survive a restart, with their statistics and their audio', async () => {
    const device = newDevice();
    await practise(await device.launch(), 58, SHIP, 'i');

    const storage = await device.relaunch();
    const [attempt] = await historyOf(storage);
    expect(attempt).toMatchObject({
      kind: 'practice',
      exampleWordId: 'en.ih.ship',
      wordText: 'ship',
      total: 58,
      pitchScore: null,
      scorerVersion: 1,
      phones: [{ ipa: 'ʃ' }, { ipa: 'ɪ', score: 58, heard: 'i' }, { ipa: 'p' }],
      recordingUri: expect.stringMatching(/^en\/[\w-]+\.wav$/),
    });
    expect(summaryOf(storage)).toEqual({ attempts: 1, symbolsPractised: 1, averageBest: 58 });
    const replayed = (await storage.readRecording(attempt))._unsafeUnwrap()!;
    const { samples } = takeOf(SHIP, 58);
    expect(replayed).toHaveLength(samples.length);
    expect(Math.max(...replayed.map((sample, index) => Math.abs(sample - samples[index])))).toBeLessThan(
      1e-4,
    );
  });

  it('come with the try before, at the same word only', async () => {
    const storage = await newDevice().launch();
    expect((await practise(storage, 40)).previous).toBeNull();
    await practise(storage, 99, OTHER);
    expect((await practise(storage, 70)).previous?.total).toBe(40);
  });

  it('give way to the next best when deleted, and come back whole on undo', async () => {
    const device = newDevice();
    const storage = await device.launch();
    await practise(storage, 60);
    const { attempt } = await practise(storage, 80);
    const [history, files] = [await historyOf(storage), device.recordingNames()];

    const deleted = (await storage.deleteAttempt(attempt))._unsafeUnwrap()!;
    expect((await statsOf(storage, 'en')).symbols['en.ih']).toMatchObject({ attempts: 1, bestScore: 60 });
    expect(device.recordingNames()).toHaveLength(1);
    expect((await storage.deleteAttempt(attempt))._unsafeUnwrap()).toBeNull();

    await storage.save(deleted);
    expect([await historyOf(storage), device.recordingNames()]).toEqual([history, files]);
    expect((await statsOf(storage, 'en')).symbols['en.ih'].bestScore).toBe(80);
  });

  it('rank a symbol by its recent mean, which one lucky take does not lift', async () => {
    const storage = await newDevice().launch();
    for (const total of [30, 98, 35]) await practise(storage, total);
    await practise(storage, 70, OTHER);
    const ranked = rankByWeakness((await statsOf(storage, 'en')).symbols);
    expect(ranked.map(({ symbolId }) => symbolId)).toEqual(['en.ih', 'en.th']);
  });

  it('show a confusion shrinking from the earlier window to the recent one', async () => {
    const storage = await newDevice().launch();
    for (let count = 0; count < 40; count++) await practise(storage, 60, SHIP, count < 28 ? 'i' : undefined);
    expect((await statsOf(storage, 'en')).confusions).toEqual([
      {
        asked: 'ɪ',
        heard: 'i',
        recent: { count: 3, opportunities: 15 },
        earlier: { count: 15, opportunities: 15 },
      },
    ]);
  });

  it('blame no phone when another word was said', async () => {
    const storage = await newDevice().launch();
    const take = takeOf(SHIP, 5, 'æ');
    take.assessment.faults = [{ kind: 'other-word' }];
    await storage.savePractice(SHIP, take);
    expect(await statsOf(storage, 'en')).toMatchObject({
      confusions: [],
      symbols: { 'en.ih': { attempts: 1 } },
    });
  });

  it('are refused, not written, if they could not be read back', async () => {
    const storage = await newDevice().launch();
    const result = await storage.savePractice(SHIP, takeOf(SHIP, Number.NaN));
    expect(result._unsafeUnwrapErr().detail).toContain('total');
    expect(await historyOf(storage)).toEqual([]);
  });
});

it('keeps sound checks and drills out of the practice statistics', async () => {
  const storage = await newDevice().launch();
  await storage.saveCheck(SHIP.word, takeOf(SHIP, 40, 'i'));
  for (const right of [true, false, true]) {
    await storage.saveDrill({ kind: 'listening', word: SHIP.word, itemId: 'en.ih-ee', right });
  }
  await storage.saveDrill({ kind: 'quiz', word: SHIP.word, itemId: 'write', right: false, answer: 'ʃip' });

  const stats = await statsOf(storage, 'en');
  expect(summaryOf(storage)).toEqual({ attempts: 0, symbolsPractised: 0, averageBest: null });
  expect([stats.symbols, stats.days]).toEqual([{}, {}]);
  expect(stats).toMatchObject({
    soundCheck: { takes: 1 },
    phones: { ɪ: { recentScores: [40] } },
    drills: { listening: { answers: 3, right: 2 }, quiz: { answers: 1, right: 0 } },
    contrasts: { 'en.ih-ee': { listening: { recent: [true, false, true] } } },
  });
});

it('resets one language, and leaves the others and the favourites', async () => {
  const device = newDevice();
  const storage = await device.launch();
  storage.setFavourite(JAPANESE.symbolId, true);
  storage.setCourseRecord('ja', '{}');
  await practise(storage, 80);
  await practise(storage, 50, JAPANESE);
  await storage.saveDrill({ kind: 'quiz', word: JAPANESE.word, itemId: 'read', right: true });
  const english = await statsOf(storage, 'en');

  await storage.reset(['ja']);
  expect(summaryOf(storage, 'ja').attempts).toBe(0);
  const restarted = await device.relaunch();
  expect(Object.keys(device.rows()).filter((key) => /^ja\/|^course/.test(key))).toEqual([]);
  expect(await statsOf(restarted, 'en')).toEqual(english);
  expect(favourites(restarted)).toHaveLength(1);
  expectFilesToMatchLinks(device);
});

describe('recordings', () => {
  it('stop at twenty a word, the oldest going first', async () => {
    const device = newDevice();
    const storage = await device.launch();
    await practise(storage, 0, OTHER);
    for (let total = 1; total <= 23; total++) await practise(storage, total);
    const without = (await historyOf(storage)).filter((attempt) => !attempt.recordingUri);
    expect(without.map((attempt) => attempt.total)).toEqual([3, 2, 1]);
    expectFilesToMatchLinks(device);
  });

  it('are never written when they are off, not even by an undo', async () => {
    const device = newDevice();
    const storage = await device.launch();
    const deleted = await storage.deleteAttempt((await practise(storage, 70)).attempt);
    storage.updateSettings({ keepRecordings: false });
    await storage.save(deleted._unsafeUnwrap()!);
    await practise(storage, 80);
    expect((await historyOf(storage)).map((attempt) => attempt.recordingUri)).toEqual([null, null]);
    expect(device.recordingNames()).toEqual([]);
  });

  it('can all be deleted, leaving the scores', async () => {
    const device = newDevice();
    const storage = await device.launch();
    const words = [
      ...catalogueOf('en')
        .symbols.slice(0, 15)
        .map((symbol) => symbol.examples[0]),
      JAPANESE,
    ];
    for (const word of words) await practise(storage, 75, word);
    const shares: number[] = [];
    await storage.deleteRecordings((share) => shares.push(share));
    expect(device.recordingNames()).toEqual([]);
    expectFilesToMatchLinks(device);
    expect(summaryOf(storage).attempts).toBe(15);
    expect(shares).toEqual([expect.any(Number), 15 / 16, 1]);
  });
});

describe('settings and favourites', () => {
  it('survive a restart, and write only the rows that changed', async () => {
    const device = newDevice();
    const storage = await device.launch();
    storage.updateSettings({ rate: 0.5 });
    const restarted = await device.relaunch();
    expect(restarted.settings()).toEqual({
      rate: 0.5,
      pitch: 1,
      volume: 1,
      keepRecordings: true,
      lastLanguage: null,
    });
    expect(device.rows()).toEqual({ format: '1', 'setting/rate': '{"value":0.5}' });
  });

  it('star idempotently, and review by language with the newest first', async () => {
    const device = newDevice();
    const storage = await device.launch();
    for (const id of ['en.ih', JAPANESE.symbolId, 'en.th', 'en.ih', 'en.ee', 'en.dropped']) {
      storage.setFavourite(id, true);
    }
    storage.setFavourite('en.ee', false);
    storage.setFavourite('en.ee', false);
    const stored = favourites(await device.relaunch());
    expect(reviewOrder(stored, 'all')).toEqual(['en.th', 'en.ih', JAPANESE.symbolId]);
    expect(reviewOrder(stored, 'ja')).toEqual([JAPANESE.symbolId]);
  });
});
