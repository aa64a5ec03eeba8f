import { excerptOf, peakOf } from '@/device/playback/clip';
import {
  analyseTake,
  assess,
  PASS_SCORE,
  type PhoneModel,
  PRAISE_SCORE,
  type Prompt,
  SAMPLE_RATE_HZ,
} from '@/scoring';
import { resample } from '@/scoring/signal/resampler';

import { withSilence } from '../audio/degrade';
import type { Audio } from '../audio/read-audio';

export interface Span {
  startMs: number;
  endMs: number;
}

/** The corpus keeps at most this much of the silence before a recording. */
const KEPT_SILENCE_MS = 180;
const SOUND_FROM = 10 ** (-30 / 20);
const STEP_MS = 60;
/** Around each excerpt, so that the shortest word is long enough to be scored. */
const PADDING_MS = 200;

function onsetMs(samples: Float32Array): number {
  const peak = peakOf(samples);
  return (1000 * samples.findIndex((sample) => Math.abs(sample) >= peak * SOUND_FROM)) / SAMPLE_RATE_HZ;
}

/** How much the corpus may have trimmed from the start, the likeliest first. */
function possibleTrimsMs(samples: Float32Array, listed: Span): number[] {
  const mostMs = Math.max(0, (1000 * samples.length) / SAMPLE_RATE_HZ - listed.endMs) + STEP_MS;
  const likeliestMs = onsetMs(samples) - KEPT_SILENCE_MS;
  return Array.from({ length: Math.ceil(mostMs / STEP_MS) }, (_, step) => step * STEP_MS).sort(
    (a, b) => Math.abs(a - likeliestMs) - Math.abs(b - likeliestMs),
  );
}

/**
 * Finds a word in the original of a recording, from its place in the corpus's trimmed copy.
 * Null when the scorer hears it nowhere, which catches most files that hold something else.
 */
export function locateWord(audio: Audio, listed: Span, prompt: Prompt, model: PhoneModel): Span | null {
  const sampleRateHz = SAMPLE_RATE_HZ;
  const samples = resample(audio.samples, audio.sampleRateHz, sampleRateHz);
  let best: (Span & { score: number }) | null = null;

  for (const trimMs of possibleTrimsMs(samples, listed)) {
    const tried = { startMs: listed.startMs + trimMs, endMs: listed.endMs + trimMs };
    const excerpt = withSilence(excerptOf({ samples, sampleRateHz }, tried).samples, PADDING_MS, PADDING_MS);
    const heard = assess(analyseTake(model, prompt.language, excerpt, sampleRateHz), prompt);
    if (heard.isErr() || heard.value.sound <= (best?.score ?? PASS_SCORE)) continue;

    const { sound, phones } = heard.value;
    const middleMs = tried.startMs - PADDING_MS + (phones[0].startMs + phones[phones.length - 1].endMs) / 2;
    const halfMs = (listed.endMs - listed.startMs) / 2;
    best = { startMs: middleMs - halfMs, endMs: middleMs + halfMs, score: sound };
    if (sound >= PRAISE_SCORE) break;
  }
  return best;
}
