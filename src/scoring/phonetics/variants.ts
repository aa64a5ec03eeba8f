import { isVowel, type LanguageCode } from './inventory';
import { soundOf } from './sounds';
import type { Phone } from './transcription';

/** A phone in its word. `before` and `after` are the neighbouring sounds, or '' at an edge. */
export interface Place {
  phone: Phone;
  sound: string;
  before: string;
  after: string;
  index: number;
  phones: readonly Phone[];
  sounds: readonly string[];
}

export function placesOf(phones: readonly Phone[], language: LanguageCode): Place[] {
  const sounds = phones.map(({ ipa }) => soundOf(language, ipa));
  return phones.map((phone, index) => ({
    phone,
    sound: sounds[index],
    before: sounds[index - 1] ?? '',
    after: sounds[index + 1] ?? '',
    index,
    phones,
    sounds,
  }));
}

const DROPPED = '';

const among = (sound: string, choices: string): boolean => choices.split(' ').includes(sound);
const isConsonant = (sound: string | undefined): boolean => !!sound && !isVowel(sound);
const vowelsAfter = ({ sounds, index }: Place): boolean => sounds.slice(index + 1).some(isVowel);
const vowelsBefore = ({ sounds, index }: Place, gap = 0): boolean =>
  sounds.slice(0, index - gap).some(isVowel);

/** ə before a nasal or l that can be a syllable by itself: button, haben. */
const beforeSyllabic = (place: Place): boolean =>
  place.sound === 'ə' &&
  isConsonant(place.before) &&
  among(place.after, 'n l m') &&
  vowelsBefore(place) &&
  !isVowel(place.sounds[place.index + 2]);

function english(place: Place): string[] {
  const { phone, sound, before, after, phones, index } = place;
  if (phone.ipa === 'ʔ') return [DROPPED];
  if (sound === 'ɔ' && after !== 'ɹ') return ['ɑ'];
  if (sound === 'ə') return beforeSyllabic(place) ? ['ɪ', DROPPED] : ['ɪ'];
  if (!among(sound, 't d') || !isVowel(after) || !(isVowel(before) || before === 'ɹ')) return [];
  const stressMarked = phones.some(({ stress }) => stress);
  const flapped = stressMarked ? !phones[index + 1].stress : among(after, 'ə ɚ i ɪ');
  return flapped ? ['t', 'd'] : [];
}

const FRENCH_MID_VOWELS: Record<string, string> = { e: 'ɛ', ɛ: 'e', o: 'ɔ', ɔ: 'o', ø: 'œ', œ: 'ø' };

function french(place: Place): string[] {
  const { sound, sounds, index } = place;
  if (sound === 'ə') {
    // After two consonants, as in vendredi, it must stay.
    const droppable = !isConsonant(sounds[index - 2]) && (vowelsAfter(place) || vowelsBefore(place));
    return droppable ? ['ø', 'œ', DROPPED] : ['ø', 'œ'];
  }
  return sound in FRENCH_MID_VOWELS && vowelsAfter(place) ? [FRENCH_MID_VOWELS[sound]] : [];
}

function german(place: Place): string[] {
  const { phone, sound, before, after, sounds, index } = place;
  if (phone.ipa === 'ʔ' || beforeSyllabic(place)) return [DROPPED];
  if (sound === 'ɛː') return ['eː'];
  if (sound === 'pf' && index === 0) return ['f'];
  if (among(sound, 'ʁ ɐ̯') && isVowel(before) && (sound === 'ɐ̯' || !isVowel(after))) {
    // Vocalised after a, it only lengthens the vowel.
    return among(before, 'a aː') ? ['ʁ', 'ɐ̯', DROPPED] : ['ʁ', 'ɐ̯'];
  }
  if (sound === 'n' && (before === 'ə' || phone.ipa === 'n̩') && !isVowel(after)) {
    const previous = before === 'ə' ? sounds[index - 2] : before;
    return among(previous, 'p b m f pf') ? ['m'] : among(previous, 'k ɡ ŋ x') ? ['ŋ'] : [];
  }
  // The ending -ig, but not -lich.
  const endsInIg = before === 'ɪ' && !after && sounds[index - 2] !== 'l' && vowelsBefore(place, 1);
  return endsInIg && among(sound, 'ç k') && !place.phones[index - 1].stress ? ['ç', 'k'] : [];
}

const isVoiceless = (sound: string): boolean => /^[ptksɕçhɸ]/.test(sound);

function japanese({ sound, before, after, index }: Place): string[] {
  if (among(sound, 'i ɯ') && isVoiceless(before) && (!after || isVoiceless(after))) return [DROPPED];
  if (sound === 'i' && before === 'e') return [DROPPED];
  if (sound === 'e' && after === 'i') return ['eː'];
  if (sound === 'ɴ') return isVowel(after) || among(after, 'j w') ? [] : ['m', 'n', 'ɲ'];
  if (sound === 'n' && after === 'i') return ['ɲ'];
  // The model's nearest class to the nasal ɡ, [ŋ].
  return sound === 'ɡ' && index > 0 ? ['ɴ'] : [];
}

const RULES = { en: english, fr: french, de: german, ja: japanese };

/** What natives also say at this place; '' where they may drop it. */
export const variantsAt = (place: Place, language: LanguageCode): string[] =>
  RULES[language](place).filter((sound) => sound !== place.sound);

export function acceptedVariants(
  phones: readonly Phone[],
  language: LanguageCode,
): { index: number; sounds: string[] }[] {
  return placesOf(phones, language)
    .map((place) => ({ index: place.index, sounds: variantsAt(place, language) }))
    .filter(({ sounds }) => sounds.length > 0);
}
