import { LANGUAGE_CODES, type LanguageCode, type ScoreComponent } from '@/scoring';

import { foldText } from './fold-text';
import { languageOfId } from './languages';
import { catalogueOf } from './library';
import type { Contrast, PhoneticSymbol, Word } from './types';

/** The word that a person means by `typed`. An exact spelling wins, since German "Arm" is not "arm". */
export function findWord(typed: string, language: LanguageCode): Word | undefined {
  const { words } = catalogueOf(language);
  const exact = typed.normalize('NFC').trim();
  const folded = foldText(typed);
  return (
    words.find(({ text }) => text === exact) ??
    words.find(({ text }) => foldText(text) === folded) ??
    words.find(({ reading }) => reading !== undefined && foldText(reading) === folded)
  );
}

/** The symbols that teach a phone: its own first, then those that cover several, such as ː. */
export function symbolsForPhone(ipa: string, language: LanguageCode): PhoneticSymbol[] {
  const rank = ({ glyph, group }: PhoneticSymbol): number =>
    glyph === ipa ? 0 : group === 'special' ? 2 : 1;
  return catalogueOf(language)
    .symbols.filter(({ phones }) => phones.includes(ipa))
    .sort((a, b) => rank(a) - rank(b) || a.order - b.order);
}

/** A learner's substitute often belongs to another language, so those are searched after `language`. */
export function nearestSymbolForPhone(ipa: string, language: LanguageCode): PhoneticSymbol | undefined {
  for (const code of new Set([language, ...LANGUAGE_CODES])) {
    const [symbol] = symbolsForPhone(ipa, code);
    if (symbol) return symbol;
  }
  return undefined;
}

/** The minimal pairs that drill a confusion, in either direction. */
export function contrastForPhones(
  asked: string,
  heard: string,
  language: LanguageCode,
): Contrast | undefined {
  const confusion = [asked, heard].sort().join();
  const differsByConfusion = ([a, b]: [Word, Word]): boolean => {
    const [longer, other] = a.phones.length >= b.phones.length ? [a.phones, b.phones] : [b.phones, a.phones];
    const at = longer.findIndex(({ ipa }, index) => ipa !== other[index]?.ipa);
    if (at < 0) return false;
    const isDropped = longer.length > other.length && longer[at + 1]?.ipa === other[at]?.ipa;
    return [longer[at].ipa, isDropped ? '' : other[at]?.ipa].sort().join() === confusion;
  };
  return catalogueOf(language).contrasts.find(({ pairs }) => pairs.some(differsByConfusion));
}

/** What to move: a symbol's tip for the very mistake that was made, or else its general one. */
export function tipFor(
  symbolId: string,
  component: ScoreComponent,
  made?: { asked: string; heard: string },
): string | undefined {
  const language = languageOfId(symbolId);
  const own = language ? catalogueOf(language).tips.filter((tip) => tip.symbolId === symbolId) : [];
  const tip =
    own.find(({ mistake }) => made && mistake?.asked === made.asked && mistake.heard === made.heard) ??
    own.find((each) => !each.mistake && each.component === component);
  return tip?.text;
}
