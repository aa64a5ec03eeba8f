import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Colours, space, Text, useStyles } from '@/ui';

import { describeAccent, type KanaMora } from './morae';

const MORA_WIDTH = 48;
const STROKE = 2;
const MANY_MORAE = 5;

interface AccentPatternProps {
  morae: readonly KanaMora[];
  /** Spreads the morae evenly over the width, as the axis of a pitch curve. */
  fill?: boolean;
}

/** A word's kana with a line over its high morae and under its low ones, and a heavier step at the fall. */
export function AccentPattern({ morae, fill }: AccentPatternProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={`Pitch accent: ${describeAccent(morae)}`}
      style={[styles.pattern, !fill && { maxWidth: morae.length * MORA_WIDTH }]}
    >
      {morae.map(({ kana, high, accented }, index) => (
        <View key={index} style={styles.mora}>
          <Text variant={fill || morae.length > MANY_MORAE ? 'small' : 'entry'} align="center">
            {kana}
          </Text>
          <View style={[styles.level, high ? styles.high : styles.low]} />
          {accented && <View style={[styles.step, styles.fall]} />}
          {!high && morae[index + 1]?.high && <View style={styles.step} />}
        </View>
      ))}
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    pattern: { flexDirection: 'row', width: '100%' },
    mora: { flex: 1, justifyContent: 'center', paddingVertical: space(2) },
    level: { position: 'absolute', left: 0, right: 0, height: STROKE, backgroundColor: colours.ink },
    high: { top: 0 },
    low: { bottom: 0 },
    step: { position: 'absolute', top: 0, bottom: 0, right: 0, width: STROKE, backgroundColor: colours.ink },
    fall: { width: 2 * STROKE, backgroundColor: colours.rubric },
  });
