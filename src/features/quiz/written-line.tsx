import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LanguageCode } from '@/scoring';
import { type Colours, Ipa, space, type Tone, useStyles } from '@/ui';

import { nameOfKey } from './keys';

interface WrittenLineProps {
  written: readonly string[];
  language: LanguageCode;
  /** Once it has been marked. */
  tone?: Tone;
}

/** The answer so far, between slashes on a ruled line. */
export function WrittenLine({ written, language, tone }: WrittenLineProps): ReactElement {
  const styles = useStyles(makeStyles);
  const names = written.map((key) => nameOfKey(key, language)).join('; ');
  return (
    <View style={styles.line}>
      <Ipa
        testID="written"
        spoken={`Your transcription: ${names || 'empty'}`}
        variant="transcription"
        tone={written.length > 0 ? tone : 'faded'}
        align="center"
      >
        /{written.join('') || '\u2003'}/
      </Ipa>
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    line: {
      minWidth: 200,
      maxWidth: '100%',
      paddingHorizontal: space(3),
      borderBottomWidth: 1,
      borderColor: colours.ink,
    },
  });
