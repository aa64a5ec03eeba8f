import { err, ok, type Result } from 'neverthrow';

import { FRAME_MS, FRAME_SAMPLES } from './signal/front-end';
import type { Refusal } from './types';

const MIN_DURATION_MS = 300;
/** Of the loudest 300 ms, so that a long hold does not dilute a short word. */
const MIN_LEVEL_DBFS = -45;
const LOUDEST_FRAMES = MIN_DURATION_MS / FRAME_MS;
const CLIPPING_LEVEL = 0.95;
const MAX_CLIPPED_SHARE = 0.2;

const TOO_QUIET_OR_SHORT = 'Too quiet or too short — try again';

export const REFUSAL_ADVICE: Record<Refusal, string> = {
  'too-short': TOO_QUIET_OR_SHORT,
  'too-quiet': TOO_QUIET_OR_SHORT,
  'no-signal': `${TOO_QUIET_OR_SHORT}. The microphone gave no sound at all: check that it is not muted or in use.`,
  clipped: 'That was too loud for the microphone. Hold it further away and try again.',
  'not-speech': 'That did not sound like a spoken word. Try again, somewhere quieter if you can.',
};

/** `power` is the mean square of each frame. */
export function checkLevel(
  samples: Float32Array,
  durationMs: number,
  power: number[],
): Result<void, Refusal> {
  if (durationMs < MIN_DURATION_MS) return err('too-short');
  let loudest = { sum: 0, end: 0 };
  let sum = 0;
  power.forEach((value, frame) => {
    sum += value - (power[frame - LOUDEST_FRAMES] ?? 0);
    if (sum > loudest.sum) loudest = { sum, end: frame + 1 };
  });
  if (10 * Math.log10(loudest.sum / LOUDEST_FRAMES) < MIN_LEVEL_DBFS) {
    return err(samples.some((sample) => sample !== 0) ? 'too-quiet' : 'no-signal');
  }

  let clipped = 0;
  const end = loudest.end * FRAME_SAMPLES;
  for (let i = Math.max(0, end - LOUDEST_FRAMES * FRAME_SAMPLES); i < end; i++) {
    if (samples[i] > CLIPPING_LEVEL || samples[i] < -CLIPPING_LEVEL) clipped++;
  }
  return clipped > MAX_CLIPPED_SHARE * LOUDEST_FRAMES * FRAME_SAMPLES ? err('clipped') : ok();
}
