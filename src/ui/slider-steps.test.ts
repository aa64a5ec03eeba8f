import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { snapToStep } from './slider-steps';

const RATE = { min: 0.5, max: 1.5, step: 0.1 };

it('lands any drag on a clean step inside the range', () => {
  const steps = [0.5, 0.6, 0.7, 0.8, 0.9, 1, 1.1, 1.2, 1.3, 1.4, 1.5];
  fc.assert(
    fc.property(fc.double({ min: -5, max: 5, noNaN: true }), (value) => {
      const snapped = snapToStep(value, RATE);
      expect(steps).toContain(snapped);
      expect(Math.abs(snapped - Math.min(1.5, Math.max(0.5, value)))).toBeLessThan(0.0501);
    }),
    { seed: 1 },
  );
});
