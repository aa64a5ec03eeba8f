import { randomLcg, randomNormal } from 'd3-random';
import { expect, it } from 'vitest';

import { fitChoices, fitValues } from './fit';

const random = randomLcg(1);
const normal = randomNormal.source(random)();

it('recovers the weights behind noisy values', () => {
  const examples = Array.from({ length: 500 }, normal).map((x) => ({
    features: { x, constant: 1 },
    value: 2 * x - 1 + 0.1 * normal(),
  }));
  expect(fitValues(examples, () => 0.01)).toEqual({
    x: expect.closeTo(2, 1),
    constant: expect.closeTo(-1, 1),
  });
});

it('recovers the weights behind random choices', () => {
  const choices = Array.from({ length: 4000 }, () => {
    const features = { sign: normal(), noise: normal() };
    const chosen = random() < 1 / (1 + Math.exp(-1.5 * features.sign));
    return { options: [{}, features], right: [!chosen, chosen] };
  });
  const { sign, noise } = fitChoices(choices, () => 0.01);
  expect(Math.abs(sign - 1.5)).toBeLessThan(0.15);
  expect(Math.abs(noise)).toBeLessThan(0.15);
});
