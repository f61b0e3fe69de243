import { decodeTidalModel, type TidalModel } from '@/prediction/tidalModel';
import { decodeFetchTable, type FetchTable } from '@/prediction/waves/fetchTable';

import type { BaseMapData } from './base/baseMapData';

export interface EmbeddedData {
  baseMap: BaseMapData;
  tidalModel: TidalModel;
  fetchTable: FetchTable;
}

/** Reads a file of `assets/data/` from its data block, and removes the block to free its memory. */
function takeText(fileName: string): string {
  const element = document.getElementById(fileName);
  if (!element) throw new Error(`The page has no data block for ${fileName}`);
  element.remove();
  return element.textContent;
}

function takeBytes(fileName: string): Uint8Array {
  const binaryText = atob(takeText(fileName));
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

/** Decodes the files that `scripts/buildMapPage.ts` embeds. Can be called only once. */
export function loadEmbeddedData(): EmbeddedData {
  return {
    baseMap: JSON.parse(takeText('map-layers.json')),
    tidalModel: decodeTidalModel(takeBytes('currents.bin')),
    fetchTable: decodeFetchTable(takeBytes('fetch.bin')),
  };
}
