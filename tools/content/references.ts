import type { LanguageCatalogue } from '@/catalogue';
import type { LanguageCode } from '@/scoring';

const LEAST_PERCENT_WITH_REFERENCE = 90;

/** The part of a reference bank that says what each recording was aligned with. */
interface AlignedPhones {
  phonesOf(wordId: string): string[] | undefined;
}

export function referenceProblems(
  language: LanguageCode,
  { words, symbols }: Pick<LanguageCatalogue, 'words' | 'symbols'>,
  bank: AlignedPhones,
): string[] {
  const problems = words.flatMap(({ id, phones }) => {
    const aligned = bank.phonesOf(id)?.join(' ');
    const written = phones.map(({ ipa }) => ipa).join(' ');
    return aligned === undefined || aligned === written
      ? []
      : [`${id}: its reference was aligned with "${aligned}", not "${written}"`];
  });
  const examples = symbols.flatMap((symbol) => symbol.examples);
  const lacking = examples.filter(({ word }) => !bank.phonesOf(word.id)).map(({ id }) => id);
  const percent = (100 * (examples.length - lacking.length)) / examples.length;
  if (percent < LEAST_PERCENT_WITH_REFERENCE) {
    problems.push(
      `${language}: ${Math.floor(percent)} % of the examples have a native reference, and ` +
        `${LEAST_PERCENT_WITH_REFERENCE} % must. These have none: ${lacking.join(', ')}`,
    );
  }
  return problems;
}
