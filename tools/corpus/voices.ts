import type { LearnerClip, NativeClip } from './corpus';

const NATIVE_ACCENTS = new Set(['us', 'fr', 'de', 'tokyo', 'kansai']);

/** Whether the speaker is known to have the accent that the app teaches. */
export const isModelVoice = (clip: NativeClip): boolean => NATIVE_ACCENTS.has(clip.accent);

const SET_ASIDE = new Set([
  'commons-wodencafe',
  'commons-encyclopetey',
  'commons-steve-shives',
  'art4apps-en',
  'tuxpaint-fr-m',
  'artikulate-fr-f',
  'klettres-fr',
  'commons-jeuwre',
  'klettres-de',
  'tofugu-m',
]);

/** Training voices that the first model never hears, so that scores can be calibrated on strangers. */
export const isSetAside = (clip: NativeClip): boolean =>
  clip.split === 'train' && (SET_ASIDE.has(clip.speaker) || /^cv-[01]/.test(clip.speaker));

/** Learners whom no model hears: their ratings calibrate the score. */
export const isSetAsideLearner = (clip: LearnerClip): boolean => Number(clip.speaker) % 3 === 0;
