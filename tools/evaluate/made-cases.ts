import { randomLcg } from 'd3-random';

import { isLong, isVowel, type LanguageCode, moraeOf, type Phone, phonesOf, withoutLength } from '@/scoring';
import { slotsOf } from '@/scoring/alignment/slots';

import { confusionsOf } from '../calibration/confusions';
import type { NativeClip } from '../corpus/corpus';
import { transcribe } from '../corpus/lexicon/transcribe';
import type { Case } from './trial';

/** Cases made from dictionary transcriptions, for what the corpus's own cases cover thinly or not at all. */

export interface TranscribedClip {
  clip: NativeClip;
  phones: Phone[];
  isOneWord: boolean;
  accentKnown: boolean;
}

export function transcribeWords(corpus: string, clips: NativeClip[]): TranscribedClip[] {
  const words = clips.filter(({ kind }) => kind === 'word');
  return transcribe(corpus, words).flatMap((transcript, index) => {
    // A liaison or a homograph cannot be known from the text.
    if (
      !transcript ||
      transcript.words.some(({ variants }) => variants.some((other) => isOtherReading(variants[0], other)))
    )
      return [];
    const phones = transcript.words.flatMap(({ variants }) => variants[0]);
    return [
      {
        clip: words[index],
        phones,
        isOneWord: transcript.words.length === 1,
        accentKnown: transcript.accentKnown,
      },
    ];
  });
}

const withoutSchwa = (phones: Phone[]): string =>
  phones
    .map(({ ipa }) => ipa)
    .join('')
    .replaceAll('ə', '');
const isOtherReading = (usual: Phone[], other: Phone[]): boolean =>
  withoutSchwa(usual) !== withoutSchwa(other);

const caseOf = (
  { path, language }: NativeClip,
  tokens: string[],
  rest: Omit<Case, 'audio' | 'language'>,
): Case => ({
  audio: path,
  language,
  ipa: tokens.join(' '),
  ...rest,
});

/** The right case at `target`, and a wrong one that asks for `asked` there. */
function swapped({ clip, phones }: TranscribedClip, target: number, asked: string): Case[] {
  const tokens = phones.map(({ ipa }) => ipa);
  return [
    caseOf(clip, tokens, { target, expect: 'right' }),
    caseOf(clip, tokens.with(target, asked), { target, expect: 'wrong', said: tokens[target] }),
  ];
}

/** Whether asking for `asked` makes a mistake of what the native said, and a word that could be said. */
function makesMistake({ clip, phones }: TranscribedClip, target: number, asked: string): boolean {
  const { language } = clip;
  const slotAt = (word: Phone[]): { sounds: string[]; optional: boolean } | undefined =>
    slotsOf(word, language).find(({ index, isPhone }) => isPhone && index === target);
  const [said, wanted] = [slotAt(phones), slotAt(phones.with(target, { ...phones[target], ipa: asked }))];
  const longAtStart = isLong(asked) && !isVowel(asked) && !isVowel(phones[target - 1]?.ipa);
  return (
    phonesOf(language).includes(asked) &&
    !longAtStart &&
    !said?.optional &&
    !wanted?.optional &&
    !said?.sounds.some((sound) => wanted?.sounds.includes(sound)) &&
    ![phones[target - 1], phones[target + 1]].some(
      (phone) => phone && withoutLength(phone.ipa) === withoutLength(asked),
    )
  );
}

/** Up to three of the catalogue's listed mistakes in each word. */
export function soundCases(words: TranscribedClip[], language: LanguageCode): Case[] {
  const confusions = confusionsOf(language);
  const random = randomLcg(1);
  return words
    .filter(({ clip }) => clip.language === language)
    .flatMap((word) =>
      word.phones
        .map(({ ipa }, target) => {
          const options = (confusions[ipa] ?? []).filter((asked) => makesMistake(word, target, asked));
          return { target, asked: options[Math.floor(random() * options.length)], order: random() };
        })
        .filter(({ asked }) => asked)
        .sort((a, b) => a.order - b.order)
        .slice(0, 3)
        .flatMap(({ target, asked }) => swapped(word, target, asked)),
    );
}

