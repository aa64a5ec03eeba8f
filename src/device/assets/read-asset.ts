import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { AssetModule } from './types';

export async function readAsset(module: AssetModule): Promise<Uint8Array> {
  // In a release build this "download" is a copy out of the app's own package.
  const asset = await Asset.fromModule(module).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}
