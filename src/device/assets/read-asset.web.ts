import { Asset } from 'expo-asset';
import type { AssetModule } from './types';

export async function readAsset(module: AssetModule): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`${response.url} could not be read (${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
}
