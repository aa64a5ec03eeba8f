import type {
  ConsonantFeatures,
  Manner,
  Place,
  VowelBackness,
  VowelFeatures,
  VowelHeight,
  VowelShape,
} from '@/catalogue';

import { isEnglishR } from './model/closures';
import type { Segment } from './model/pose';

/** The label on the diagram. */
const PLACE_NAMES: Record<Place, string> = {
  bilabial: 'both lips',
  labiodental: 'lip and teeth',
  dental: 'upper teeth',
  alveolar: 'gum ridge',
  postalveolar: 'behind the ridge',
  'alveolo-palatal': 'behind the ridge',
  palatal: 'hard palate',
  velar: 'soft palate',
  uvular: 'uvula',
  glottal: 'vocal folds',
};

const TONGUE_PARTS: Partial<Record<Place, string>> = {
  dental: 'tongue tip',
  alveolar: 'tongue tip',
  postalveolar: 'tongue blade',
  'alveolo-palatal': 'flat of the tongue',
  palatal: 'middle of the tongue',
  velar: 'back of the tongue',
  uvular: 'back of the tongue',
};

const AIRFLOWS: Record<Manner, string> = {
  plosive: 'air stopped, then let go',
  affricate: 'air stopped, then let out with friction',
  fricative: 'air rubbing through the gap',
  nasal: 'air through the nose',
  tap: 'one quick tap',
  approximant: 'air flowing freely',
  lateral: 'air round the sides',
};

const HEIGHTS: Record<VowelHeight, string> = {
  close: 'high',
  'near-close': 'fairly high',
  'close-mid': 'half high',
  mid: 'at mid height',
  'open-mid': 'half low',
  'near-open': 'fairly low',
  open: 'low',
};

const BACKNESSES: Record<VowelBackness, string> = {
  front: 'forward',
  'near-front': 'fairly forward',
  central: 'central',
  'near-back': 'fairly far back',
  back: 'far back',
};

const LIPS: Record<VowelShape['lips'], string> = {
  spread: 'spread',
  neutral: 'relaxed',
  rounded: 'rounded',
  compressed: 'narrow and flat',
};

export const asSentence = (parts: (string | false | undefined)[]): string =>
  `${parts.filter(Boolean).join(', ')}.`.replace(/^./, (first) => first.toUpperCase());

export const placeNameOf = (segment: Segment): string | undefined =>
  segment.kind === 'consonant' ? PLACE_NAMES[segment.place] : undefined;

/** What the tongue, or the lips, do to make the consonant. */
export function describePlace(features: ConsonantFeatures): string {
  const { place, manner } = features;
  if (isEnglishR(features)) return 'tongue tip drawn back, touching nothing';
  if (place === 'glottal') return manner === 'plosive' ? 'vocal folds shut' : 'mouth and throat open';
  if (place === 'labiodental') return 'lower lip on the upper teeth';
  if (place === 'dental' && manner === 'fricative') return 'tongue tip between the teeth';
  const isNear = manner === 'fricative' || manner === 'approximant';
  if (place === 'bilabial') return isNear ? 'lips almost together' : 'lips together';
  const name = PLACE_NAMES[place];
  const where = name.startsWith('behind') ? `raised ${name}` : `${isNear ? 'near' : 'on'} the ${name}`;
  return `${TONGUE_PARTS[place]} ${where}`;
}

export const describeAirflow = ({ place, manner }: ConsonantFeatures): string =>
  place === 'glottal' && manner === 'fricative' ? 'a plain breath' : AIRFLOWS[manner];

const describeTongue = ({ height, backness, rhotic }: VowelShape): string =>
  rhotic ? 'drawn back as for r' : `${HEIGHTS[height]} and ${BACKNESSES[backness]}`;

function describeVowel(vowel: VowelFeatures): string {
  const { glide, nasal, voiceless } = vowel;
  return asSentence([
    `tongue ${describeTongue(vowel)}`,
    glide && `then ${describeTongue(glide)}`,
    describeLips(vowel),
    nasal && 'air through both mouth and nose',
    voiceless && 'voice off',
  ]);
}

/** The lips as seen from the front. */
export function describeLips(segment: Segment): string {
  if (segment.kind === 'vowel') {
    const { lips, glide } = segment;
    return `lips ${LIPS[lips]}${glide && glide.lips !== lips ? `, then ${LIPS[glide.lips]}` : ''}`;
  }
  if (segment.place === 'labiodental') return 'lower lip tucked in';
  if (segment.place === 'bilabial') return segment.manner === 'fricative' ? 'lips almost shut' : 'lips shut';
  return `lips ${LIPS[segment.lips ?? 'neutral']}`;
}

/** The diagram in words. */
export function describeMouth(segment: Segment): string {
  if (segment.kind === 'vowel') return describeVowel(segment);
  const { secondary, lips, aspirated, voiced } = segment;
  return asSentence([
    describePlace(segment),
    secondary && `${secondary === 'palatalised' ? 'middle' : 'back'} of the tongue raised`,
    lips && `lips ${LIPS[lips]}`,
    describeAirflow(segment) + (aspirated ? ' with a puff' : ''),
    voiced ? 'voice on' : 'voice off',
  ]);
}
