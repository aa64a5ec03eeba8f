import { join } from 'node:path';

import { readLines } from '../corpus';

/** A word in lower case, and each transcription that the dictionary gives for it. */
export type Dictionary = Map<string, string[]>;

const ARPABET = new Map(
  (
    'AA:ɑ AE:æ AH:ʌ AH0:ə AO:ɔ AW:aʊ AY:aɪ EH:ɛ ER:ɝ ER0:ɚ EY:eɪ IH:ɪ IY:i OW:oʊ OY:ɔɪ UH:ʊ UW:u ' +
    'CH:tʃ DH:ð G:ɡ HH:h JH:dʒ NG:ŋ R:ɹ SH:ʃ TH:θ Y:j ZH:ʒ'
  )
    .split(' ')
    .map((pair) => pair.split(':') as [string, string]),
);

function fromArpabet(code: string): string {
  const letters = code.replace(/\d/, '');
  const mark = code.endsWith('1') ? 'ˈ' : code.endsWith('2') ? 'ˌ' : '';
  return mark + (ARPABET.get(code) ?? ARPABET.get(letters) ?? letters.toLowerCase());
}

function collect(entries: [string, string][]): Dictionary {
  const dictionary: Dictionary = new Map();
  for (const [word, value] of entries) {
    const key = word.toLowerCase();
    dictionary.set(key, [...(dictionary.get(key) ?? []), value]);
  }
  return dictionary;
}

const lines = (corpus: string, name: string): string[] => readLines(join(corpus, 'dictionaries', name));

export const readCmudict = (corpus: string): Dictionary =>
  collect(
    lines(corpus, 'cmudict.dict').map((line) => {
      const [word, ...codes] = line.split(' #')[0].split(' ');
      return [word.replace(/\(\d\)/, ''), codes.map(fromArpabet).join(' ')];
    }),
  );

export const readWikipron = (corpus: string, language: 'fra' | 'deu'): Dictionary =>
  collect(
    lines(corpus, `wikipron_${language}_latn_broad.tsv`)
      .filter((line) => !line.includes('‿'))
      .map((line) => {
        const [word, phones] = line.split('\t');
        // The German list writes diphthongs, and often affricates, as two phones.
        const joined =
          language === 'deu'
            ? phones.replace(/a [ɪʊ]|ɔ [ɪʏ]|t [sʃ]|p f/g, (pair) => pair.replace(' ', ''))
            : phones;
        return [word, joined];
      }),
  );

/** The accents of each "word reading": the mora after which pitch falls, 0 for none. */
export const readAccents = (corpus: string): Map<string, number[]> =>
  new Map(
    lines(corpus, 'japanese-accents.tsv').map((line) => {
      const [word, reading, accents] = line.split('\t');
      return [`${word} ${reading}`, accents.split(',').map(Number)];
    }),
  );
