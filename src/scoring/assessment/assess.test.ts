import { existsSync } from 'node:fs';

import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { catalogueOf, wordById } from '@/catalogue';

import { inRoom, withGain, withSilence } from '../../../tools/audio/degrade';
import { hum } from '../../../tools/audio/hum';
import { tones } from '../../../tools/audio/tones';
import { DEFAULT_CORPUS, readClip, readNativeClips } from '../../../tools/corpus/corpus';
import { ScoringAssets } from '../../../tools/score/assets';
import {
  adviceForPhone,
  analyseTake,
  assess,
  chooseSpoken,
  chooseTips,
  LANGUAGE_CODES,
  parseTranscription,
  phonesOf,
  TakeAnalyser,
} from '..';
import { resample } from '../signal/resampler';

const assets = new ScoringAssets();
const clip = (id) => readClip(`e2e/clips/${id}.wav`);
const takeOf = (samples, language = 'en', rateHz = 16_000) =>
  analyseTake(assets.model(), language, samples, rateHz);
const sound = (index) => ({ feature: 'sound', index, count: 1 });
const ask = (language, ipa, focus, rest = {}) => ({
  language,
  phones: parseTranscription(ipa, language)._unsafeUnwrap(),
  focus,
  references: [],
  ...rest,
});
const judge = (samples, prompt) => assess(takeOf(samples, prompt.language), prompt)._unsafeUnwrap();
const tipsOf = (assessment, language, symbolId = null) =>
  chooseTips(assessment, catalogueOf(language).tips, symbolId);
const SHIP = ask('en', 'ʃ ɪ p', sound(1));

