import type { AssetModule } from '@/device';
import type { LanguageCode } from '@/scoring';

/** One recording in a language's pack, which is MP3 files laid end to end. */
export interface PackedClip {
  startByte: number;
  endByte: number;
  speaker: string;
  /** False for a Japanese recording whose pitch does not follow the dictionary. */
  showsAccent: boolean;
}

/** By word id, the best recording first. */
export type PackIndex = Record<string, PackedClip[]>;

export interface VoiceCredit {
  language: LanguageCode;
  credit: string;
  licence: string;
  recordings: number;
}

/** What `npm run voices` writes. */
export interface PreparedVoices {
  credits: VoiceCredit[];
  packs: Partial<Record<LanguageCode, () => { audio: AssetModule; index: PackIndex }>>;
}
