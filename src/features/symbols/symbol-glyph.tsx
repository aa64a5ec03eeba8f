import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PhoneticSymbol } from '@/catalogue';
import { FONTS, Ipa, Text, type Tone, type Variant } from '@/ui';

/** An accent pattern such as LHꜜL is set a size smaller, to fit where one letter does. */
const SMALLER: Partial<Record<Variant, Variant>> = {
  symbol: 'score',
  tile: 'heading',
  transcription: 'entry',
};
const LONG_GLYPH = 3;

/** Alone, a mark shows neither its size nor its place. The dotted circle stands for a sound, as on the IPA's chart. */
const CARRIERS: Record<string, [before: string, after: string]> = {
  ˈ: ['', '◌'],
  ˌ: ['', '◌'],
  ː: ['◌', ''],
  ʰ: ['◌', ''],
  ꜜ: ['◌', ''],
  '‿': ['◌', '◌'],
};

interface SymbolGlyphProps {
  symbol: PhoneticSymbol;
  variant?: Variant;
  tone?: Tone;
}

/** A symbol with its spoken name, wide enough that the entries after it line up. */
export function SymbolGlyph({ symbol, variant = 'transcription', tone }: SymbolGlyphProps): ReactElement {
  const [before, after] = CARRIERS[symbol.glyph] ?? ['', ''];
  const fitting = symbol.glyph.length >= LONG_GLYPH ? (SMALLER[variant] ?? variant) : variant;
  const carrier = (circle: string): ReactNode =>
    circle !== '' && (
      <Text variant={fitting} tone="faded" style={styles.carrier}>
        {circle}
      </Text>
    );
  return (
    <Ipa spoken={symbol.name} variant={fitting} tone={tone} align="center" style={styles.glyph}>
      {carrier(before)}
      {symbol.glyph}
      {carrier(after)}
    </Ipa>
  );
}

const styles = StyleSheet.create({
  glyph: { minWidth: 48, flexShrink: 0 },
  carrier: { fontFamily: FONTS.regular },
});