describe('a generated word', () => {
  it('is praised when it is the word asked for, against the native references', async () => {
    const references = assets.bank('en').referencesFor(wordById('en.sheep'));
    const result = judge(await clip('en.sheep'), ask('en', 'ʃ i p', sound(1), { references }));
    expect(references.length).toBeGreaterThan(0);
    expect(result.total).toBeGreaterThanOrEqual(85);
    expect(tipsOf(result, 'en').map(({ text }) => text)).toEqual(['Great — keep it up']);
  });

  it('fails on the practised sound, names it, and leaves its neighbours alone', async () => {
    const result = judge(await clip('en.sheep'), SHIP);
    expect(result.total).toBeLessThan(70);
    expect(result.sound).toBeLessThan(70);
    expect(result.phones.map(({ heard }) => heard)).toEqual([undefined, 'i', undefined]);
    expect(Math.min(result.phones[0].score, result.phones[2].score)).toBeGreaterThanOrEqual(70);
    const [tip] = tipsOf(result, 'en', 'en.ih');
    expect(tip.text).toMatch(/^Your \/ɪ\/ sounded closer to \/i\/\. \w/);
    expect(catalogueOf('en').tips.find(({ id }) => id === tip.id).mistake).toEqual({
      asked: 'ɪ',
      heard: 'i',
    });
    expect(adviceForPhone(result, 1, catalogueOf('en').tips)).toEqual(tip);
  });

  it('is told when it is another word altogether', async () => {
    const result = judge(await clip('en.dinner'), ask('en', 'k ɑ f i', sound(0)));
    expect(Math.max(result.total, result.length, result.pitch)).toBeLessThan(45);
    expect(tipsOf(result, 'en')[0].text).toMatch(/different word/);
  });

  it('gets no praise with a sound added or dropped', async () => {
    const added = judge(await clip('en.sheep'), ask('en', 'i p', sound(0)));
    const dropped = judge(await clip('en.sheep'), ask('en', 'ʃ i p s', sound(1)));
    expect(added.phones[0].addedBefore).toBe('ʃ');
    expect(dropped.phones[3].heard).toBe('');
    expect(Math.max(added.total, dropped.total)).toBeLessThan(85);
  });

  it('fails when a sound that must be absent is said', async () => {
    const focus = { ...sound(0), absent: 'ʒ' };
    expect(judge(await clip('fr.joue'), ask('fr', 'u', focus)).total).toBeLessThan(70);
    expect(judge(await clip('fr.joue'), ask('fr', 'ʒ u', focus)).total).toBeGreaterThanOrEqual(70);
  });

  it('drops the length bar, not the sound bar, for a short vowel where a long one belongs', async () => {
    const result = judge(await clip('ja.kasa'), ask('ja', 'k aː s a', sound(1)));
    expect(result.faults[0]).toEqual({ kind: 'too-short', index: 1 });
    expect(result.phones[1].heard).toBe('a');
    expect(Math.max(result.total, result.length)).toBeLessThan(70);
    expect(result.sound).toBeGreaterThanOrEqual(70);
  });

  it('drops the pitch bar for stress on the wrong syllable', async () => {
    const dinner = await clip('en.dinner');
    const stress = (ipa, index) => judge(dinner, ask('en', ipa, { feature: 'stress', index, count: 1 }));
    const wrong = stress('d ɪ ˈn ɚ', 3);
    expect(stress('ˈd ɪ n ɚ', 1).total).toBeGreaterThanOrEqual(70);
    expect(Math.max(wrong.total, wrong.pitch)).toBeLessThan(70);
    expect(tipsOf(wrong, 'en')[0].text).toMatch(/first syllable/);
  });

  it('cannot pass an accent exercise with no voice', async () => {
    const take = takeOf(await clip('ja.kasa'), 'ja');
    const speech = take.speech.map((heard) => ({ ...heard, periodicity: heard.periodicity.map(() => 0.3) }));
    const whispered = (focus) =>
      assess({ ...take, speech }, ask('ja', 'k aꜜ s a', focus, { accentKnown: true }))._unsafeUnwrap();
    expect(whispered({ feature: 'accent', index: 1, count: 1 }).total).toBeLessThan(70);
    expect(whispered(sound(1))).toMatchObject({ pitch: null, faults: [{ kind: 'whispered' }] });
    expect(whispered(sound(1)).total).toBeLessThan(85);
  });

  it('is told from the other word of its pair', async () => {
    const pair = [SHIP, ask('en', 'ʃ i p', sound(1))];
    const heard = async (id) => chooseSpoken(takeOf(await clip(id)), pair)._unsafeUnwrap();
    expect([await heard('en.ship'), await heard('en.sheep'), await heard('en.dinner')]).toEqual([0, 1, null]);
  });

  it('scores the same when quieter, padded with silence, or at another rate', async () => {
    const samples = withSilence(await clip('en.sheep'), 200, 200);
    const prompt = ask('en', 'ʃ i p', sound(1));
    const { total } = judge(samples, prompt);
    const takes = [
      takeOf(withGain(samples, -12)),
      takeOf(withSilence(samples, 1000, 3000)),
      takeOf(resample(samples, 16_000, 44_100), 'en', 44_100),
    ];
    for (const take of takes)
      expect(Math.abs(assess(take, prompt)._unsafeUnwrap().total - total)).toBeLessThanOrEqual(2);
  });

  it('scores exactly the same on a device that falls behind and gets its buffers in lumps', async () => {
    const samples = resample(await clip('en.ship'), 16_000, 48_000);
    const expected = assess(takeOf(samples, 'en', 48_000), SHIP);
    for (const size of [128, 1000, 30_000]) {
      const analyser = new TakeAnalyser(assets.model(), 'en');
      for (let at = 0; at < samples.length; at += size)
        analyser.push(samples.subarray(at, at + size), 48_000);
      expect(assess(analyser.finish(), SHIP)).toEqual(expected);
    }
  });

  it('is not called whispered in an echoing room, and its tips say that the room made it hard', async () => {
    const random = randomLcg(1);
    const hall = Float32Array.from({ length: 12_000 }, (_, i) =>
      i === 0 ? 1 : 0.1 * (random() - 0.5) * 10 ** (-i / 6000),
    );
    const echoing = inRoom(withSilence(await clip('en.sheep'), 200, 400), hall);
    const tipIds = (samples) =>
      tipsOf(judge(samples, ask('en', 's i p', sound(0))), 'en').map(({ id }) => id);
    expect(tipIds(echoing)).toContain('generic.hazy');
    expect(tipIds(echoing)).not.toContain('generic.whispered');
    expect(tipIds(await clip('en.sheep'))).not.toContain('generic.hazy');
  });

  it('shows one wrong sound in a long phrase, practised or not', async () => {
    const words = await Promise.all(['en.dinner', 'en.sheep', 'en.red', 'en.dinner'].map(clip));
    const phrase = Float32Array.from(words.flatMap((word) => [...word]));
    for (const focus of [sound(0), undefined]) {
      const { phones, total } = judge(phrase, ask('en', 'd ɪ n ɚ | ʃ ɑ p | ɹ ɛ d | d ɪ n ɚ', focus));
      expect(phones[5].score).toBeLessThan(70);
      expect(phones[4].score).toBeGreaterThanOrEqual(70);
      expect(total).toBeLessThan(85);
    }
  });

  it.each([50, 100, 150, 200, 250])('is known to be cut off when its first %i ms are missing', async (ms) => {
    const samples = withSilence((await clip('en.sheep')).subarray(16 * ms), 0, 500);
    expect(takeOf(samples).startsMidSpeech).toBe(true);
  });

  it('is known to have begun before the microphone opened', async () => {
    const samples = await clip('en.dinner');
    const inFirstVowel = samples.findIndex((sample) => sample > 0.1) + 320;
    expect(takeOf(samples.subarray(inFirstVowel)).startsMidSpeech).toBe(true);
    expect(takeOf(withSilence(samples, 150, 0)).startsMidSpeech).toBe(false);
  });

  it.each(LANGUAGE_CODES)(
    'gets whole scores and one to three tips, whatever %s is asked for',
    async (language) => {
      const take = takeOf(await clip('en.dinner'), language);
      const token = fc
        .tuple(fc.constantFrom(...phonesOf(language)), fc.constantFrom('', '', '', 'ꜜ', ' | '))
        .map((parts) => parts.join(''));
      const feature = fc.constantFrom('sound', 'stress', 'accent', 'word');
      fc.assert(
        fc.property(
          fc.array(token, { minLength: 1, maxLength: 40 }),
          fc.nat(),
          feature,
          (tokens, place, feature) => {
            const prompt = ask(
              language,
              tokens.join(' '),
              { feature, index: place % tokens.length, count: 1 },
              { accentKnown: true },
            );
            const result = assess(take, prompt)._unsafeUnwrap();
            const scores = [
              result.total,
              result.sound,
              result.length,
              result.pitch ?? 0,
              ...result.phones.map(({ score }) => score),
            ];
            expect(scores.filter((score) => !Number.isInteger(score) || score < 0 || score > 100)).toEqual(
              [],
            );
            expect(result.phones).toHaveLength(tokens.length);
            expect([1, 2, 3]).toContain(tipsOf(result, language).length);
          },
        ),
        { seed: 1, numRuns: 60 },
      );
    },
  );
});

