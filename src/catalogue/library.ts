import type { LanguageCode } from '@/scoring';

import SYMBOL_COUNTS from './generated/symbol-counts.json';
import { languageOfId } from './languages';
import type { PackedLanguage } from './packed';
import type { Contrast, ExampleWord, LanguageCatalogue, PhoneticSymbol, Word } from './types';
import { unpackLanguage } from './unpack';

// An import would load all four at start-up.
const SOURCES: Record<LanguageCode, () => PackedLanguage> = {
  en: () => require('./generated/en.json'),
  fr: () => require('./generated/fr.json'),
  ja: () => require('./generated/ja.json'),
  de: () => require('./generated/de.json'),
};

interface LoadedLanguage {
  catalogue: LanguageCatalogue;
  symbols: Map<string, PhoneticSymbol>;
  examples: Map<string, ExampleWord>;
  words: Map<string, Word>;
  contrasts: Map<string, Contrast>;
}

const loaded: Partial<Record<LanguageCode, LoadedLanguage>> = {};

const byId = <T extends { id: string }>(items: T[]): Map<string, T> =>
  new Map(items.map((item) => [item.id, item]));

function load(language: LanguageCode): LoadedLanguage {
  if (!loaded[language]) {
    const catalogue = unpackLanguage(SOURCES[language](), language);
    loaded[language] = {
      catalogue,
      symbols: byId(catalogue.symbols),
      examples: byId(catalogue.symbols.flatMap((symbol) => symbol.examples)),
      words: byId(catalogue.words),
      contrasts: byId(catalogue.contrasts),
    };
  }
  return loaded[language];
}

function homeOf(id: string): LoadedLanguage | undefined {
  const language = languageOfId(id);
  return language && load(language);
}

export const catalogueOf = (language: LanguageCode): LanguageCatalogue => load(language).catalogue;

/** Loads no language, so the first screen can show all four counts. */
export const symbolCountOf = (language: LanguageCode): number => SYMBOL_COUNTS[language];

// Ids come from links and stored attempts, which may outlive the entry that they name.
export const symbolById = (id: string): PhoneticSymbol | undefined => homeOf(id)?.symbols.get(id);
export const exampleById = (id: string): ExampleWord | undefined => homeOf(id)?.examples.get(id);
export const wordById = (id: string): Word | undefined => homeOf(id)?.words.get(id);
export const contrastById = (id: string): Contrast | undefined => homeOf(id)?.contrasts.get(id);
