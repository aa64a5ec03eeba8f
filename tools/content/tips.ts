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
export function singlePhonesOf(symbol: SymbolSource): string[] {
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

/** A mistake that names no `asked` phone gives a rule for each of `ownPhones`, or for any phone. */
export function packMistake(
  { asked, heard, added, tip }: MistakeSource,
  owner: { language: LanguageCode; symbolId: string | null; ownPhones: string[] },
): Result<PackedTip[], string> {
  const { language, symbolId, ownPhones } = owner;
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
    })),
  );
}
