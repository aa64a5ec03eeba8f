import { type PhoneticSymbol, symbolsForPhone } from '@/catalogue';
import type { LanguageCode } from '@/scoring';

/** A phone that scores under this was missed. It lies above the pass mark, since the scorer spares unpractised phones. */
export const PHONE_MISSED_BELOW = 80;

/** More than half, so that one slip makes no sound weak and one lucky take hides none. */
export const mostlyMissed = (missed: readonly boolean[]): boolean =>
  2 * missed.filter(Boolean).length > missed.length;

/** The symbol that answers for a phone's score. None does for a phone that cannot be judged alone, such as ɾ. */
export function symbolJudgedBy(ipa: string, language: LanguageCode): PhoneticSymbol | undefined {
  const symbol = symbolsForPhone(ipa, language).at(0);
  return symbol?.examples[0].focus.feature === 'sound' ? symbol : undefined;
}
