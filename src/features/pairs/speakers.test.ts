import { randomLcg } from 'd3-random';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { catalogueOf, type Contrast, contrastById, type Word } from '@/catalogue';
import type { NativeClip } from '@/features/voices';
import { LANGUAGE_CODES } from '@/scoring';

import { drawListeningTrials, LISTENING_TRIALS, type Sources, speakerFor, VARIATION } from './speakers';

const CONTRASTS = LANGUAGE_CODES.flatMap((language) => catalogueOf(language).contrasts);
const SPEECH_ONLY: Sources = { clipsOf: () => [], hasVoice: true };

const clip = (word: Word, speaker: string, showsAccent = true) =>
  ({ key: `${word.id} ${speaker}`, speaker, showsAccent }) as NativeClip;

const randoms = fc.nat().map((seed) => randomLcg(seed));
const recordings = fc.uniqueArray(fc.tuple(fc.constantFrom('Ann', 'Ben', 'Cy'), fc.boolean()), {
  selector: ([speaker]) => speaker,
});
const anySources = fc.tuple(fc.func(recordings), fc.boolean()).map(([recordingsOf, hasVoice]): Sources => ({
  clipsOf: (word) => recordingsOf(word.id).map(([speaker, showsAccent]) => clip(word, speaker, showsAccent)),
  hasVoice,
}));

function forAnyRound(
  check: (trials: ReturnType<typeof drawListeningTrials>, contrast: Contrast, sources: Sources) => void,
) {
  fc.assert(
    fc.property(fc.constantFrom(...CONTRASTS), anySources, randoms, (contrast, sources, random) =>
      check(drawListeningTrials(contrast, sources, random), contrast, sources),
    ),
    { seed: 1, numRuns: 500 },
  );
}

test('a round is whole, or empty when no pair can be played', () => {
  forAnyRound((trials, { pairs, kind }, sources) => {
    const canPlay = pairs.some((pair) => speakerFor(pair, kind, sources));
    expect(trials).toHaveLength(canPlay ? LISTENING_TRIALS : 0);
  });
});

test('speech needs a voice and never says an accent pair, and only an accent is hummed', () => {
  forAnyRound((trials, { kind }, { hasVoice }) => {
    const allowed = ['native', kind === 'accent' ? 'hum' : hasVoice && 'speech'];
    expect(trials.filter(({ speaker }) => !allowed.includes(speaker.kind))).toEqual([]);
  });
});

test('a pair with recordings of both words is first heard from natives, and from one speaker where it can be', () => {
  forAnyRound((trials, { kind }, { clipsOf }) => {
    for (const pair of new Set(trials.map((trial) => trial.pair))) {
      const usable = pair.map((word) =>
        clipsOf(word).filter(({ showsAccent }) => showsAccent || kind !== 'accent'),
      );
      const { speaker } = trials.find((trial) => trial.pair === pair)!;
      expect(speaker.kind === 'native').toBe(usable.every((clips) => clips.length > 0));
      if (speaker.kind !== 'native') continue;
      speaker.clips.forEach((each, side) => expect(usable[side]).toContainEqual(each));
      const shared = usable[0].some((a) => usable[1].some((b) => a.speaker === b.speaker));
      expect(speaker.clips[0].speaker === speaker.clips[1].speaker).toBe(shared);
    }
  });
});

test('two speakers with a word each are heard only once, since their voices would then give the answer', () => {
  const contrast = contrastById('en.ih-ee')!;
  const sources = { clipsOf: (word: Word) => [clip(word, `speaker of ${word.id}`)], hasVoice: true };
  const kinds = drawListeningTrials(contrast, sources, randomLcg(1)).map(({ speaker }) => speaker.kind);
  expect(kinds.filter((kind) => kind === 'native')).toHaveLength(contrast.pairs.length);
});

test('the device voice changes at every trial, within natural limits', () => {
  const speakers = drawListeningTrials(contrastById('fr.y-u')!, SPEECH_ONLY, randomLcg(1)).flatMap(
    ({ speaker }) => (speaker.kind === 'speech' ? [speaker] : []),
  );
  for (const quality of ['turn', 'rate', 'pitch'] as const) {
    expect(new Set(speakers.map((speaker) => speaker[quality])).size).toBe(LISTENING_TRIALS);
  }
  const changes = speakers.flatMap(({ rate, pitch }) => [Math.abs(rate - 1), Math.abs(pitch - 1)]);
  expect(Math.max(...changes)).toBeLessThanOrEqual(VARIATION);
});
