import { expect, it } from 'vitest';

import { voicedPoints } from './voiced-points';

/** Semitones by frame; null for no voice. */
function follow(tones, levelDb = tones.map((_, frame) => -frame / 4)) {
  const speech = {
    pitchHz: tones.map((tone) => 2 ** ((tone ?? 0) / 12)),
    periodicity: tones.map((tone) => (tone === null ? 0.2 : 0.95)),
    levelDb,
  };
  return voicedPoints(speech, { start: 0, end: tones.length }).map(({ tone }) => Math.round(tone));
}

it('keeps an accent that falls more than an octave', () => {
  const fall = [96, 96, 96, 96, 96, 96, 96, 96, 95, 93, 91, 89, 87, 85, 83, 82];
  expect(follow(fall)).toEqual(fall);
});

it('keeps a deep fall across a voiceless consonant', () => {
  expect(follow([95, 95, 95, null, null, null, null, null, 85, 84, 84])).toEqual([95, 95, 95, 85, 84, 84]);
});

it('mends a stretch in the wrong octave, after the loudest one or before it', () => {
  expect(follow([90, 90, 91, 91, 79, 79, 78])).toEqual([90, 90, 91, 91, 91, 91, 90]);
  expect(follow([102, 102, 90, 90, 91], [-20, -20, 0, 0, 0])).toEqual([90, 90, 90, 90, 91]);
});

it('leaves out a stray frame', () => {
  expect(follow([90, 90, 90, 97, 90, 90])).toEqual([90, 90, 90, 90, 90]);
});
