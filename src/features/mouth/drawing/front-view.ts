import type { Point } from '../model/geometry';
import type { Posture } from '../model/pose';
import { type Drawing, ellipse, GHOST, joined, type Shape, smooth, straight } from './shapes';

const WIDTH = 160;
const HEIGHT = 108;
const CENTRE = WIDTH / 2;
/** The biting edge of the upper teeth, which never moves. */
const TEETH_EDGE = 48;
/** Where each tooth ends, out from the middle. */
const UPPER_TEETH = [0, 14, 25, 34, 42, 49, 56];
const LOWER_TEETH = [0, 9, 18, 27, 35, 43, 50];

export interface LipsFromFront {
  /** Half-widths, to the corners of the mouth and of the opening. */
  outerReach: number;
  innerReach: number;
  /** The opening's upper and lower edges. */
  top: number;
  bottom: number;
  upperThickness: number;
  lowerThickness: number;
  /** 0 for an opening with pointed corners, 1 for an oval. */
  roundness: number;
}

export function lipsFromFront({ jaw, lips: { closure, rounding, spreading, tuck } }: Posture): LipsFromFront {
  const slack = 7 + 1.25 * jaw;
  const shut = closure * (1 - 0.55 * rounding);
  const top = TEETH_EDGE - 10 + 0.5 * slack * shut - 2 * tuck;
  const open = slack * (1 - shut);
  const outerReach = 54 + 14 * spreading - 21 * rounding - 0.1 * jaw;
  return {
    outerReach,
    innerReach: (outerReach - 4) * (1 - rounding * (0.25 + closure * 0.9)),
    top,
    bottom: top + open + tuck * (TEETH_EDGE - 1 - top - open),
    upperThickness: 13 + 7 * rounding - 3 * spreading - 2 * shut,
    lowerThickness: 16 + 6 * rounding - 3 * spreading - 2 * shut - 4 * tuck,
    roundness: Math.min(1, rounding + jaw / 70),
  };
}

/** An arch from corner to corner through `peak`, fuller at the sides the rounder it is. */
function arch(reach: number, corner: number, peak: number, roundness: number, direction: 1 | -1): string {
  const [from, to] = [CENTRE - direction * reach, CENTRE + direction * reach];
  const inset = direction * reach * 0.3 * (1 - roundness);
  const shoulder = corner + 0.55 * (peak - corner);
  const flat = direction * reach * 0.55;
  return `M${from},${corner}C${from + inset},${shoulder} ${CENTRE - flat},${peak} ${CENTRE},${peak}C${CENTRE + flat},${peak} ${to - inset},${shoulder} ${to},${corner}`;
}

function outlinesOf(posture: Posture): { opening: string; outer: string; creases: string } {
  const { outerReach, innerReach, top, bottom, upperThickness, lowerThickness, roundness } =
    lipsFromFront(posture);
  const corner = top + (bottom - top) * (0.45 - 0.15 * posture.lips.spreading);
  const crest = top - upperThickness;
  const cupidsBow = (side: 1 | -1): Point[] => [
    [CENTRE + side * outerReach, corner],
    [CENTRE + side * outerReach * (0.62 + 0.16 * roundness), crest + 0.42 * (corner - crest)],
    [CENTRE + side * 12, crest],
  ];
  const upper = smooth([...cupidsBow(-1), [CENTRE, crest + 3], ...cupidsBow(1).reverse()]);
  const crease = (side: 1 | -1): string =>
    straight([
      [CENTRE + side * innerReach, corner],
      [CENTRE + side * outerReach, corner],
    ]);
  return {
    opening: joined(
      arch(innerReach, corner, top, roundness, 1),
      arch(innerReach, corner, bottom, roundness, -1),
    ),
    outer: joined(upper, arch(outerReach, corner, bottom + lowerThickness, roundness * 0.8, -1)),
    creases: crease(-1) + crease(1),
  };
}

/** A row of teeth with its biting edge at `edge`; `depth` runs towards the gum. */
function teeth(borders: number[], edge: number, depth: number): Shape {
  const tooth = (inner: number, outer: number): string => {
    const bite = edge - Math.abs(inner) ** 2 / 700;
    const [left, right] = [CENTRE + Math.min(inner, outer), CENTRE + Math.max(inner, outer)];
    const bevel = Math.sign(depth) * 3;
    return `M${left},${bite + depth}V${bite + bevel}Q${left},${bite} ${left + 3},${bite}H${right - 3}Q${right},${bite} ${right},${bite + bevel}V${bite + depth}Z`;
  };
  const d = borders
    .slice(1)
    .map((outer, index) => tooth(borders[index], outer) + tooth(-borders[index], -outer));
  return { d: d.join(''), fill: 'tooth', stroke: 'faded', width: 0.7 };
}

function differsVisibly(a: Posture, b: Posture): boolean {
  const [first, second] = [lipsFromFront(a), lipsFromFront(b)];
  return Math.abs(first.outerReach - second.outerReach) + Math.abs(first.bottom - second.bottom) > 8;
}

/** The lips as a mirror shows them, with an earlier posture as a dashed outline. */
export function drawFrontView(posture: Posture, ghost?: Posture): Drawing {
  const { opening, outer, creases } = outlinesOf(posture);
  const { jaw, lips, tipShown } = posture;
  const lowerEdge = TEETH_EDGE - 4 + 0.95 * jaw;
  // Rounded lips stand away from the teeth and hide them.
  const hidden = 30 * lips.rounding * lips.closure;
  const tongueTop = lowerEdge - 8 - tipShown * (lowerEdge - TEETH_EDGE - 4);
  const tongue: Shape = {
    d: ellipse([CENTRE, tongueTop + 11], 34 - 8 * tipShown, 11),
    fill: 'moving',
    stroke: 'rubric',
    width: 1,
  };
  const lowerTeeth = teeth(LOWER_TEETH, lowerEdge + hidden, 20);
  const lowerMouth = tipShown > 0.5 ? [lowerTeeth, tongue] : hidden > 4 ? [lowerTeeth] : [tongue, lowerTeeth];
  return {
    width: WIDTH,
    height: HEIGHT,
    inside: {
      outline: opening,
      shapes: [
        { d: opening, fill: 'hollow' },
        ...lowerMouth,
        teeth(UPPER_TEETH, TEETH_EDGE - hidden / 2, -20),
      ],
    },
    shapes: [
      { d: `${outer}Z${opening}Z`, fill: 'moving', stroke: 'rubric' },
      { d: creases, stroke: 'rubric', width: 1.2 },
      ...(ghost && differsVisibly(ghost, posture)
        ? [{ d: outlinesOf(ghost).outer, ...GHOST, width: 1.1 }]
        : []),
    ],
    labels: [],
  };
}
