import type { Features } from '../model/calibration';
import { clamp, mean, range, sum } from '../numbers';
import { isVowel } from '../phonetics/inventory';
import type { Speech } from '../speech';
import type { Timing } from './durations';
import type { PitchTrack } from './pitch-track';

/** For each vowel of a word, the signs that it bore the stress. None uses the dictionary's own mark. */
export function stressCandidates(
  speech: Speech,
  timing: Timing,
  track: PitchTrack | null,
): { index: number; features: Features }[] {
  const vowels = timing.places.filter(({ sound }) => isVowel(sound)).map(({ index }) => index);
  const heights = vowels.map((index) => track?.meanOver(timing.spans[index]) ?? 0);
  const inSemitones = (change: number): number => track?.inSemitones(change) ?? 0;
  return vowels.map((index, syllable) => {
    const span = timing.spans[index];
    const frames = range(span.start, Math.min(speech.frameCount, Math.max(span.end, span.start + 1)));
    const isLast = syllable === vowels.length - 1;
    const move = track ? track.at(span.end) - track.at(span.start) : 0;

    const nextEnd = timing.spans[vowels[isLast ? syllable : syllable + 1]].end;
    const fall = inSemitones(heights[syllable] - (track?.at(nextEnd) ?? 0));
    const onset = timing.durations[index - 1] > 0 && !isVowel(timing.places[index].before);
    return {
      index,
      features: {
        model: Math.asinh(mean(frames.map((frame) => speech.stress[frame]))),
        duration: Math.log(Math.max(1, timing.durations[index])),
        level: Math.max(-25, ...frames.map((frame) => speech.levelDb[frame])) / 6,
        height: clamp(heights[syllable], -1.5, 1.5),
        // The voice may fall or rise from a stressed syllable: what counts is that it moves there.
        'move after': Math.min(2, Math.abs(isLast ? move : heights[syllable + 1] - heights[syllable])),
        'fall after': clamp(isLast ? -move : heights[syllable] - heights[syllable + 1], -2, 2),
        fall,
        'size of fall': Math.abs(fall),
        'size of step': syllable > 0 ? Math.abs(inSemitones(heights[syllable] - heights[syllable - 1])) : 0,
        'rise within': isLast ? 0 : inSemitones(move),
        'move within last': isLast ? Math.abs(inSemitones(move)) : 0,
        energy: Math.log(0.05 + sum(frames.map((frame) => 10 ** (speech.levelDb[frame] / 20)))),
        // A stressed syllable's first consonant is held longer.
        onset: onset ? clamp(Math.log(timing.durations[index - 1]) - timing.usual[index - 1], -1, 1) : 0,
        'far from the end': Math.max(0, vowels.length - syllable - 3),
        last: Number(isLast),
        first: Number(syllable === 0),
      },
    };
  });
}
