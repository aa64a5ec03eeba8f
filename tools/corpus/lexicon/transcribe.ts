import { distance } from 'fastest-levenshtein';

import { isLong, isVowel, type LanguageCode, parseTranscription, type Phone } from '@/scoring';

import type { NativeClip } from '../corpus';
import { type Dictionary, readAccents, readCmudict, readWikipron } from './dictionaries';
import { espeakTranscriptions } from './espeak';
import { correctedStress } from './german-stress';
import { kanaToPhones } from './kana';

interface SpokenWord {
  text: string;
  /** How it may have been said, likeliest first. */
  variants: Phone[][];
}

export interface Transcript {
  words: SpokenWord[];
  /** Japanese: whether the dictionary gives the word exactly one accent. */
  accentKnown: boolean;
}

type Spoken = Pick<NativeClip, 'language' | 'text' | 'reading'>;

const MAX_VARIANTS = 3;
const LIAISON: Record<string, string> = { s: 'z', x: 'z', z: 'z', t: 't', d: 't', n: 'n' };
const ELIDED: Record<string, string> = {
  l: 'l',
  d: 'd',
  j: 'ʒ',
  m: 'm',
  n: 'n',
  s: 's',
  c: 's',
  t: 't',
  qu: 'k',
};

const plain = (ipa: string): Phone => ({ ipa, lead: '', trail: '' });
const spelt = (phones: Phone[]): string => phones.map((phone) => phone.ipa).join('');
const parsed = (text: string, language: LanguageCode): Phone[][] =>
  parseTranscription(text, language).match(
    (phones) => [phones],
    () => [],
  );

export const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replaceAll('’', "'")
    .match(/[\p{L}\d]+(?:'[\p{L}]+)*/gu) ?? [];

/** Brings Wiktionary's several German notations to the catalogue's, and takes the stress from `guide`. */
function standardGerman(word: string, phones: Phone[], guide: Phone[]): Phone[] {
  const full = phones
    .filter(({ ipa }) => ipa !== 'ʔ')
    .flatMap(({ ipa }) => (ipa.endsWith('\u0329') ? ['ə', ipa[0] === 'l' ? 'l' : 'n'] : [ipa]));
  const result = full.flatMap((ipa, i) => {
    const closesSyllable = (at: number): boolean => /^(ʁ|ɐ̯)$/.test(full[at]) && !isVowel(full[at + 1]);
    if (ipa === 'ə' && closesSyllable(i + 1)) return [plain('ɐ')];
    if (!closesSyllable(i) || i === 0) return [plain(ipa)];
    return full[i - 1] === 'ə' ? [] : [plain(isLong(full[i - 1]) ? 'ɐ̯' : 'ʁ')];
  });
  const [vowels, guideVowels] = [result, guide].map((word) => word.filter(({ ipa }) => isVowel(ipa)));
  const stressed = correctedStress(word);
  if (stressed !== undefined) vowels[stressed].stress = 'primary';
  else if (vowels.length === guideVowels.length)
    vowels.forEach((vowel, i) => (vowel.stress = guideVowels[i].stress));
  return result;
}

function lookUp(word: string, language: LanguageCode, dictionary: Dictionary, espeak: string): Phone[][] {
  const [guide] = parsed(espeak, language);
  let variants = (dictionary.get(word) ?? []).flatMap((text) => parsed(text, language));
  if (variants.length === 0) variants = guide ? [guide] : [];
  if (language === 'de') variants = variants.map((phones) => standardGerman(word, phones, guide ?? []));
  if (language !== 'en' && guide) {
    // Wiktionary also lists regional forms and homographs; those far from eSpeak's are not what was read.
    const gap = (phones: Phone[]): number => distance(spelt(phones), spelt(guide));
    variants.sort((a, b) => gap(a) - gap(b));
    variants = variants.filter((phones) => gap(phones) <= gap(variants[0]) + 1);
  }
  return [...new Map(variants.map((phones) => [spelt(phones), phones])).values()].slice(0, MAX_VARIANTS);
}

function withConnectedForms(words: SpokenWord[], language: LanguageCode): SpokenWord[] {
  return words.map(({ text, variants }, index) => {
    const [usual] = variants;
    const extra: Phone[][] = [];
    const liaison = LIAISON[text.slice(-1)];
    const next = words[index + 1]?.variants[0][0].ipa ?? '';
    if (
      language === 'fr' &&
      liaison &&
      (isVowel(next) || /^[wɥj]$/.test(next)) &&
      usual.at(-1)?.ipa !== liaison
    ) {
      extra.push([...usual, plain(liaison)]);
    }
    if (language === 'fr' && /es?$/.test(text) && !isVowel(usual[usual.length - 1].ipa)) {
      extra.push([...usual, plain('ə')]);
    }
    const reduced = usual.filter(
      ({ ipa }, i) => ipa !== 'ə' || (language === 'de' && !/^[nlm]$/.test(usual[i + 1]?.ipa)),
    );
    if (language !== 'en' && reduced.length > 0 && reduced.length < usual.length) extra.push(reduced);
    return { text, variants: [...variants, ...extra] };
  });
}

function transcribeJapanese(
  { text, reading }: Spoken,
  accents: Map<string, number[]>,
): Transcript | undefined {
  const known = accents.get(`${text} ${reading}`) ?? [];
  const phones = kanaToPhones(reading, known.length === 1 ? known[0] : 0, /\p{sc=Han}う$/u.test(text));
  const variants = phones ? parsed(phones.join(' '), 'ja') : [];
  return variants.length > 0 ? { words: [{ text, variants }], accentKnown: known.length === 1 } : undefined;
}

/** Dictionary transcriptions of the clips' texts; undefined for a clip with a word that cannot be transcribed. */
export function transcribe(corpus: string, clips: Spoken[]): (Transcript | undefined)[] {
  const accents = readAccents(corpus);
  const dictionaries = {
    en: readCmudict(corpus),
    fr: readWikipron(corpus, 'fra'),
    de: readWikipron(corpus, 'deu'),
  };
  const tokensOf = ({ text, language }: Spoken): string[] =>
    wordsOf(text).flatMap((word) => (language === 'fr' ? word.split(/(?<=^(?:[ldjmnsct]|qu)')/) : [word]));

  const lexicons = new Map<LanguageCode, Map<string, Phone[][]>>();
  for (const language of ['en', 'fr', 'de'] as const) {
    const words = [...new Set(clips.filter((clip) => clip.language === language).flatMap(tokensOf))];
    const espeak = words.length > 0 ? espeakTranscriptions(words, language) : [];
    const entries = [...espeak].map(([word, guide]): [string, Phone[][]] => [
      word,
      word.endsWith("'")
        ? [[plain(ELIDED[word.slice(0, -1)])]]
        : lookUp(word, language, dictionaries[language], guide),
    ]);
    lexicons.set(language, new Map(entries));
  }

  return clips.map((clip) => {
    if (clip.language === 'ja') return transcribeJapanese(clip, accents);
    const words = tokensOf(clip).map((text) => ({
      text,
      variants: lexicons.get(clip.language)?.get(text) ?? [],
    }));
    if (words.length === 0 || words.some(({ variants }) => variants.length === 0)) return undefined;
    return { words: withConnectedForms(words, clip.language), accentKnown: false };
  });
}
