/** A Float32Array that grows. `data` is zero past `length`. */
export class SampleBuffer {
  data = new Float32Array(1 << 14);
  length = 0;

  /** Makes room for `count` more values. */
  reserve(count: number): void {
    if (this.length + count <= this.data.length) return;
    const grown = new Float32Array(Math.max(this.data.length * 2, this.length + count));
    grown.set(this.data);
    this.data = grown;
  }

  append(values: Float32Array): void {
    this.reserve(values.length);
    this.data.set(values, this.length);
    this.length += values.length;
  }

  appendSilence(count: number): void {
    this.reserve(count);
    this.length += count;
  }

  /** Forgets the first `count` values. */
  drop(count: number): void {
    this.data.copyWithin(0, count, this.length);
    this.data.fill(0, this.length - count, this.length);
    this.length -= count;
  }

  view(): Float32Array {
    return this.data.subarray(0, this.length);
  }
}
