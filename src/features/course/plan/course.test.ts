import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { catalogueOf, exampleById, type PhoneticSymbol, symbolById } from '@/catalogue';
import { LANGUAGE_CODES, type LanguageCode } from '@/scoring';
import { newDevice, practise } from '@/storage/testing/helpers';

import { symbolJudgedBy } from './evidence';
import type { Session } from './record';
import { isFinished, secondsLeft, SESSION_SECONDS, stepsOf } from './session';
import { SimulatedLearner } from './testing/simulated-learner';

async function newcomer(language: LanguageCode, wrong: string[] = []) {
  const device = newDevice();
  const learner = new SimulatedLearner(device, await device.launch(), language);
  learner.wrong = wrong;
  return { device, learner };
}

const reasonFor = (session: Session, symbolId: string) =>
  session.items.find((item) => item.symbolId === symbolId)?.reason;

const phonesOfSymbol = (symbol: PhoneticSymbol) =>
  symbol.phones.filter((ipa) => symbolJudgedBy(ipa, symbol.languageCode) === symbol);

function soundsInCheck(language: LanguageCode): PhoneticSymbol[] {
  const phones = catalogueOf(language).soundCheck.flatMap((word) => word.phones);
  return [...new Set(phones.flatMap(({ ipa }) => symbolJudgedBy(ipa, language) ?? []))];
}

/** The sounds that learners are known to miss most. */
const HARD_SOUNDS = {
  en: 'ɪ i æ ɛ ʌ ʊ eɪ oʊ ɝ ə θ ð z v w ɹ l ŋ ʃ tʃ dʒ p h d',
  fr: 'y u ø œ e o ə ɑ̃ ɔ̃ ɛ̃ p t k ʁ ɥ z ʒ v b d ɡ',
  ja: 'ts z ɾ ɸ ç ɕ ɯ e o ɡ d b oː っ ɴ ɾʲ',
  de: 'iː ɪ aː a oː uː yː ʏ øː œ eː ç x ts pf v ʁ ɐ ŋ h t k',
};

describe.each(LANGUAGE_CODES)('in %s', (language) => {
  const sounds = soundsInCheck(language);

  test('the check is about twelve words, and holds every hard sound', () => {
    expect(Math.abs(catalogueOf(language).soundCheck.length - 12)).toBeLessThanOrEqual(1);
    expect(sounds.map(({ glyph }) => glyph)).toEqual(
      expect.arrayContaining(HARD_SOUNDS[language].split(' ')),
    );
  });

  test('any one sound that is always wrong is found alone, and offered the next day', async () => {
    const { learner } = await newcomer(language);
    for (const symbol of sounds) {
      await learner.storage.reset([language]);
      learner.wrong = phonesOfSymbol(symbol);
      const findings = await learner.takeCheck();
      expect(findings.filter(({ weak }) => weak).map((each) => each.symbol.id)).toEqual([symbol.id]);

      learner.sleep();
      const { items } = await learner.openSession();
      expect(items.filter(({ reason }) => reason === 'weak')).toEqual([items[0]]);
      expect(items[0].symbolId).toBe(symbol.id);
    }
  });

  test.each(sounds.filter((_, index) => index % 9 === 0))(
    '$glyph is offered daily while it is wrong, and ever less once it is right',
    async (symbol) => {
      const { learner } = await newcomer(language, phonesOfSymbol(symbol));
      await learner.takeCheck();
      const whileWrong = await learner.practiseDaily(3);
      expect(whileWrong.map((session) => reasonFor(session, symbol.id))).toEqual(['weak', 'weak', 'weak']);

      learner.wrong = [];
      const reasons = (await learner.practiseDaily(10)).map((session) => reasonFor(session, symbol.id));
      const days = reasons.flatMap((reason, day) => (reason ? day : []));
      expect(reasons.filter(Boolean)).toEqual(['weak', 'review', 'review']);
      expect(days[1] - days[0]).toBeGreaterThanOrEqual(2);
      expect(days[2] - days[1]).toBeGreaterThanOrEqual(4);
    },
  );

  test('daily practice introduces every symbol in teaching order, and never runs dry', async () => {
    const { learner } = await newcomer(language);
    const symbols = catalogueOf(language).symbols.toSorted((a, b) => a.teachingOrder - b.teachingOrder);
    const sessions = await learner.practiseDaily(symbols.length + 15);
    const introduced = sessions.flatMap(({ items }) => items.filter(({ reason }) => reason === 'new'));
    expect(introduced.map(({ symbolId }) => symbolId)).toEqual(symbols.map(({ id }) => id));

    const taught = new Set<PhoneticSymbol>();
    for (const { symbol, example } of sessions.flatMap(stepsOf)) {
      if (example) expect(taught.has(symbol), `${symbol.id} had its lesson first`).toBe(true);
      else taught.add(symbol);
    }
    for (const session of sessions) {
      expect(secondsLeft({ ...session, stepsDone: 0 })).toBeGreaterThanOrEqual(0.7 * SESSION_SECONDS);
    }
  });
});

