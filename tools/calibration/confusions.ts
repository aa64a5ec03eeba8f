import { catalogueOf } from '@/catalogue';
import { type LanguageCode, phonesOf, soundOf } from '@/scoring';

/** The catalogue's listed mistakes by the model's sounds, in both directions where both are of the language. */
export function confusionsOf(language: LanguageCode): Record<string, string[]> {
  const confusions: Record<string, string[]> = {};
  const add = (asked: string, heard: string): void => {
    if (asked !== heard) confusions[asked] = [...new Set([...(confusions[asked] ?? []), heard])];
  };
  const own = phonesOf(language);
  for (const { mistake } of catalogueOf(language).tips) {
    if (mistake?.heard === undefined || !own.includes(mistake.asked)) continue;
    const [asked, heard] = [soundOf(language, mistake.asked), soundOf(language, mistake.heard)];
    if (!asked) continue;
    add(asked, heard);
    if (own.includes(heard)) add(heard, asked);
  }
  return confusions;
}
