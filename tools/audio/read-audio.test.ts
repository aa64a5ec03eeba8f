import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { type Depth, fixture, scratchFolder, wavOf } from '../score/testing';
import { readAudio } from './read-audio';

const folder = scratchFolder();
const TONE = Float32Array.from({ length: 20_000 }, (_, at) => 0.5 * Math.sin(at / 9));
const ENCODED = ['sheep.flac', 'sheep.mp3', 'sheep.ogg', 'sheep.opus', 'sheep.m4a'];

function saved(bytes: Uint8Array | string, name = 'take.wav') {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}
const worstError = (samples: Float32Array) =>
  Math.max(...TONE.map((value, at) => Math.abs(value - samples[at])));

test.each<Depth>([8, 16, 24, 32, 'float', 'double'])('reads a stereo WAV of depth %s', async (depth) => {
  const { samples, sampleRateHz } = await readAudio(saved(wavOf([TONE, TONE], 96_000, depth)));
  expect([samples.length, sampleRateHz]).toEqual([TONE.length, 96_000]);
  expect(worstError(samples)).toBeLessThan(depth === 8 ? 0.01 : 0.0001);
});

test('a voice on one channel of six keeps its level, and one out of phase is not cancelled', async () => {
  const silent = new Float32Array(TONE.length);
  for (const channels of [
    [silent, silent, TONE, silent, silent, silent],
    [TONE, TONE.map((value) => -value)],
  ]) {
    expect(worstError((await readAudio(saved(wavOf(channels, 48_000, 'float')))).samples)).toBe(0);
  }
});

test('the format is told by the content, not the name', async () => {
  const { samples } = await readAudio(saved(readFileSync(fixture('sheep.m4a')), 'memo.wav'));
  expect(samples).toEqual((await readAudio(fixture('sheep.m4a'))).samples);
});

test.each([
  ['an empty file', () => saved(''), 'the file is empty'],
  ['text', () => saved('not a recording at all'), 'it is not audio'],
  ['a header alone', () => saved(wavOf([new Float32Array()], 16_000)), 'it holds no sound'],
  ['a rate of 1 Hz', () => saved(wavOf([TONE], 1)), 'its sample rate, 1 Hz'],
  ['NaN', () => saved(wavOf([Float32Array.of(0, NaN)], 16_000, 'float')), 'not a number'],
  ['half an M4A', () => saved(readFileSync(fixture('sheep.m4a')).subarray(0, 3000)), 'it is damaged'],
  ['a missing file', () => join(folder, 'missing.wav'), 'missing.wav: no such file or directory'],
  ['a folder', () => folder, 'directory'],
  ['a long M4A', () => fixture('long.m4a'), 'longer than 30 seconds'],
  ['a long Opus file', () => fixture('long.opus'), 'longer than 30 seconds'],
])('refuses %s, naming the cause', async (_, path, cause) => {
  await expect(readAudio(path(), 30)).rejects.toThrow(cause);
});

test('takes exactly 30 s, and refuses ten hours, which would not fit in memory', async () => {
  const path = saved(wavOf([new Float32Array(30 * 48_000)], 48_000));
  expect((await readAudio(path, 30)).samples).toHaveLength(30 * 48_000);

  const bytes = 10 * 3600 * 48_000 * 2;
  const header = wavOf([new Float32Array()], 48_000);
  header.writeUInt32LE(bytes, 40);
  truncateSync(saved(header), bytes);
  await expect(readAudio(path, 30)).rejects.toThrow('longer than 30 seconds');
});

test('a damaged file of any format gives finite samples or a refusal', async () => {
  const files = [wavOf([TONE], 16_000), ...ENCODED.map((name) => readFileSync(fixture(name)))];
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), damage, fc.nat(), async (file, changes, cut) => {
      const bytes = Uint8Array.from(cut % 3 ? file : file.subarray(0, 1 + (cut % file.length)));
      for (const [at, value] of changes) bytes[at % bytes.length] = value;
      const outcome = await readAudio(saved(bytes), 30).then(
        ({ samples }) => samples.every(Number.isFinite),
        (error) => error.message.startsWith('cannot use'),
      );
      expect(outcome).toBe(true);
    }),
    { seed: 1, numRuns: 120 },
  );
});
