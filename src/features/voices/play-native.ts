import { type AssetModule, type PlaybackEnd, playEncoded, readAsset } from '@/device';
import { storage } from '@/storage';
import { showToast } from '@/ui';

import type { NativeClip } from './native-clips';

/** One language's recordings are in memory at a time. */
let loaded: { pack: AssetModule; bytes: Uint8Array } | undefined;

async function readClip({ pack, startByte, endByte }: NativeClip): Promise<Uint8Array> {
  if (loaded?.pack !== pack) loaded = { pack, bytes: await readAsset(pack) };
  return loaded.bytes.subarray(startByte, endByte);
}

/** Plays a recording at the learner's volume. Meanwhile `usePlaying()` gives `key`. */
export async function playNative(clip: NativeClip, key: string = clip.key): Promise<PlaybackEnd> {
  const end = await playEncoded({ read: () => readClip(clip), volume: storage.settings().volume, key });
  if (end === 'failed') showToast({ message: 'The recording could not play. Try again.' });
  return end;
}
