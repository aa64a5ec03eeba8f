import type { ReactElement } from 'react';

import type { PhoneticSymbol } from '@/catalogue';
import { openSymbol, SymbolGlyph } from '@/features/symbols';
import { storage, useSymbolStats } from '@/storage';
import { Entry, ScoreBadge, showToast, SwipeRow, Text } from '@/ui';

const WORDS_SHOWN = 3;

export function FavouriteEntry({
  symbol,
  addedAt,
}: {
  symbol: PhoneticSymbol;
  addedAt: string;
}): ReactElement {
  const best = useSymbolStats(symbol.id)?.bestScore ?? null;
  const words = symbol.examples.slice(0, WORDS_SHOWN).map(({ word }) => word.text);

  function remove(): void {
    storage.setFavourite(symbol.id, false);
    showToast({
      message: 'Removed from favourites',
      action: { label: 'Undo', onPress: () => storage.setFavourite(symbol.id, true, addedAt) },
    });
  }

  return (
    <SwipeRow deleteLabel={`Remove ${symbol.name} from favourites`} onDelete={remove}>
      <Entry
        testID={`favourite-${symbol.id}`}
        label={`${symbol.name}, ${best === null ? 'not practised' : `best score ${best}`}`}
        onPress={() => openSymbol(symbol.id)}
        leading={<SymbolGlyph symbol={symbol} />}
        title={<Text variant="strong">{symbol.name}</Text>}
        detail={words.join(', ')}
        trailing={<ScoreBadge score={best} />}
      />
    </SwipeRow>
  );
}
