import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PhoneticSymbol } from '@/catalogue';
import type { Speech } from '@/features/playback';
import { useSymbolStats } from '@/storage';
import { Button, counted, Ipa, Row, ScoreBadge, space, Stack, Text } from '@/ui';

import { SymbolGlyph } from './symbol-glyph';

/** The head of a symbol's entry: the symbol, its name, how it is written and how the learner has done. */
export function SymbolHeading({ symbol, speech }: { symbol: PhoneticSymbol; speech: Speech }): ReactElement {
  const { name, british, sampleSyllable } = symbol;
  const stats = useSymbolStats(symbol.id);
  return (
    <Stack gap={1}>
      <Row justify="space-between" gap={2} wrap style={styles.top}>
        <SymbolGlyph symbol={symbol} variant="symbol" tone="rubric" />
        <Button
          kind="outline"
          icon="speaker"
          label="Listen"
          spoken="Listen to the sound"
          disabled={!speech.available}
          onPress={() => speech.playText(sampleSyllable, symbol.id)}
        />
      </Row>
      <Text variant="heading" heading={2}>
        {name}
      </Text>
      <Writing symbol={symbol} />
      {british && (
        <Fact term="British dictionaries">
          <Ipa spoken={british === symbol.glyph ? 'the same symbol' : `another symbol: ${british}`}>
            /{british}/
          </Ipa>
        </Fact>
      )}
      {stats && (
        <Fact term="your best">
          <ScoreBadge score={stats.bestScore} /> in {counted(stats.attempts, 'attempt')}
        </Fact>
      )}
    </Stack>
  );
}

function Writing({ symbol: { kana, spellings, examples } }: { symbol: PhoneticSymbol }): ReactElement {
  if (kana) return <Fact term="kana">{kana.join('・')}</Fact>;
  const listed = spellings.join(', ');
  if (listed.startsWith('not ')) return <Text variant="gloss">{listed}</Text>;
  // An accent pattern has no spelling, only the name that Japanese dictionaries give it.
  return <Fact term={examples[0].focus.feature === 'accent' ? 'also called' : 'spelt'}>{listed}</Fact>;
}

function Fact({ term, children }: { term: string; children: ReactNode }): ReactElement {
  return (
    <Row align="baseline" wrap style={styles.fact}>
      <Text variant="gloss">{term}</Text>
      <Text>{children}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { columnGap: space(2) }, top: { paddingBottom: space(1) } });
