import type { ReactElement } from 'react';

import { catalogueOf, type PhoneticSymbol } from '@/catalogue';
import { useLanguageStats } from '@/storage';
import { Section } from '@/ui';

import { ContrastEntry } from './contrast-entry';

/** The drills that set a symbol against those it is confused with. */
export function SymbolContrasts({ symbol }: { symbol: PhoneticSymbol }): ReactElement | null {
  const stats = useLanguageStats(symbol.languageCode);
  const contrasts = catalogueOf(symbol.languageCode).contrasts.filter(({ symbolIds }) =>
    symbolIds.includes(symbol.id),
  );
  if (contrasts.length === 0) return null;
  return (
    <Section title="Minimal pairs">
      {contrasts.map((contrast) => (
        <ContrastEntry key={contrast.id} contrast={contrast} stats={stats} />
      ))}
    </Section>
  );
}
