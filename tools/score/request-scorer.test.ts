import { copyFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { resample } from '@/scoring/signal/resampler';

import { readAudio } from '../audio/read-audio';
import type { ScoredAnswer } from './answer';
import { ScoringAssets } from './assets';
import { RequestScorer } from './request-scorer';
import { type Depth, fixture, scratchFolder, wavOf } from './testing';

const folder = scratchFolder();
const scorer = new RequestScorer(folder);
const sheep = (audio: string, more = {}) =>
  scorer.score({ audio, language: 'en', text: 'sheep', ...more }) as Promise<ScoredAnswer>;

async function expectTheLosslessScore(audio: string) {
  const [{ total }, lossless] = [await sheep(audio), await sheep(fixture('sheep.flac'))];
  expect(lossless.total).toBeGreaterThanOrEqual(70);
  expect(Math.abs(total - lossless.total)).toBeLessThanOrEqual(3);
}

test.each(['mp3', 'ogg', 'opus', 'm4a'])('a take saved as %s keeps its score within 3 points', (extension) =>
  expectTheLosslessScore(fixture(`sheep.${extension}`)),
);

test.each<[number, Depth, number]>([
  [16_000, 16, 1],
  [22_050, 'double', 1],
  [48_000, 24, 2],
  [96_000, 'float', 2],
  [192_000, 32, 6],
])('so does a WAV at %i Hz, of depth %s, in %i channels', async (rateHz, depth, channels) => {
  const { samples, sampleRateHz } = await readAudio(fixture('sheep.flac'));
  const converted = resample(samples, sampleRateHz, rateHz);
  writeFileSync(join(folder, `${rateHz}.wav`), wavOf(Array(channels).fill(converted), rateHz, depth));
  await expectTheLosslessScore(`${rateHz}.wav`);
});

test('a recording is read once, and scoring it leaves it as it was', async () => {
  copyFileSync(fixture('sheep.flac'), join(folder, 'once.flac'));
  const first = await sheep('once.flac');
  rmSync(join(folder, 'once.flac'));
  expect((await sheep('once.flac', { text: 'ship', target: 1 })).total).toBeLessThan(70);
  expect(await sheep('once.flac')).toEqual(first);
});

test('references that a line names replace the shipped ones, and must be readable', async () => {
  const take = fixture('sheep.flac');
  expect((await sheep(take, { references: [take] })).sound).toBeGreaterThanOrEqual((await sheep(take)).sound);
  expect(await sheep(take, { references: ['lost.wav'] })).toEqual({
    error: expect.stringContaining('lost.wav'),
  });
});

test('a damaged model is an error that names its file', async () => {
  writeFileSync(join(folder, 'model.bin'), 'not a model');
  const broken = new RequestScorer(folder, new ScoringAssets(folder));
  expect(await broken.score({ audio: fixture('sheep.flac'), language: 'en', text: 'sheep' })).toEqual({
    error: expect.stringContaining('model.bin'),
  });
});
