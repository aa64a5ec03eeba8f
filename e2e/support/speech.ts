import type { Page } from '@playwright/test';

export interface StandInVoice {
  lang: string;
  name: string;
  localService: boolean;
}

export interface Spoken {
  text: string;
  lang: string;
  voice: string;
  rate: number;
  pitch: number;
  volume: number;
  /** False while it is being spoken, and for good if it was cut off. */
  finished: boolean;
  cancelled: boolean;
}

declare global {
  interface Window {
    speechStandIn: { spoken: Spoken[]; durationMs: number };
  }
}

const voice = (lang: string, name = `${lang} one`, localService = true): StandInVoice => ({
  lang,
  name,
  localService,
});

/** Two offline voices for each language. */
export const ALL_VOICES = ['en-US', 'fr-FR', 'ja-JP', 'de-DE'].flatMap((lang) => [
  voice(lang),
  voice(lang, `${lang} two`),
]);

/** Runs in the page. Headless Chromium has no voices, so this stands in for its speech engine. */
export function installSpeechStandIn(voices: StandInVoice[]) {
  let speaking: { utterance: any; record: Spoken; timer: number }[] = [];
  const standIn = (window.speechStandIn = {
    spoken: [] as Spoken[],
    durationMs: 200,
  });
  // The real utterance accepts only real voices.
  Object.assign(window, { SpeechSynthesisUtterance: class {} });
  Object.assign(speechSynthesis, {
    getVoices: () => voices.map((each) => ({ ...each, voiceURI: each.name, default: false })),
    speak(utterance: any) {
      const { text, lang, rate, pitch, volume } = utterance;
      const record = {
        text,
        lang,
        rate,
        pitch,
        volume,
        voice: utterance.voice?.name,
        finished: false,
        cancelled: false,
      };
      standIn.spoken.push(record);
      utterance.onstart?.({});
      const timer = window.setTimeout(() => {
        speaking = speaking.filter((each) => each.utterance !== utterance);
        record.finished = true;
        utterance.onend?.({});
      }, standIn.durationMs);
      speaking.push({ utterance, record, timer });
    },
    cancel() {
      for (const { utterance, record, timer } of speaking.splice(0)) {
        clearTimeout(timer);
        record.cancelled = true;
        utterance.onerror?.({ error: 'interrupted' });
      }
    },
  });
}

export class Speech {
  constructor(private readonly page: Page) {}

  /** Everything given to the engine since the page loaded, oldest first. */
  spoken = (): Promise<Spoken[]> => this.page.evaluate(() => window.speechStandIn.spoken);

  last = async (): Promise<Spoken | undefined> => (await this.spoken()).at(-1);

  /** Makes utterances last until they are stopped. */
  async speakSlowly() {
    await this.page.evaluate(() => (window.speechStandIn.durationMs = 60_000));
  }
}
