import { err, ok, type Result } from 'neverthrow';

import type { PackedExample } from '@/catalogue/packed';
import { type LanguageCode, type Phone, phonesOf } from '@/scoring';

import { formsOf, occurrencesOf } from './occurrences';
import type { ExampleSource, SymbolSource } from './schema';

/** Finds the place of the symbol in its example word. */
export function packExample(
  { word, at, absent }: ExampleSource,
  symbol: SymbolSource,
  phones: Phone[],
  language: LanguageCode,
): Result<PackedExample, string> {
  if (absent && !phonesOf(language).includes(absent)) return err(`"${absent}" is not in the inventory`);

  // A flat accent or a sound left out is written nowhere, so the example has to point at it.
  if (absent || formsOf(symbol).length === 0) {
    if (at === undefined || at >= phones.length) return err(`needs "at", from 0 to ${phones.length - 1}`);
    return ok(absent ? [word, at, 1, absent] : [word, at, 1]);
  }
  const found = occurrencesOf(symbol, phones).find(({ index }) => at === undefined || index === at);
  return found
    ? ok([word, found.index, found.count])
    : err(`lacks its symbol ${symbol.glyph}${at === undefined ? '' : ` at phone ${at}`}`);
}
