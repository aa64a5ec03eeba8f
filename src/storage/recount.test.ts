import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { catalogueOf } from '@/catalogue';
import { keyOf } from './keys';
import { dayOf } from './local-day';
import { sumOfTotals } from './progress';
import { statsOf, TestDevice } from './testing/device';
import { expectFilesToMatchLinks, historyOf, SHIP, summaryOf } from './testing/helpers';
import { takeOf } from './testing/samples';

const english = catalogueOf('en').symbols.flatMap((symbol) => symbol.examples);
const repeatsAPhone = english.find(
  ({ word }) => new Set(word.phones.map(({ ipa }) => ipa)).size < word.phones.length,
)!;
const sameSymbol = english.find((each) => each.symbolId === SHIP.symbolId && each.id !== SHIP.id)!;
const WORDS = [
  SHIP,
  SHIP,
  SHIP,
  sameSymbol,
  repeatsAPhone,
  repeatsAPhone,
  catalogueOf('de').symbols[0].examples[0],
];

const step = fc.oneof(
  {
    weight: 60,
    arbitrary: fc.record({
      type: fc.constantFrom('practice', 'practice', 'practice', 'practice', 'check', 'drill'),
      word: fc.nat(WORDS.length - 1),
      total: fc.nat(100),
      heard: fc.constantFrom(undefined, 'i', 'ɛ', ''),
      // The clock can be set back.
      hoursLater: fc.constantFrom(0, 0, 0, 5, -3),
    }),
  },
  { weight: 14, arbitrary: fc.record({ type: fc.constant('delete'), index: fc.nat() }) },
  { weight: 6, arbitrary: fc.record({ type: fc.constantFrom('undo', 'undo', 'restart') }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('reset'), language: fc.constantFrom('de', 'de', 'en') }),
  },
);

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
const totalsOf = (attempts) => attempts.map((attempt) => attempt.total);
const groups = (items, key, describe) =>
  Object.fromEntries(
    [...new Set(items.map(key))].map((id) => [id, describe(items.filter((item) => key(item) === id))]),
  );

/** Every statistic worked out the slow and obvious way, from the logs (newest first). */
function recount(takes, drills) {
  const practice = takes.filter((take) => take.kind === 'practice');
  const checks = takes.filter((take) => take.kind === 'check');
  const phones = takes.flatMap((take) =>
    take.phones.map((phone) => ({ ...phone, day: dayOf(take) })).reverse(),
  );
  const tally = (answers) => ({
    answers: answers.length,
    right: answers.filter((answer) => answer.right).length,
    recent: answers.slice(0, 10).map((answer) => answer.right),
    lastDay: dayOf(answers[0]),
  });
  return {
    symbols: groups(
      practice,
      (take) => take.symbolId,
      (own) => ({
        attempts: own.length,
        bestScore: Math.max(...totalsOf(own)),
        lastScore: own[0].total,
        lastPracticedAt: own[0].createdAt,
        recentScores: totalsOf(own.slice(0, 5)),
        days: Object.entries(groups(own.slice(0, 30), dayOf, (ofDay) => Math.round(mean(totalsOf(ofDay)))))
          .map(([day, average]) => ({ day, average }))
          .slice(0, 5),
      }),
    ),
    phones: groups(
      phones,
      (phone) => phone.ipa,
      (own) => ({
        count: own.length,
        recentScores: own.slice(0, 8).map((phone) => phone.score),
        lastDay: own[0].day,
        heard: [...new Set(own.slice(0, 30).flatMap((phone) => phone.heard ?? []))].map((sound) => [
          sound,
          ...[own.slice(0, 15), own.slice(15, 30)].map(
            (part) => part.filter(({ heard }) => heard === sound).length,
          ),
        ]),
      }),
    ),
    confusions: expect.any(Array),
    drills: groups(drills, (drill) => drill.kind, tally),
    contrasts: groups(
      drills,
      (drill) => drill.itemId,
      (own) => ({ speaking: tally(own) }),
    ),
    soundCheck: checks.length ? { takes: checks.length, lastAt: checks[0].createdAt } : null,
    days: groups(practice, dayOf, (own) => ({
      attempts: own.length,
      sum: totalsOf(own).reduce((a, b) => a + b),
    })),
  };
}

