import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Word } from '@/catalogue';
import type { Focus } from '@/scoring';
import { Row, space, Text, Transcription } from '@/ui';

/** The first line of a word's entry: its spelling, then its transcription. */
export function WordLine({ word, focus }: { word: Word; focus?: Focus }): ReactElement {
  return (
    <Row align="baseline" wrap style={styles.line}>
      <Text variant="entry" language={word.languageCode}>
        {word.text}
      </Text>
      <Transcription phones={word.phones} highlight={focus} variant="entry" />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { columnGap: space(2.5) } });
