import type { ConsonantFeatures } from '@/catalogue';

import { LANDMARKS } from './anatomy';
import { blend, moved, type Point, points } from './geometry';
import { BODY_SHARE, CARDINAL, R_SHAPE, RESTING_TONGUE, TIP, type Tongue } from './tongue';

/** A tongue that shuts the mouth: its knot `contact` lies on `landmark`, and leaves it towards `away`. */
interface Closure {
  tongue: Tongue;
  contact: number;
  away: Point;
}

/** `knots` has a star where the landmark goes. */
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
    '107,179 97,168 98,152 109,130 127,108 * 180,111 202,140 209,180 210,218',
    LANDMARKS.palate,
    [0, 1],
  ),
  prevelar: closure(
    '109,181 99,171 102,157 115,139 135,119 160,105 * 210,134 216,181 214,219',
    LANDMARKS.palateBack,
    [0, 1],
  ),
  velar: closure(
    '114,185 104,176 108,163 121,146 144,124 176,108 * 226,141 228,184 220,220',
    LANDMARKS.velum,
    [-0.45, 0.9],
  ),
  uvular: closure(
    '117,190 107,182 111,170 127,160 153,146 183,131 210,125 * 236,184 226,222',
    LANDMARKS.uvula,
    [-0.85, 0.5],
  ),
  loweredVelar: closure(
    '114,185 104,176 108,163 121,146 144,125 175,110 * 220,146 225,186 220,220',
    LANDMARKS.loweredVelum,
    [-0.6, 0.8],
  ),
  loweredUvular: closure(
    '115,188 105,180 109,168 124,154 147,139 174,128 201,126 * 230,186 223,222',
    LANDMARKS.loweredUvula,
    [-0.9, 0.3],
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
  if (place === 'velar' && manner === 'nasal') return CLOSURES.loweredVelar;
  if (place === 'uvular' && manner === 'nasal') return CLOSURES.loweredUvular;
  return CLOSURES[place];
}

export function isEnglishR({ place, manner }: ConsonantFeatures): boolean {
  return manner === 'approximant' && (place === 'alveolar' || place === 'postalveolar');
}

export function consonantTongue(features: ConsonantFeatures): Tongue {
  if (isEnglishR(features)) return R_SHAPE;
  const { secondary, manner } = features;
  const body = secondary && (secondary === 'palatalised' ? CARDINAL.i : CARDINAL.u);
  const shut = closureOf(features);
  if (!shut) return body ?? RESTING_TONGUE;

  const { tongue, contact, away } = shut;
  return tongue.map((knot, index) => {
    const shaped = body && contact === TIP ? blend(knot, body[index], BODY_SHARE[index]) : knot;
    return moved(shaped, away, GAPS[manner] * (FOLLOW[Math.abs(index - contact)] ?? 0));
  });
}

/** Where the tongue narrows the mouth most, if the tongue makes the consonant. */
export function tongueContactOf(features: ConsonantFeatures): Point | undefined {
  if (isEnglishR(features)) return LANDMARKS.behindRidge;
  const shut = closureOf(features);
  return shut?.tongue[shut.contact];
}
