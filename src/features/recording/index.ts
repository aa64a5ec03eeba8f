export { RECORDING_ADVICE, type RecordingFailure } from './failures';
export { useRecorder, type RecorderControls } from './use-recorder';
