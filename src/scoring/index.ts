export * from './phonetics/inventory';
export * from './phonetics/transcription';
export type * from './types';
