import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Word } from '@/catalogue';
import { usePlaying } from '@/device';
import { Button, Icon, space, Text, TOUCH_TARGET, Touchable } from '@/ui';

import { nativeClipsOf } from './native-clips';
import { playNative } from './play-native';
import { PREPARED_VOICES } from './prepared-voices';

/** Each play is the next speaker's. Null when no recording is a model to copy. */
function useNativeSpeaker(word: Word): { play: () => void; playing: boolean } | null {
  const [plays, setPlays] = useState({ wordId: word.id, count: 0 });
  const playingKey = usePlaying();
  const clips = nativeClipsOf(word).filter(({ showsAccent }) => showsAccent);
  if (clips.length === 0) return null;
  const count = plays.wordId === word.id ? plays.count : 0;
  return {
    playing: clips.some(({ key }) => key === playingKey),
    play() {
      setPlays({ wordId: word.id, count: count + 1 });
      void playNative(clips[count % clips.length]);
    },
  };
}

export function NativeSpeakerButton({
  word,
  disabled,
}: {
  word: Word;
  disabled: boolean;
}): ReactElement | null {
  const speaker = useNativeSpeaker(word);
  return (
    speaker && (
      <Button
        kind="outline"
        icon="person"
        label="Native speaker"
        disabled={disabled}
        onPress={speaker.play}
      />
    )
  );
}

/** For a crowded row. `inColumn` keeps its place when other words of a list may have one. */
export function NativeSpeakerIcon({
  word,
  inColumn,
}: {
  word: Word;
  inColumn?: boolean;
}): ReactElement | null {
  const speaker = useNativeSpeaker(word);
  if (!speaker)
    return inColumn && PREPARED_VOICES.packs[word.languageCode] ? <View style={styles.icon} /> : null;
  return (
    <Touchable label={`Native speaker: ${word.text}`} onPress={speaker.play} style={styles.icon}>
      <Icon name="person" size={20} tone={speaker.playing ? 'rubric' : 'ink'} />
      <Text variant="tab">Native</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'stretch', alignItems: 'center', minWidth: TOUCH_TARGET, marginLeft: space(1.5) },
});
