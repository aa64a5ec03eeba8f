import type { PreparedVoices } from './types';

/** A build without native voices. Once they are prepared, metro.config.js puts them in this file's place. */
export const PREPARED_VOICES: PreparedVoices = { credits: [], packs: {} };
