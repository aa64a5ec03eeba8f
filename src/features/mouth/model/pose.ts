import type { ConsonantFeatures, VowelFeatures, VowelShape } from '@/catalogue';

import { consonantTongue, isEnglishR, tongueContactOf } from './closures';
import { blend, type Point } from './geometry';
import {
  OPENNESS,
  RESTING_TONGUE,
  type Tongue,
  underLoweredVelum,
  vowelTongue,
  withTipReleased,
} from './tongue';

export type Segment = VowelFeatures | ConsonantFeatures;

/** Each from 0 to 1. */
interface Lips {
  /** Drawn together from where the jaw leaves them; 1 is shut. */
  closure: number;
  rounding: number;
  spreading: number;
  /** The lower lip against the upper teeth. */
  tuck: number;
}

/** Everything that moves, as numbers, so that any two postures can be blended. */
export interface Posture {
  tongue: Tongue;
  /** How far the jaw has dropped, in drawing units. */
  jaw: number;
  lips: Lips;
  /** 0 raised, 1 lowered. */
  velum: number;
  /** How much of the tongue's tip shows between the teeth, from 0 to 1. */
  tipShown: number;
}

export interface Pose extends Posture {
  glottis: 'vibrating' | 'open' | 'shut';
  /** What becomes of the air in the mouth. */
  air: 'free' | 'rubbed' | 'stopped' | 'sides';
  /** Where a consonant is made. */
  constriction?: Point | 'lips' | 'glottis';
}

const RELAXED: Lips = { closure: 0, rounding: 0, spreading: 0, tuck: 0 };

const LIP_SHAPES: Record<VowelShape['lips'], Lips> = {
  neutral: RELAXED,
  spread: { ...RELAXED, spreading: 1 },
  rounded: { ...RELAXED, closure: 0.45, rounding: 1 },
  compressed: { ...RELAXED, closure: 0.55, rounding: 0.12 },
};

function vowelPose(shape: VowelShape, { nasal, voiceless, glide }: VowelFeatures): Pose {
  const openness = OPENNESS[shape.height];
  const tongue = vowelTongue(shape);
  const lips = LIP_SHAPES[shape.lips];
  const isLax = shape.height === 'near-close' && !(glide && shape.lips === 'rounded');
  return {
    tongue: nasal ? underLoweredVelum(tongue, shape.backness) : tongue,
    jaw: 9 + 24 * openness * (shape.rhotic ? 0.5 : 1),
    // An open jaw leaves the lips less free to round or spread, and lax ɪ ʏ ʊ do it less.
    lips: blend(lips, RELAXED, 0.45 * openness + (isLax ? 0.25 : 0)),
    velum: nasal ? 1 : 0,
    tipShown: 0,
    glottis: voiceless ? 'open' : 'vibrating',
    air: 'free',
  };
}

const AIR: Record<ConsonantFeatures['manner'], Pose['air']> = {
  plosive: 'stopped',
  affricate: 'stopped',
  nasal: 'stopped',
  tap: 'stopped',
  fricative: 'rubbed',
  approximant: 'free',
  lateral: 'sides',
};

function consonantLips(features: ConsonantFeatures): Lips {
  const { place, manner, lips } = features;
  if (place === 'labiodental') return { ...RELAXED, tuck: 1 };
  if (place === 'bilabial' && AIR[manner] === 'stopped') return { ...RELAXED, closure: 1 };
  if (place === 'bilabial' && manner === 'fricative') return { ...RELAXED, closure: 0.72, rounding: 0.3 };
  if (!lips) return RELAXED;
  // The lips of ʃ and ɹ push forward but stay open; those of w close in.
  const isFlared = lips === 'rounded' && (manner !== 'approximant' || isEnglishR(features));
  return isFlared ? { ...RELAXED, rounding: 0.65 } : LIP_SHAPES[lips];
}

function consonantJaw({ place, manner }: ConsonantFeatures): number {
  const isHissed = manner === 'fricative' || manner === 'affricate';
  if (place === 'glottal') return 21;
  if (place === 'dental' && isHissed) return 18;
  if (place === 'velar' || place === 'uvular' || place === 'labiodental' || manner === 'lateral') return 13;
  return isHissed && place !== 'bilabial' && place !== 'palatal' ? 5 : 10;
}

function consonantPose(features: ConsonantFeatures): Pose {
  const { place, manner, voiced } = features;
  const isGlottalStop = place === 'glottal' && manner === 'plosive';
  return {
    tongue: consonantTongue(features),
    jaw: consonantJaw(features),
    lips: consonantLips(features),
    velum: manner === 'nasal' ? 1 : 0,
    tipShown: place === 'dental' && manner === 'fricative' ? 1 : 0,
    glottis: isGlottalStop ? 'shut' : voiced ? 'vibrating' : 'open',
    air: AIR[manner],
    constriction: tongueContactOf(features) ?? (place === 'glottal' ? 'glottis' : 'lips'),
  };
}

/** One pose for a steady sound; the start and the end for a diphthong, an affricate, a tap or a puff of air. */
export function posesOf(segment: Segment): [Pose] | [Pose, Pose] {
  if (segment.kind === 'vowel') {
    const start = vowelPose(segment, segment);
    return segment.glide ? [start, vowelPose(segment.glide, segment)] : [start];
  }
  if (segment.manner === 'affricate') {
    // German pf shuts with both lips and opens against the teeth.
    const isLabial = segment.place === 'bilabial' || segment.place === 'labiodental';
    return [
      consonantPose(isLabial ? { ...segment, place: 'bilabial' } : segment),
      consonantPose({ ...segment, manner: 'fricative', place: isLabial ? 'labiodental' : segment.place }),
    ];
  }
  const pose = consonantPose(segment);
  const released: Pose = {
    ...pose,
    tongue:
      segment.manner === 'tap' ? withTipReleased(pose.tongue) : blend(pose.tongue, RESTING_TONGUE, 0.55),
    lips: RELAXED,
    air: 'free',
  };
  if (segment.aspirated) return [pose, { ...released, air: 'rubbed' }];
  return segment.manner === 'tap' ? [released, pose] : [pose];
}

const postureOf = ({ tongue, jaw, lips, velum, tipShown }: Pose): Posture => ({
  tongue,
  jaw,
  lips,
  velum,
  tipShown,
});

/** The mouth `progress` (0–1) of the way between two poses. Voice and air change over halfway. */
export function poseBetween(from: Pose, to: Pose, progress: number): Pose {
  return { ...(progress < 0.5 ? from : to), ...blend(postureOf(from), postureOf(to), progress) };
}