describe('refusals', () => {
  const random = randomLcg(1);
  const refusalOf = (samples) => assess(takeOf(samples), SHIP)._unsafeUnwrapErr();

  it.each([
    ['too-short', new Float32Array(0)],
    ['too-short', hum(random).subarray(0, 4700)],
    ['no-signal', new Float32Array(16_000)],
    ['too-quiet', Float32Array.from({ length: 16_000 }, () => 0.3 + 0.005 * (random() - 0.5))],
    ['not-speech', Float32Array.from({ length: 16_000 }, () => 0.4 * (random() - 0.5))],
    ['not-speech', hum(random)],
  ])('%s (%#)', (refusal, samples) => expect(refusalOf(samples)).toBe(refusal));

  it('beeps, drones and chords', () => {
    const takes = Array.from({ length: 12 }, () => takeOf(tones(random)));
    expect(takes.filter(({ speech }) => speech.isOk())).toHaveLength(0);
  });

  it('clipped', async () => {
    expect(
      refusalOf(withGain(await clip('en.sheep'), 30).map((sample) => Math.max(-1, Math.min(1, sample)))),
    ).toBe('clipped');
  });
});

describe.skipIf(!existsSync(DEFAULT_CORPUS))('a recording of a person (needs the speech corpus)', () => {
  it.each([
    ['雨', 'aꜜ m e', 'a m e'],
    ['桜', 's a k ɯ ɾ a', 's aꜜ k ɯ ɾ a'],
  ])('passes %s with its own accent and fails it with another', async (text, right, wrong) => {
    const { path } = readNativeClips(DEFAULT_CORPUS).find(
      (row) => row.text === text && row.split === 'train',
    );
    const samples = await readClip(`${DEFAULT_CORPUS}/${path}`);
    const accent = (ipa) =>
      judge(samples, ask('ja', ipa, { feature: 'accent', index: 0, count: 1 }, { accentKnown: true }));
    expect(accent(right).total).toBeGreaterThanOrEqual(70);
    expect(accent(wrong).total).toBeLessThan(70);
    expect(accent(wrong).faults[0].kind).toBe('accent');
  });
});
