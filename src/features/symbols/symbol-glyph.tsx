import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PhoneticSymbol } from '@/catalogue';
import { Ipa, type Tone, type Variant } from '@/ui';

/** An accent pattern such as LHꜜL is set a size smaller, to fit where one letter does. */
const SMALLER: Partial<Record<Variant, Variant>> = {
  symbol: 'score',
  tile: 'heading',
  transcription: 'entry',
};
const LONG_GLYPH = 3;

interface SymbolGlyphProps {
  symbol: PhoneticSymbol;
  variant?: Variant;
  tone?: Tone;
}

/** A symbol with its spoken name, wide enough that the entries after it line up. */
export function SymbolGlyph({ symbol, variant = 'transcription', tone }: SymbolGlyphProps): ReactElement {
  const fitting = symbol.glyph.length >= LONG_GLYPH ? (SMALLER[variant] ?? variant) : variant;
  return (
    <Ipa spoken={symbol.name} variant={fitting} tone={tone} align="center" style={styles.glyph}>
      {symbol.glyph}
    </Ipa>
  );
}

const styles = StyleSheet.create({ glyph: { minWidth: 48, flexShrink: 0 } });
