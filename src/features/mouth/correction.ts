import {
  type ConsonantFeatures,
  nearestSymbolForPhone,
  type VowelFeatures,
  type VowelShape,
} from '@/catalogue';
import type { LanguageCode } from '@/scoring';

import { asSentence, describeAirflow, describeMouth, describePlace } from './describe';
import { type Pose, posesOf, type Segment } from './model/pose';
import { BACKNESS, OPENNESS } from './model/tongue';

export interface Correction {
  from: Pose;
  to: Pose;
  target: Segment;
  /** What to move, as a sentence. */
  advice: string;
}

/** Length, aspiration and the syllabic mark leave the mouth's shape as it is. */
const MODIFIERS = /ː|ʰ|\u0329/g;

/** The mouth for any phone, which for a learner's substitute may be one of another language. */
export function segmentOfPhone(ipa: string, language: LanguageCode): Segment | undefined {
  const own = nearestSymbolForPhone(ipa, language);
  const symbol = own?.glyph === ipa ? own : nearestSymbolForPhone(ipa.replace(MODIFIERS, ''), language);
  const features = symbol?.features;
  if (!features || features.kind === 'prosodic') return undefined;
  return features.kind === 'consonant' ? { ...features, aspirated: ipa.endsWith('ʰ') } : features;
}

type Move = string | false;

function byDirection(change: number, up: string, down: string): Move {
  return change !== 0 && (change > 0 ? up : down);
}

function shapeMoves(heard: VowelShape, asked: VowelShape): Move[] {
  const isRound = ({ lips }: VowelShape): number => Number(lips === 'rounded');
  const rounding = byDirection(isRound(asked) - isRound(heard), 'round the lips', 'unround the lips');
  if (asked.rhotic && !heard.rhotic) return ['draw the tongue tip up and back', rounding];
  const directions = [
    byDirection(OPENNESS[asked.height] - OPENNESS[heard.height], 'down', 'up'),
    byDirection(BACKNESS[asked.backness] - BACKNESS[heard.backness], 'back', 'forward'),
  ].filter(Boolean);
  return [
    directions.length > 0 && `move the tongue ${directions.join(' and ')}`,
    rounding,
    heard.rhotic === true && !asked.rhotic && 'keep the tongue tip down',
  ];
}

function vowelMoves(heard: VowelFeatures, asked: VowelFeatures): Move[] {
  if (heard.glide && !asked.glide) return ['hold the tongue and lips still, with no glide'];
  if (asked.glide && !heard.glide) {
    // eɪ and oʊ only rise: that they end a little nearer the centre is nothing to aim for.
    const staysPut = Math.abs(BACKNESS[asked.glide.backness] - BACKNESS[heard.backness]) < 0.25;
    const end = staysPut ? { ...asked.glide, backness: heard.backness } : asked.glide;
    return ['while you say it', ...shapeMoves(heard, end)];
  }
  return [
    ...shapeMoves(heard, asked),
    ...(heard.glide && asked.glide
      ? shapeMoves(heard.glide, asked.glide).map((move) => move && `at the end ${move}`)
      : []),
    byDirection(
      Number(!!asked.nasal) - Number(!!heard.nasal),
      'let air through the nose too',
      'keep air out of the nose',
    ),
  ];
}

function consonantMoves(heard: ConsonantFeatures, asked: ConsonantFeatures): Move[] {
  const changed = (describe: (features: ConsonantFeatures) => string): Move =>
    describe(heard) !== describe(asked) && describe(asked);
  const isPalatalised = ({ secondary }: ConsonantFeatures): number => Number(secondary === 'palatalised');
  return [
    changed(describePlace),
    asked.lips === 'rounded' && heard.lips !== 'rounded' && 'lips rounded',
    changed(describeAirflow),
    byDirection(isPalatalised(asked) - isPalatalised(heard), 'middle of the tongue raised', 'no y sound'),
    byDirection(Number(!!asked.aspirated) - Number(!!heard.aspirated), 'a puff of air', 'no puff of air'),
    changed(({ voiced }) => (voiced ? 'voice on' : 'voice off')),
  ];
}

function adviceFor(heard: Segment, asked: Segment): string | undefined {
  let moves: Move[];
  if (heard.kind === 'vowel' && asked.kind === 'vowel') moves = vowelMoves(heard, asked);
  else if (heard.kind === 'consonant' && asked.kind === 'consonant') moves = consonantMoves(heard, asked);
  else return describeMouth(asked);
  return moves.some(Boolean) ? asSentence(moves) : undefined;
}

/** How to get from the sound heard to the one asked for; undefined where the mouth is the same for both. */
export function correctionFor(
  heardIpa: string,
  askedIpa: string,
  language: LanguageCode,
): Correction | undefined {
  const heard = segmentOfPhone(heardIpa, language);
  const target = segmentOfPhone(askedIpa, language);
  const advice = heard && target && adviceFor(heard, target);
  if (!advice) return undefined;

  // Of a moving sound, show the end, unless that is where the two agree (ʃ and tʃ, aɪ and ɔɪ).
  const [heardPoses, targetPoses] = [posesOf(heard), posesOf(target)];
  const [from, to] = [heardPoses[heardPoses.length - 1], targetPoses[targetPoses.length - 1]];
  return JSON.stringify(from) === JSON.stringify(to)
    ? { from: heardPoses[0], to: targetPoses[0], target, advice }
    : { from, to, target, advice };
}
