import { curveCatmullRom, curveCatmullRomClosed, line } from 'd3-shape';

import { blend, distance, moved, type Point } from '../model/geometry';

export type Paint = 'flesh' | 'bone' | 'tooth' | 'moving' | 'hollow' | 'ink' | 'faded' | 'rubric';

/** One SVG path, painted by role so that a drawing knows no theme. */
export interface Shape {
  d: string;
  fill?: Paint;
  stroke?: Paint;
  width?: number;
  dash?: string;
}

interface Label {
  text: string;
  at: Point;
  anchor: 'start' | 'middle' | 'end';
}

export interface Drawing {
  width: number;
  height: number;
  /** Drawn first, and seen only through `outline`. */
  inside?: { outline: string; shapes: Shape[] };
  shapes: Shape[];
  labels: Label[];
}

export const TONGUE_LINE = { stroke: 'rubric', width: 2.2 } as const;
export const LABEL_SIZE = 20;
export const GHOST = { stroke: 'ink', width: 1.6, dash: '5 4' } as const;

const path = line<Point>().digits(1);
const smoothPath = line<Point>().digits(1).curve(curveCatmullRom);
const smoothLoop = line<Point>().digits(1).curve(curveCatmullRomClosed);

export const straight = (knots: readonly Point[]): string => path(knots) ?? '';
export const smooth = (knots: readonly Point[]): string => smoothPath(knots) ?? '';
export const loop = (knots: readonly Point[]): string => smoothLoop(knots) ?? '';

/** Paths joined end to end, with a corner where they meet. */
export const joined = (...paths: string[]): string => paths.join('').replace(/(?!^)M/g, 'L');

export function ellipse([x, y]: Point, rx: number, ry = rx): string {
  return `M${x - rx},${y}a${rx},${ry} 0 1 0 ${2 * rx},0a${rx},${ry} 0 1 0 ${-2 * rx},0Z`;
}

/** Two barbs at `tip`, or with `sweep` 0 a bar across it. */
export function arrowHead(from: Point, tip: Point, sweep = 8): string {
  const length = distance(from, tip);
  const [dx, dy] = [(tip[0] - from[0]) / length, (tip[1] - from[1]) / length];
  const base = moved(tip, [dx, dy], -sweep);
  return straight([moved(base, [-dy, dx], 4.5), tip, moved(base, [dy, -dx], 4.5)]);
}

/** Knots that swing up and down on the way from one point to another. */
export function wave(from: Point, to: Point, amplitude: number): Point[] {
  const swings = Math.max(2, Math.round(distance(from, to) / 4.5));
  return Array.from({ length: swings + 1 }, (_, step) =>
    moved(blend(from, to, step / swings), [0, step % swings ? amplitude * (-1) ** step : 0]),
  );
}
