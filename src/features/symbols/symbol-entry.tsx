import type { ReactElement } from 'react';

import type { PhoneticSymbol } from '@/catalogue';
import { openSymbol } from '@/features/routes';
import { Entry, type EntryProps, Text } from '@/ui';

import { SymbolGlyph } from './symbol-glyph';

/** A symbol and its name in a list, as a way to its page. */
export function SymbolEntry({
  symbol,
  ...entry
}: { symbol: PhoneticSymbol } & Partial<EntryProps>): ReactElement {
  return (
    <Entry
      label={symbol.name}
      onPress={() => openSymbol(symbol.id)}
      leading={<SymbolGlyph symbol={symbol} />}
      title={<Text variant="strong">{symbol.name}</Text>}
      {...entry}
    />
  );
}
