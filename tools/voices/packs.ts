import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PackIndex, VoiceCredit } from '@/features/voices/types';
import { LANGUAGE_CODES, type LanguageCode } from '@/scoring';

import type { Source } from './sources';

export interface PreparedClip {
  source: Source;
  mp3: Uint8Array;
}

/** metro.config.js looks for this name. */
const MODULE = 'prepared-voices.js';
const OWN_FILES = [
  MODULE,
  ...LANGUAGE_CODES.flatMap((code) => [`voices-${code}.bin`, `voices-${code}.json`]),
];

function creditsOf(clips: PreparedClip[]): VoiceCredit[] {
  const credits = new Map<string, VoiceCredit>();
  for (const { source } of clips) {
    const { credit, licence } = source;
    const language = source.word.languageCode;
    const key = JSON.stringify([language, credit, licence]);
    credits.set(key, { language, credit, licence, recordings: (credits.get(key)?.recordings ?? 0) + 1 });
  }
  return [...credits.values()].sort((a, b) => b.recordings - a.recordings);
}

function writePack(folder: string, language: LanguageCode, clips: PreparedClip[]): void {
  const index: PackIndex = {};
  let startByte = 0;
  for (const { source, mp3 } of clips) {
    const endByte = startByte + mp3.length;
    const showsAccent = source.accentAgrees !== false;
    (index[source.word.id] ??= []).push({ startByte, endByte, speaker: source.speaker, showsAccent });
    startByte = endByte;
  }
  writeFileSync(join(folder, `voices-${language}.bin`), Buffer.concat(clips.map(({ mp3 }) => mp3)));
  writeFileSync(join(folder, `voices-${language}.json`), JSON.stringify(index));
}

/** Removes only what `writePacks` writes, its module first, so that no build meets half a set. */
export function removePacks(folder: string): void {
  for (const name of OWN_FILES) rmSync(join(folder, name), { force: true });
  if (existsSync(folder) && readdirSync(folder).length === 0) rmSync(folder, { recursive: true });
}

/** One audio file a language keeps the app's list of assets, and the web app's first download, short. */
export function writePacks(folder: string, clips: PreparedClip[]): void {
  removePacks(folder);
  mkdirSync(folder, { recursive: true });
  const credits: VoiceCredit[] = [];
  const loaders: string[] = [];
  for (const code of LANGUAGE_CODES) {
    const own = clips.filter(({ source }) => source.word.languageCode === code);
    if (own.length === 0) continue;
    writePack(folder, code, own);
    credits.push(...creditsOf(own));
    loaders.push(
      `    ${code}: () => ({ audio: require('./voices-${code}.bin'), index: require('./voices-${code}.json') }),`,
    );
  }
  const lines = [
    '// Written by `npm run voices`.',
    'export const PREPARED_VOICES = {',
    `  credits: ${JSON.stringify(credits)},`,
    '  packs: {',
    ...loaders,
    '  },',
    '};\n',
  ];
  writeFileSync(join(folder, MODULE), lines.join('\n'));
}
