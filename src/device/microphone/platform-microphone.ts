import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { Latch } from '../audio/latch';
import { finishRecording, prepareToRecord } from '../audio/session';
import { BUFFER_FRAMES, LAST_BUFFER_WAIT_MS, type Microphone } from './types';

// Android's resampler folds 9–15 kHz into the speech band at 16 kHz, so the scorer decimates instead.
const FORMAT = { sampleRate: 48_000, bufferLength: BUFFER_FRAMES, channelCount: 1 };

// Our own session changes are reported as route changes too, with other reasons.
const HEADSET_CHANGES = ['NewDeviceAvailable', 'OldDeviceUnavailable'];

let sharedRecorder: AudioRecorder | undefined;
let hasAsked = false;

export const platformMicrophone: Microphone = {
  async requestAccess() {
    const status = await AudioManager.checkRecordingPermissions();
    if (status === 'Granted') return 'granted';
    // Android reports a permanent denial as "Undetermined", and then answers a request with no prompt.
    if (status === 'Denied' || hasAsked) return 'denied';
    hasAsked = true;
    return (await AudioManager.requestRecordingPermissions()) === 'Granted' ? 'just-granted' : 'denied';
  },

  async capture(onSamples, end) {
    const recorder = (sharedRecorder ??= new AudioRecorder());
    const drained = new Latch<true>();
    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') end.set('interrupted');
      }),
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (HEADSET_CHANGES.includes(reason)) end.set('interrupted');
      }),
    ];
    try {
      await prepareToRecord();
      if (end.isSet) return;

      recorder.onAudioReady(FORMAT, ({ buffer, numFrames }) => {
        onSamples(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate);
        if (numFrames < BUFFER_FRAMES && end.isSet) drained.set(true);
      });
      recorder.onError(() => end.set('interrupted'));

      // A stop sent before the start has resolved would be ignored, and leave the microphone open.
      if ((await recorder.start()).status === 'error') return end.set('unavailable');
      await end.promise;
      await recorder.stop();
      await drained.within(LAST_BUFFER_WAIT_MS, true);
    } finally {
      subscriptions.forEach((subscription) => subscription.remove());
      recorder.clearOnAudioReady();
      recorder.clearOnError();
      await finishRecording();
    }
  },
};
