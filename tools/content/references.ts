import { Result } from 'neverthrow';

import { catalogueOf, type LanguageCatalogue } from '@/catalogue';
import type { LanguageCode, ReferenceBank } from '@/scoring';

import { ScoringAssets } from '../score/assets';

const LEAST_PERCENT_WITH_REFERENCE = 90;

export function referenceProblems(
  language: LanguageCode,
  { words, symbols }: Pick<LanguageCatalogue, 'words' | 'symbols'>,
  bank: Pick<ReferenceBank, 'phonesOf'>,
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

const readShippedBank = Result.fromThrowable(
  (language: LanguageCode) => new ScoringAssets().bank(language),
  (error) => (error as Error).message,
);

/** Holds the generated catalogue against the references that the app ships. */
export function shippedReferenceProblems(language: LanguageCode): string[] {
  return readShippedBank(language).match(
    (bank) => referenceProblems(language, catalogueOf(language), bank),
    (message) => [message],
  );
}