async function play(device: TestDevice, steps) {
  let storage = await device.launch();
  let kept = [];
  const deleted = [];
  for (const { type, word: wordIndex, total, heard, hoursLater = 0, index, language } of steps) {
    const word = WORDS[wordIndex];
    device.time = new Date(device.time.getTime() + hoursLater * 3_600_000);
    if (type === 'practice' || type === 'check') {
      const take = takeOf(word, total, heard);
      const saved = await (type === 'check'
        ? storage.saveCheck(word.word, take)
        : storage.savePractice(word, take));
      kept.push(saved._unsafeUnwrap().attempt);
    } else if (type === 'drill') {
      await storage.saveDrill({
        kind: 'speaking',
        word: word.word,
        itemId: `pair-${total % 2}`,
        right: total > 40,
      });
      const drills = await historyOf(storage, word.word.languageCode, 'drills');
      kept.push(drills.find((drill) => !kept.some(({ id }) => id === drill.id)));
    } else if (type === 'delete' && kept.length > 0) {
      deleted.push((await storage.deleteAttempt(kept.splice(index % kept.length, 1)[0]))._unsafeUnwrap());
    } else if (type === 'undo' && deleted.length > 0) {
      kept.push(deleted.at(-1).attempt);
      await storage.save(deleted.pop());
    } else if (type === 'reset') {
      await storage.reset([language]);
      kept = kept.filter((attempt) => attempt.languageCode !== language);
    } else if (type === 'restart') storage = await device.relaunch();
  }
  return { storage, kept };
}

async function expectCachesToMatch(device: TestDevice, storage, kept) {
  const stored = [];
  for (const language of ['en', 'de'] as const) {
    const [takes, drills] = [
      await historyOf(storage, language),
      await historyOf(storage, language, 'drills'),
    ];
    const expected = recount(takes, drills);
    const bests = Object.values(expected.symbols).map((symbol) => symbol.bestScore);
    expect(await statsOf(storage, language)).toEqual(expected);
    expect(summaryOf(storage, language)).toEqual({
      attempts: takes.filter((take) => take.kind === 'practice').length,
      symbolsPractised: bests.length,
      averageBest: bests.length ? Math.round(mean(bests)) : null,
    });
    for (const { word } of WORDS.filter(({ word }) => word.languageCode === language)) {
      const own = takes.filter((take) => take.wordId === word.id);
      expect((await storage.lastAttemptAt(word))._unsafeUnwrap()).toEqual(own[0] ?? null);
      expect(own.filter((take) => take.recordingUri).length).toBeLessThanOrEqual(20);
    }
    stored.push(...takes, ...drills);
  }
  expect(stored.map(keyOf).sort()).toEqual(kept.map(keyOf).sort());
  expectFilesToMatchLinks(device);
  const files = device.recordingNames().length;
  expect(
    ['recordings', 'recordingBytes', 'entries'].map((field) => sumOfTotals(storage.store, field)),
  ).toEqual([files, files * 1644, kept.length]);
}

it('after any run of adds, deletes, undos and resets, the cached statistics equal a recount', async () => {
  const run = async (steps) => {
    const device = new TestDevice();
    try {
      const { storage, kept } = await play(device, steps);
      await expectCachesToMatch(device, storage, kept);
      await expectCachesToMatch(device, await device.relaunch(), kept);
      const repaired = await device.relaunch();
      await repaired.repair();
      await expectCachesToMatch(device, repaired, kept);
    } finally {
      await device.dispose();
    }
  };
  const steps = fc.array(step, { minLength: 1, maxLength: 260, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, run), { seed: 3, numRuns: 20, endOnFailure: true });
});
