import type { Word } from '@/catalogue';
import {
  acceptedVariants,
  isLong,
  isVowel,
  type LanguageCode,
  type Phone,
  soundOf,
  withoutLength,
} from '@/scoring';

/** How other dictionaries write the same sounds. */
const OTHER_NOTATIONS: Partial<Record<LanguageCode, Record<string, string>>> = {
  en: { ɚ: 'əɹ', ɝ: 'əɹ' },
  fr: { ɲ: 'nj' },
  de: { ɔʏ: 'ɔɪ', ɐ̯: 'ɐ' },
};

/** A kana of the e row before い. */
const SPELT_EI = /[えけげせぜてでねへべぺめれ]い/;

/** The weak ɪ of "below", which many American dictionaries write ə. */
const isWeakI = (phones: readonly Phone[], index: number): boolean =>
  phones[index].ipa === 'ɪ' &&
  !phones[index].stress &&
  phones[index + 1]?.ipa !== 'ŋ' &&
  phones.some(({ stress }) => stress);

function notationsOf(
  { languageCode, phones, reading = '' }: Word,
  index: number,
): (string | undefined | false)[] {
  const { ipa } = phones[index];
  if (languageCode === 'en' && isWeakI(phones, index)) return ['ə'];
  if (languageCode !== 'ja') return [OTHER_NOTATIONS[languageCode]?.[ipa]];
  const short = withoutLength(ipa);
  const doubled = isVowel(ipa) ? short + short : short[0] + short;
  return [isLong(ipa) && doubled, ipa === 'eː' && SPELT_EI.test(reading) && 'ei'];
}

/** The scorer hears a whispered Japanese vowel as none, and a nasal ɡ as ɴ. Nobody writes them so. */
const isWritable = (sound: string, { languageCode }: Word): boolean =>
  languageCode !== 'ja' || (sound !== '' && sound !== 'ɴ');

/** For each phone of a word, every way in which it may be written: the dictionary's first, '' for leaving it out. */
export function spellingsOf(word: Word): string[][] {
  const variants = acceptedVariants(word.phones, word.languageCode);
  return word.phones.map(({ ipa }, index) => [
    ipa,
    soundOf(word.languageCode, ipa),
    ...(variants.find((variant) => variant.index === index)?.sounds ?? []).filter((sound) =>
      isWritable(sound, word),
    ),
    ...notationsOf(word, index).filter((notation) => typeof notation === 'string'),
  ]);
}
