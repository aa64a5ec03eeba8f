import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ExampleWord, spokenWord } from '@/catalogue';
import { usePlaying } from '@/device';
import type { Speech } from '@/features/playback';
import { openPractice } from '@/features/routes';
import { NativeSpeakerIcon } from '@/features/voices';
import { Entry, Icon, IconButton, space, Text, Touchable } from '@/ui';

import { glossOf } from './word-gloss';
import { WordLine } from './word-line';

export function ExampleEntry({ example, speech }: { example: ExampleWord; speech: Speech }): ReactElement {
  const { word, focus } = example;
  const playing = usePlaying() === word.id;
  const play = (): void => void speech.playWord(word);
  const practise = (): void => openPractice(example.id);
  const spoken = spokenWord(word);
  return (
    <Entry
      testID={`example-${example.id}`}
      // Without a voice the row stays live, to say why it is silent and for its long press.
      label={speech.available ? `Play ${spoken}` : spoken}
      onPress={play}
      onLongPress={practise}
      title={<WordLine word={word} focus={focus} />}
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
  practise: { alignSelf: 'stretch', alignItems: 'center', marginLeft: space(3), paddingHorizontal: space(1) },
});
