import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Word } from '@/catalogue';
import { usePlaying } from '@/device';
import { spokenTranscription, spokenWord } from '@/features/round';
import { glossOf } from '@/features/symbols';
import { Entry, Icon, Row, space, Text, Transcription } from '@/ui';

interface WordEntryProps {
  word: Word;
  /** Left out where the word cannot be played. */
  onPlay?: () => void;
}

/** A word to look at again after a round. */
export function WordEntry({ word, onPlay }: WordEntryProps): ReactElement {
  const playing = usePlaying() === word.id;
  return (
    <Entry
      label={`${onPlay ? 'Play ' : ''}${spokenWord(word)}: ${spokenTranscription(word)}`}
      onPress={onPlay}
      title={
        <Row align="baseline" wrap style={styles.headword}>
          <Text variant="entry" language={word.languageCode}>
            {word.text}
          </Text>
          <Transcription phones={word.phones} variant="entry" />
        </Row>
      }
      detail={glossOf(word)}
      trailing={onPlay && <Icon name="speaker" tone={playing ? 'rubric' : 'faded'} />}
    />
  );
}

const styles = StyleSheet.create({ headword: { columnGap: space(2.5) } });
