import { useEffect, useEffectEvent } from 'react';

import type { Word } from '@/catalogue';
import { useSpeech } from '@/features/playback';
import { announce } from '@/ui';

/** Says each word as it comes up, so that a run of words needs no touch but the record button. */
export function useWordOnArrival(word: Word): void {
  const speech = useSpeech(word.languageCode);
  const present = useEffectEvent(() => (speech.available ? void speech.playWord(word) : announce(word.text)));
  useEffect(() => present(), [word.id]);
}
