/** A fully connected layer with 8-bit weights. The number of outputs is a multiple of OUTPUT_GROUP. */
export interface DenseLayer {
  /** In the order of use: by group of outputs, then input, then output within the group. */
  weights: Int8Array;
  /** What one step of an output's weights is worth. */
  scales: Float32Array;
  biases: Float32Array;
}

export const OUTPUT_GROUP = 8;
export const BATCH_FRAMES = 8;
export const MAX_INPUTS = 160;

/*
 * Hermes has no JIT, so a layer's time is the number of operations interpreted. Two things cut it to a quarter:
 * two frames' inputs are rounded to whole numbers and packed in one double, so one multiplication serves both;
 * and 32 sums are kept in locals, so each value read is used several times.
 * All sums are exact, so the result does not depend on how frames are grouped.
 */
const UPPER = 2 ** 26;
/** The largest input for which a sum cannot spill from the lower half into the upper. */
const INPUT_STEPS = Math.floor(UPPER / 2 / (127 * MAX_INPUTS));
/** Adding and subtracting this rounds a double to a whole number, with no call. */
const ROUNDER = 1.5 * 2 ** 52;
const PAIRS = BATCH_FRAMES / 2;

const packed = new Float64Array(MAX_INPUTS * PAIRS);
const inputScales = new Float64Array(BATCH_FRAMES);
let sums = new Float64Array(0);

function packInputs(inputs: Float32Array, start: number, size: number, frames: number): void {
  packed.fill(0);
  for (let frame = 0; frame < frames; frame++) {
    const first = start + frame * size;
    const end = first + size;
    let largest = 1e-9;
    for (let i = first; i < end; i++) {
      const value = inputs[i];
      if (value > largest) largest = value;
      else if (-value > largest) largest = -value;
    }
    const steps = INPUT_STEPS / largest;
    const place = frame & 1 ? UPPER : 1;
    inputScales[frame] = 1 / steps;
    for (let i = first, at = frame >> 1; i < end; i++, at += PAIRS) {
      packed[at] += (inputs[i] * steps + ROUNDER - ROUNDER) * place;
    }
  }
}

// prettier-ignore
function multiply(weights: Int8Array, x: Float64Array, y: Float64Array, size: number, outputs: number): void {
  for (let output = 0, k = 0, at = 0; output < outputs; output += OUTPUT_GROUP) {
    let a0 = 0, a1 = 0, a2 = 0, a3 = 0, b0 = 0, b1 = 0, b2 = 0, b3 = 0;
    let c0 = 0, c1 = 0, c2 = 0, c3 = 0, d0 = 0, d1 = 0, d2 = 0, d3 = 0;
    let e0 = 0, e1 = 0, e2 = 0, e3 = 0, f0 = 0, f1 = 0, f2 = 0, f3 = 0;
    let g0 = 0, g1 = 0, g2 = 0, g3 = 0, h0 = 0, h1 = 0, h2 = 0, h3 = 0;
    for (let i = 0, end = size * PAIRS; i < end; ) {
      const x0 = +x[i++], x1 = +x[i++], x2 = +x[i++], x3 = +x[i++];
      const a = +weights[k++]; a0 += a * x0; a1 += a * x1; a2 += a * x2; a3 += a * x3;
      const b = +weights[k++]; b0 += b * x0; b1 += b * x1; b2 += b * x2; b3 += b * x3;
      const c = +weights[k++]; c0 += c * x0; c1 += c * x1; c2 += c * x2; c3 += c * x3;
      const d = +weights[k++]; d0 += d * x0; d1 += d * x1; d2 += d * x2; d3 += d * x3;
      const e = +weights[k++]; e0 += e * x0; e1 += e * x1; e2 += e * x2; e3 += e * x3;
      const f = +weights[k++]; f0 += f * x0; f1 += f * x1; f2 += f * x2; f3 += f * x3;
      const g = +weights[k++]; g0 += g * x0; g1 += g * x1; g2 += g * x2; g3 += g * x3;
      const h = +weights[k++]; h0 += h * x0; h1 += h * x1; h2 += h * x2; h3 += h * x3;
    }
    y[at++] = a0; y[at++] = a1; y[at++] = a2; y[at++] = a3; y[at++] = b0; y[at++] = b1; y[at++] = b2; y[at++] = b3;
    y[at++] = c0; y[at++] = c1; y[at++] = c2; y[at++] = c3; y[at++] = d0; y[at++] = d1; y[at++] = d2; y[at++] = d3;
    y[at++] = e0; y[at++] = e1; y[at++] = e2; y[at++] = e3; y[at++] = f0; y[at++] = f1; y[at++] = f2; y[at++] = f3;
    y[at++] = g0; y[at++] = g1; y[at++] = g2; y[at++] = g3; y[at++] = h0; y[at++] = h1; y[at++] = h2; y[at++] = h3;
  }
}

/** Applies the layer to up to BATCH_FRAMES frames that lie one after another in `inputs`. */
export function applyDense(
  { weights, scales, biases }: DenseLayer,
  frames: number,
  inputs: Float32Array,
  inputStart: number,
  outputs: Float32Array,
  outputStart: number,
): void {
  const count = biases.length;
  const size = weights.length / count;
  if (sums.length < count * PAIRS) sums = new Float64Array(count * PAIRS);
  const pairSums = sums;
  packInputs(inputs, inputStart, size, frames);
  multiply(weights, packed, pairSums, size, count);
  for (let frame = 0; frame < frames; frame++) {
    const inputScale = inputScales[frame];
    const isUpper = frame & 1;
    for (
      let output = 0, at = frame >> 1, to = outputStart + frame * count;
      output < count;
      output++, at += PAIRS
    ) {
      const both = pairSums[at];
      const upper = both / UPPER + ROUNDER - ROUNDER;
      outputs[to++] = (isUpper ? upper : both - upper * UPPER) * inputScale * scales[output] + biases[output];
    }
  }
}
