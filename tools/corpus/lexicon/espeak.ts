import { execFileSync } from 'node:child_process';

import type { LanguageCode } from '@/scoring';

export const ESPEAK_VOICES: Record<LanguageCode, string> = { en: 'en-us', fr: 'fr', de: 'de', ja: 'ja' };

/** From eSpeak's notation to the inventory's, applied in order to phones separated by spaces. */
const REWRITES: Partial<Record<LanguageCode, [RegExp, string][]>> = {
  en: [
    [/ɜː/g, 'ɝ'],
    [/oː/g, 'ɔ'],
    [/ː/g, ''],
    [/ɐ/g, 'ə'],
    [/ᵻ/g, 'ɪ'],
    [/n̩/g, 'ə n'],
  ],
  fr: [[/[ˈˌː-]/g, '']],
  de: [
    [/\?\?/g, 'ʊ ʁ'],
    [/ɑ/g, 'a'],
    [/ɜ/g, 'ɐ'],
    [/ɾ/g, 'ʁ'],
    [/ɔø/g, 'ɔʏ'],
    [/y(?!ː)/g, 'ʏ'],
  ],
};

/** eSpeak NG's transcription of each word. */
export function espeakTranscriptions(words: string[], language: LanguageCode): Map<string, string> {
  const lines = execFileSync('espeak-ng', ['-q', '--ipa', '--sep=_', '-v', ESPEAK_VOICES[language]], {
    input: words.join('\n') + '\n',
    encoding: 'utf8',
    maxBuffer: 1 << 26,
  })
    .trimEnd()
    .split('\n');
  if (lines.length !== words.length)
    throw new Error(`eSpeak NG gave ${lines.length} lines for ${words.length} words`);
  const rewrite = (line: string): string =>
    (REWRITES[language] ?? []).reduce(
      (text, [from, to]) => text.replace(from, to),
      line.replaceAll('_', ' '),
    );
  return new Map(words.map((word, index) => [word, rewrite(lines[index])]));
}
