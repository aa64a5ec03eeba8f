import { Linking, Platform } from 'react-native';

export const VOICE_GUIDANCE: string = Platform.select({
  ios: 'Open Settings, then Accessibility, Spoken Content (or Read & Speak) and Voices. Choose the language and download a voice.',
  android:
    'Open Settings and search for “Text-to-speech”. Open the preferred engine’s settings, choose “Install voice data” and download the language.',
  default:
    'Add the language’s voice in your system’s speech settings (Windows: Time & language, Speech. macOS: Accessibility, Spoken Content. Linux: install speech-dispatcher and espeak-ng), then restart the browser. Online voices are never used.',
});

export const MICROPHONE_GUIDANCE: string = Platform.select({
  ios: 'In Settings, turn on Microphone for Phonetic Trainer.',
  android: 'In the app’s settings, open Permissions, then Microphone, and allow it.',
  default:
    'Select the icon at the start of the address bar, allow the microphone for this site, then reload the page.',
});

/** Opens the app's page in the system's settings. False in a browser, where a page cannot. */
export async function openSystemSettings(): Promise<boolean> {
  if (Platform.OS === 'web') return false;
  return Linking.openSettings().then(
    () => true,
    () => false,
  );
}
