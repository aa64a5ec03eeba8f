import { type LanguageCode, phonesOf } from './inventory';

/** Phones that the model does not tell apart: allophones, mergers, and German's unstressed tense vowels. */
const SAME_SOUND: Record<LanguageCode, Record<string, string>> = {
  en: { ɾ: 't', ʔ: 't', ɫ: 'l', n̩: 'n', l̩: 'l', pʰ: 'p', tʰ: 't', kʰ: 'k' },
  fr: { ɑ: 'a', œ̃: 'ɛ̃' },
  ja: { i̥: 'i', ɯ̥: 'ɯ' },
  de: { i: 'iː', e: 'eː', o: 'oː', u: 'uː', y: 'yː', ø: 'øː', n̩: 'n', l̩: 'l', m̩: 'm', ŋ̩: 'ŋ', ʔ: '' },
};

/** The model's class for a phone; '' for German ʔ, which it hears as part of the vowel. */
export const soundOf = (language: LanguageCode, phone: string): string =>
  SAME_SOUND[language][phone] ?? phone;

export const soundsOf = (language: LanguageCode): string[] =>
  phonesOf(language).filter((phone) => soundOf(language, phone) === phone);
