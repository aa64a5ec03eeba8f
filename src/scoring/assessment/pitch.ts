import type { Span } from '../alignment/lattice';
import { weigh } from '../model/calibration';
import { clamp, indexOfLargest, logSumExp, mean, sigmoid } from '../numbers';
import { isVowel } from '../phonetics/inventory';
import { moraeOf } from '../phonetics/morae';
import type { Speech } from '../speech';
import type { Fault, PitchCurves, Prompt, Reference } from '../types';
import { accentCandidates, accentOf, melodyFeatures, moraSpans } from './accent';
import type { Timing } from './durations';
import { CURVE_POINTS, curveTimes, type PitchTrack } from './pitch-track';
import { scoreOf } from './scale';
import { stressCandidates } from './stress';
import { NO_DOUBT } from './verdicts';

/** Whether the stress or accent was where the dictionary puts it, and if not, where. */
export interface Prominence {
  doubt: number;
  fault?: Fault;
}

/** Unless it is what the learner is practising, a stress or accent is given this benefit of the doubt. */
const UNPRACTISED_ALLOWANCE = 2;
const ALLOWANCE = 1;
const WHISPERED_ACCENT_DOUBT = 1;

export const isAboutPitch = ({ focus }: Prompt): boolean =>
  focus?.feature === 'stress' || focus?.feature === 'accent';

function weighPlaces(
  scores: number[],
  isRight: (candidate: number) => boolean,
): { doubt: number; heard: number } {
  const rivals = scores.map((score, candidate) => (isRight(candidate) ? -Infinity : score));
  const right = logSumExp(scores.filter((_, candidate) => isRight(candidate)));
  return { doubt: Math.max(NO_DOUBT, logSumExp(rivals) - right - ALLOWANCE), heard: indexOfLargest(rivals) };
}

export function judgeProminence(
  speech: Speech,
  prompt: Prompt,
  timing: Timing,
  track: PitchTrack | null,
): Prominence {
  const { calibration } = speech.model;
  const { phones, language, focus } = prompt;
  const allowance = isAboutPitch(prompt) ? 0 : UNPRACTISED_ALLOWANCE;
  // An accent is nothing but pitch, so a whisper cannot have it right.
  if (focus?.feature === 'accent' && !track) return { doubt: WHISPERED_ACCENT_DOUBT };
  const morae = language === 'ja' && prompt.accentKnown ? moraeOf(phones) : [];
  if (track && morae.length > 0) {
    const candidates = accentCandidates(morae, timing, track);
    const scores = candidates.map(({ features }) => weigh(calibration.accent, features));
    const { doubt, heard } = weighPlaces(
      scores,
      (candidate) => candidates[candidate].accent === accentOf(morae),
    );
    const { accent } = candidates[heard];
    return {
      doubt: doubt - allowance,
      fault: { kind: 'accent', heardIndex: accent === null ? null : morae[accent].phoneIndex },
    };
  }
  if ((language === 'en' || language === 'de') && phones.some(({ stress }) => stress === 'primary')) {
    const candidates = stressCandidates(speech, timing, track);
    const scores = candidates.map(({ features }) => weigh(calibration.stress, features));
    const { doubt, heard } = weighPlaces(
      scores,
      (candidate) => phones[candidates[candidate].index].stress === 'primary',
    );
    return { doubt: doubt - allowance, fault: { kind: 'stress', heardIndex: candidates[heard].index } };
  }
  return { doubt: NO_DOUBT };
}

const MELODY_HEIGHT = 0.85;

const middleOf = ({ start, end }: Span): number => (start + end) / 2;

/** Joins points of [time, height] with straight lines. */
function through(points: [number, number][], time: number): number {
  const next = points.findIndex(([at]) => at >= time);
  if (next <= 0) return points[next === 0 ? 0 : points.length - 1][1];
  const [[t0, h0], [t1, h1]] = [points[next - 1], points[next]];
  return h0 + ((time - t0) / (t1 - t0)) * (h1 - h0);
}

/** A native recording's curve, moved phone by phone onto the take's timing. */
function referencePoints(pitch: number[], { phoneEnds }: Reference, spans: Span[]): [number, number][] {
  const timeline = phoneEnds.map((end, index): [number, number] => [end, spans[index].end]);
  return curveTimes({ start: 0, end: phoneEnds[phoneEnds.length - 1] }).map((time, point) => [
    through([[0, spans[0].start], ...timeline], time),
    pitch[point],
  ]);
}

/** Japanese follows the dictionary's accent. The others follow a native, or else peak at the stress and fall. */
function nativePoints(
  speech: Speech,
  { phones, language, references }: Prompt,
  timing: Timing,
): [number, number][] {
  const { spans } = timing;
  const morae = language === 'ja' ? moraeOf(phones) : [];
  if (morae.length > 0) {
    const heights = morae.map((_, mora) =>
      weigh(speech.model.calibration.melody, melodyFeatures(mora, morae.length, accentOf(morae))),
    );
    // Averaging many speakers flattens the melody, so it is stretched back to a speaker's range.
    const stretch = MELODY_HEIGHT / Math.max(0.3, ...heights.map(Math.abs));
    return moraSpans(morae, timing).map((span, mora) => [middleOf(span), stretch * heights[mora]]);
  }
  const reference = references.find(({ pitch }) => pitch);
  if (reference?.pitch) return referencePoints(reference.pitch, reference, spans);
  const vowels = spans.filter((_, index) => isVowel(phones[index].ipa));
  const peak =
    spans[phones.findIndex(({ stress }) => stress === 'primary')] ?? vowels[vowels.length - 1] ?? spans[0];
  return [
    [spans[0].start - 1, 0],
    [peak.start + (peak.end - peak.start) / 3, 0.9],
    [spans[spans.length - 1].end + 1, -0.9],
  ];
}

/**
 * 200 points for each unit of mean difference, between curves that span one unit. A word may fall or rise as the speaker likes,
 * so the difference costs only as far as the stress or accent is in doubt.
 */
export function scorePitch(
  speech: Speech,
  prompt: Prompt,
  timing: Timing,
  track: PitchTrack,
  { doubt }: Prominence,
): { score: number; curves: PitchCurves } {
  const { word } = timing;
  const points = nativePoints(speech, prompt, timing);
  const native = curveTimes(word).map((time) => clamp(through(points, time), -1, 1));
  const take = track.curve(word);
  const meanDifference = mean(take.map((height, point) => Math.abs(height - native[point]) / 2));
  const step = (word.end - word.start) / CURVE_POINTS / 2;
  return {
    score: Math.min(scoreOf(doubt), 100 - sigmoid(doubt - 1) * Math.min(100, 200 * meanDifference)),
    curves: {
      take: curveTimes(word).map((time, point) =>
        track.voicedShare({ start: time - step, end: time + step }) > 0 ? take[point] : null,
      ),
      native,
      phoneEnds: timing.spans.map(({ end }) => (end - word.start) / Math.max(1, word.end - word.start)),
    },
  };
}