const GERMAN_PAIRS = ['a aː', 'ɪ iː', 'ʊ uː', 'ɔ oː', 'ʏ yː', 'œ øː', 'ɛ eː'].map((pair) => pair.split(' '));

function otherLength(ipa: string, language: LanguageCode): string | undefined {
  if (language === 'de')
    return GERMAN_PAIRS.find((pair) => pair.includes(ipa))?.find((other) => other !== ipa);
  if (language !== 'ja' || /^[dɡ]/.test(ipa)) return undefined;
  return isLong(ipa) ? withoutLength(ipa) : `${ipa}ː`;
}

/** Every long sound asked for short, and every short one long. */
export const lengthCases = (words: TranscribedClip[]): Case[] =>
  words.flatMap((word) =>
    word.phones.flatMap(({ ipa }, target) => {
      const asked = otherLength(ipa, word.clip.language);
      return asked && makesMistake(word, target, asked) ? swapped(word, target, asked) : [];
    }),
  );

/** The stress on each other syllable that has a full vowel. */
export const stressCases = (words: TranscribedClip[]): Case[] =>
  words.flatMap(({ clip, phones, isOneWord }) => {
    const right = phones.findIndex(({ stress }) => stress === 'primary');
    const others = [...phones.keys()].filter(
      (i) => i !== right && isVowel(phones[i].ipa) && !'əɚɐ'.includes(phones[i].ipa),
    );
    if (!isOneWord || right < 0 || others.length === 0) return [];
    return [right, ...others].map((target) =>
      caseOf(
        clip,
        phones.map(({ ipa }, i) => (i === target ? `ˈ${ipa}` : ipa)),
        { target, feature: 'stress', expect: target === right ? 'right' : 'wrong' },
      ),
    );
  });

/** Each other accent, but never flat against final, which differ only on a following particle. */
export const accentCases = (words: TranscribedClip[]): Case[] =>
  words.flatMap(({ clip, phones, accentKnown }) => {
    if (!accentKnown) return [];
    const bearers = [
      ...new Set(
        moraeOf(phones)
          .slice(0, -1)
          .map(({ phoneIndex }) => phoneIndex),
      ),
    ].filter((i) => isVowel(phones[i].ipa));
    const right = bearers.find((i) => phones[i].accent) ?? -1;
    return (bearers.length > 0 ? [-1, ...bearers] : []).map((place) =>
      caseOf(
        clip,
        phones.map(({ ipa }, i) => (i === place ? `${ipa}ꜜ` : ipa)),
        { feature: 'accent', expect: place === right ? 'right' : 'wrong' },
      ),
    );
  });

/** Words asked for without their last sound, so that the take adds one, and with one more, so that it drops one. */
export function addedAndDroppedCases(words: TranscribedClip[]): { added: Case[]; dropped: Case[] } {
  const long = words
    .filter(({ phones }) => phones.length > 3)
    .map(({ clip, phones }) => ({ clip, tokens: phones.map(({ ipa }) => ipa) }));
  const endsInConsonant = (tokens: string[], offset: number): boolean =>
    /^[pbtdkɡfszʃmn]$/.test(tokens[tokens.length - offset]);
  return {
    // French allows a ə after a last consonant, and Japanese ends no word with one.
    added: long
      .filter(
        ({ clip, tokens }) =>
          /en|de/.test(clip.language) &&
          (endsInConsonant(tokens, 2) || /^[sz]$/.test(tokens[tokens.length - 1])),
      )
      .map(({ clip, tokens }) => caseOf(clip, tokens.slice(0, -1), { target: 0, expect: 'wrong' })),
    dropped: long
      .filter(({ clip, tokens }) => clip.language !== 'ja' && !/[szʃʒ]/.test(tokens[tokens.length - 1]))
      .map(({ clip, tokens }, i) =>
        caseOf(clip, [...tokens, i % 2 && isVowel(tokens[tokens.length - 1]) ? 'k' : 's'], {
          target: 0,
          expect: 'wrong',
        }),
      ),
  };
}
