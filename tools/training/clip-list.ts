import { isVowel, type LanguageCode, parseTranscription, type Phone } from '@/scoring';
import { soundOf } from '@/scoring/phonetics/sounds';

import { isHeldOutEvent, type LearnerClip, type NativeClip, readNoiseClips } from '../corpus/corpus';
import type { Transcript } from '../corpus/lexicon/transcribe';
import { isSetAside, isSetAsideLearner } from '../corpus/voices';

/** What the trainer is told about a clip; training/clips.py reads it. */
export interface TrainingClip {
  id: string;
  language: LanguageCode;
  speaker: string;
  kind: 'word' | 'sentence' | 'learner' | 'synthetic' | 'kokoro' | 'event' | 'ambience';
  setAside: boolean;
  /** Stretches between which a pause may fall, each with its variants. */
  words: Label[][][];
}

/** `stress` is 1 or 0 on the vowels of a longer word, else -1. `trust` is 1 if surely said so, -1 if surely not, else 0. */
type Label = [sound: string, stress: number, trust: number];

const OTHER_ENGLISH_ACCENTS = new Set(['uk', 'au', 'nz']);

function labelsOf(phones: Phone[], language: LanguageCode, trust: (index: number) => number): Label[] {
  const stressKnown =
    phones.filter(({ ipa }) => isVowel(ipa)).length > 1 && phones.some(({ stress }) => stress);
  return phones.map(({ ipa, stress }, index) => [
    soundOf(language, ipa),
    stressKnown && isVowel(ipa) ? Number(stress === 'primary') : -1,
    trust(index),
  ]);
}

/** A Japanese sentence comes with no spaces, so a pause may fall before any syllable. */
function syllables(labels: Label[]): Label[][][] {
  const parts: Label[][] = [];
  labels.forEach((label, index) => {
    const afterConsonant = index > 0 && !isVowel(labels[index - 1][0]) && labels[index - 1][0] !== 'ɴ';
    const bound = afterConsonant || label[0] === 'ɴ' || (!isVowel(label[0]) && label[0].endsWith('ː'));
    if (bound && index > 0) parts[parts.length - 1].push(label);
    else parts.push([label]);
  });
  return parts.map((part) => [part]);
}

export function nativeTrainingClip(clip: NativeClip, { words }: Transcript): TrainingClip {
  const { language, kind } = clip;
  const labels = words.map(({ variants }) =>
    variants.map((phones) =>
      labelsOf(phones, language, (i) =>
        Number(!OTHER_ENGLISH_ACCENTS.has(clip.accent) || !(isVowel(phones[i].ipa) || phones[i].ipa === 'ɹ')),
      ),
    ),
  );
  return {
    id: clip.path,
    language,
    speaker: clip.speaker,
    kind,
    setAside: isSetAside(clip),
    words: language === 'ja' && kind === 'sentence' ? syllables(labels[0][0]) : labels,
  };
}

export function learnerTrainingClips(clips: LearnerClip[]): TrainingClip[] {
  return clips
    .filter((clip) => !isSetAsideLearner(clip))
    .map((clip) => {
      const phones = parseTranscription(clip.ipa, clip.language)._unsafeUnwrap();
      const trust = (i: number): number =>
        clip.phoneAccuracy[i] >= 1.8 ? 1 : clip.phoneAccuracy[i] <= 0.8 ? -1 : 0;
      const labels = labelsOf(phones, clip.language, trust);
      return {
        id: clip.audio,
        language: clip.language,
        speaker: `learner-${clip.speaker}`,
        kind: 'learner',
        setAside: false,
        words: clip.words.map((word) => [labels.splice(0, word.phones)]),
      };
    });
}

export const notSpeech = (id: string, kind: 'event' | 'ambience'): TrainingClip => ({
  id,
  language: 'en',
  speaker: 'noise',
  kind,
  setAside: false,
  words: [],
});

export const noiseTrainingClips = (corpus: string): TrainingClip[] =>
  readNoiseClips(corpus).flatMap((clip) =>
    clip.kind === 'room' || isHeldOutEvent(clip) ? [] : [notSpeech(clip.path, clip.kind)],
  );