test('a session keeps its plan and its place through other practice and a restart, until midnight', async () => {
  const { device, learner } = await newcomer('en');
  learner.sleep();
  const begun = await learner.practise(2);
  await practise(learner.storage, 20, exampleById('en.th.three'));
  await learner.storage.start();
  learner.storage = await device.relaunch();
  expect(await learner.openSession()).toEqual(begun);

  const finished = await learner.practise();
  expect(isFinished(finished)).toBe(true);
  expect(await learner.openSession()).toEqual(finished);

  learner.sleep();
  const next = await learner.openSession();
  expect(next.stepsDone).toBe(0);
  expect(reasonFor(next, 'en.th')).toBe('weak');
});

test('a check replaces a plan that is not yet begun, and leaves one that is', async () => {
  const { learner } = await newcomer('fr', ['ʒ']);
  expect(reasonFor(await learner.openSession(), 'fr.zh')).toBeUndefined();
  await learner.takeCheck();
  const begun = await learner.practise(1);
  expect(reasonFor(begun, 'fr.zh')).toBe('weak');
  await learner.takeCheck();
  expect(await learner.openSession()).toEqual(begun);
});

test('with no check, a sound that goes wrong in other words is still noticed', async () => {
  const { learner } = await newcomer('en', ['t']);
  const sessions = await learner.practiseDaily(3);
  expect(sessions.map((session) => reasonFor(session, 'en.t')).find(Boolean)).toBe('weak');
});

test('many weak sounds take turns, and new ones still come', async () => {
  const wrong = ['y', 'ʁ', 'ɑ̃', 'ø', 'ʒ', 'ɥ'];
  const { learner } = await newcomer('fr', wrong);
  await learner.takeCheck();
  const items = (await learner.practiseDaily(3)).flatMap((session) => session.items);
  const weak = items
    .filter(({ reason }) => reason === 'weak')
    .map(({ symbolId }) => symbolById(symbolId)!.glyph);
  expect(new Set(weak)).toEqual(new Set(wrong));
  expect(items.filter(({ reason }) => reason === 'new')).toHaveLength(3);
});

test('after a month away, the backlog is cleared before anything new', async () => {
  const { learner } = await newcomer('de');
  await learner.practiseDaily(8);
  learner.sleep(30);
  const { items } = await learner.openSession();
  expect(new Set(items.map(({ reason }) => reason))).toEqual(new Set(['review']));
});

test('words that teach one sound avoid another that is weak', async () => {
  const { learner } = await newcomer('fr', ['ʁ']);
  await learner.takeCheck();
  const others = (await learner.practiseDaily(3))
    .flatMap(stepsOf)
    .filter(({ symbol }) => symbol.glyph !== 'ʁ');
  const phones = others.flatMap(({ example }) => example?.word.phones.map(({ ipa }) => ipa) ?? []);
  expect(phones.length).toBeGreaterThan(20);
  expect(phones).not.toContain('ʁ');
});

test('a reset starts the course again', async () => {
  const { learner } = await newcomer('ja', ['ɾ']);
  const first = await learner.openSession();
  await learner.takeCheck();
  await learner.practise();
  await learner.storage.reset(['ja']);
  expect(learner.record.check).toBeNull();
  expect(await learner.openSession()).toEqual(first);
});

test('whatever the faults and the absences, a session fits five minutes and has each sound once', async () => {
  const histories = fc.constantFrom(...LANGUAGE_CODES).chain((language) =>
    fc.record({
      language: fc.constant(language),
      days: fc.array(
        fc.record({
          nights: fc.integer({ min: 1, max: 40 }),
          wrong: fc.subarray(soundsInCheck(language).flatMap(phonesOfSymbol)),
          steps: fc.nat(20),
        }),
        { minLength: 3, maxLength: 6 },
      ),
    }),
  );
  await fc.assert(
    fc.asyncProperty(histories, async ({ language, days }) => {
      const { learner } = await newcomer(language, days[0].wrong);
      await learner.takeCheck();
      for (const { nights, wrong, steps } of days) {
        learner.sleep(nights);
        learner.wrong = wrong;
        const session = await learner.openSession();
        expect(secondsLeft(session)).toBeLessThanOrEqual(SESSION_SECONDS);
        expect(session.items.length).toBeGreaterThanOrEqual(3);
        expect(new Set(session.items.map(({ symbolId }) => symbolId)).size).toBe(session.items.length);
        await learner.practise(steps);
      }
    }),
    { seed: 5, numRuns: 12 },
  );
});
