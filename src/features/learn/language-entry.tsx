import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Language, symbolCountOf } from '@/catalogue';
import { openLanguage } from '@/features/routes';
import type { LanguageCode } from '@/scoring';
import { useLanguageSummary } from '@/storage';
import { Entry, LARGE_TEXT, ProgressBar, Row, ScoreBadge, space, Stack, Text, useFontScale } from '@/ui';

/** For each language, a sound that the other three lack. */
const EMBLEMS: Record<LanguageCode, string> = { en: 'θ', fr: 'ɛ̃', ja: 'ɸ', de: 'ʏ' };

interface LanguageEntryProps {
  language: Language;
  lastUsed: boolean;
}

export function LanguageEntry({ language, lastUsed }: LanguageEntryProps): ReactElement {
  const { code, name, nativeName, variety } = language;
  const { symbolsPractised, averageBest } = useLanguageSummary(code);
  const roomy = useFontScale() <= LARGE_TEXT;
  const count = symbolCountOf(code);
  const counts = `${count} symbols · ${symbolsPractised} practised`;
  const label = [
    name,
    `${count} symbols`,
    `${symbolsPractised} practised`,
    averageBest !== null && `average best score ${Math.round(averageBest)}`,
    lastUsed && 'last used',
  ];
  return (
    <Entry
      testID={`language-${code}`}
      label={label.filter(Boolean).join(', ')}
      onPress={() => openLanguage(code)}
      leading={
        roomy && (
          <Text variant="score" tone={lastUsed ? 'rubric' : 'ink'} align="center" style={styles.emblem}>
            {EMBLEMS[code]}
          </Text>
        )
      }
      title={
        <Row gap={2} align="baseline" justify="space-between" wrap>
          <Text variant="heading">{name}</Text>
          {lastUsed && (
            <Text variant="label" tone="rubric">
              Continue
            </Text>
          )}
        </Row>
      }
      detail={
        <Stack gap={0.5} style={styles.detail}>
          <Text variant="gloss">{nativeName === name ? variety : `${nativeName} · ${variety}`}</Text>
          <Row justify="space-between" align="baseline" wrap>
            <Text variant="small">{counts}</Text>
            <Row gap={1} align="baseline">
              <Text variant="gloss">avg.</Text>
              <ScoreBadge score={averageBest} />
            </Row>
          </Row>
          {symbolsPractised > 0 && (
            <View aria-hidden>
              <ProgressBar label={counts} value={symbolsPractised / count} />
            </View>
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  emblem: { width: 56, flexShrink: 0 },
  detail: { paddingBottom: space(1) },
});
