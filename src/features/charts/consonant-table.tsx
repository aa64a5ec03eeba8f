import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Colours, LongList, Plate, Row, space, Text, useStyles } from '@/ui';

import { ChartCell, type ChartProps, useCellSize } from './chart-cell';
import { ChartFrame } from './chart-frame';
import { MANNER_COLUMNS, placeRows } from './consonant-layout';

const CAPTION =
  'Rows say where a sound is made, columns how. Of a pair, the first has no voice. Figures are your best scores.';
const FIRST_PLACES = 3;
const SLOTS_IN_PAIRS = MANNER_COLUMNS.reduce((sum, { pairs }) => sum + (pairs ? 2 : 1), 0);

/** The IPA's table turned on its side, with each place as a heading, so that it fits the narrowest phone. */
export function ConsonantTable({ symbols, bestScores }: ChartProps): ReactElement {
  const styles = useStyles(makeStyles);
  const cell = useCellSize();
  const table = (width: number): ReactElement => {
    const hasRoomForPairs = width >= SLOTS_IN_PAIRS * (cell.width + 1);
    const shares = MANNER_COLUMNS.map(({ pairs }) => ({ flex: pairs && hasRoomForPairs ? 2 : 1 }));
    return (
      <>
        <Row align="flex-end" style={styles.head}>
          {MANNER_COLUMNS.map(({ title }, column) => (
            <Text key={title} variant="tab" align="center" style={shares[column]}>
              {title}
            </Text>
          ))}
        </Row>
        <LongList first={FIRST_PLACES}>
          {placeRows(symbols).map(({ place, title, cells }) => (
            <View key={place}>
              <Text variant="small" style={styles.place}>
                {title} <Text variant="gloss">{place}</Text>
              </Text>
              <Row align="stretch">
                {cells.map((consonants, column) => (
                  <View
                    key={column}
                    {...(consonants.length > 0 && {
                      role: 'group',
                      'aria-label': `${place}, ${MANNER_COLUMNS[column].title}`,
                    })}
                    style={[styles.cell, shares[column], column > 0 && styles.ruled]}
                  >
                    {consonants.map((symbol) => (
                      <ChartCell key={symbol.id} symbol={symbol} bestScores={bestScores} style={cell} />
                    ))}
                  </View>
                ))}
              </Row>
            </View>
          ))}
        </LongList>
      </>
    );
  };
  return (
    <Plate caption={CAPTION}>
      <View style={styles.table}>
        <ChartFrame minWidth={MANNER_COLUMNS.length * (cell.width + 1)}>{table}</ChartFrame>
      </View>
    </Plate>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    // Reaching into the margins lets a pair stand side by side on most phones.
    table: { marginHorizontal: -space(3), borderBottomWidth: 1, borderColor: colours.ink },
    head: { paddingBottom: space(1), borderBottomWidth: 1, borderColor: colours.ink },
    place: { paddingHorizontal: space(3), paddingVertical: 2, backgroundColor: colours.wash },
    cell: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingVertical: 2 },
    ruled: { borderLeftWidth: 1, borderColor: colours.rule },
  });
