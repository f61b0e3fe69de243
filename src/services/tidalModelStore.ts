import { decodeTidalModel, type TidalModel } from '@/prediction/tidalModel';

import type { Services } from './services';

let tidalModel: TidalModel | null = null;

export async function loadTidalModel({ readDataFile }: Services): Promise<void> {
  tidalModel = decodeTidalModel(await readDataFile('currents.bin'));
}

/** The bundled model. It is loaded before the first screen renders and never changes. */
export function getTidalModel(): TidalModel {
  if (!tidalModel) throw new Error('getTidalModel was called before loadTidalModel resolved');
  return tidalModel;
}
