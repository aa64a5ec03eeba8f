import type { Contrast } from '@/catalogue';
import { type PlaybackEnd, speak, useVoices } from '@/device';
import { hum, useSpeech } from '@/features/playback';
import { nativeClipsOf, playNative } from '@/features/voices';
import { storage } from '@/storage';
import { showToast } from '@/ui';

import { otherSide, type Pair, type Side } from './difference';
import type { Sources, Speaker } from './speakers';

/** Beyond its best few, a device's voices are too mechanical to learn from. */
const MOST_VOICES = 4;

export interface PairPlayer {
  sources: Sources;
  /** While it plays, `usePlaying()` gives the word's id. */
  play: (pair: Pair, side: Side, speaker: Speaker) => Promise<PlaybackEnd>;
  playBoth: (pair: Pair, first: Side, speaker: Speaker) => Promise<void>;
}

export function usePairPlayer({ languageCode: language }: Contrast): PairPlayer {
  const { available } = useSpeech(language);
  const voices = useVoices(language).voices.slice(0, MOST_VOICES);

  async function play(pair: Pair, side: Side, speaker: Speaker): Promise<PlaybackEnd> {
    const { id: key, speechText: text } = pair[side];
    if (speaker.kind === 'native') return playNative(speaker.clips[side], key);
    const { volume, pitch, rate } = storage.settings();
    const end = await (speaker.kind === 'hum'
      ? hum(pair[side], speaker.rate)
      : speak({
          text,
          language,
          rate: rate * speaker.rate,
          pitch: pitch * speaker.pitch,
          volume,
          key,
          voiceId: voices[speaker.turn % voices.length]?.id,
        }));
    if (end === 'failed' || end === 'no-voice') showToast({ message: 'The word could not play. Try again.' });
    return end;
  }

  async function playBoth(pair: Pair, first: Side, speaker: Speaker): Promise<void> {
    if ((await play(pair, first, speaker)) === 'finished') await play(pair, otherSide(first), speaker);
  }

  return { sources: { clipsOf: nativeClipsOf, hasVoice: available }, play, playBoth };
}
