import { SAMPLE_RATE_HZ } from '@/scoring';
import { range } from '@/scoring/numbers';

import type { Random } from './degrade';

/** A beep, a drone, a whistle or a plucked chord: harmonics that fall away smoothly, with no formants. */
export function tones(random: Random): Float32Array {
  const between = (least: number, most: number): number => least + (most - least) * random();
  const sometimes = (chance: number, value: number): number => (random() < chance ? value : 0);
  const baseHz = 80 * 2 ** between(0, random() < 0.8 ? 2 : 4);
  const notes = [0, ...(random() < 0.25 ? [4, 7, 12] : [])].map(
    (semitones) => baseHz * 2 ** (semitones / 12),
  );
  const [count, rollOff] = [Math.ceil(2 ** between(-0.5, 4.5)), between(0.6, 2.5)];
  const gains = range(1, count + 1).map((harmonic) => harmonic ** -rollOff * between(0.7, 1));
  const [vibrato, glide, decay] = [
    sometimes(0.5, between(0.003, 0.025)),
    sometimes(0.4, between(-0.25, 0.2)),
    sometimes(0.3, between(1, 5)),
  ];
  const [length, edge] = [Math.round(between(0.5, 1.6) * SAMPLE_RATE_HZ), between(80, 2500)];
  let phase = 0;
  return Float32Array.from({ length }, (_, i) => {
    const seconds = i / SAMPLE_RATE_HZ;
    phase += (2 * Math.PI * (1 + glide * seconds + vibrato * Math.sin(33 * seconds))) / SAMPLE_RATE_HZ;
    let sample = 0;
    for (const hz of notes) {
      gains.forEach((gain, k) => (sample += (k + 1) * hz < 6000 ? gain * Math.sin((k + 1) * hz * phase) : 0));
    }
    return (
      (0.2 / notes.length) * sample * Math.exp(-decay * seconds) * Math.min(1, i / edge, (length - i) / edge)
    );
  });
}
