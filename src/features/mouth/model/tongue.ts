import type { VowelBackness, VowelHeight, VowelShape } from '@/catalogue';

import { blend, moved, type Point, points } from './geometry';

/** Ten knots: the underside, two at the tip, the blade, four along the body, and two down the root. */
export type Tongue = Point[];

export const TIP = 2;
/** How far each knot belongs to the body, which can move while the tip holds its place. */
export const BODY_SHARE = [0, 0, 0, 0.2, 0.6, 0.9, 1, 1, 1, 1];

export const CARDINAL = {
  i: points('107,180 97,170 98,155 110,136 128,119 153,112 181,118 201,143 209,181 210,218'),
  u: points('120,185 111,176 114,164 126,151 145,135 169,122 197,121 218,143 225,181 220,220'),
  a: points('112,203 102,194 105,182 118,172 138,163 163,158 190,162 212,178 224,202 223,228'),
  ɑ: points('118,206 108,199 111,188 125,181 146,173 172,164 199,162 222,175 235,200 229,228'),
};

/** The tip drawn back and up, with a hollow behind it and the root pulled back. */
export const R_SHAPE = points(
  '123,162 113,140 119,125 134,129 151,140 175,140 202,145 223,167 232,198 227,226',
);

export const OPENNESS: Record<VowelHeight, number> = {
  close: 0,
  'near-close': 0.18,
  'close-mid': 1 / 3,
  mid: 0.5,
  'open-mid': 2 / 3,
  'near-open': 0.84,
  open: 1,
};

export const BACKNESS: Record<VowelBackness, number> = {
  front: 0,
  'near-front': 0.22,
  central: 0.5,
  'near-back': 0.78,
  back: 1,
};

export function vowelTongue({ height, backness, rhotic }: Omit<VowelShape, 'lips'>): Tongue {
  const close = blend(CARDINAL.i, CARDINAL.u, BACKNESS[backness]);
  const open = blend(CARDINAL.a, CARDINAL.ɑ, BACKNESS[backness]);
  const plain = blend(close, open, OPENNESS[height]);
  return rhotic ? blend(plain, R_SHAPE, 0.9) : plain;
}

export const RESTING_TONGUE = vowelTongue({ height: 'mid', backness: 'central' });

/** A lowered soft palate hangs where a back vowel has the tongue, which then sits below it. */
export function underLoweredVelum(tongue: Tongue, backness: VowelBackness): Tongue {
  return tongue.map((knot, index) => moved(knot, [-7, 6], BODY_SHARE[index] * BACKNESS[backness]));
}

/** The tip's own movement, with the body left as it is. */
export function withTipReleased(tongue: Tongue): Tongue {
  return tongue.map((knot, index) => blend(knot, RESTING_TONGUE[index], 0.6 * (1 - BODY_SHARE[index])));
}
