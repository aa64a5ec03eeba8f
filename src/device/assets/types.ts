import type { Asset } from 'expo-asset';

/** What importing a bundled file gives. */
export type AssetModule = Parameters<typeof Asset.fromModule>[0];
