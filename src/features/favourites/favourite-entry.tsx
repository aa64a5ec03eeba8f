import type { ReactElement } from 'react';

import type { PhoneticSymbol } from '@/catalogue';
import { describeBest, SymbolEntry, useBestScore } from '@/features/symbols';
import { storage } from '@/storage';
import { ScoreBadge, showToast, SwipeRow } from '@/ui';

const WORDS_SHOWN = 3;

export function FavouriteEntry({
  symbol,
  addedAt,
}: {
  symbol: PhoneticSymbol;
  addedAt: string;
}): ReactElement {
  const best = useBestScore(symbol.id);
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
      <SymbolEntry
        symbol={symbol}
        testID={`favourite-${symbol.id}`}
        label={`${symbol.name}, ${describeBest(best)}`}
        detail={words.join(', ')}
        trailing={<ScoreBadge score={best} />}
      />
    </SwipeRow>
  );
}
