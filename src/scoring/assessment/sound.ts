import { warpedDistance } from '../alignment/dtw';
import { EMBEDDING_SIZE, prototypeOf } from '../model/phone-model';
import { clamp, mean } from '../numbers';
import type { Speech } from '../speech';
import type { Reference } from '../types';
import type { Timing } from './durations';
import type { Hearing } from './hearing';
import { scoreOf } from './scale';
import { sentenceShare } from './sentence';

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

/** Echo and noise move a take this much further from any reference. */
const HAZE_HANDICAP = 0.15;

/** The mean frame distance to the nearest native reference, by dynamic time warping. */
export function referenceDistance(speech: Speech, timing: Timing, references: readonly Reference[]): number {
  const frames = spokenFrames(speech, timing);
  const distances =
    references.length === 0
      ? [warpedDistance(frames, referenceFromTranscription(speech, timing)) - PROTOTYPE_HANDICAP]
      : references.slice(0, MAX_REFERENCES).map((reference) => warpedDistance(frames, reference.frames));
  return Math.min(...distances) - HAZE_HANDICAP * speech.haze;
}

/** What natives stay under, and the points lost for each unit beyond it. */
const DISTANCE = { native: 0.22, points: 30 };
const MISFIT = { native: 3, points: 1 };
const GAP_LOSS = { native: 2, points: 1.5 };
const PRACTISED_WEIGHT = 0.6;
/** In a take of more phones than this, each one counts for less. */
const WORD_PHONES = 5;
/** What the phones' typical loss counts for in a sentence, however long. */
const SENTENCE_WEIGHT = 0.35;

const beyond = (value: number, { native, points }: typeof DISTANCE): number =>
  points * Math.max(0, value - native);

/** 100 − 4·(d − 5), with `d` made of the frame distance, the phones' scores, and sound that belongs to no phone. */
export function scoreSound(
  distance: number,
  { gaps, misfit }: Hearing,
  phoneScores: number[],
  practisedScore: number | undefined,
): number {
  // The root mean square lets one bad phone show in a short word.
  const typicalLoss = Math.sqrt(mean(phoneScores.map((score) => (100 - score) ** 2)));
  const wordLoss = typicalLoss * Math.sqrt(Math.min(1, WORD_PHONES / phoneScores.length));
  const share = sentenceShare(phoneScores.length);
  const phoneLoss =
    practisedScore === undefined
      ? (1 - share) * wordLoss + share * SENTENCE_WEIGHT * typicalLoss
      : PRACTISED_WEIGHT * (100 - practisedScore) + (1 - PRACTISED_WEIGHT) * wordLoss;
  const gapLoss = mean(gaps.map(({ doubt }) => 100 - scoreOf(doubt)));
  const d =
    5 + (phoneLoss + beyond(distance, DISTANCE) + beyond(misfit, MISFIT) + beyond(gapLoss, GAP_LOSS)) / 4;
  return clamp(100 - 4 * (d - 5), 0, 100);
}
