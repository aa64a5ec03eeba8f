import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ExampleWord, type PhoneticSymbol, tipFor } from '@/catalogue';
import { SymbolEntry, SymbolGlyph, useBestScore } from '@/features/symbols';
import { ScoreBadge, Text } from '@/ui';

/** The symbol that a word practises, with its best score so far. It leads to how the sound is made. */
export function PractisedSymbol({ symbol }: { symbol: PhoneticSymbol }): ReactElement {
  const best = useBestScore(symbol.id);
  return (
    <SymbolEntry
      symbol={symbol}
      chevron
      label={`Practising ${symbol.name}${best === null ? '' : `, best score ${best}`}`}
      leading={<SymbolGlyph symbol={symbol} tone="rubric" />}
      title={<Text variant="small">{symbol.name}</Text>}
      trailing={
        best !== null && (
          <Text variant="gloss">
            best <ScoreBadge score={best} />
          </Text>
        )
      }
    />
  );
}

/** What to do with the mouth before speaking, and whether the symbol can be judged by itself. */
export function PracticeHint({ example }: { example: ExampleWord }): ReactElement {
  const practised = ['stress', 'accent'].includes(example.focus.feature) ? 'pitch' : 'sound';
  return (
    <Text variant="small" tone="faded" align="center" style={styles.hint}>
      {tipFor(example.symbolId, practised)}
      {example.focus.feature === 'word' && ' The word is rated as a whole.'}
    </Text>
  );
}

const styles = StyleSheet.create({ hint: { alignSelf: 'center', width: '100%', maxWidth: 420 } });
