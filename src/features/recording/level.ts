import { clamp } from '@/scoring/numbers';

const FLOOR_DBFS = -60;
const FULL_DBFS = -12;

/** A buffer's loudness for the meter: 0 for a quiet room, 1 for a strong voice. */
export function meterLevel(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index] * samples[index];
  const levelDbfs = 10 * Math.log10(energy / Math.max(1, samples.length));
  return clamp((levelDbfs - FLOOR_DBFS) / (FULL_DBFS - FLOOR_DBFS), 0, 1);
}
