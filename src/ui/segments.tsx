import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFontScale } from '@/device/presentation';

import { Text } from './text';
import { useStyles } from './theme';
import { type Colours, PAGE_MARGIN, space, TOUCH_TARGET } from './tokens';
import { Touchable } from './touchable';

/** The mean width of a tracked capital, with a little air. */
const CAPITAL_WIDTH = 10.4;

interface SegmentsProps<Value> {
  label: string;
  /** `short` is shown in place of the label, which is still what is spoken. */
  options: readonly { value: Value; label: string; short?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control: a row of words, the chosen one underlined. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles(makeStyles);
  const scale = useFontScale();
  const needed = options.reduce(
    (sum, option) => sum + Math.max(TOUCH_TARGET, option.label.length * CAPITAL_WIDTH * scale),
    0,
  );
  // Lower case keeps the row on one line of a narrow phone.
  const tight = needed > useWindowDimensions().width - 2 * PAGE_MARGIN;
  return (
    <View role="tablist" aria-label={label} style={styles.list}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text
            variant="label"
            tone={option.value === value ? 'rubric' : 'faded'}
            style={tight ? styles.tightWord : styles.word}
          >
            {option.short ?? option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    list: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colours.rule },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      minHeight: 48,
      paddingHorizontal: space(0.5),
      marginBottom: -1,
      borderBottomWidth: 2,
      borderColor: 'transparent',
    },
    selected: { borderColor: colours.rubric },
    tightWord: { letterSpacing: 0, textTransform: 'none' },
    word: { letterSpacing: 0.6 },
  });
