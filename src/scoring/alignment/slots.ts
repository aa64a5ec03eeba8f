import { isVowel, type LanguageCode } from '../phonetics/inventory';
import type { Phone } from '../phonetics/transcription';
import { type Place, placesOf, variantsAt } from '../phonetics/variants';
import type { Focus } from '../types';

/** A place in the word where the alignment expects one of `sounds`. */
export interface Slot {
  /** The phone that it belongs to. */
  index: number;
  /** False for a sound that natives may add beside that phone. */
  isPhone: boolean;
  sounds: string[];
  optional: boolean;
}

/** Sounds that dictionaries write apart but that sound alike, so that neither is ever a mistake for the other. */
const ALIKE: Record<LanguageCode, Record<string, string[]>> = {
  en: { ʌ: ['ə'], ə: ['ʌ'], ɝ: ['ɚ'], ɚ: ['ɝ'] },
  fr: { ɲ: ['n'], ø: ['ə'], œ: ['ə'] },
  de: { ɐ: ['ɐ̯'], ɐ̯: ['ɐ'] },
  ja: {},
};

const ENGLISH_BEFORE_R: Record<string, string[]> = {
  ɪ: ['i'],
  i: ['ɪ'],
  ɛ: ['æ', 'eɪ'],
  æ: ['ɛ'],
  ɔ: ['oʊ'],
  ʊ: ['u', 'ɔ'],
};

/** An unstressed tense vowel is written short, and is said anywhere from tense to lax. */
const GERMAN_LAX_VOWELS: Record<string, string> = { i: 'ɪ', e: 'ɛ', o: 'ɔ', u: 'ʊ', y: 'ʏ', ø: 'œ' };

function alikeInGerman({ sound, before, after, index, phone, phones, sounds }: Place): string[] {
  if (sound === 'eː' && after === 'ɐ̯') return ['ɛː'];
  if (phone.stress || sounds.filter(isVowel).length < 2) return [];
  if (!after) return sound === 'a' ? ['aː'] : [];
  if (phone.ipa in GERMAN_LAX_VOWELS) return [GERMAN_LAX_VOWELS[phone.ipa]];
  // With no stress marked, er-, ver- and zer- cannot be told from the start of Erbe or fertig.
  const inPrefix = /^(ʁ|ɐ̯)$/.test(after) && (index === 0 || (index === 1 && /^(f|ts)$/.test(before)));
  return sound === 'ɛ' && inPrefix && phones.some(({ stress }) => stress) ? ['ɐ'] : [];
}

function alikeHere(place: Place, language: LanguageCode): string[] {
  const { sound, after, phone, phones, sounds } = place;
  if (language === 'ja') return after === 'i' && /^[kɡpbmɾ]$/.test(sound) ? [`${sound}ʲ`] : [];
  if (language === 'de') return alikeInGerman(place);
  if (language !== 'en') return [];
  if (after === 'ɹ') return ENGLISH_BEFORE_R[sound] ?? [];
  if (sound === 'ɑ') return ['ɔ'];
  const mayBeWeak = phones.some(({ stress }) => stress) ? !phone.stress : sounds.filter(isVowel).length > 1;
  return sound !== 'ɪ' ? [] : after === 'ŋ' ? ['i'] : mayBeWeak ? ['ə'] : [];
}

/** What natives may say after a phone: French ɲ as nj and a released last consonant, Japanese えい as written. */
function companionAfter({ sound, after, phones, index }: Place, language: LanguageCode): string | undefined {
  const endsWord = !after || phones[index + 1].lead.includes(' ');
  if (language === 'fr') return sound === 'ɲ' && after ? 'j' : endsWord && !isVowel(sound) ? 'ə' : undefined;
  return language === 'ja' && sound === 'eː' ? 'i' : undefined;
}

/** The word as the alignment expects it, with every accepted variant. */
export function slotsOf(phones: readonly Phone[], language: LanguageCode, focus?: Focus): Slot[] {
  return placesOf(phones, language).flatMap((place): Slot[] => {
    const { index, sound, phone } = place;
    const accepted = [
      sound,
      ...variantsAt(place, language),
      ...(ALIKE[language][sound] ?? []),
      ...alikeHere(place, language),
    ];
    const companion = (extra: string | undefined): Slot[] =>
      extra ? [{ index, isPhone: false, sounds: [extra], optional: true }] : [];
    return [
      ...companion(phone.ipa.endsWith('\u0329') ? 'ə' : undefined),
      { index, isPhone: true, sounds: accepted.filter(Boolean), optional: accepted.includes('') },
      ...companion(focus?.absent && focus.index === index + 1 ? undefined : companionAfter(place, language)),
    ];
  });
}
