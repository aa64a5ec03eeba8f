import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { PhoneticSymbol } from '@/catalogue';
import { openSymbol } from '@/features/routes';
import { describeBest } from '@/features/symbols';
import { clamp } from '@/scoring/numbers';
import { Ipa, ScoreBadge, scoreTone, Text, Touchable, TOUCH_TARGET, TYPE, useFontScale } from '@/ui';

/** By symbol id. A symbol that has not been practised has none. */
export type BestScores = Partial<Record<string, number>>;

export interface ChartProps {
  symbols: PhoneticSymbol[];
  bestScores: BestScores;
}

/** The size of a cell at the reader's text size. */
export function useCellSize(): { width: number; height: number } {
  const scale = clamp(useFontScale(), 1, TYPE.heading.maxScale);
  return { width: TOUCH_TARGET * scale, height: 50 * scale };
}

interface ChartCellProps {
  symbol: PhoneticSymbol;
  bestScores: BestScores;
  /** Stands in place of the glyph, with its reading under it. */
  kana?: { text: string; ipa: string };
  style?: StyleProp<ViewStyle>;
}

/** A symbol in the colour of its best score, which is also written under it. */
export function ChartCell({ symbol, bestScores, kana, style }: ChartCellProps): ReactElement {
  const best = bestScores[symbol.id];
  const tone = best === undefined ? 'ink' : scoreTone(best);

  const glyph = (
    <Ipa spoken={symbol.name} variant={kana ? 'small' : 'heading'} tone={kana ? 'faded' : tone}>
      {kana?.ipa ?? symbol.glyph}
    </Ipa>
  );
  return (
    <Touchable
      testID={`chart-${kana?.text ?? symbol.id}`}
      label={[kana?.text, symbol.name, describeBest(best ?? null)].filter(Boolean).join(', ')}
      onPress={() => openSymbol(symbol.id)}
      style={[styles.cell, style]}
    >
      {kana && (
        <Text variant="heading" tone={tone}>
          {kana.text}
        </Text>
      )}
      {glyph}
      {best !== undefined && <ScoreBadge score={best} variant="tab" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ cell: { alignItems: 'center' } });
