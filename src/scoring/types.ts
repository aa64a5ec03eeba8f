import type { LanguageCode } from './phonetics/inventory';
import type { Phone } from './phonetics/transcription';

/** `word` is for what cannot be judged by itself (secondary stress, say): the word is rated as a whole. */
export type Feature = 'sound' | 'stress' | 'accent' | 'word';

/** What is being practised: a place in the word, and a feature of it. */
export interface Focus {
  feature: Feature;
  /** Index of the first phone concerned. */
  index: number;
  /** How many phones: 2 for ɑɹ. */
  count: number;
  /** A sound that must not be said just before `index`: a dropped ə, or a liaison before h aspiré. */
  absent?: string;
}

/** One native recording of a word, as the phone model saw it. */
export interface Reference {
  /** A unit vector for each 20 ms frame, scaled to ±127. */
  frames: Int8Array;
  /** Height from -1 to 1 at 20 even points; null where it is no model to follow. */
  pitch: number[] | null;
  /** The frame at which each phone of the transcription ends. */
  phoneEnds: number[];
}

/** What the learner was asked to say. */
export interface Prompt {
  language: LanguageCode;
  phones: readonly Phone[];
  /** Without one, all phones weigh alike. */
  focus?: Focus;
  /** Japanese: whether a transcription with no ꜜ means a flat word, or says nothing of accent. */
  accentKnown?: boolean;
  references: readonly Reference[];
}

export interface PhoneScore {
  ipa: string;
  /** 0–100. */
  score: number;
  /** The sound heard instead, only where the model is confident; '' for a dropped sound. */
  heard?: string;
  /** A sound added after this one. */
  added?: string;
  /** A sound added before the word; on the first phone only. */
  addedBefore?: string;
  /** Where the phone lies in `Take.samples`. */
  startMs: number;
  endMs: number;
}

/** What went wrong, most important first. `index` is a phone's. */
export type Fault =
  | { kind: 'other-word' | 'whispered' | 'slow' | 'fast' }
  | { kind: 'sound' | 'too-short' | 'too-long'; index: number }
  | { kind: 'added'; index: number; sound: string }
  | { kind: 'stress'; heardIndex: number }
  | { kind: 'accent'; heardIndex: number | null };

/** Both curves have 20 points along the word, from -1 (low for that speaker) to 1 (high). */
export interface PitchCurves {
  /** Null at points where the take has no voice. */
  take: (number | null)[];
  native: number[];
  /** Where each phone ends, from 0 to 1 along the curves. */
  phoneEnds: number[];
}

export interface Assessment {
  /** Each 0–100. */
  total: number;
  sound: number;
  length: number;
  /** Null for an unvoiced take. */
  pitch: number | null;
  phones: PhoneScore[];
  faults: Fault[];
  curves: PitchCurves | null;
  /** Echo or noise made the take hard to judge. */
  hazy: boolean;
}

/** Why a take was not scored. `no-signal` is a quiet take whose samples are all zero. */
export type Refusal = 'too-short' | 'too-quiet' | 'no-signal' | 'clipped' | 'not-speech';

export type ScoreComponent = 'sound' | 'length' | 'pitch';

export interface TipRule {
  id: string;
  /** Null for a rule that serves every symbol. */
  symbolId: string | null;
  component: ScoreComponent;
  /** The rule applies when its component scores under this. */
  threshold: number;
  text: string;
  /** For a symbol's own rule: its phones, so that it also serves when another symbol is being practised. */
  phones?: string[];
  /**
   * Makes this the advice for one mistake: `asked` came out as `heard` ('' for dropped), or had `added` after it.
   * `added: 'vowel'` stands for any vowel, and `asked: '*'` for any phone.
   */
  mistake?: { asked: string; heard?: string; added?: string };
}

/** A tip as shown: the rule's text, after a sentence on what was heard where that is known. */
export interface Tip {
  id: string;
  text: string;
  /** The phone that it is about. */
  phoneIndex?: number;
}
