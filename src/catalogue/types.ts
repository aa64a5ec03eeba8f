import type { Focus, LanguageCode, Phone, TipRule } from '@/scoring';

export interface Language {
  code: LanguageCode;
  name: string;
  nativeName: string;
  /** The accent that is taught: "General American". */
  variety: string;
  ttsLocale: string;
}

export type SymbolGroup = 'vowel' | 'consonant' | 'special';

export type VowelHeight = 'close' | 'near-close' | 'close-mid' | 'mid' | 'open-mid' | 'near-open' | 'open';
export type VowelBackness = 'front' | 'near-front' | 'central' | 'near-back' | 'back';

export interface VowelShape {
  height: VowelHeight;
  backness: VowelBackness;
  lips: 'spread' | 'neutral' | 'rounded' | 'compressed';
  rhotic?: boolean;
}

export interface VowelFeatures extends VowelShape {
  kind: 'vowel';
  nasal?: boolean;
  long?: boolean;
  voiceless?: boolean;
  /** Where a diphthong ends. */
  glide?: VowelShape;
}

export type Place =
  | 'bilabial'
  | 'labiodental'
  | 'dental'
  | 'alveolar'
  | 'postalveolar'
  | 'alveolo-palatal'
  | 'palatal'
  | 'velar'
  | 'uvular'
  | 'glottal';
export type Manner = 'plosive' | 'affricate' | 'fricative' | 'nasal' | 'tap' | 'approximant' | 'lateral';

export interface ConsonantFeatures {
  kind: 'consonant';
  place: Place;
  manner: Manner;
  voiced: boolean;
  lips?: 'rounded' | 'compressed';
  secondary?: 'palatalised' | 'velarised';
  aspirated?: boolean;
}

/** Stress, length, liaison and the like have no mouth shape of their own. */
interface ProsodicFeatures {
  kind: 'prosodic';
}

export type Features = VowelFeatures | ConsonantFeatures | ProsodicFeatures;

/** The same or the nearest sound in another language. */
export interface Counterpart {
  symbolId: string;
  same: boolean;
  /** What differs. */
  note: string;
}

export interface PhoneticSymbol {
  id: string;
  languageCode: LanguageCode;
  glyph: string;
  group: SymbolGroup;
  /** What counts as this symbol in a word: any one of these phones, sequences ("ɑ ɹ") or marks. */
  phones: string[];
  order: number;
  /** Position in the language's teaching order. */
  teachingOrder: number;
  /** What a screen reader says: "short i, as in ship". */
  name: string;
  features: Features;
  description: string;
  spellings: string[];
  /** Text that makes the device's voice say the sound in a syllable. */
  sampleSyllable: string;
  /** A merger that is accepted, or another remark. */
  note?: string;
  /** English vowels: how British dictionaries write it. */
  british?: string;
  /** Japanese: the kana that hold the sound. */
  kana?: string[];
  counterparts: Counterpart[];
  examples: ExampleWord[];
}

export interface Word {
  /** "en.ship". Native references are filed under it. */
  id: string;
  languageCode: LanguageCode;
  text: string;
  phones: Phone[];
  speechText: string;
  meaning?: string;
  reading?: string;
}

export interface ExampleWord {
  /** "en.ih.ship". */
  id: string;
  symbolId: string;
  word: Word;
  focus: Focus;
}

/** Two sounds, lengths, stresses or accents that learners confuse. */
export interface Contrast {
  id: string;
  languageCode: LanguageCode;
  kind: 'sound' | 'length' | 'stress' | 'accent';
  /** "ɪ / i". */
  title: string;
  symbolIds: [string, string];
  /** What to listen for. */
  hint: string;
  pairs: [Word, Word][];
}

export interface LanguageCatalogue {
  symbols: PhoneticSymbol[];
  words: Word[];
  tips: TipRule[];
  contrasts: Contrast[];
  /** About twelve words that between them hold the sounds that learners miss most. */
  soundCheck: Word[];
}
