import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useStyles } from './theme';
import { type Colours, space } from './tokens';
import { Touchable } from './touchable';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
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
          <Text variant="label" tone={option.value === value ? 'rubric' : 'faded'} style={styles.word}>
            {option.label}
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
      paddingHorizontal: space(1),
      marginBottom: -1,
      borderBottomWidth: 2,
      borderColor: 'transparent',
    },
    selected: { borderColor: colours.rubric },
    word: { letterSpacing: 0.6 },
  });
