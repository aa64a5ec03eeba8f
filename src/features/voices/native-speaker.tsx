import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Word } from '@/catalogue';
import { usePlaying } from '@/device';
import { Button, IconButton } from '@/ui';

import { nativeClipsOf } from './native-clips';
import { playNative } from './play-native';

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

interface NativeSpeakerProps {
  word: Word;
  disabled?: boolean;
}

export function NativeSpeakerButton({
  word,
  ...props
}: NativeSpeakerProps & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const speaker = useNativeSpeaker(word);
  return (
    speaker && (
      <Button kind="outline" icon="person" label="Native speaker" onPress={speaker.play} {...props} />
    )
  );
}

/** For a row that has no room for words. */
export function NativeSpeakerIcon({ word, disabled }: NativeSpeakerProps): ReactElement | null {
  const speaker = useNativeSpeaker(word);
  return (
    speaker && (
      <IconButton
        icon="person"
        label={`Native speaker: ${word.text}`}
        tone={speaker.playing ? 'rubric' : 'ink'}
        disabled={disabled}
        onPress={speaker.play}
      />
    )
  );
}
