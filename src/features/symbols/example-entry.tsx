import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ExampleWord } from '@/catalogue';
import { usePlaying } from '@/device';
import type { Speech } from '@/features/playback';
import { NativeSpeakerIcon } from '@/features/voices';
import { Entry, Icon, IconButton, Row, space, Text, Touchable, Transcription } from '@/ui';

import { openPractice } from './routes';
import { glossOf } from './word-gloss';

export function ExampleEntry({ example, speech }: { example: ExampleWord; speech: Speech }): ReactElement {
  const { word, focus } = example;
  const playing = usePlaying() === word.id;
  const play = (): void => void speech.playWord(word);
  const practise = (): void => openPractice(example.id);
  const spoken = [word.text, word.meaning].filter(Boolean).join(', ');
  return (
    <Entry
      testID={`example-${example.id}`}
      // Without a voice the row stays live, to say why it is silent and for its long press.
      label={speech.available ? `Play ${spoken}` : spoken}
      onPress={play}
      onLongPress={practise}
      title={
        <Row align="baseline" wrap style={styles.headword}>
          <Text variant="entry" language={word.languageCode}>
            {word.text}
          </Text>
          <Transcription phones={word.phones} highlight={focus} variant="entry" />
        </Row>
      }
      detail={glossOf(word)}
      trailing={speech.available && <Icon name="speaker" tone={playing ? 'rubric' : 'faded'} />}
      actions={
        <>
          {!speech.available && (
            <IconButton icon="speaker" label={`Play ${spoken}`} disabled onPress={play} />
          )}
          <NativeSpeakerIcon word={word} inColumn />
          <Touchable label={`Practise ${word.text}`} onPress={practise} style={styles.practise}>
            <Icon name="microphone" size={20} />
            <Text variant="tab">Practise</Text>
          </Touchable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  headword: { columnGap: space(2.5) },
  practise: { alignSelf: 'stretch', alignItems: 'center', marginLeft: space(3), paddingHorizontal: space(1) },
});
