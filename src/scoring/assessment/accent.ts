import type { Span } from '../alignment/lattice';
import type { Features } from '../model/calibration';
import { clamp, mean, range } from '../numbers';
import { isLong, isVowel } from '../phonetics/inventory';
import { isHigh, type Mora } from '../phonetics/morae';
import type { Timing } from './durations';
import type { PitchTrack } from './pitch-track';

/** About how long an accent takes to fall. */
const FALL_FRAMES = 8;

/** The accented mora; null for a word whose pitch does not fall within it. A final accent is not heard in a word alone. */
export function accentOf(morae: readonly Mora[]): number | null {
  const mora = morae.findIndex(({ accented }) => accented);
  return mora < 0 || mora === morae.length - 1 ? null : mora;
}

/** The frames that carry each mora's pitch. */
export function moraSpans(morae: readonly Mora[], { spans, places }: Timing): Span[] {
  return morae.map(({ phoneIndex }, mora) => {
    const { start, end } = spans[phoneIndex];
    if (!isLong(places[phoneIndex].sound)) return { start, end };
    const middle = (start + end) / 2;
    return morae[mora - 1]?.phoneIndex === phoneIndex ? { start: middle, end } : { start, end: middle };
  });
}

/** For no accent, and for an accent on each mora that can bear one, the signs that it was said so. */
export function accentCandidates(
  morae: readonly Mora[],
  timing: Timing,
  track: PitchTrack,
): { accent: number | null; features: Features }[] {
  const spans = moraSpans(morae, timing);
  const heights = spans.map((span) => track.meanOver(span));
  const last = morae.length - 1;
  const sound = (mora: number): string => timing.places[morae[mora].phoneIndex].sound;
  const endOf = (mora: number): number => track.at(spans[mora].end - 0.5);
  // The second half of a long vowel, ん and っ are never accented.
  const bearers = range(0, last).filter(
    (mora) =>
      morae[mora].accented ||
      (isVowel(sound(mora)) && morae[mora - 1]?.phoneIndex !== morae[mora].phoneIndex),
  );
  const peak = Math.max(...heights);
  const candidates = bearers.map((mora) => {
    const { end } = spans[mora];
    const twoOn = Math.min(last, mora + 2);
    const moves: Features = {
      height: heights[mora] - peak,
      'end height': endOf(mora) - track.highest,
      'first height': heights[0] - peak,
      step: heights[mora] - heights[mora + 1],
      'late step': endOf(mora) - endOf(mora + 1),
      'next step': heights[mora + 1] - heights[twoOn],
      'step before': mora > 0 ? heights[mora] - heights[mora - 1] : endOf(0) - track.at(spans[0].start),
      'two steps': endOf(mora) - endOf(twoOn),
      tail: endOf(twoOn) - endOf(last),
      'fall to the end': heights[mora] - endOf(last),
      'mean after': heights[mora] - mean(heights.slice(mora + 1)),
      'deepest fall': Math.max(heights[mora], endOf(mora)) - track.lowestFrom(end),
      'slope before': track.at(end - FALL_FRAMES) - track.at(end),
      slope: track.at(end) - track.at(end + FALL_FRAMES),
      'slope after': track.at(end + FALL_FRAMES) - track.at(end + 2 * FALL_FRAMES),
    };
    const signs: Features = {
      any: 1,
      unvoiced: 1 - track.voicedShare(spans[mora]),
      'unvoiced after': 1 - mean(spans.slice(mora + 1).map((span) => track.voicedShare(span))),
    };
    // A flat word sinks too. Its shape may be an accent's, but not its size in semitones.
    for (const name in moves) {
      signs[name] = clamp(moves[name], -2.5, 2.5);
      signs[`${name}, semitones`] = track.inSemitones(moves[name]);
    }
    // A fall shows less when it has only one mora to go, and sooner within a syllable.
    const sameSyllable = morae[mora + 1].phoneIndex === morae[mora].phoneIndex || sound(mora + 1) === 'ɴ';
    const kinds = ['', mora === 0 && 'first ', mora === last - 1 && 'late ', sameSyllable && 'heavy '];
    const features: Features = {};
    for (const kind of kinds) {
      if (kind !== false) for (const name in signs) features[kind + name] = signs[name];
    }
    return { accent: mora, features };
  });
  return [{ accent: null, features: {} }, ...candidates];
}

/** What the height of a mora depends on, in a word of `count` morae with this accent. */
export function melodyFeatures(mora: number, count: number, accent: number | null): Features {
  const pattern = accent === null ? 'flat' : accent === 0 ? 'first' : 'middle';
  const height = isHigh(mora, accent)
    ? 'high'
    : mora === 0
      ? 'rising'
      : mora - 1 === accent
        ? 'falling'
        : 'low';
  return { [`${pattern} ${height}`]: 1, time: mora / count };
}
