import type { Span } from '../alignment/lattice';
import { indexOfLargest, sum } from '../numbers';
import type { Speech } from '../speech';

/** The pitch at a frame, in semitones. */
export interface VoicedPoint {
  frame: number;
  tone: number;
}

/** A frame this periodic may carry on a run, and a run counts when its frames add up to this much beyond that. */
const FAINT_PERIODICITY = 0.62;
const RUN_EVIDENCE = 0.45;
const FAINT_LEVEL_DB = -32;
const OCTAVE = 12;
/** In semitones. An accent falls fast and far, so only what no voice could do is taken for an error. */
const MAX_STEP = 2.8;
const MAX_LEAP = { down: 11.5, up: 9.5, atOnce: 5, perFrame: 1.2 };

/** Stretches in which the pitch moves smoothly. */
function steadyRuns({ pitchHz, periodicity, levelDb }: Speech, { start, end }: Span): VoicedPoint[][] {
  const runs: VoicedPoint[][] = [];
  let previous: VoicedPoint | undefined;
  for (let frame = start; frame < end; frame++) {
    if (periodicity[frame] <= FAINT_PERIODICITY || levelDb[frame] <= FAINT_LEVEL_DB) continue;
    const point = { frame, tone: OCTAVE * Math.log2(pitchHz[frame]) };
    if (previous?.frame !== frame - 1 || Math.abs(point.tone - previous.tone) >= MAX_STEP) runs.push([]);
    runs[runs.length - 1].push(point);
    previous = point;
  }
  return runs.filter(
    (run) => sum(run.map(({ frame }) => periodicity[frame] - FAINT_PERIODICITY)) > RUN_EVIDENCE,
  );
}

/** How many semitones the detector must have added between two points; undefined if no octave explains the leap. */
function octaveError(earlier: VoicedPoint, later: VoicedPoint): number | undefined {
  const leap = later.tone - earlier.tone;
  const limit = Math.min(
    leap < 0 ? MAX_LEAP.down : MAX_LEAP.up,
    MAX_LEAP.atOnce + MAX_LEAP.perFrame * (later.frame - earlier.frame),
  );
  return [0, OCTAVE * Math.round(leap / OCTAVE)].find((error) => Math.abs(leap - error) < limit);
}

const moved = (run: VoicedPoint[], by: number): VoicedPoint[] =>
  run.map(({ frame, tone }) => ({ frame, tone: tone + by }));

/** Follows the voice outwards from its loudest run, leaving out creak and noise and mending wrong octaves. */
export function voicedPoints(speech: Speech, word: Span): VoicedPoint[] {
  const runs = steadyRuns(speech, word);
  if (runs.length === 0) return [];
  const loudest = indexOfLargest(
    runs.map((run) => sum(run.map(({ frame }) => 10 ** (speech.levelDb[frame] / 20)))),
  );
  const points = [...runs[loudest]];
  for (const run of runs.slice(loudest + 1)) {
    const error = octaveError(points[points.length - 1], run[0]);
    if (error !== undefined) points.push(...moved(run, -error));
  }
  for (const run of runs.slice(0, loudest).reverse()) {
    const error = octaveError(run[run.length - 1], points[0]);
    if (error !== undefined) points.unshift(...moved(run, error));
  }
  return points;
}
