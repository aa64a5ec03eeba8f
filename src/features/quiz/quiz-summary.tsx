import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Word } from '@/catalogue';
import type { Speech } from '@/features/playback';
import { type Answer, missedIn, type Round, RoundSummary } from '@/features/round';

import { WordEntry } from './word-entry';

const ADVICE = {
  read: {
    passed: 'You read these symbols well. Writing them is the harder half.',
    failed: 'Say each symbol aloud, one after another, before you look at the words.',
  },
  write: {
    passed: 'You can write what you hear. Each round brings new words.',
    failed: 'Say the word slowly and write one symbol for each sound, whatever the spelling suggests.',
  },
};

export const HEADS = { read: 'Read IPA', write: 'Write IPA' };

interface QuizSummaryProps {
  mode: keyof typeof HEADS;
  round: Round<{ word: Word }, Answer>;
  speech: Speech;
  onRestart: () => void;
}

export function QuizSummary({ mode, round, speech, onRestart }: QuizSummaryProps): ReactElement {
  const missed = missedIn(round).map(({ word }) => (
    <WordEntry
      key={word.id}
      word={word}
      onPlay={speech.available ? () => speech.playWord(word) : undefined}
    />
  ));
  return (
    <RoundSummary
      head={HEADS[mode]}
      round={round}
      advice={ADVICE[mode]}
      onward={
        mode === 'read'
          ? { label: 'Now write them', onPress: () => router.setParams({ mode: 'write' }) }
          : undefined
      }
      onRestart={onRestart}
      missed={missed.length > 0 && missed}
    />
  );
}
