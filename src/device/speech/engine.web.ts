import type { InstalledVoice } from './choose-voices';

/** A browser has no audio session. */
export async function prepareToSpeak(): Promise<void> {}

export const engineLanguage = (locale: string): string => locale;

// Not through expo-speech, whose call never resolves in a browser with no voices.
export async function listVoices(): Promise<InstalledVoice[]> {
  return (globalThis.speechSynthesis?.getVoices() ?? []).map(({ voiceURI, name, lang, localService }) => ({
    identifier: voiceURI,
    name,
    language: lang,
    localService,
  }));
}

export function onVoicesMayHaveChanged(listener: () => void): void {
  globalThis.speechSynthesis?.addEventListener('voiceschanged', listener);
  document.addEventListener('visibilitychange', listener);
}
