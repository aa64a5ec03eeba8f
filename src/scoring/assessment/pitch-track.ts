import type { Span } from '../alignment/lattice';
import { clamp, mean, quantile, range } from '../numbers';
import type { Speech } from '../speech';

export const CURVE_POINTS = 20;

const VOICED_PERIODICITY = 0.8;
const VOICED_LEVEL_DB = -28;
const MIN_VOICED_FRAMES = 3;
/** Half the range that a flat voice is credited with, so that a monotone is not stretched into a melody. */
const MIN_HALF_RANGE_SEMITONES = 2;
/** A frame this far from the voice around it is creak or an error of the detector. */
const MAX_JUMP_SEMITONES = 4;
const OCTAVE = 12;

/** The voice's height through a word: 0 at the speaker's median, and about ±1 at the ends of their range. */
export class PitchTrack {
  private constructor(
    /** By frame of the speech; null where there is no voice. */
    readonly heights: (number | null)[],
    private readonly voiced: number[],
  ) {}

  /** Null for a take with no voice in it. */
  static of({ pitchHz, periodicity, levelDb }: Speech, { start, end }: Span): PitchTrack | null {
    const candidates = range(start, end).filter(
      (frame) => periodicity[frame] > VOICED_PERIODICITY && levelDb[frame] > VOICED_LEVEL_DB,
    );
    if (candidates.length < MIN_VOICED_FRAMES) return null;
    const raw = candidates.map((frame) => OCTAVE * Math.log2(pitchHz[frame]));
    const centre = quantile(raw, 0.5);
    // Nobody moves more than ten semitones from their median within a word: that is the wrong octave.
    const folded = raw.map((tone) =>
      Math.abs(tone - centre) > 10 ? tone - OCTAVE * Math.round((tone - centre) / OCTAVE) : tone,
    );
    const steady = range(0, folded.length).filter(
      (at) =>
        Math.abs(folded[at] - quantile(folded.slice(Math.max(0, at - 2), at + 3), 0.5)) < MAX_JUMP_SEMITONES,
    );
    if (steady.length < MIN_VOICED_FRAMES) return null;
    const tones = steady.map((at) => folded[at]);
    const median = quantile(tones, 0.5);
    const halfRange = Math.max(MIN_HALF_RANGE_SEMITONES, (quantile(tones, 0.95) - quantile(tones, 0.05)) / 2);
    const heights = new Array<number | null>(pitchHz.length).fill(null);
    steady.forEach((at, rank) => (heights[candidates[at]] = (tones[rank] - median) / halfRange));
    return new PitchTrack(
      heights,
      steady.map((at) => candidates[at]),
    );
  }

  /** The height at any time in frames, bridging what has no voice. */
  at(time: number): number {
    const { voiced, heights } = this;
    const found = voiced.findIndex((frame) => frame + 0.5 >= time);
    const next = voiced[found < 0 ? voiced.length - 1 : found];
    const previous = found <= 0 ? next : voiced[found - 1];
    const share = next === previous ? 0 : (time - previous - 0.5) / (next - previous);
    return (heights[previous] ?? 0) * (1 - share) + (heights[next] ?? 0) * share;
  }

  meanOver({ start, end }: Span): number {
    return mean([0.2, 0.5, 0.8].map((share) => this.at(start + share * (end - start))));
  }

  voicedShare({ start, end }: Span): number {
    return mean(
      this.heights.slice(Math.floor(start), Math.ceil(end)).map((height) => Number(height !== null)),
    );
  }

  /** The height at 20 even points of a span, within ±1. */
  curve(span: Span): number[] {
    return curveTimes(span).map((time) => clamp(this.at(time), -1, 1));
  }
}

export const curveTimes = ({ start, end }: Span): number[] =>
  range(0, CURVE_POINTS).map((point) => start + ((point + 0.5) / CURVE_POINTS) * (end - start));
