import { SampleBuffer } from '../signal/sample-buffer';
import { INPUTS_PER_HOP } from './cepstra';
import { applyDense, BATCH_FRAMES, type DenseLayer, MAX_INPUTS } from './dense';

export interface Block {
  /** By tap, then channel. */
  depthwise: Float32Array;
  pointwise: DenseLayer;
}

export const FRAME_INPUTS = 2 * INPUTS_PER_HOP;
/** The stem reads one frame on each side of its own; a block reads three before and one after. */
export const STEM_TAPS = 3;
export const BLOCK_TAPS = 5;
const HISTORY = 3;

const scratch = new Float32Array(BATCH_FRAMES * MAX_INPUTS);

/** A layer's frames so far, after HISTORY frames of zeros. Frames not yet computed read as zero too. */
class Frames {
  readonly values = new SampleBuffer();
  count = 0;

  constructor(readonly size: number) {
    this.values.appendSilence(HISTORY * size);
  }

  startOf(frame: number): number {
    return (HISTORY + frame) * this.size;
  }

  add(frames: number): void {
    this.values.appendSilence(frames * this.size);
    this.values.reserve(this.size);
    this.count += frames;
  }
}

/** The phone model's forward pass, run as the frames arrive. training/model.py is its twin. */
export class Network {
  private readonly inputs = new Frames(FRAME_INPUTS);
  private readonly hidden: Frames[];
  private readonly outputs = new SampleBuffer();
  private hops = 0;

  constructor(
    private readonly stem: DenseLayer,
    private readonly blocks: readonly Block[],
    private readonly output: DenseLayer,
  ) {
    this.hidden = Array.from({ length: blocks.length + 1 }, () => new Frames(stem.biases.length));
  }

  pushHop(inputs: Float32Array): void {
    if (this.hops % 2 === 0) this.inputs.add(1);
    this.inputs.values.data.set(inputs, this.inputs.startOf(0) + this.hops * INPUTS_PER_HOP);
    if (++this.hops % (2 * BATCH_FRAMES) === 0) this.advance(1);
  }

  /** The outputs of every frame, one after another. */
  finish(): Float32Array {
    this.advance(0);
    return this.outputs.view();
  }

  /** Takes each layer as far as it can go while staying `lag` frames behind the one below. */
  private advance(lag: number): void {
    this.hidden.forEach((layer, depth) => {
      const below = depth === 0 ? this.inputs : this.hidden[depth - 1];
      while (layer.count < below.count - lag) {
        const first = layer.count;
        const frames = Math.min(BATCH_FRAMES, below.count - lag - first);
        layer.add(frames);
        if (depth === 0) this.runStem(layer, first, frames);
        else runBlock(this.blocks[depth - 1], below, layer, first, frames);
        if (depth === this.blocks.length) this.runOutput(layer, first, frames);
      }
    });
  }

  private runStem(layer: Frames, first: number, frames: number): void {
    const width = STEM_TAPS * FRAME_INPUTS;
    for (let frame = 0; frame < frames; frame++) {
      const start = this.inputs.startOf(first + frame - 1);
      scratch.set(this.inputs.values.data.subarray(start, start + width), frame * width);
    }
    const { data } = layer.values;
    applyDense(this.stem, frames, scratch, 0, data, layer.startOf(first));
    for (let i = layer.startOf(first), end = layer.startOf(first + frames); i < end; i++) {
      if (data[i] < 0) data[i] = 0;
    }
  }

  private runOutput(layer: Frames, first: number, frames: number): void {
    const start = this.outputs.length;
    this.outputs.appendSilence(frames * this.output.biases.length);
    applyDense(this.output, frames, layer.values.data, layer.startOf(first), this.outputs.data, start);
  }
}

function runBlock(
  { depthwise, pointwise }: Block,
  below: Frames,
  layer: Frames,
  first: number,
  frames: number,
): void {
  const { size } = layer;
  const x = below.values.data;
  const y = layer.values.data;
  const mixed = scratch;
  const start = layer.startOf(first);
  const end = layer.startOf(first + frames);
  for (let channel = 0; channel < size; channel++) {
    // prettier-ignore
    const w0 = depthwise[channel], w1 = depthwise[size + channel], w2 = depthwise[2 * size + channel],
      w3 = depthwise[3 * size + channel], w4 = depthwise[4 * size + channel];
    const own = start + channel;
    // prettier-ignore
    let x0 = x[own - 3 * size], x1 = x[own - 2 * size], x2 = x[own - size], x3 = x[own];
    for (let at = own; at < end; at += size) {
      const x4 = x[at + size];
      mixed[at - start] = w0 * x0 + w1 * x1 + w2 * x2 + w3 * x3 + w4 * x4;
      x0 = x1;
      x1 = x2;
      x2 = x3;
      x3 = x4;
    }
  }
  applyDense(pointwise, frames, mixed, 0, y, start);
  for (let i = start; i < end; i++) {
    const value = y[i];
    y[i] = value > 0 ? x[i] + value : x[i];
  }
}
