import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { Lattice } from './lattice';

const FRAMES = 12;
const WHOLE = { start: 0, end: FRAMES };
const column = fc
  .array(fc.integer({ min: -12, max: 0 }), { minLength: FRAMES, maxLength: FRAMES })
  .map((values) => Float32Array.from(values));
const step = fc.record({ first: column, second: column, skipCost: fc.constant(1000) });
const word = fc.tuple(fc.array(step, { minLength: 2, maxLength: 4 }), column, step, fc.nat(), fc.boolean());

describe('the lattice', () => {
  it('scores a replaced sound as a fresh alignment of the changed word would', () => {
    fc.assert(
      fc.property(word, ([steps, silence, other, pick, optional]) => {
        const at = pick % steps.length;
        const fresh = new Lattice(steps.with(at, other), silence, optional).best;
        expect(new Lattice(steps, silence, optional).scoreWith(other, at, at + 1, WHOLE)).toBeCloseTo(fresh);
      }),
      { seed: 1 },
    );
  });

  it('finds each sound where it is loudest, around a pause', () => {
    const during = (start, end) =>
      Float32Array.from({ length: FRAMES }, (_, frame) => (frame >= start && frame < end ? 0 : -20));
    const silence = Float32Array.from({ length: FRAMES }, (_, frame) =>
      [0, 5, 6, 11].includes(frame) ? 0 : -20,
    );
    const steps = [
      { first: during(1, 3), second: during(3, 5), skipCost: 30 },
      { first: during(0, 0), second: during(0, 0), skipCost: 0 },
      { first: during(7, 8), second: during(8, 11), skipCost: 30 },
    ];
    const lattice = new Lattice(steps, silence, false);
    expect(lattice.spanOf(0)).toEqual({ start: 1, end: 5 });
    expect(lattice.spanOf(1).end).toBe(lattice.spanOf(1).start);
    expect(lattice.spanOf(2)).toEqual({ start: 7, end: 11 });
  });
});
