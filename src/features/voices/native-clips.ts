import type { Word } from '@/catalogue';
import type { AssetModule } from '@/device';

import { PREPARED_VOICES } from './prepared-voices';
import type { PackedClip } from './types';

export interface NativeClip extends PackedClip {
  /** Unique among all clips. */
  key: string;
  pack: AssetModule;
}

/** Best first. Empty in a build without native voices, and for a word that has no playable recording. */
export function nativeClipsOf({ id, languageCode }: Word): NativeClip[] {
  const pack = PREPARED_VOICES.packs[languageCode]?.();
  if (!pack) return [];
  return (pack.index[id] ?? []).map((clip, place) => ({
    ...clip,
    key: `native:${id}:${place}`,
    pack: pack.audio,
  }));
}
