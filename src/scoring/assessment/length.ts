import { clamp, sum } from '../numbers';
import type { Reference } from '../types';
import type { Timing } from './durations';

/** Natives' words last from this much less than the usual duration to this much more; a careful take is slow. */
const QUICKEST = 0.6;
const SLOWEST = 1.9;
/** The same around one native's recording. */
const REFERENCE_SPREAD = 1.25;

/** 150 points for each natural-log unit between a duration and the nearest right one. */
const lengthFormula = (ratio: number): number => 100 - Math.min(100, Math.abs(Math.log(ratio)) * 150);

/** The word's duration against the nearest that natives use. */
export function scoreWordLength(
  { durations, usual }: Timing,
  references: readonly Reference[],
): { score: number; slow: boolean } {
  const frames = Math.max(1, sum(durations));
  const usualFrames = sum(usual.map(Math.exp));
  const recorded = references.map(({ phoneEnds }) => phoneEnds[phoneEnds.length - 1]);
  const nearest = clamp(
    frames,
    Math.min(usualFrames * QUICKEST, ...recorded.map((length) => length / REFERENCE_SPREAD)),
    Math.max(usualFrames * SLOWEST, ...recorded.map((length) => length * REFERENCE_SPREAD)),
  );
  return { score: lengthFormula(frames / nearest), slow: frames > nearest };
}

/** How far, as a natural log, a long sound may fall short of its usual share of the word, or a short one run over. */
const SEGMENT_SPREAD = 0.7;

/** The formula for one sound whose length tells words apart, relative to the speaker's tempo. */
export function scoreSegmentLength(timing: Timing, index: number, long: boolean): number {
  const excess = timing.excess(index, timing.places[index].sound);
  return lengthFormula(Math.exp(Math.max(0, (long ? -excess : excess) - SEGMENT_SPREAD)));
}
