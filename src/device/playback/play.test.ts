import { PitchDetector } from 'pitchy';
import { expect, test } from 'vitest';
import { phone } from '../../../test/fakes/audio-api';
import { pass, startEachTestOnAFreshPhone } from '../../../test/fakes/fresh-phone';
import { engine } from '../../../test/fakes/speech';

startEachTestOnAFreshPhone();

const peakOf = (samples: Float32Array) => Math.max(...samples.map(Math.abs));
/** A second at 16 kHz whose second half is a quarter as loud. */
const TAKE = Float32Array.from({ length: 16_000 }, (_, at) => Math.sin(at / 5) * (at < 8000 ? 0.2 : 0.05));

test('a take plays at its own rate and a comfortable level, and then frees the audio engine', async () => {
  const { playSamples } = await import('./play');
  const end = playSamples({ samples: TAKE, volume: 0.5 });
  await pass(1100);
  expect(await end).toBe('finished');
  expect(phone.played).toMatchObject([{ rateHz: 16_000, category: 'playback' }]);
  expect(peakOf(phone.played[0].samples)).toBeCloseTo(0.4, 2);
  expect(phone.runningContexts).toBe(0);
  expect(peakOf(TAKE)).toBeCloseTo(0.2, 2);
});

test('a part of a take keeps its level within the take, and has no clicks at its cuts', async () => {
  const { playSamples } = await import('./play');
  void playSamples({ samples: TAKE, startMs: 600, endMs: 700 });
  await pass(200);
  const { samples } = phone.played[0];
  expect(samples).toHaveLength(1600);
  expect(peakOf(samples)).toBeCloseTo(0.2, 2);
  expect(peakOf(Float32Array.of(samples[0], samples[1599]))).toBe(0);
});

test('a dropped sound, which has no length, plays nothing', async () => {
  const { playSamples } = await import('./play');
  expect(await playSamples({ samples: TAKE, startMs: 600, endMs: 600 })).toBe('finished');
  expect(phone.played).toEqual([]);
});

test('an encoded file plays at the rate that it was decoded to', async () => {
  const { playEncoded } = await import('./play');
  const end = playEncoded({ read: async () => new Uint8Array(TAKE.buffer) });
  await pass(500);
  expect(await end).toBe('finished');
  expect(phone.played).toMatchObject([{ rateHz: 48_000 }]);
});

test('a file that cannot be decoded fails, and the next playback still works', async () => {
  const { playEncoded, playSamples } = await import('./play');
  expect(await playEncoded({ read: async () => new Uint8Array(3) })).toBe('failed');
  const end = playSamples({ samples: TAKE });
  await pass(1100);
  expect(await end).toBe('finished');
});

test.each([1, 0.5])('the hum steps down after the accented mora, at rate %d', async (rate) => {
  const { playHum } = await import('./play');
  void playHum({ highs: [false, true, false, false], rate });
  await pass(10);
  const { samples } = phone.played[0];
  const detector = PitchDetector.forFloat32Array(1024);
  const pitchesHz = [0.5, 1.5, 2.5, 3.5].map((mora) => {
    const middle = (mora * samples.length) / 4;
    return detector.findPitch(samples.subarray(middle - 512, middle + 512), 16_000)[0];
  });
  expect(pitchesHz.map((pitchHz) => Math.abs(Math.round(12 * Math.log2(pitchHz / pitchesHz[0]))))).toEqual([
    0, 5, 0, 0,
  ]);
  expect(samples.length / 16_000).toBeCloseTo(1.04 / rate, 2);
});

test('speech, a take and the hum stop one another', async () => {
  const { playHum, playSamples } = await import('./play');
  const { speak } = await import('../speech/speak');
  const { stopPlayback } = await import('../audio/turns');

  const take = playSamples({ samples: TAKE });
  await pass(100);
  const word = speak({ text: 'ship', language: 'en', rate: 1, pitch: 1, volume: 1 });
  await pass(100);
  expect(phone.played[0].stopped).toBe(true);
  expect(engine.queue).toHaveLength(1);
  const hum = playHum({ highs: [true, false] });
  await pass(100);
  expect(engine.queue).toHaveLength(0);
  stopPlayback();
  expect(await Promise.all([take, word, hum])).toEqual(['stopped', 'stopped', 'stopped']);
  expect(phone.played[1].stopped).toBe(true);
});
