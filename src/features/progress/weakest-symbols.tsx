import type { ReactElement } from 'react';

import { symbolById } from '@/catalogue';
import { SymbolEntry } from '@/features/symbols';
import { rankByWeakness, type SymbolStats } from '@/storage';
import { ScoreBadge, Section, Text } from '@/ui';

const SHOWN = 5;

export function WeakestSymbols({ symbols }: { symbols: Record<string, SymbolStats> }): ReactElement {
  const weakest = rankByWeakness(symbols)
    .flatMap((weak) => {
      const symbol = symbolById(weak.symbolId);
      return symbol ? { symbol, stats: weak.stats, recentAverage: Math.round(weak.recentAverage) } : [];
    })
    .slice(0, SHOWN);
  return (
    <Section title="Weakest symbols" action={<Text variant="gloss">recent average</Text>}>
      {weakest.map(({ symbol, recentAverage, stats }) => (
        <SymbolEntry
          key={symbol.id}
          symbol={symbol}
          testID={`weak-${symbol.id}`}
          label={`${symbol.name}, recent average ${recentAverage}, best ${stats.bestScore}`}
          detail={`last ${stats.lastScore} · best ${stats.bestScore}`}
          trailing={<ScoreBadge score={recentAverage} />}
          chevron
        />
      ))}
    </Section>
  );
}
