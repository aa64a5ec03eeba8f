import { AudioManager } from 'react-native-audio-api';

function choosePlayback(): void {
  // Mixing leaves a learner's podcast running, so the session never has to be given back.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
}

/** Without an active playback session, the iPhone's silent switch mutes speech. */
export async function prepareToPlay(): Promise<void> {
  choosePlayback();
  await AudioManager.setAudioSessionActivity(true);
}

export async function prepareToRecord(): Promise<void> {
  // The mixing session ends first, so that activating this one pauses other apps' audio.
  await release();
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    // Not hands-free Bluetooth: its telephone band loses s, f and θ. The phone's own microphone records.
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  });
  // Interruptions are opt-in. On Android this also takes the audio focus, which pauses other apps.
  AudioManager.observeAudioInterruptions('gainTransientExclusive');
  await AudioManager.setAudioSessionActivity(true);
}

/** Left in `playAndRecord`, an iPhone would play through its earpiece. */
export async function finishRecording(): Promise<void> {
  AudioManager.observeAudioInterruptions(false);
  await release();
  choosePlayback();
}

/** iOS refuses while audio is still draining. The category changes all the same. */
function release(): Promise<void> {
  return AudioManager.setAudioSessionActivity(false).catch(() => undefined);
}
