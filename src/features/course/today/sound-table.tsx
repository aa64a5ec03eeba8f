import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SymbolGlyph } from '@/features/symbols';
import { type Colours, Icon, Row, space, Text, useStyles } from '@/ui';

import type { Session } from '../plan/record';
import { stepsLeft } from '../plan/session';
import { namesOf, symbolOf } from '../wording';

/** A session's sounds in a ruled row, each over the reason that it is there, and ticked once done. */
export function SoundTable({ session }: { session: Session }): ReactElement {
  const styles = useStyles(makeStyles);
  const waiting = stepsLeft(session).map(({ symbol }) => symbol.id);
  return (
    <View accessible role="img" aria-label={namesOf(session)} style={styles.frame}>
      <View aria-hidden style={styles.table}>
        {session.items.map((item) => {
          const done = !waiting.includes(item.symbolId);
          return (
            <View key={item.symbolId} testID={`${item.reason}-sound-${item.symbolId}`} style={styles.cell}>
              <SymbolGlyph
                symbol={symbolOf(item)}
                variant="tile"
                tone={item.symbolId === waiting[0] ? 'rubric' : 'ink'}
              />
              <Row gap={1}>
                {done && <Icon name="check" size={14} tone="good" />}
                <Text variant="gloss">{done ? 'done' : item.reason}</Text>
              </Row>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    frame: { overflow: 'hidden' },
    // Hides the hairline after the last cell of each row.
    table: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1 },
    cell: {
      flexGrow: 1,
      paddingHorizontal: space(0.5),
      alignItems: 'center',
      paddingTop: space(1),
      paddingBottom: space(2),
      borderRightWidth: 1,
      borderBottomWidth: 1,
      borderColor: colours.rule,
    },
  });
