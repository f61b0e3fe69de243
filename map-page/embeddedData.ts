import { decodeContainer } from '@/prediction/binaryContainer';
import { decodeTidalModel, type TidalModel } from '@/prediction/tidalModel';
import { decodeFetchTable, type FetchTable } from '@/prediction/waves/fetchTable';

import type { BaseMapData } from './base/baseMapData';
import { TILE_SET_FORMAT, type TileSet } from './base/tileSet';

export interface EmbeddedData {
  baseMap: BaseMapData;
  tileSet: TileSet;
  tidalModel: TidalModel;
  fetchTable: FetchTable;
}

/** Reads a data block, and removes it to free its memory. */
function takeText(id: keyof EmbeddedData): string {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no data block with id ${id}`);
  element.remove();
  return element.textContent;
}

function takeBytes(id: keyof EmbeddedData): Uint8Array {
  const binaryText = atob(takeText(id));
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

/** Decodes the data that `scripts/buildMapPage.ts` embeds. Can be called only once. */
export function loadEmbeddedData(): EmbeddedData {
  return {
    baseMap: JSON.parse(takeText('baseMap')),
    tileSet: decodeContainer(takeBytes('tileSet'), TILE_SET_FORMAT),
    tidalModel: decodeTidalModel(takeBytes('tidalModel')),
    fetchTable: decodeFetchTable(takeBytes('fetchTable')),
  };
}
