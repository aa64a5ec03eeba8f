import * as Speech from 'expo-speech';
import { languageOf } from '@/catalogue';
import type { LanguageCode } from '@/scoring';
import { playInTurn, type Playable, type PlaybackEnd } from '../audio/turns';
import { engineLanguage, prepareToSpeak } from './engine';
import { findVoices } from './voices';

export interface Utterance extends Playable {
  text: string;
  language: LanguageCode;
  rate: number;
  pitch: number;
  /** 0–1. */
  volume: number;
  /** One of `useVoices`. By default, the best. */
  voiceId?: string;
}

/** Far longer than a sentence at the slowest rate. An engine that fails may report nothing at all. */
const GIVE_UP_MS = 20_000;

/** Speaks with an offline voice, or not at all: left to choose, an engine may send the text to a server. */
export function speak({
  text,
  language,
  rate,
  pitch,
  volume,
  voiceId,
  key,
}: Utterance): Promise<PlaybackEnd> {
  return playInTurn(key, async (end) => {
    const voices = await Promise.race([findVoices(language), end.promise.then(() => [])]);
    const voice = voices.find(({ id }) => id === voiceId) ?? voices[0];
    if (!voice) return end.set('no-voice');
    await prepareToSpeak();
    if (end.isSet) return;

    Speech.speak(text, {
      voice: voice.id,
      language: engineLanguage(languageOf(language).ttsLocale),
      rate,
      pitch,
      volume,
      onDone: () => end.set('finished'),
      onStopped: () => end.set('stopped'),
      onError: () => end.set('failed'),
    });
    // Utterances queue, so one that has not finished must be taken out.
    if ((await end.within(GIVE_UP_MS, 'failed')) !== 'finished') await Speech.stop();
  });
}
