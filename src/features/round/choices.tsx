import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Word } from '@/catalogue';
import { usePlaying } from '@/device';
import { type Colours, Icon, LARGE_TEXT, space, Text, Touchable, useFontScale, useStyles } from '@/ui';

/** `asked` is the word to say; `right` and `wrong` come with the verdict. */
export type ChoiceMark = 'asked' | 'right' | 'wrong';

/** Longer words would break in the middle at the larger size. */
const SHORT_WORD = 8;

/** Two answers abreast, as a ruled table. */
export function Choices({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles(makeStyles).table}>{children}</View>;
}

interface ChoiceProps {
  word: Word;
  label: string;
  mark?: ChoiceMark;
  /** Pressing it plays the word, rather than choosing it. */
  plays?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Under the word. */
  children: ReactNode;
}

export function Choice({ word, mark, plays, children, ...control }: ChoiceProps): ReactElement {
  const styles = useStyles(makeStyles);
  const stacked = useFontScale() > LARGE_TEXT;
  // While the question is open, showing which word plays would answer it.
  const playing = usePlaying() === word.id && plays;
  return (
    <View style={[styles.cell, stacked && styles.stacked]}>
      <Touchable testID={`choice-${word.id}`} style={[styles.choice, mark && styles[mark]]} {...control}>
        <Text
          variant={word.text.length <= SHORT_WORD ? 'heading' : 'entry'}
          align="center"
          language={word.languageCode}
        >
          {word.text}
        </Text>
        {children}
        <View style={styles.corners}>
          <View>
            {mark === 'right' && <Icon name="check" size={18} tone="good" />}
            {mark === 'wrong' && <Icon name="cross" size={18} tone="rubric" />}
          </View>
          {plays && <Icon name="speaker" size={20} tone={playing ? 'rubric' : 'faded'} />}
        </View>
      </Touchable>
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    table: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderTopWidth: 1,
      borderLeftWidth: 1,
      borderColor: colours.faded,
    },
    cell: { width: '50%', borderRightWidth: 1, borderBottomWidth: 1, borderColor: colours.faded },
    stacked: { width: '100%' },
    choice: {
      flexGrow: 1,
      alignItems: 'center',
      minHeight: 112,
      paddingHorizontal: space(1),
      paddingTop: space(5),
      paddingBottom: space(4),
      borderWidth: 2,
      borderColor: 'transparent',
    },
    asked: { borderColor: colours.ink },
    right: { borderColor: colours.good },
    wrong: { borderColor: colours.rubric, borderStyle: 'dashed' },
    corners: {
      position: 'absolute',
      top: space(1),
      left: space(1.5),
      right: space(1.5),
      flexDirection: 'row',
      justifyContent: 'space-between',
    },
  });
