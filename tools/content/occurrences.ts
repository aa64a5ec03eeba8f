import type { Phone } from '@/scoring';

import type { SymbolSource } from './schema';

export interface Occurrence {
  index: number;
  count: number;
}

const MARK_TESTS: Record<string, (phone: Phone) => boolean> = {
  ˈ: ({ stress }) => stress === 'primary',
  ˌ: ({ stress }) => stress === 'secondary',
  ꜜ: ({ accent }) => accent === true,
  '‿': ({ trail }) => trail.includes('‿'),
};

export const isMark = (form: string): boolean => form in MARK_TESTS;

/** The phones, sequences or marks that count as the symbol. */
export const formsOf = (symbol: SymbolSource): string[] => symbol.phones ?? [symbol.glyph];

/** Every place where the symbol stands in a word, in order. */
export function occurrencesOf(symbol: SymbolSource, phones: readonly Phone[]): Occurrence[] {
  const sequences = formsOf(symbol).map((form) => form.split(' '));
  const matches = (part: string, phone: Phone | undefined): boolean =>
    phone !== undefined && (isMark(part) ? MARK_TESTS[part](phone) : phone.ipa === part);
  return phones.flatMap((_, index) =>
    sequences
      .filter((parts) => parts.every((part, offset) => matches(part, phones[index + offset])))
      .map((parts) => ({ index, count: parts.length })),
  );
}
