import { cross, shuffler } from 'd3-array';

import type { Contrast, Word } from '@/catalogue';
import type { Random } from '@/features/round/round';
import type { NativeClip } from '@/features/voices';

import type { Pair } from './difference';
import { drawTrials, type Trial } from './trials';

export const LISTENING_TRIALS = 10;
/** Enough that length and pitch alone are no clue, and little enough that speech stays natural. */
export const VARIATION = 0.15;

/** Who says both words of a pair. `rate` and `pitch` multiply the learner's own settings. */
export type Speaker =
  | { kind: 'native'; clips: [NativeClip, NativeClip] }
  | { kind: 'hum'; rate: number }
  | { kind: 'speech'; turn: number; rate: number; pitch: number };

/** What this build and this device can play. */
export interface Sources {
  clipsOf: (word: Word) => NativeClip[];
  hasVoice: boolean;
}

export interface ListeningTrial extends Trial {
  speaker: Speaker;
}

const isOneVoice = ([a, b]: [NativeClip, NativeClip]): boolean => a.speaker === b.speaker;

/** Every way to pair a recording of each word: only those by one speaker, if there are any. */
function recordingsOf(pair: Pair, kind: Contrast['kind'], { clipsOf }: Sources): [NativeClip, NativeClip][] {
  const [first, second] = pair.map((word) =>
    clipsOf(word).filter((clip) => kind !== 'accent' || clip.showsAccent),
  );
  const all = cross(first, second);
  return all.some(isOneVoice) ? all.filter(isOneVoice) : all;
}

/** Speech engines cannot be trusted with Japanese accent, so that is hummed. */
function standIn(
  kind: Contrast['kind'],
  { hasVoice }: Sources,
  turn: number,
  vary: () => number,
): Speaker | undefined {
  if (kind === 'accent') return { kind: 'hum', rate: vary() };
  return hasVoice ? { kind: 'speech', turn, rate: vary(), pitch: vary() } : undefined;
}

/** The clearest way to hear a pair, or undefined if there is none. */
export function speakerFor(pair: Pair, kind: Contrast['kind'], sources: Sources): Speaker | undefined {
  const [clips] = recordingsOf(pair, kind, sources);
  return clips ? { kind: 'native', clips } : standIn(kind, sources, 0, () => 1);
}

/** A round in changing voices, natives first. It is empty where no pair can be played. */
export function drawListeningTrials(
  { pairs, kind }: Contrast,
  sources: Sources,
  random: Random,
): ListeningTrial[] {
  const vary = (): number => 1 + VARIATION * (2 * random() - 1);
  const playable = pairs.filter((pair) => speakerFor(pair, kind, sources));
  return drawTrials(playable, LISTENING_TRIALS, random).map((trial, turn, trials) => {
    const [clips] = shuffler(random)(recordingsOf(trial.pair, kind, sources));
    const other = standIn(kind, sources, turn, vary);
    // Once two speakers have been heard saying one word each, the voice alone would give the answer.
    const isRepeat = trials.findIndex(({ pair }) => pair === trial.pair) < turn;
    const isFair = clips && (isOneVoice(clips) || !isRepeat);
    return { ...trial, speaker: other && !isFair ? other : { kind: 'native', clips } };
  });
}
