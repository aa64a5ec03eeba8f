import { takeTurn } from '../audio/turns';
import { platformMicrophone } from './platform-microphone';
import type { Microphone } from './types';

/** Opens only once playback has fallen silent, and closes if any begins. */
export const microphone: Microphone = {
  requestAccess: () => platformMicrophone.requestAccess(),
  capture: (onSamples, end) =>
    takeTurn({ key: null, displace: () => end.set('interrupted') }, async () => {
      if (!end.isSet) await platformMicrophone.capture(onSamples, end);
    }),
};
