import { withJaw } from './anatomy';
import { blend, moved, type Point, points } from './geometry';
import type { Posture } from './pose';

const UPPER_LIP = points('54,103 54,114 49,127 48,136 57,143 68,140 73,128');
const LOWER_LIP = points('85,178 78,166 72,154 61,149 51,155 51,166 60,177');
const TUCKED_LOWER_LIP = points('88,191 86,174 83,159 73,154 62,161 60,174 66,189');

/** How much each knot takes part when its lip closes or pushes forward. */
const UPPER_SHARE = [0, 0.25, 0.75, 1, 1, 0.8, 0];
const LOWER_SHARE = [0, 0.4, 0.85, 1, 1, 0.85, 0.4];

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
  const floor = Math.max(116, tongue[0][0] + 2 - jaw / 4);
  return [withJaw([floor, 183], jaw, 0.9), ...tongue, [0.5 * root + 98, 246]];
}
