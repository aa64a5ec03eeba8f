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
export function Choices({ quiet, children }: Pick<ChoiceProps, 'quiet' | 'children'>): ReactElement {
  const styles = useStyles(makeStyles);
  return <View style={[styles.table, quiet && styles.quiet]}>{children}</View>;
}

interface ChoiceProps {
  word: Word;
  label: string;
  mark?: ChoiceMark;
  /** Pressing it plays the word, rather than choosing it. */
  plays?: boolean;
  /** For a list to browse, rather than a question: lower, with lighter rules. */
  quiet?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Under the word. */
  children: ReactNode;
}

export function Choice({ word, mark, plays, quiet, children, ...control }: ChoiceProps): ReactElement {
  const styles = useStyles(makeStyles);
  const stacked = useFontScale() > LARGE_TEXT;
  // While the question is open, showing which word plays would answer it.
  const playing = usePlaying() === word.id && plays;
  return (
    <View style={[styles.cell, quiet && styles.quiet, stacked && styles.stacked]}>
      <Touchable
        testID={`choice-${word.id}`}
        style={[styles.choice, !quiet && styles.tall, mark && styles[mark]]}
        {...control}
      >
        <Text
          variant={!quiet && word.text.length <= SHORT_WORD ? 'heading' : 'entry'}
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
          {plays && <Icon name="speaker" size={quiet ? 16 : 20} tone={playing ? 'rubric' : 'faded'} />}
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
      justifyContent: 'flex-start',
      paddingHorizontal: space(1),
      paddingVertical: space(2),
      borderWidth: 2,
      borderColor: 'transparent',
    },
    tall: { minHeight: 108, paddingTop: space(5.5), paddingBottom: space(4) },
    quiet: { borderColor: colours.rule },
    asked: { borderColor: colours.ink },
    right: { borderColor: colours.good },
    wrong: { borderColor: colours.rubric, borderStyle: 'dashed' },
    corners: {
      position: 'absolute',
      top: space(0.5),
      left: space(1),
      right: space(1),
      flexDirection: 'row',
      justifyContent: 'space-between',
    },
  });
