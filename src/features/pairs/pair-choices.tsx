import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Contrast, spokenWord } from '@/catalogue';
import { AccentPattern, accentPatternOf, describeAccent } from '@/features/accent';
import { Choice, type ChoiceMark, Choices } from '@/features/round';
import { glossOf } from '@/features/symbols';
import { space, Text, Transcription } from '@/ui';

import { focusIn, type Pair, type Side, SIDES } from './difference';

interface PairChoicesProps {
  pair: Pair;
  kind: Contrast['kind'];
  markOf?: (side: Side) => ChoiceMark | undefined;
  /** Pressing a word plays it, rather than choosing it. */
  plays: boolean;
  quiet?: boolean;
  disabled?: boolean;
  onPress: (side: Side) => void;
}

/** The two words of a pair, side by side, with what tells them apart marked. */
export function PairChoices({
  pair,
  kind,
  markOf,
  plays,
  quiet,
  disabled,
  onPress,
}: PairChoicesProps): ReactElement {
  return (
    <Choices quiet={quiet}>
      {SIDES.map((side) => {
        const word = pair[side];
        const morae = kind === 'accent' && accentPatternOf(word);
        // The accent pattern already spells out the reading.
        const gloss = morae ? word.meaning : glossOf(word);
        const name = morae ? `${spokenWord(word)}: ${describeAccent(morae)}` : spokenWord(word);
        return (
          <Choice
            key={side}
            word={word}
            label={plays ? `Play ${name}` : name}
            mark={markOf?.(side)}
            plays={plays}
            quiet={quiet}
            disabled={disabled}
            onPress={() => onPress(side)}
          >
            {morae ? (
              <View style={styles.pattern}>
                <AccentPattern morae={morae} />
              </View>
            ) : (
              <Transcription
                phones={word.phones}
                highlight={focusIn(pair, side, kind)}
                variant="entry"
                align="center"
              />
            )}
            {gloss && (
              <Text variant="gloss" align="center">
                {gloss}
              </Text>
            )}
          </Choice>
        );
      })}
    </Choices>
  );
}

const styles = StyleSheet.create({
  pattern: { alignSelf: 'stretch', alignItems: 'center', margin: space(2) },
});
