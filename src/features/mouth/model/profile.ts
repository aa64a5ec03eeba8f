import { withJaw } from './anatomy';
import { blend, moved, type Point, points } from './geometry';
import type { Posture } from './pose';

const UPPER_LIP = points('53,103 54,113 50,125 48,134 56,143 70,142 75,127');
const LOWER_LIP = points('86,178 83,167 78,155 64,149 52,154 52,166 60,178');
const TUCKED_LOWER_LIP = points('89,191 86,174 85,159 75,152 61,158 58,172 64,188');

/** How much each knot takes part when its lip closes or pushes forward. */
const UPPER_SHARE = [0, 0.3, 0.8, 1, 1, 0.7, 0];
const LOWER_SHARE = [0, 0.3, 0.75, 1, 1, 0.85, 0.45];

/** The knot of each lip that faces the other. */
export const UPPER_EDGE = 4;
export const LOWER_EDGE = 3;

/** Each lip's outline: the upper from the nose to the gum, the lower from the gum to the chin. */
export function lipProfiles({ jaw, lips }: Posture): { upper: Point[]; lower: Point[] } {
  const gap = LOWER_LIP[LOWER_EDGE][1] + jaw - UPPER_LIP[UPPER_EDGE][1];
  const closing = (gap + 1) * lips.closure;
  const forward = 12 * lips.rounding - 4 * lips.spreading;
  const upper = UPPER_LIP.map((knot, index) =>
    moved(knot, [-forward, 0.5 * closing - 2 * lips.tuck], UPPER_SHARE[index]),
  );
  const lower = LOWER_LIP.map((knot, index) =>
    moved(withJaw(knot, jaw), [-forward - 0.3 * closing, -0.5 * closing], LOWER_SHARE[index]),
  );
  return { upper, lower: blend(lower, TUCKED_LOWER_LIP, lips.tuck) };
}

/** The tongue's whole surface, from the floor of the mouth to the foot of its root. */
export function tongueSurface({ tongue, jaw }: Posture): Point[] {
  const [root] = tongue[tongue.length - 1];
  const floor = withJaw([Math.max(116, tongue[0][0] - jaw / 4), 183], jaw, 0.95);
  // The further the tip is raised, the deeper the hollow under it.
  const hollow = moved(blend(floor, tongue[0], 0.45), [0.16 * (floor[1] - tongue[0][1]), 0]);
  return [floor, hollow, ...tongue, [0.5 * root + 98, 246]];
}
