import { Asset } from 'expo-asset';

import currentsAssetId from '@/assets/data/currents.bin';
import fetchAssetId from '@/assets/data/fetch.bin';
import type { DataFileName } from '@/services/services';

const ASSET_IDS: Record<DataFileName, number> = {
  'currents.bin': currentsAssetId,
  'fetch.bin': fetchAssetId,
};

/** Resolves to a URI for a bundled data file. On Android this unpacks it from the app package. */
export async function resolveDataFileUri(fileName: DataFileName): Promise<string> {
  const { localUri } = await Asset.fromModule(ASSET_IDS[fileName]).downloadAsync();
  if (!localUri) throw new Error(`Asset ${fileName} has no localUri after downloadAsync`);
  return localUri;
}
