import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PhoneticSymbol } from '@/catalogue';
import { MouthPlate } from '@/features/mouth';
import { Section, space, Text } from '@/ui';

import { AccentPlate } from './accent-plate';

interface HowToSayProps {
  symbol: PhoneticSymbol;
  /** False where the page has already drawn the mouth. */
  withPlate?: boolean;
}

export function HowToSay({ symbol, withPlate = true }: HowToSayProps): ReactElement {
  const [{ word, focus }] = symbol.examples;
  return (
    <Section title="How to say it">
      <Text style={styles.paragraph}>{symbol.description}</Text>
      {symbol.note && (
        <Text variant="small" tone="faded" style={styles.paragraph}>
          {symbol.note}
        </Text>
      )}
      {withPlate &&
        (focus.feature === 'accent' ? <AccentPlate word={word} /> : <MouthPlate symbol={symbol} />)}
    </Section>
  );
}

const styles = StyleSheet.create({ paragraph: { marginTop: space(3) } });
