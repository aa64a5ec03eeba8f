import type { Word } from '@/catalogue';

import type { NativeClip } from '../corpus/corpus';
import { wordsOf } from '../corpus/lexicon/transcribe';
import { isModelVoice } from '../corpus/voices';

/** Words as both the catalogue and the corpus write them: "l'œil" is "l'" and "oeil". */
export const tokensOf = (text: string): string[] =>
  wordsOf(text.replace(/œ/gi, 'oe')).flatMap((word) => word.split(/(?<=')(?=\p{L}{2})/u));

const contains = (tokens: string[], run: string[]): boolean =>
  tokens.some((_, start) => run.every((token, i) => tokens[start + i] === token));

const MAX_RECORDINGS = 8;

/** For each word, the training recordings that hold it: those of words and short phrases, else a few sentences. */
export function findRecordings(words: Word[], corpusClips: NativeClip[]): Map<Word, NativeClip[]> {
  const clips = corpusClips
    .filter((clip) => clip.split === 'train' && isModelVoice(clip))
    .map((clip) => ({ clip, tokens: tokensOf(clip.text) }));
  return new Map(
    words.map((word) => {
      const run = tokensOf(word.text);
      const found = clips
        .filter(
          ({ clip, tokens }) =>
            clip.language === word.languageCode &&
            (word.languageCode === 'ja'
              ? clip.text === word.text && clip.reading === word.reading
              : contains(tokens, run)),
        )
        .sort((a, b) => a.tokens.length - b.tokens.length)
        .map(({ clip }) => clip);
      const alone = found.filter(({ kind }) => kind === 'word');
      return [word, (alone.length > 0 ? alone : found).slice(0, MAX_RECORDINGS)];
    }),
  );
}
