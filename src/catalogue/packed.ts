import type { Feature, TipRule } from '@/scoring';

import type { Contrast, PhoneticSymbol } from './types';

/** The format of generated/<language>.json. Keys leave out the language that starts each id. */
export interface PackedLanguage {
  words: PackedWord[];
  symbols: PackedSymbol[];
  tips: PackedTip[];
  contrasts: PackedContrast[];
  soundCheck: string[];
}

/** An empty or missing field has no value; speech then defaults to the text. */
export type PackedWord = [
  key: string,
  text: string,
  ipa: string,
  meaning?: string,
  reading?: string,
  speech?: string,
];

export type PackedExample = [wordKey: string, index: number, count: number, absent?: string];

export interface PackedSymbol extends Omit<PhoneticSymbol, 'id' | 'languageCode' | 'order' | 'examples'> {
  key: string;
  feature: Feature;
  examples: PackedExample[];
}

export type PackedTip = Omit<TipRule, 'threshold'>;

export interface PackedContrast extends Pick<Contrast, 'kind' | 'title' | 'hint'> {
  key: string;
  symbols: [string, string];
  pairs: [string, string][];
}
