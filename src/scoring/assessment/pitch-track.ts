import type { Span } from '../alignment/lattice';
import { clamp, mean, quantile, range } from '../numbers';
import type { Speech } from '../speech';
import { type VoicedPoint, voicedPoints } from './voiced-points';

export const CURVE_POINTS = 20;

const VOICED_PERIODICITY = 0.8;
/** Echo and noise make a voice less periodic. */
const HAZE_ALLOWANCE = 0.15;
const VOICED_LEVEL_DB = -28;
const MIN_VOICED_FRAMES = 3;
/** Half the range that a flat voice is credited with, so that a monotone is not stretched into a melody. */
const MIN_HALF_RANGE_SEMITONES = 2;

/** The voice's height through a word: 0 at the speaker's median, and about ±1 at the ends of their range. */
export class PitchTrack {
  /** The semitones in one unit of height. */
  private readonly halfRange: number;
  private readonly heights: number[];

  constructor(readonly points: VoicedPoint[]) {
    const tones = points.map(({ tone }) => tone);
    const median = quantile(tones, 0.5);
    this.halfRange = Math.max(MIN_HALF_RANGE_SEMITONES, (quantile(tones, 0.95) - quantile(tones, 0.05)) / 2);
    this.heights = tones.map((tone) => (tone - median) / this.halfRange);
  }

  /** Null for a take with no voice in it. */
  static of(speech: Speech, word: Span): PitchTrack | null {
    const points = voicedPoints(speech, word);
    const least = VOICED_PERIODICITY - HAZE_ALLOWANCE * speech.haze;
    const clear = points.filter(
      ({ frame }) => speech.periodicity[frame] > least && speech.levelDb[frame] > VOICED_LEVEL_DB,
    );
    return clear.length < MIN_VOICED_FRAMES ? null : new PitchTrack(points);
  }

  /** The height at any time in frames, bridging what has no voice. */
  at(time: number): number {
    const { points, heights } = this;
    const next = points.findIndex(({ frame }) => frame + 0.5 >= time);
    if (next <= 0) return heights[next === 0 ? 0 : heights.length - 1];
    const share = (time - points[next - 1].frame - 0.5) / (points[next].frame - points[next - 1].frame);
    return heights[next - 1] * (1 - share) + heights[next] * share;
  }

  /** A change in height by its size in semitones, with large ones drawn in. */
  inSemitones(change: number): number {
    return Math.asinh((change * this.halfRange) / 3);
  }

  get highest(): number {
    return Math.max(...this.heights);
  }

  lowestFrom(time: number): number {
    return Math.min(this.at(time), ...this.heights.filter((_, at) => this.points[at].frame >= time));
  }

  meanOver({ start, end }: Span): number {
    return mean([0.2, 0.5, 0.8].map((share) => this.at(start + share * (end - start))));
  }

  voicedShare({ start, end }: Span): number {
    const [first, last] = [Math.floor(start), Math.ceil(end)];
    return (
      this.points.filter(({ frame }) => frame >= first && frame < last).length / Math.max(1, last - first)
    );
  }

  /** The height at 20 even points of a span, within ±1. */
  curve(span: Span): number[] {
    return curveTimes(span).map((time) => clamp(this.at(time), -1, 1));
  }
}

export const curveTimes = ({ start, end }: Span): number[] =>
  range(0, CURVE_POINTS).map((point) => start + ((point + 0.5) / CURVE_POINTS) * (end - start));
