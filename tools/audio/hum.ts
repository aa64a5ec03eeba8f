import { SAMPLE_RATE_HZ } from '@/scoring';

import type { Random } from './degrade';

/** A few notes hummed with closed lips: a voice whose harmonics pass only the nose's low, broad resonances. */
export function hum(random: Random): Float32Array {
  const baseHz = 95 + 170 * random();
  const notes = Array.from({ length: 3 }, () => baseHz * 2 ** ((Math.floor(random() * 6) - 2) / 12));
  const resonance = (hz: number, centre: number, width: number): number =>
    1 / (1 + ((hz - centre) / width) ** 2);
  const upperHz = 1900 + 600 * random();
  const gainAt = (hz: number): number =>
    resonance(hz, 240, 130) + 0.03 * resonance(hz, 1050, 200) + 0.012 * resonance(hz, upperHz, 250);
  const length = Math.round((0.8 + random()) * SAMPLE_RATE_HZ);
  let [phase, hz] = [0, notes[0]];
  return Float32Array.from({ length }, (_, i) => {
    hz += 0.002 * (notes[Math.floor((i * notes.length) / length)] - hz);
    phase += (2 * Math.PI * hz * (1 + 0.01 * Math.sin(i / 450))) / SAMPLE_RATE_HZ;
    let sample = 0;
    for (let harmonic = 1; harmonic * hz < 4000; harmonic++)
      sample += gainAt(harmonic * hz) * Math.sin(harmonic * phase);
    return 0.2 * sample * Math.min(1, i / 1500, (length - i) / 1500) + 0.001 * (random() - 0.5);
  });
}
