/** A voice as the device lists it. */
export interface InstalledVoice {
  identifier: string;
  name: string;
  /** "en-US", "en_US" or plain "en". */
  language: string;
  /** "Enhanced" for a phone's better voices. */
  quality?: string;
  /** Only browsers say. */
  localService?: boolean;
}

export interface Voice {
  id: string;
  name: string;
}

// Apple's joke voices, which sing, whisper or bleat.
const NOVELTIES =
  /^(Albert|Bad News|Bahh|Bells|Boing|Bubbles|Cellos|Good News|Jester|Organ|Superstar|Trinoids|Whisper|Wobble|Zarvox)$/;
// Formant synthesisers: clear enough, but last choices as a model to copy.
const ROBOTIC =
  /eloquence|speech\.synthesis\.voice|^(Eddy|Flo|Fred|Grandma|Grandpa|Junior|Kathy|Ralph|Reed|Rocko|Sandy|Shelley)\b|\+/;

/** Android has no flag for it, but Google's engine ends its identifiers in -local or -network. */
const isOffline = (voice: InstalledVoice): boolean =>
  voice.localService !== false && !/network/i.test(voice.identifier);

const tagOf = (locale: string): string => locale.toLowerCase().replace('_', '-');
export const bareLanguage = (locale: string): string => tagOf(locale).split('-')[0];

function merit({ identifier, quality }: InstalledVoice): number {
  if (ROBOTIC.test(identifier)) return -1;
  return (
    2 * Number(quality === 'Enhanced' || identifier.includes('premium')) +
    Number(identifier.endsWith('-local'))
  );
}

/** The offline voices for a locale, best first. Another accent serves only where the taught one is missing. */
export function chooseVoices(installed: readonly InstalledVoice[], locale: string): Voice[] {
  const ofLanguage = installed.filter(
    (voice) =>
      bareLanguage(voice.language) === bareLanguage(locale) &&
      isOffline(voice) &&
      !NOVELTIES.test(voice.name),
  );
  const ofLocale = ofLanguage.filter((voice) => tagOf(voice.language) === tagOf(locale));
  return (ofLocale.length > 0 ? ofLocale : ofLanguage)
    .sort((a, b) => merit(b) - merit(a))
    .map(({ identifier, name }) => ({ id: identifier, name }));
}
