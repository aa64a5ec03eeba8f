export { RECORDING_ADVICE, type RecordingFailure } from './failures';
export { MAX_TAKE_MS } from './take-session';
export { useRecorder, type RecorderControls } from './use-recorder';
