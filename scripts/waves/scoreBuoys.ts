import type { TidalModel } from '@/prediction/tidalModel';
import type { FetchTable } from '@/prediction/waves/fetchTable';

import { requirePredictionPoint } from '../bundledData';
import { roundToDecimals } from '../runScript';
import type { BuoyFile } from './buoyRecords';
import { predictWithoutForecast } from './predictWithoutForecast';

export interface ErrorScores {
  /** Mean of predicted less observed. */
  bias: number;
  rmse: number;
  /** RMSE over the observed mean; null if that mean is 0. */
  scatterIndex: number | null;
}

export interface BuoyScores {
  buoy: string;
  recordCount: number;
  skippedCount: number;
  heightM: ErrorScores;
  periodS: ErrorScores;
}

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function scoreErrors(predicted: number[], observed: number[]): ErrorScores {
  const errors = predicted.map((value, index) => value - observed[index]);
  const rmse = Math.sqrt(getSum(errors.map((error) => error * error)) / errors.length);
  const observedMean = getSum(observed) / observed.length;
  return {
    bias: roundToDecimals(getSum(errors) / errors.length, 3),
    rmse: roundToDecimals(rmse, 3),
    scatterIndex: observedMean > 0 ? roundToDecimals(rmse / observedMean, 3) : null,
  };
}

/** Drives the wave model with each buoy's own wind. Files of one buoy are scored together. */
export function scoreBuoys(model: TidalModel, table: FetchTable, files: BuoyFile[]): BuoyScores[] {
  return [...new Set(files.map((file) => file.buoy))].map((buoy) => {
    const ownFiles = files.filter((file) => file.buoy === buoy);
    const records = ownFiles.flatMap((file) => file.records);
    const point = requirePredictionPoint(model, buoy);
    const predictions = records.map(({ timeMs, wind }) =>
      predictWithoutForecast(point, table, timeMs, wind),
    );
    const scoreQuantity = (quantity: 'heightM' | 'periodS'): ErrorScores =>
      scoreErrors(
        predictions.map((prediction) => prediction[quantity]),
        records.map((record) => record[quantity]),
      );
    return {
      buoy: buoy.name,
      recordCount: records.length,
      skippedCount: getSum(ownFiles.map((file) => file.skippedCount)),
      heightM: scoreQuantity('heightM'),
      periodS: scoreQuantity('periodS'),
    };
  });
}
