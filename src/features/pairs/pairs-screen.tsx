import { group } from 'd3-array';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { catalogueOf, type Contrast, isLanguageCode, symbolById } from '@/catalogue';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { LANGUAGE_NAMES } from '@/scoring';
import { Screen, Section, space, Text } from '@/ui';

import { ContrastEntry } from './contrast-entry';

const HEADINGS = { length: 'Length', stress: 'Stress', accent: 'Pitch accent' };

function headingOf({ kind, symbolIds }: Contrast): string {
  if (kind !== 'sound') return HEADINGS[kind];
  return symbolById(symbolIds[0])?.group === 'vowel' ? 'Vowels' : 'Consonants';
}

export function PairsScreen(): ReactElement {
  const { code } = useLocalSearchParams();
  if (!isLanguageCode(code)) return <NotFoundScreen />;
  return (
    <Screen back head={LANGUAGE_NAMES[code]} title="Minimal pairs">
      <Text tone="faded" style={styles.lead}>
        Words that differ in one thing only. Learn to hear the difference, then to say it.
      </Text>
      {Array.from(group(catalogueOf(code).contrasts, headingOf), ([heading, contrasts]) => (
        <Section key={heading} title={heading}>
          {contrasts.map((contrast) => (
            <ContrastEntry key={contrast.id} contrast={contrast} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ lead: { marginTop: space(3), marginBottom: -space(3) } });
