import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameOfPhone } from '@/catalogue';
import type { LanguageCode } from '@/scoring';
import { type Colours, Ipa, Text, type Tone, TYPE, useStyles } from '@/ui';

const HINTS: Record<LanguageCode, string> = {
  en: 'Write its sounds. Stress is optional.',
  fr: 'Write its sounds, not its letters.',
  ja: 'Write its sounds. Accent is optional.',
  de: 'Write its sounds. Stress is optional.',
};

interface WrittenLineProps {
  written: readonly string[];
  language: LanguageCode;
  /** Once it has been marked. */
  tone?: Tone;
}

/** The answer so far, between slashes on a ruled line. */
export function WrittenLine({ written, language, tone }: WrittenLineProps): ReactElement {
  const styles = useStyles(makeStyles);
  const names = written.map((key) => nameOfPhone(key, language)).join('; ');
  return (
    <View style={styles.line}>
      {written.length === 0 ? (
        <Text variant="hint" align="center">
          {HINTS[language]}
        </Text>
      ) : (
        <Ipa spoken={`Your transcription: ${names}`} variant="transcription" tone={tone} align="center">
          /{written.join('')}/
        </Ipa>
      )}
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    line: {
      justifyContent: 'center',
      width: '100%',
      maxWidth: 320,
      minHeight: TYPE.transcription.line + 1,
      borderBottomWidth: 1,
      borderColor: colours.ink,
    },
  });
