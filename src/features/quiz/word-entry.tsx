import type { ReactElement } from 'react';

import { spokenTranscription, spokenWord, type Word } from '@/catalogue';
import { usePlaying } from '@/device';
import { glossOf, WordLine } from '@/features/symbols';
import { Entry, Icon } from '@/ui';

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
      title={<WordLine word={word} />}
      detail={glossOf(word)}
      trailing={onPlay && <Icon name="speaker" tone={playing ? 'rubric' : 'faded'} />}
    />
  );
}
