import { describe, expect, it } from 'vitest';

import { DARK, LIGHT } from './tokens';

// WCAG 2.2, "relative luminance" and "contrast ratio".
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s theme', (_, colours) => {
  it.each(['ink', 'faded', 'rubric', 'good', 'close'] as const)(
    'keeps %s readable on every ground',
    (tone) => {
      for (const ground of ['paper', 'sheet', 'wash'] as const) {
        expect(contrast(colours[tone], colours[ground]), ground).toBeGreaterThanOrEqual(4.5);
      }
    },
  );
});
