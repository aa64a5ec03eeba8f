import { group } from 'd3-array';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { catalogueOf, type Contrast, isLanguageCode, symbolById } from '@/catalogue';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { LANGUAGE_NAMES, type LanguageCode } from '@/scoring';
import { useLanguageStats } from '@/storage';
import { BelowTheFold, LongList, Screen, Section, space, Text } from '@/ui';

import { ContrastEntry } from './contrast-entry';

const HEADINGS = { length: 'Length', stress: 'Stress', accent: 'Pitch accent' };

function headingOf({ kind, symbolIds }: Contrast): string {
  if (kind !== 'sound') return HEADINGS[kind];
  return symbolById(symbolIds[0])?.group === 'vowel' ? 'Vowels' : 'Consonants';
}

export function PairsScreen(): ReactElement {
  const { code } = useLocalSearchParams();
  return isLanguageCode(code) ? <Contrasts language={code} /> : <NotFoundScreen />;
}

function Contrasts({ language }: { language: LanguageCode }): ReactElement {
  const stats = useLanguageStats(language);
  const [first, ...rest] = Array.from(
    group(catalogueOf(language).contrasts, headingOf),
    ([heading, contrasts]) => (
      <Section key={heading} title={heading}>
        <LongList first={8}>
          {contrasts.map((contrast) => (
            <ContrastEntry key={contrast.id} contrast={contrast} stats={stats} />
          ))}
        </LongList>
      </Section>
    ),
  );
  return (
    <Screen back head={LANGUAGE_NAMES[language]} title="Minimal pairs">
      <Text tone="faded" style={styles.lead}>
        Words that differ in one thing only. Learn to hear the difference, then to say it.
      </Text>
      {first}
      <BelowTheFold>{rest}</BelowTheFold>
    </Screen>
  );
}

const styles = StyleSheet.create({ lead: { marginTop: space(3), marginBottom: -space(3) } });
