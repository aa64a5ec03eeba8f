import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Contrast, symbolById } from '@/catalogue';
import { MissingVoiceNotice } from '@/features/playback';
import { recentRecord } from '@/features/round';
import { openDrill } from '@/features/routes';
import { SymbolEntry } from '@/features/symbols';
import { LANGUAGE_NAMES } from '@/scoring';
import { useLanguageStats } from '@/storage';
import { Button, Row, Screen, Section, space, Stack, Text } from '@/ui';

import { ContrastTitle } from './contrast-title';
import { PairList } from './pair-list';
import { speakerFor } from './speakers';
import { usePairPlayer } from './use-pair-player';

/** A contrast before its drills: what to listen for, its pairs, and how each sound is made. */
export function ContrastPage({ contrast }: { contrast: Contrast }): ReactElement {
  const { id, languageCode, kind, pairs } = contrast;
  const { sources } = usePairPlayer(contrast);
  const playable = pairs.filter((pair) => speakerFor(pair, kind, sources));
  const { listening, speaking } = useLanguageStats(languageCode)?.contrasts[id] ?? {};
  const records = [
    listening && `heard ${recentRecord(listening)}`,
    speaking && `said ${recentRecord(speaking)}`,
  ];
  const symbols = [...new Set(contrast.symbolIds)].flatMap((symbolId) => symbolById(symbolId) ?? []);
  return (
    <Screen
      back
      head={`${LANGUAGE_NAMES[languageCode]} · Minimal pairs`}
      pageTitle={contrast.title}
      footer={
        <Row gap={2} wrap>
          <Button
            label="Listening drill"
            disabled={playable.length === 0}
            onPress={() => openDrill(id, 'listening')}
            style={styles.half}
          />
          <Button
            kind="outline"
            label="Speaking drill"
            onPress={() => openDrill(id, 'speaking')}
            style={styles.half}
          />
        </Row>
      }
    >
      <Stack align="center" gap={2} style={styles.heading}>
        <ContrastTitle contrast={contrast} />
        <Text align="center">{contrast.hint}</Text>
        {(listening || speaking) && (
          <Text variant="gloss" align="center">
            Lately you {records.filter(Boolean).join(' and ')} right.
          </Text>
        )}
      </Stack>
      {playable.length < pairs.length && <MissingVoiceNotice language={languageCode} />}
      <PairList contrast={contrast} pairs={pairs} />
      <Section title="How to say them">
        {symbols.map((symbol) => (
          <SymbolEntry key={symbol.id} symbol={symbol} chevron title={<Text>{symbol.name}</Text>} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space(3) },
  half: { flexGrow: 1, minWidth: '40%' },
});
