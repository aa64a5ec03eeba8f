import { clamp } from '@/scoring/numbers';

export interface SliderRange {
  min: number;
  max: number;
  step: number;
}

/** The nearest step inside the range, free of floating-point dust (0.7, not 0.7000000000000001). */
export function snapToStep(value: number, { min, max, step }: SliderRange): number {
  const stepped = min + Math.round((value - min) / step) * step;
  return Number(clamp(stepped, min, max).toFixed(6));
}
