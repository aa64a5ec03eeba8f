import { useEffect, useEffectEvent } from 'react';

import type { Word } from '@/catalogue';
import { hum, useSpeech } from '@/features/playback';
import { nativeClipsOf, playNative } from '@/features/voices';
import type { Focus } from '@/scoring';
import { announce } from '@/ui';

/** Plays each word as it comes up, so that a run of words needs no touch but the record button. */
export function useWordOnArrival(word: Word, focus?: Focus): void {
  const speech = useSpeech(word.languageCode);
  const present = useEffectEvent(() => {
    // The device's voice may give a Japanese word the wrong accent.
    const teachesAccent = focus?.feature === 'accent';
    const clip = nativeClipsOf(word).find(({ showsAccent }) => showsAccent || !teachesAccent);
    if (clip) void playNative(clip);
    else if (teachesAccent) void hum(word);
    else if (speech.available) void speech.playWord(word);
    else announce(word.text);
  });
  useEffect(() => present(), [word.id]);
}
