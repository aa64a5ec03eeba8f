import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PhoneticSymbol } from '@/catalogue';
import { openSymbol } from '@/features/routes';
import { clamp } from '@/scoring/numbers';
import { useIsFavourite } from '@/storage';
import {
  type Colours,
  COLUMN_WIDTH,
  Icon,
  LongList,
  PAGE_MARGIN,
  ScoreBadge,
  space,
  Text,
  Touchable,
  TYPE,
  useFontScale,
  useStyles,
} from '@/ui';

import { describeBest, useBestScore } from './standing';
import { SymbolGlyph } from './symbol-glyph';

const MIN_TILE_WIDTH = 80;
const MAX_COLUMNS = 6;
const FIRST_ROWS = 4;
const KANA_SHOWN = 2;

export function SymbolGrid({ symbols }: { symbols: PhoneticSymbol[] }): ReactElement {
  const styles = useStyles(makeStyles);
  const width = Math.min(COLUMN_WIDTH, useWindowDimensions().width - 2 * PAGE_MARGIN);
  const fitting = Math.floor(width / (MIN_TILE_WIDTH * Math.max(1, useFontScale())));
  const columns = clamp(fitting, 2, MAX_COLUMNS);
  const rows = Array.from({ length: Math.ceil(symbols.length / columns) }, (_, row) =>
    symbols.slice(row * columns, (row + 1) * columns),
  );
  return (
    <View>
      <LongList first={FIRST_ROWS}>
        {rows.map((row, index) => (
          <View key={row[0].id} style={styles.row}>
            {row.map((symbol, column) => (
              <View
                key={symbol.id}
                style={[
                  styles.cell,
                  { width: `${100 / columns}%` },
                  index === 0 && styles.top,
                  column === 0 && styles.left,
                ]}
              >
                <SymbolTile symbol={symbol} />
              </View>
            ))}
          </View>
        ))}
      </LongList>
    </View>
  );
}

function SymbolTile({ symbol }: { symbol: PhoneticSymbol }): ReactElement {
  const styles = useStyles(makeStyles);
  const best = useBestScore(symbol.id);
  const favourite = useIsFavourite(symbol.id);
  const { text, reading = text } = symbol.examples[0].word;
  const key = symbol.kana?.slice(0, KANA_SHOWN).join(' ') ?? reading;

  return (
    <Touchable
      testID={`symbol-${symbol.id}`}
      label={`${symbol.name}, ${describeBest(best)}${favourite ? ', favourite' : ''}`}
      onPress={() => openSymbol(symbol.id)}
      style={styles.tile}
    >
      <View style={styles.glyph}>
        <SymbolGlyph symbol={symbol} variant="tile" />
      </View>
      <Text variant="gloss" align="center" numberOfLines={1} style={styles.key}>
        {key}
      </Text>
      <ScoreBadge score={best} variant="label" />
      {favourite && (
        <View style={styles.star}>
          <Icon name="star-filled" size={13} tone="rubric" />
        </View>
      )}
    </Touchable>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    cell: { borderRightWidth: 1, borderBottomWidth: 1, borderColor: colours.rule },
    top: { borderTopWidth: 1 },
    left: { borderLeftWidth: 1 },
    tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space(1), paddingVertical: space(1.5) },
    glyph: { flexGrow: 1, minHeight: TYPE.tile.line, justifyContent: 'center' },
    key: { alignSelf: 'stretch' },
    star: { position: 'absolute', top: space(1.5), right: space(1.5) },
  });
