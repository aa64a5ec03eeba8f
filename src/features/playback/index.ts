export * from './missing-voice-notice';
export * from './use-speech';
export * from './hum';
