import { z } from 'zod';

import type { TidalModel } from '@/prediction/tidalModel';
import type { FetchTable } from '@/prediction/waves/fetchTable';
import type { Swell } from '@/prediction/weather/weatherSample';
import { convertKnotsToMps } from '@/units/speed';

import { requirePredictionPoint } from '../bundledData';
import {
  createNumberSchema,
  latSchema,
  lonSchema,
  parseOptions,
  timeSchema,
} from '../parseOptions';
import { roundToDecimals } from '../runScript';
import { predictWithoutForecast } from './predictWithoutForecast';

const directionSchema = createNumberSchema(0, 360);

const optionsSchema = z.object({
  lat: latSchema,
  lon: lonSchema,
  time: timeSchema,
  'wind-kn': createNumberSchema(0, 150),
  'wind-from': directionSchema,
  'swell-height-m': createNumberSchema(0, 20).optional(),
  'swell-period-s': createNumberSchema(1, 30).optional(),
  'swell-from': directionSchema.optional(),
});

interface WavesReport {
  heightM: number;
  periodS: number;
  fetchKm: number;
  isWindAgainstCurrent: boolean;
}

function selectSwell(options: z.output<typeof optionsSchema>): Swell | undefined {
  const { 'swell-height-m': heightM, 'swell-period-s': periodS, 'swell-from': fromDeg } = options;
  if (heightM !== undefined && periodS !== undefined && fromDeg !== undefined) {
    return { heightM, periodS, fromDeg };
  }
  if (heightM === undefined && periodS === undefined && fromDeg === undefined) return undefined;
  throw new Error('Give all of --swell-height-m, --swell-period-s and --swell-from, or none.');
}

/** The output of `predict-waves` for its command-line arguments. */
export function createWavesReport(
  model: TidalModel,
  fetchTable: FetchTable,
  args: string[],
): WavesReport {
  const options = parseOptions(args, optionsSchema);
  const wind = { speedMps: convertKnotsToMps(options['wind-kn']), fromDeg: options['wind-from'] };
  const swell = selectSwell(options);
  const point = requirePredictionPoint(model, options);
  const sea = predictWithoutForecast(point, fetchTable, options.time, wind, swell);
  return {
    heightM: roundToDecimals(sea.heightM, 3),
    periodS: roundToDecimals(sea.periodS, 2),
    fetchKm: roundToDecimals(sea.fetchM / 1000, 2),
    isWindAgainstCurrent: sea.isWindAgainstCurrent,
  };
}
