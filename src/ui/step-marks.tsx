import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from './theme';
import { type Colours, space } from './tokens';

interface StepMarksProps {
  /** What a screen reader says: "Word 3 of 12". */
  label: string;
  count: number;
  /** How many are behind the learner. The one after them is marked as the present one. */
  done: number;
}

/** A rule broken into one dash for each step of an exercise. */
export function StepMarks({ label, count, done }: StepMarksProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={done}
      style={styles.marks}
    >
      {Array.from({ length: count }, (_, step) => (
        <View key={step} style={[styles.mark, step < done && styles.done, step === done && styles.present]} />
      ))}
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    marks: { flexDirection: 'row', gap: space(1), paddingVertical: space(2) },
    mark: { flex: 1, height: 3, backgroundColor: colours.rule },
    done: { backgroundColor: colours.ink },
    present: { backgroundColor: colours.rubric },
  });
