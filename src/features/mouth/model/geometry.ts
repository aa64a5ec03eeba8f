import { interpolate } from 'd3-interpolate';
import { curveCatmullRom, line } from 'd3-shape';

export type Point = readonly [x: number, y: number];

const SAMPLES_PER_SEGMENT = 8;

export const distance = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const moved = ([x, y]: Point, [dx, dy]: Point, scale = 1): Point => [x + dx * scale, y + dy * scale];

/** Reads "x,y x,y …", as SVG writes a list of points. */
export function points(list: string): Point[] {
  return list
    .trim()
    .split(/\s+/)
    .map((pair): Point => {
      const [x, y] = pair.split(',').map(Number);
      return [x, y];
    });
}

/** Every number in `from` taken `share` of the way to its match in `to`. */
export function blend<T extends object>(from: T, to: T, share: number): T {
  return interpolate(from, to)(share);
}

/** Close points along the smooth curve that is drawn through `knots`. */
export function traceCurve(knots: readonly Point[]): Point[] {
  const traced: Point[] = [];
  const add = (x: number, y: number): void => void traced.push([x, y]);
  const bezierCurveTo = (x1: number, y1: number, x2: number, y2: number, x3: number, y3: number): void => {
    const [x0, y0] = traced[traced.length - 1];
    for (let step = 1; step <= SAMPLES_PER_SEGMENT; step += 1) {
      const t = step / SAMPLES_PER_SEGMENT;
      const [a, b, c, d] = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t * t * (1 - t), t ** 3];
      add(a * x0 + b * x1 + c * x2 + d * x3, a * y0 + b * y1 + c * y2 + d * y3);
    }
  };
  const recorder = { moveTo: add, lineTo: add, bezierCurveTo } as CanvasRenderingContext2D;
  line().curve(curveCatmullRom).context(recorder)(knots as [number, number][]);
  return traced;
}

export function nearestOf(candidates: readonly Point[], to: Point): Point {
  return candidates.reduce((best, point) => (distance(point, to) < distance(best, to) ? point : best));
}
