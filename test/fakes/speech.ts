/** Stands in for expo-speech 57, with the habits read from SpeechModule.kt and SpeechModule.swift. */
import { phone } from './audio-api';

const voice = (identifier: string, language: string) => ({
  identifier,
  name: identifier,
  language,
  quality: 'Default',
});

const initialEngine = () => ({
  voices: [
    voice('en-us-x-sfg-network', 'en-US'),
    voice('en-gb-x-rjs-local', 'en-GB'),
    voice('en-us-x-sfg-local', 'en-US'),
    voice('en-us-x-iom-local', 'en-US'),
    voice('fr-fr-x-frc-local', 'fr-FR'),
    voice('ja-jp-x-jab-local', 'ja-JP'),
    voice('de-de-x-deb-network', 'de-DE'),
  ],
  durationMs: 600,
  /** The first is being spoken. */
  queue: [] as { text: string; options: any; timer?: ReturnType<typeof setTimeout> }[],
  /** What came out of the loudspeaker. */
  heard: [] as {
    text: string;
    voice?: string;
    language: string;
    rate: number;
    pitch: number;
    volume: number;
  }[],
});

export const engine = initialEngine();
export const resetEngine = () => void Object.assign(engine, initialEngine());

function speakNext() {
  const [utterance] = engine.queue;
  if (!utterance) return;
  const { text, options } = utterance;
  // Android builds a Locale from the whole tag, and falls back to the phone's language when that is unknown.
  const language = phone.os === 'android' && options.language.includes('-') ? 'system' : options.language;
  const isMutedBySilentSwitch =
    phone.os === 'ios' && !(phone.isSessionActive && phone.category === 'playback');
  const { rate, pitch, volume } = options;
  if (!isMutedBySilentSwitch)
    engine.heard.push({ text, voice: options.voice, language, rate, pitch, volume });
  utterance.timer = setTimeout(() => {
    engine.queue.shift();
    options.onDone?.();
    speakNext();
  }, engine.durationMs);
}

export function speak(text: string, options: any) {
  // iOS rejects a promise that the library drops, and sends no event.
  if (!engine.voices.some(({ identifier }) => identifier === options.voice) && phone.os === 'ios') return;
  if (engine.queue.push({ text, options }) === 1) speakNext();
}

export async function stop() {
  for (const { timer, options } of engine.queue.splice(0)) {
    clearTimeout(timer);
    setTimeout(() => options.onStopped?.(), 5);
  }
}

export async function getAvailableVoicesAsync() {
  return [...engine.voices];
}
