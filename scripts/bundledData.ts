import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Position } from '@/prediction/geometry';
import {
  getPredictionPoint,
  NO_CURRENT_DATA_MESSAGE,
  type PredictionPoint,
} from '@/prediction/predictionPoint';
import { decodeTidalModel, type TidalModel } from '@/prediction/tidalModel';
import { decodeFetchTable, type FetchTable } from '@/prediction/waves/fetchTable';

export function readBundledFile(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../assets/data', fileName));
}

export function readBundledTidalModel(): TidalModel {
  return decodeTidalModel(readBundledFile('currents.bin'));
}

export function readBundledFetchTable(): FetchTable {
  return decodeFetchTable(readBundledFile('fetch.bin'));
}

/** Throws the app's message where there is no data. */
export function requirePredictionPoint(model: TidalModel, position: Position): PredictionPoint {
  const point = getPredictionPoint(model, position);
  if (!point) throw new Error(NO_CURRENT_DATA_MESSAGE);
  return point;
}
