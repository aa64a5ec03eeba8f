import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { randomLcg, randomInt } from 'd3-random';

import { LANGUAGE_CODES } from '@/scoring';

import type { NativeClip } from '../corpus/corpus';
import { ESPEAK_VOICES } from '../corpus/lexicon/espeak';

const WORDS_PER_LANGUAGE = 500;
const VARIANTS = ['', '', '+m3', '+f2', '+f4', '+m7', '+klatt'];

/** A little eSpeak NG speech, so that the tests' generated recordings are scored like people's. */
export function synthesiseWords(clips: NativeClip[], folder: string): NativeClip[] {
  mkdirSync(folder, { recursive: true });
  const below = (limit: number): number => draw(0, limit)();
  const draw = randomInt.source(randomLcg(1));
  return LANGUAGE_CODES.flatMap((language) => {
    const words = clips.filter((clip) => clip.language === language && clip.kind === 'word');
    return Array.from({ length: WORDS_PER_LANGUAGE }, (_, index): NativeClip => {
      const clip = words[below(words.length)];
      const path = join(folder, `${language}-${index}.wav`);
      const voice = ESPEAK_VOICES[language] + VARIANTS[below(VARIANTS.length)];
      const options = ['-v', voice, '-s', String(115 + below(50)), '-p', String(30 + below(40)), '-w', path];
      if (!existsSync(path)) execFileSync('espeak-ng', options, { input: clip.reading || clip.text });
      return { ...clip, path, speaker: 'espeak', accent: 'unknown' };
    });
  });
}
