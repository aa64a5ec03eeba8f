/** A sound as one of the model's outputs scores it: a run of frames in `first`, then a run in `second`. */
export interface Unit {
  first: Float32Array;
  second: Float32Array;
}

export interface Step extends Unit {
  /** The cost of leaving the sound out. */
  skipCost: number;
}

/** A stretch of frames; `end` is the first frame after it. */
export interface Span {
  start: number;
  end: number;
}

const IMPOSSIBLE = -1e9;
const PAUSE_COST = 6;

/**
 * Viterbi scores from both ends of a word. With them, the best score of the same word with one sound replaced,
 * added or dropped costs one pass over a few frames. Each array is indexed by the boundaries between frames.
 */
export class Lattice {
  /** The best score of the steps before each one, without and with a pause after them. */
  private readonly ended: Float64Array[] = [];
  private readonly before: Float64Array[] = [];
  /** The best score of the steps from each one on, without and with a pause before them. */
  private readonly begun: Float64Array[] = [];
  private readonly after: Float64Array[] = [];
  private readonly frameCount: number;

  /** With `secondOptional`, a unit may end after its first part: CTC's sound, followed by any blanks. */
  constructor(
    steps: readonly Step[],
    private readonly silence: Float32Array,
    private readonly secondOptional: boolean,
  ) {
    const count = steps.length;
    this.frameCount = silence.length;
    this.ended[0] = this.edge(0);
    this.begun[count] = this.edge(this.frameCount);
    for (let i = 0; i <= count; i++) {
      const j = count - i;
      const pauseCost = i === 0 || i === count ? 0 : PAUSE_COST;
      this.before[i] = this.withPause(this.ended[i], pauseCost, 1);
      this.after[j] = this.withPause(this.begun[j], pauseCost, -1);
      if (i === count) break;
      this.ended[i + 1] = this.through(this.before[i], steps[i], 1);
      this.begun[j - 1] = this.through(this.after[j], steps[j - 1], -1);
    }
  }

  /** The score of the whole word. */
  get best(): number {
    return this.after[0][0];
  }

  /** Where the best path puts a step; empty if it is left out. */
  spanOf(step: number): Span {
    const start = bestBoundary(this.before[step], this.begun[step]);
    return { start, end: Math.max(start, bestBoundary(this.ended[step + 1], this.after[step + 1])) };
  }

  /** The best score with the steps from `from` up to `to` replaced by `unit`, which must lie `within` these frames. */
  scoreWith({ first, second }: Unit, from: number, to: number, within: Span): number {
    const before = this.before[from];
    const after = this.after[to];
    const { secondOptional } = this;
    let inFirst = IMPOSSIBLE;
    let inSecond = IMPOSSIBLE;
    let best = IMPOSSIBLE;
    for (let frame = within.start, end = within.end; frame < end; frame++) {
      const entering = before[frame];
      inSecond = (inSecond > inFirst ? inSecond : inFirst) + second[frame];
      inFirst = (inFirst > entering ? inFirst : entering) + first[frame];
      const score = (secondOptional && inFirst > inSecond ? inFirst : inSecond) + after[frame + 1];
      if (score > best) best = score;
    }
    return best;
  }

  /** The best score with one step left out. */
  scoreWithout(step: number): number {
    const boundary = bestBoundary(this.before[step], this.after[step + 1]);
    return this.before[step][boundary] + this.after[step + 1][boundary];
  }

  private edge(boundary: number): Float64Array {
    const scores = new Float64Array(this.frameCount + 1).fill(IMPOSSIBLE);
    scores[boundary] = 0;
    return scores;
  }

  private withPause(source: Float64Array, cost: number, direction: 1 | -1): Float64Array {
    const { silence, frameCount } = this;
    const scores = source.slice();
    const frameOffset = direction > 0 ? 0 : -1;
    let pausing = IMPOSSIBLE;
    for (let left = frameCount, at = direction > 0 ? 0 : frameCount; left > 0; left--) {
      const entering = source[at] - cost;
      pausing = (pausing > entering ? pausing : entering) + silence[at + frameOffset];
      at += direction;
      if (pausing > scores[at]) scores[at] = pausing;
    }
    return scores;
  }

  private through(source: Float64Array, step: Step, direction: 1 | -1): Float64Array {
    const { frameCount } = this;
    const forwards = direction > 0;
    const near = forwards ? step.first : step.second;
    const far = forwards ? step.second : step.first;
    const mayEndEarly = forwards && this.secondOptional;
    const mayStartLate = !forwards && this.secondOptional;
    const scores = new Float64Array(frameCount + 1);
    let at = forwards ? 0 : frameCount;
    let inNear = IMPOSSIBLE;
    let inFar = IMPOSSIBLE;
    scores[at] = source[at] - step.skipCost;
    for (let left = frameCount; left > 0; left--) {
      const frame = forwards ? at : at - 1;
      const entering = source[at];
      const arriving = mayStartLate && entering > inNear ? entering : inNear;
      inFar = (inFar > arriving ? inFar : arriving) + far[frame];
      inNear = (inNear > entering ? inNear : entering) + near[frame];
      at += direction;
      const said = mayEndEarly && inNear > inFar ? inNear : inFar;
      const skipped = source[at] - step.skipCost;
      scores[at] = said > skipped ? said : skipped;
    }
    return scores;
  }
}

function bestBoundary(before: Float64Array, after: Float64Array): number {
  let best = 0;
  let bestScore = -Infinity;
  for (let boundary = 0; boundary < before.length; boundary++) {
    const score = before[boundary] + after[boundary];
    // Of paths that tie, as when a sound is left out beside a pause, always the earliest.
    if (score > bestScore + 1e-6) {
      best = boundary;
      bestScore = score;
    }
  }
  return best;
}
