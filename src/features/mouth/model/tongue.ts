import type { ConsonantFeatures, VowelBackness, VowelHeight, VowelShape } from '@/catalogue';

import { LANDMARKS } from './anatomy';
import { blend, moved, type Point, points } from './geometry';

/** Ten knots: the underside, two at the tip, the blade, four along the body, and two down the root. */
export type Tongue = Point[];

export const TIP = 2;
const FIRST_OF_BODY = 5;

const CARDINAL = {
  i: points('107,180 97,170 98,155 110,136 128,119 153,112 181,118 201,143 209,181 210,218'),
  u: points('120,185 111,176 114,164 128,153 148,138 173,122 200,120 220,143 226,182 220,220'),
  a: points('112,203 102,194 105,182 118,172 138,163 163,158 190,162 212,178 224,202 223,228'),
  ɑ: points('118,206 108,199 111,188 125,182 146,175 172,165 199,162 224,175 238,201 233,228'),
};

/** The tip drawn back and up, with a hollow behind it and the root pulled back. */
const R_SHAPE = points('124,164 114,141 120,124 131,132 147,146 173,142 201,143 223,166 233,198 227,226');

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
  return rhotic ? blend(plain, R_SHAPE, 0.85) : plain;
}

export const RESTING_TONGUE = vowelTongue({ height: 'mid', backness: 'central' });

/** A tongue that shuts the mouth: its knot `contact` lies on `landmark`, and leaves it towards `away`. */
interface Closure {
  tongue: Tongue;
  contact: number;
  away: Point;
}

function closure(knots: string, landmark: Point, away: Point): Closure {
  const [before, after] = knots.split('*').map(points);
  return { tongue: [...before, landmark, ...after], contact: before.length, away };
}

const CLOSURES = {
  interdental: closure(
    '97,174 74,164 * 99,147 130,142 163,138 194,145 215,168 222,196 220,222',
    LANDMARKS.teethEdge,
    [-0.3, 0.6],
  ),
  dental: closure(
    '103,166 87,151 * 101,129 128,136 163,136 194,143 215,166 222,195 220,222',
    LANDMARKS.teethBack,
    [0.6, 0.8],
  ),
  alveolar: closure(
    '107,163 94,143 * 113,132 136,139 165,136 195,143 216,166 223,195 220,222',
    LANDMARKS.ridge,
    [0.1, 1],
  ),
  postalveolar: closure(
    '112,164 100,145 103,128 * 134,116 161,120 191,132 212,159 220,192 218,222',
    LANDMARKS.behindRidge,
    [0.6, 0.8],
  ),
  'alveolo-palatal': closure(
    '105,174 95,160 97,141 * 129,107 154,106 182,116 202,144 210,182 211,219',
    LANDMARKS.behindRidge,
    [0.6, 0.8],
  ),
  palatal: closure(
    '107,179 97,168 98,152 109,130 127,108 * 181,108 202,138 209,180 210,218',
    LANDMARKS.palate,
    [0, 1],
  ),
  prevelar: closure(
    '109,181 99,171 102,157 115,139 135,119 160,105 * 210,134 216,181 214,219',
    LANDMARKS.palateBack,
    [0, 1],
  ),
  velar: closure(
    '114,185 104,176 108,163 124,149 149,129 179,110 * 225,142 227,184 220,220',
    LANDMARKS.velum,
    [-0.45, 0.9],
  ),
  uvular: closure(
    '117,190 107,182 111,170 127,160 153,146 183,131 212,124 * 236,184 226,222',
    LANDMARKS.uvula,
    [-0.85, 0.5],
  ),
};

/** The space left at the place of articulation. Under zero, the tongue presses flat. */
const GAPS: Record<ConsonantFeatures['manner'], number> = {
  plosive: -1.5,
  affricate: -1.5,
  nasal: -1.5,
  lateral: -1.5,
  tap: 0,
  fricative: 6,
  approximant: 10,
};

/** How far a knot follows the contact, by its distance from it. */
const FOLLOW = [1, 0.75, 0.35, 0.1];

function closureOf({ place, manner, secondary }: ConsonantFeatures): Closure | undefined {
  if (place === 'bilabial' || place === 'labiodental' || place === 'glottal') return undefined;
  if (place === 'dental' && manner === 'fricative') return CLOSURES.interdental;
  if (place === 'velar' && secondary === 'palatalised') return CLOSURES.prevelar;
  return CLOSURES[place];
}

export function isEnglishR({ place, manner }: ConsonantFeatures): boolean {
  return manner === 'approximant' && (place === 'alveolar' || place === 'postalveolar');
}

/** A lowered soft palate hangs where the back of the tongue would be, so the tongue sits below it. */
export function underLoweredVelum(tongue: Tongue): Tongue {
  return tongue.map((knot) => {
    const [x, y] = knot;
    const overlap = Math.min(1, Math.max(0, (x - 186) / 36)) * Math.min(1, Math.max(0, (200 - y) / 50));
    return moved(knot, [-10, 6], overlap);
  });
}

export function consonantTongue(features: ConsonantFeatures): Tongue {
  if (isEnglishR(features)) return R_SHAPE;
  const { secondary, manner } = features;
  const body = secondary && (secondary === 'palatalised' ? CARDINAL.i : CARDINAL.u);
  const shut = closureOf(features);
  if (!shut) return body ?? RESTING_TONGUE;

  const { tongue, contact, away } = shut;
  return tongue.map((knot, index) => {
    const isFreeBody = index >= FIRST_OF_BODY && contact < FIRST_OF_BODY;
    const shaped = body && isFreeBody ? body[index] : knot;
    return moved(shaped, away, GAPS[manner] * (FOLLOW[Math.abs(index - contact)] ?? 0));
  });
}

/** Where the tongue narrows the mouth most, if the tongue makes the consonant. */
export function tongueContactOf(features: ConsonantFeatures): Point | undefined {
  if (isEnglishR(features)) return LANDMARKS.behindRidge;
  const shut = closureOf(features);
  if (!shut) return undefined;
  return (features.manner === 'nasal' ? underLoweredVelum(shut.tongue) : shut.tongue)[shut.contact];
}
