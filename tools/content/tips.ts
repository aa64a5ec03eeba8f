import { err, ok, type Result } from 'neverthrow';

import type { PackedTip } from '@/catalogue/packed';
import { LANGUAGE_CODES, type LanguageCode, phonesOf, type ScoreComponent } from '@/scoring';

import { formsOf } from './occurrences';
import type { MistakeSource, SymbolSource } from './schema';

const ANY_PHONE = '*';
const ALL_PHONES = new Set(LANGUAGE_CODES.flatMap(phonesOf));
const ID_WORDS: Record<string, string> = { [ANY_PHONE]: 'any', '': 'none', vowel: 'vowel' };

/** Attempts store tip ids, so an id is made of what the tip is about, never of its wording or position. */
function asciiName(phone: string): string {
  return ID_WORDS[phone] ?? phone.replace(/[^a-z]/g, (letter) => `u${letter.charCodeAt(0).toString(16)}`);
}

/** The symbol's forms that are single phones, and not sequences or marks. */
function singlePhonesOf(symbol: SymbolSource): string[] {
  return formsOf(symbol).filter((form) => ALL_PHONES.has(form));
}

export function packOwnTips(symbol: SymbolSource, symbolId: string): PackedTip[] {
  const phones = singlePhonesOf(symbol);
  return (Object.entries(symbol.tips) as [ScoreComponent, string][]).map(([component, text]) => ({
    id: `${symbolId}.${component}`,
    symbolId,
    component,
    text,
    ...(phones.length > 0 && { phones }),
  }));
}

/**
 * A mistake that names no `asked` phone gives a rule for each of its symbol's, or for any phone.
 * Without a symbol, it belongs to the whole language.
 */
export function packMistake(
  { asked, heard, added, tip }: MistakeSource,
  language: LanguageCode,
  symbol?: SymbolSource,
): Result<PackedTip[], string> {
  const symbolId = symbol ? `${language}.${symbol.key}` : null;
  const ownPhones = symbol ? singlePhonesOf(symbol) : [];
  // The scorer prefers the rule of the symbol with the fewest phones: that of ɹ to that of ɑɹ.
  const phones = symbol && formsOf(symbol).flatMap((form) => form.split(' '));
  if (asked && asked !== ANY_PHONE && !phonesOf(language).includes(asked)) {
    return err(`asked "${asked}" is not in the inventory`);
  }
  const said = heard ?? added ?? '';
  if (said !== '' && added !== 'vowel' && !ALL_PHONES.has(said)) {
    return err(`"${said}" is not one phone of any inventory`);
  }
  const askedPhones = asked ? [asked] : ownPhones.length > 0 ? ownPhones : [ANY_PHONE];
  return ok(
    askedPhones.map((phone) => ({
      id: `${symbolId ?? language}.${asciiName(phone)}-${added ? 'plus' : 'as'}-${asciiName(said)}`,
      symbolId,
      component: 'sound',
      text: tip,
      mistake: { asked: phone, heard, added },
      ...(phones && phones.length > 1 && { phones }),
    })),
  );
}
