import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { catalogueOf, type ExampleWord, type PhoneticSymbol } from '@/catalogue';
import { SymbolGlyph } from '@/features/symbols';
import { useSymbolStats } from '@/storage';
import { Entry, ScoreBadge, Text } from '@/ui';

/** The symbol that a word practises, with its best score so far. */
export function PractisedSymbol({ symbol }: { symbol: PhoneticSymbol }): ReactElement {
  const best = useSymbolStats(symbol.id)?.bestScore ?? null;
  return (
    <Entry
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
  const tip = catalogueOf(example.word.languageCode).tips.find(
    ({ symbolId, component, mistake }) =>
      symbolId === example.symbolId && component === practised && !mistake,
  );
  return (
    <Text variant="small" tone="faded" align="center" style={styles.hint}>
      {tip?.text}
      {example.focus.feature === 'word' && ' The word is rated as a whole.'}
    </Text>
  );
}

const styles = StyleSheet.create({ hint: { alignSelf: 'center', width: '100%', maxWidth: 420 } });
