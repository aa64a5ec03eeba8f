import { err, ok, type Result } from 'neverthrow';

import { isVowel, LANGUAGE_NAMES, type LanguageCode, phonesOf } from './inventory';

export interface Phone {
  ipa: string;
  /** Written before the phone: a space between words, then a stress mark. */
  lead: string;
  /** Written after the phone: ꜜ or ‿. */
  trail: string;
  /** Set on the vowel of a stressed syllable, wherever in its onset the mark was written. */
  stress?: 'primary' | 'secondary';
  /** Japanese: the pitch falls after this phone (within it, for a long vowel). */
  accent?: true;
}

const MAX_TRANSCRIPTION_LENGTH = 2000;

const KEYBOARD_FORMS: Record<string, string> = {
  g: 'ɡ',
  ':': 'ː',
  "'": 'ˈ',
  '’': 'ˈ',
  '↓': 'ꜜ',
  ʧ: 'tʃ',
  ʤ: 'dʒ',
  ʦ: 'ts',
  ʨ: 'tɕ',
  ʥ: 'dʑ',
};

/** How other dictionaries write the same phones. */
const OTHER_NOTATIONS: Record<LanguageCode, Record<string, string>> = {
  en: { r: 'ɹ', e: 'ɛ', iː: 'i', uː: 'u', ɑː: 'ɑ', ɔː: 'ɔ', ɒ: 'ɑ', əʊ: 'oʊ', ɜː: 'ɝ', ɜːr: 'ɝ', ɝː: 'ɝ' },
  fr: { r: 'ʁ', ʀ: 'ʁ', ã: 'ɑ̃', õ: 'ɔ̃', ɛː: 'ɛ' },
  ja: { u: 'ɯ', uː: 'ɯː', r: 'ɾ', rʲ: 'ɾʲ', dz: 'z', ʑ: 'dʑ', f: 'ɸ' },
  de: { r: 'ʁ', ʀ: 'ʁ', χ: 'x', aɪ̯: 'aɪ', aʊ̯: 'aʊ', ɔʏ̯: 'ɔʏ', ɔɪ̯: 'ɔʏ', ɔɪ: 'ɔʏ', i̯: 'j' },
};

/** Slashes, brackets, syllable dots and tie bars say nothing about which phones are meant. */
const DECORATION = /[/[\].\u035c\u0361]/g;

const spellingCache = new Map<LanguageCode, [string, string][]>();

/** Each way to write a phone, longest first, so that "tʃ" is one phone and "t ʃ" two. */
function spellings(language: LanguageCode): [string, string][] {
  let known = spellingCache.get(language);
  if (!known) {
    known = [
      ...phonesOf(language).map((phone) => [phone, phone]),
      ...Object.entries(OTHER_NOTATIONS[language]),
    ]
      .map(([written, phone]): [string, string] => [written.normalize('NFD'), phone])
      .sort((a, b) => b[0].length - a[0].length);
    spellingCache.set(language, known);
  }
  return known;
}

/**
 * Reads IPA as the catalogue writes it ("ə ˈb aʊ t", with "|" between words) and as people type it
 * ("/ə'baʊt/"). The error is a sentence for a person.
 */
export function parseTranscription(written: string, language: LanguageCode): Result<Phone[], string> {
  if (written.length > MAX_TRANSCRIPTION_LENGTH) {
    return err(`the transcription is longer than ${MAX_TRANSCRIPTION_LENGTH} characters`);
  }
  const text = Array.from(
    written.normalize('NFD').toLowerCase().replace(DECORATION, ''),
    (character) => KEYBOARD_FORMS[character] ?? character,
  ).join('');

  const phones: Phone[] = [];
  let lead = '';
  let stress: Phone['stress'];
  for (let at = 0; at < text.length;) {
    const previous: Phone | undefined = phones[phones.length - 1];
    const match = spellings(language).find(([form]) => text.startsWith(form, at));
    if (match) {
      const phone: Phone = { ipa: match[1], lead, trail: '' };
      if (stress && isVowel(phone.ipa)) {
        phone.stress = stress;
        stress = undefined;
      }
      phones.push(phone);
      lead = '';
      at += match[0].length;
      continue;
    }
    const mark = text[at];
    if (mark === 'ˈ' || mark === 'ˌ') {
      lead += mark;
      stress = mark === 'ˈ' ? 'primary' : 'secondary';
    } else if (mark === '|' && previous) {
      lead = ' ';
    } else if ((mark === 'ꜜ' || mark === '‿') && previous) {
      previous.trail += mark;
      if (mark === 'ꜜ') previous.accent = true;
    } else if (!/\s/.test(mark)) {
      const unknown = String.fromCodePoint(text.codePointAt(at) ?? 0);
      const shown = /[\u0300-\u036fːʰʲ]/.test(unknown) ? (previous?.ipa ?? '') + unknown : unknown;
      return err(`"${shown}" is not a sound of ${LANGUAGE_NAMES[language]}`);
    }
    at += 1;
  }
  if (stress) return err('a stress mark has no vowel after it');
  return phones.length > 0 ? ok(phones) : err('the transcription holds no sounds');
}

/** The transcription as a dictionary prints it, without the slashes. */
export function formatTranscription(phones: readonly Phone[]): string {
  return phones.map(({ lead, ipa, trail }) => lead + ipa + trail).join('');
}
