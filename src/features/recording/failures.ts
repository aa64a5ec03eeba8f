/** Why a press gave no take. None of them saves an attempt. */
export type RecordingFailure =
  | 'permission-denied'
  | 'permission-granted'
  | 'released-early'
  | 'spoke-early'
  | 'interrupted'
  | 'unavailable'
  | 'scorer-missing';

export const RECORDING_ADVICE: Record<RecordingFailure, string> = {
  'permission-denied':
    'The app needs the microphone to hear your pronunciation. Recordings never leave this device.',
  'permission-granted': 'The microphone is ready. Press the button again and say the word.',
  'released-early':
    'Too quiet or too short — try again. Keep holding until the signal shows, then say the word.',
  'spoke-early':
    'Wait for the signal, then speak. The start of that word came before the microphone was ready.',
  interrupted: 'The recording was interrupted, so nothing was saved. Try again.',
  unavailable:
    'The microphone could not be opened. Check that one is connected and that no call is using it.',
  'scorer-missing': 'The scoring files could not be read. Try again, and reinstall the app if it goes on.',
};
