import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { FrontEnd } from './front-end';
import { resample } from './resampler';

const tone = (hz, rateHz, seconds = 0.4, harmonics = 1) =>
  Float32Array.from({ length: rateHz * seconds }, (_, i) => {
    let sample = 0;
    for (let k = 1; k <= harmonics; k++) sample += Math.sin((2 * Math.PI * k * hz * i) / rateHz) / k;
    return 0.3 * sample;
  });

const levelDb = (samples) =>
  10 * Math.log10(samples.subarray(500, -500).reduce((sum, x) => sum + x * x, 0) / (samples.length - 1000));

function listen(pieces) {
  const hops = [];
  const frontEnd = new FrontEnd((mel) => hops.push([...mel]));
  for (const [samples, rateHz] of pieces) frontEnd.push(samples, rateHz);
  return { samples: frontEnd.finish(), hops, frontEnd };
}

describe('resampling to 16 kHz', () => {
  it.each([8000, 11_025, 22_050, 44_100, 48_000])(
    'keeps the time and level of a tone from %i Hz',
    (rateHz) => {
      const output = resample(tone(1000, rateHz), rateHz, 16_000);
      const exact = tone(1000, 16_000);
      expect(output.length).toBe(exact.length);
      expect(levelDb(output.map((sample, i) => sample - exact[i]))).toBeLessThan(levelDb(exact) - 40);
    },
  );

  it.each([10_000, 12_000, 15_000])('does not fold %i Hz into the speech band', (hz) => {
    expect(levelDb(resample(tone(hz, 48_000), 48_000, 16_000))).toBeLessThan(levelDb(tone(hz, 48_000)) - 40);
  });
});

describe('the front end', () => {
  it.each([70, 110, 220, 330, 520])('finds a voice at %i Hz within a third of a semitone', (hz) => {
    const { frontEnd } = listen([[tone(hz, 16_000, 0.4, 8), 16_000]]);
    expect(Math.abs(12 * Math.log2(frontEnd.pitchHz[10] / hz))).toBeLessThan(0.33);
    expect(frontEnd.periodicity[10]).toBeGreaterThan(0.9);
  });

  it('gives the same frames however the audio is cut into buffers', () => {
    const audio = tone(180, 44_100, 0.2, 20);
    const whole = listen([[audio, 44_100]]);
    fc.assert(
      fc.property(fc.array(fc.nat(audio.length), { maxLength: 12 }), (cuts) => {
        const edges = [0, ...cuts.sort((a, b) => a - b), audio.length];
        const pieces = edges.slice(1).map((end, i) => [audio.subarray(edges[i], end), 44_100]);
        expect(listen(pieces).hops).toEqual(whole.hops);
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  it('follows a headset that changes the rate in the middle of a take', () => {
    const { samples, frontEnd } = listen(
      [48_000, 16_000, 24_000].map((rateHz) => [tone(200, rateHz), rateHz]),
    );
    expect(samples.length).toBe((3 * 0.4 * 16_000) | 0);
    for (const frame of [10, 30, 50]) expect(frontEnd.pitchHz[frame]).toBeCloseTo(200, -1);
  });
});
