import { SAMPLE_RATE_HZ } from '@/scoring';
import type { Clip } from './clip';

const LOW_HZ = 196;
/** About the step of a Tokyo accent. */
const STEP_SEMITONES = 5;
const MORA_MS = 260;
const GLIDE_MS = 18;
const BEAT_EDGE_MS = 30;
/** The level between two morae: low enough to count them, high enough to hear one melody. */
const BEAT_FLOOR = 0.25;
/** A phone's loudspeaker loses the fundamental; the ear rebuilds it from these. */
const HARMONICS = [0.5, 0.25, 0.14, 0.06];

/** The melody of a Japanese word, one beat for each mora. `rate` is the speech rate: 0.5 is half as fast. */
export function humOf(highs: readonly boolean[], rate: number): Clip {
  const samplesPerMs = SAMPLE_RATE_HZ / 1000;
  const moraLength = Math.round((MORA_MS / rate) * samplesPerMs);
  const pitchOf = (isHigh: boolean): number => LOW_HZ * 2 ** ((isHigh ? STEP_SEMITONES : 0) / 12);
  const samples = new Float32Array(highs.length * moraLength);

  let pitchHz = pitchOf(highs[0]);
  let phase = 0;
  highs.forEach((isHigh, mora) => {
    const targetHz = pitchOf(isHigh);
    for (let index = 0; index < moraLength; index++) {
      pitchHz += (targetHz - pitchHz) / (GLIDE_MS * samplesPerMs);
      phase += (2 * Math.PI * pitchHz) / SAMPLE_RATE_HZ;
      const edge = Math.min(1, Math.min(index, moraLength - index) / (BEAT_EDGE_MS * samplesPerMs));
      let wave = 0;
      for (let order = 1; order <= HARMONICS.length; order++)
        wave += HARMONICS[order - 1] * Math.sin(order * phase);
      samples[mora * moraLength + index] = wave * (BEAT_FLOOR + (1 - BEAT_FLOOR) * edge);
    }
  });
  return { samples, sampleRateHz: SAMPLE_RATE_HZ };
}
