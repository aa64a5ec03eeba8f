import { interpolateRgb } from 'd3-interpolate';

import { type Colours, DARK } from '@/ui/tokens';

import type { Paint, Shape } from './shapes';

export type Paints = Record<Paint, string>;

const LINE_WIDTH = 1.6;

export function paintsOf(colours: Colours): Paints {
  const { paper, sheet, wash, rule, ink, faded, rubric } = colours;
  const isDark = colours === DARK;
  return {
    flesh: interpolateRgb(wash, rule)(isDark ? 0.8 : 0.25),
    bone: interpolateRgb(rule, faded)(isDark ? 0.25 : 0.08),
    tooth: isDark ? interpolateRgb(ink, faded)(0.4) : sheet,
    moving: interpolateRgb(paper, rubric)(isDark ? 0.33 : 0.24),
    hollow: isDark ? paper : interpolateRgb(ink, rubric)(0.3),
    ink,
    faded,
    rubric,
  };
}

export function pathProps(
  { d, fill, stroke, width = LINE_WIDTH, dash }: Shape,
  paints: Paints,
): Record<string, string | number> {
  return {
    d,
    fill: fill ? paints[fill] : 'none',
    fillRule: 'evenodd',
    ...(stroke && {
      stroke: paints[stroke],
      strokeWidth: width,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    }),
    ...(dash && { strokeDasharray: dash }),
  };
}
