import { getAvailableVoicesAsync } from 'expo-speech';
import { AppState, Platform } from 'react-native';
import { bareLanguage, type InstalledVoice } from './choose-voices';

export { prepareToPlay as prepareToSpeak } from '../audio/session';

/** Android reads "fr-FR" as an unknown language, and falls back silently to the phone's own. */
export const engineLanguage = (locale: string): string =>
  Platform.OS === 'android' ? bareLanguage(locale) : locale;

export function listVoices(): Promise<InstalledVoice[]> {
  // Android's engine throws while it has no voice data.
  return getAvailableVoicesAsync().catch(() => []);
}

/** A learner who left to install a voice comes back with it. */
export function onVoicesMayHaveChanged(listener: () => void): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
}
