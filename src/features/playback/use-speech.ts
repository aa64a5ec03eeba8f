import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Word } from '@/catalogue';
import { type PlaybackEnd, speak, stopPlayback, useVoices } from '@/device';
import { LANGUAGE_NAMES, type LanguageCode } from '@/scoring';
import { storage } from '@/storage';
import { showToast } from '@/ui';

export interface Speech {
  /** False once it is known that the device has no offline voice for the language. */
  available: boolean;
  /** While it plays, `usePlaying()` gives the word's id. */
  playWord: (word: Word) => Promise<PlaybackEnd>;
  playText: (text: string, key?: string) => Promise<PlaybackEnd>;
}

export function showMissingVoiceToast(language: LanguageCode): void {
  const name = LANGUAGE_NAMES[language];
  showToast({ message: `Install ${language === 'en' ? 'an' : 'a'} ${name} voice in system settings` });
}

export function useSilenceOnLeaving(): void {
  useFocusEffect(useCallback(() => stopPlayback, []));
}

/** The device's voice at the learner's rate, pitch and volume. It falls silent when the screen is left. */
export function useSpeech(language: LanguageCode): Speech {
  const { status } = useVoices(language);
  useSilenceOnLeaving();

  async function playText(text: string, key?: string): Promise<PlaybackEnd> {
    const { rate, pitch, volume } = storage.settings();
    const end = await speak({ text, language, rate, pitch, volume, key });
    if (end === 'no-voice') showMissingVoiceToast(language);
    if (end === 'failed') showToast({ message: 'The voice could not play. Try again.' });
    return end;
  }

  return {
    available: status !== 'missing',
    playText,
    playWord: (word) => playText(word.speechText, word.id),
  };
}
