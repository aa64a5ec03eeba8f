import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Colours, LongList, Row, Section, space, Text, useStyles } from '@/ui';

import { type BestScores, ChartCell } from './chart-cell';
import { kanaBlocks } from './kana-layout';

export function KanaTable({ bestScores }: { bestScores: BestScores }): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View>
      <Text variant="gloss">Each kana opens its first sound. Figures are your best scores.</Text>
      <LongList first={1}>
        {kanaBlocks().map(({ title, rows }) => (
          <Section key={title} title={title}>
            {rows.map((row, index) => (
              <Row key={index} align="stretch" style={styles.row}>
                {row.map((cell, column) => (
                  <View key={column} style={styles.cell}>
                    {cell && (
                      <ChartCell
                        symbol={cell.symbol}
                        kana={cell}
                        bestScores={bestScores}
                        style={styles.kana}
                      />
                    )}
                  </View>
                ))}
              </Row>
            ))}
          </Section>
        ))}
      </LongList>
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    row: { borderLeftWidth: 1, borderBottomWidth: 1, borderColor: colours.rule },
    cell: { flex: 1, borderRightWidth: 1, borderColor: colours.rule },
    kana: { flexGrow: 1, paddingVertical: space(1) },
  });
