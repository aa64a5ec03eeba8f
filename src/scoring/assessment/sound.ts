import { warpedDistance } from '../alignment/dtw';
import { EMBEDDING_SIZE, prototypeOf } from '../model/phone-model';
import { clamp, mean } from '../numbers';
import type { Speech } from '../speech';
import type { Reference } from '../types';
import type { Timing } from './durations';

export const MAX_REFERENCES = 3;

/** The frames of the word's phones, without the pauses around and between them. */
export function spokenFrames({ embedding }: Speech, { spans }: Timing): Float32Array {
  const parts = spans.map(({ start, end }) =>
    embedding.subarray(start * EMBEDDING_SIZE, end * EMBEDDING_SIZE),
  );
  const frames = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  parts.reduce((at, part) => (frames.set(part, at), at + part.length), 0);
  return frames;
}

/** For a word with no recording: each half of each sound's prototype, for as long as natives hold it. */
function referenceFromTranscription({ model }: Speech, { places, usual }: Timing): Int8Array {
  const values: number[] = [];
  places.forEach(({ sound }, index) => {
    for (let half = 0; half < 2; half++) {
      const prototype = Array.from(prototypeOf(model, sound, half) ?? [], (value) => Math.round(127 * value));
      for (let frame = Math.max(1, Math.round(Math.exp(usual[index]) / 2)); frame > 0; frame--)
        values.push(...prototype);
    }
  });
  return Int8Array.from(values);
}

/** Prototypes lie this much further from a native's frames than another native's frames do. */
const PROTOTYPE_HANDICAP = 0.2;

/** The mean frame distance to the nearest native reference, by dynamic time warping. */
export function referenceDistance(speech: Speech, timing: Timing, references: readonly Reference[]): number {
  const frames = spokenFrames(speech, timing);
  if (references.length === 0)
    return warpedDistance(frames, referenceFromTranscription(speech, timing)) - PROTOTYPE_HANDICAP;
  return Math.min(
    ...references.slice(0, MAX_REFERENCES).map((reference) => warpedDistance(frames, reference.frames)),
  );
}

/** The frame distance that natives stay under, and the points lost for each unit beyond it. */
const NATIVE_DISTANCE = 0.2;
const DISTANCE_POINTS = 60;
const PRACTISED_WEIGHT = 0.6;

/** The specification's formula, with `d` made of the frame distance and the phones' scores. */
export function scoreSound(
  distance: number,
  phoneScores: number[],
  practisedScore: number | undefined,
): number {
  // The root mean square lets one bad phone show in a short word.
  const wordLoss = Math.sqrt(mean(phoneScores.map((score) => (100 - score) ** 2)));
  const phoneLoss =
    practisedScore === undefined
      ? wordLoss
      : PRACTISED_WEIGHT * (100 - practisedScore) + (1 - PRACTISED_WEIGHT) * wordLoss;
  const d = 5 + (phoneLoss + DISTANCE_POINTS * Math.max(0, distance - NATIVE_DISTANCE)) / 4;
  return clamp(100 - 4 * (d - 5), 0, 100);
}
