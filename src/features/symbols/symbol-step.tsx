import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { catalogueOf, type PhoneticSymbol } from '@/catalogue';
import { announce, IconButton } from '@/ui';

/** Turns to the symbol before or after this one, as a dictionary's page would. */
export function SymbolStep({ from, by }: { from: PhoneticSymbol; by: -1 | 1 }): ReactElement {
  const { symbols } = catalogueOf(from.languageCode);
  const neighbour = symbols.find((_, index) => symbols[index - by] === from);
  return (
    <IconButton
      icon={by < 0 ? 'previous' : 'forward'}
      label={by < 0 ? 'Previous symbol' : 'Next symbol'}
      disabled={!neighbour}
      onPress={() => {
        if (!neighbour) return;
        router.setParams({ id: neighbour.id });
        announce(neighbour.name);
      }}
    />
  );
}
