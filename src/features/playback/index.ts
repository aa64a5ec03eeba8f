export * from './hum';
export * from './melody-button';
export * from './missing-voice-notice';
export * from './use-speech';
