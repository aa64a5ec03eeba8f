import { randomLcg } from 'd3-random';

import { isVowel, type Phone } from '@/scoring';
import type { Span } from '@/scoring/alignment/lattice';
import { Timing } from '@/scoring/assessment/durations';
import { alignWord } from '@/scoring/assessment/hearing';
import { PitchTrack } from '@/scoring/assessment/pitch-track';
import { stressCandidates } from '@/scoring/assessment/stress';
import type { Weights } from '@/scoring/model/calibration';
import { clamp, range } from '@/scoring/numbers';
import type { Speech } from '@/scoring/speech';

import type { SpokenClip } from '../corpus/spoken-words';
import { type Choice, fitChoices } from './fit';

/** How far the network's sign of stress is taken to follow the move, in logits. */
const MODEL_SHIFT = 2;
const NEVER_STRESSED = ['ə', 'ɚ', 'ɐ'];

const random = randomLcg(1);
const between = (least: number, most: number): number => least + (most - least) * random();

/** The word as a learner might say it: one vowel shorter and softer, and another longer, louder and at the peak. */
function withStressMoved(
  speech: Speech,
  spans: Span[],
  from: number,
  to: number,
): { speech: Speech; spans: Span[] } {
  const changeAt = (frame: number, weaker: number, stronger: number, neither: number): number => {
    const index = spans.findIndex(({ start, end }) => frame >= start && frame < end);
    return index === from ? weaker : index === to ? stronger : neither;
  };
  const [shorter, longer, softer, louder] = [
    between(0.6, 0.85),
    between(1.2, 1.7),
    between(-6, -2),
    between(1, 5),
  ];
  const times = [0];
  for (const frame of range(0, speech.frameCount))
    times.push(times[frame] + changeAt(frame, shorter, longer, 1));
  const sources = range(0, Math.floor(times[speech.frameCount])).map((time) =>
    times.findLastIndex((at) => at <= time + 0.5),
  );

  const { start, end } = spans[to];
  const [peak, rise, fall, fallen] = [
    start + 0.4 * (end - start),
    between(2, 5),
    between(3, 6),
    end + between(3, 8),
  ];
  const toneAt = (frame: number): number =>
    frame < peak
      ? rise * clamp((frame - start + 3) / (peak - start + 3), 0, 1)
      : rise - (rise + fall) * Math.min(1, (frame - peak) / (fallen - peak));
  const byFrame = (valueAt: (frame: number) => number): number[] =>
    sources.map((frame) => valueAt(Math.min(frame, speech.frameCount - 1)));
  return {
    speech: {
      ...speech,
      frameCount: sources.length,
      stress: Float32Array.from(
        byFrame((frame) => speech.stress[frame] + changeAt(frame, -MODEL_SHIFT, MODEL_SHIFT, 0)),
      ),
      levelDb: byFrame((frame) => speech.levelDb[frame] + changeAt(frame, softer, louder, 0)),
      periodicity: byFrame((frame) => speech.periodicity[frame]),
      pitchHz: byFrame((frame) => 160 * 2 ** (toneAt(frame) / 12)),
    },
    spans: spans.map((span) => ({ start: Math.round(times[span.start]), end: Math.round(times[span.end]) })),
  };
}

function choiceOf(speech: Speech, phones: Phone[], spans: Span[], stressed: number): Choice {
  const timing = new Timing(speech, phones, spans);
  const candidates = stressCandidates(speech, timing, PitchTrack.of(speech, timing.word));
  return {
    options: candidates.map(({ features }) => features),
    right: candidates.map(({ index }) => index === stressed),
  };
}

/** From natives alone, the weights would learn where words are usually stressed, and miss a learner's mistake. */
export function fitStress(clips: SpokenClip[]): Weights {
  const choices = clips.flatMap(({ phones, speech, words }): Choice[] => {
    const vowels = range(0, phones.length).filter((index) => isVowel(phones[index].ipa));
    const primary = vowels.filter((index) => phones[index].stress === 'primary');
    if (words.length > 1 || primary.length !== 1 || vowels.length < 2) return [];
    const { spans } = alignWord(speech, phones).timing;
    const asSaid = choiceOf(speech, phones, spans, primary[0]);
    const others = vowels.filter(
      (index) => index !== primary[0] && !NEVER_STRESSED.includes(phones[index].ipa),
    );
    if (others.length === 0) return [asSaid];
    const to = others[Math.floor(random() * others.length)];
    const moved = withStressMoved(speech, spans, primary[0], to);
    return [asSaid, choiceOf(moved.speech, phones, moved.spans, to)];
  });
  return fitChoices(choices, () => 3);
}
