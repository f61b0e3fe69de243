import { z } from 'zod';

import { getCurrent } from '@/prediction/current';
import { type Position, wrapDegrees } from '@/prediction/geometry';
import { findPeaks } from '@/prediction/peaks';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { findSiteById, SITES } from '@/prediction/sites';
import { findSlacks } from '@/prediction/slacks';
import type { TidalModel } from '@/prediction/tidalModel';
import { findTideEvents } from '@/prediction/tides';
import { DAY_MS } from '@/time/durations';
import { convertKnotsToMps, convertMpsToKnots } from '@/units/speed';

import { requirePredictionPoint } from '../bundledData';
import {
  createNumberSchema,
  latSchema,
  lonSchema,
  parseOptions,
  timeSchema,
} from '../parseOptions';
import { roundToDecimals } from '../runScript';

const MAX_RANGE_DAYS = 3660;

const optionsSchema = z.object({
  site: z.string().optional(),
  lat: latSchema.optional(),
  lon: lonSchema.optional(),
  from: timeSchema,
  to: timeSchema,
  limit: createNumberSchema(0.1, 2).default(0.5),
});
type Options = z.output<typeof optionsSchema>;

interface Target extends Position {
  /** Null for a position given by `--lat` and `--lon`. */
  id: string | null;
}

interface CurrentsReport extends Target {
  current: { speedKn: number; directionDeg: number };
  slacks: { time: string; type: string; windowStart: string | null; windowEnd: string | null }[];
  peaks: { time: string; signedSpeedKn: number }[];
  tides: { time: string; type: string; heightM: number }[];
}

function selectTargets({ site: siteId, lat, lon }: Options): readonly Target[] {
  if (siteId === undefined && lat !== undefined && lon !== undefined)
    return [{ id: null, lat, lon }];
  if (siteId === undefined || lat !== undefined || lon !== undefined) {
    throw new Error('Give either --site, or both --lat and --lon.');
  }
  if (siteId === 'all') return SITES;
  const site = findSiteById(siteId);
  if (site) return [site];
  const ids = SITES.map(({ id }) => id).join(', ');
  throw new Error(`--site must be "all" or one of ${ids}; received "${siteId}".`);
}

function formatIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function formatEdge(timeMs: number | null | undefined): string | null {
  return typeof timeMs === 'number' ? formatIsoTime(timeMs) : null;
}

function toRoundedKnots(speedMps: number): number {
  return roundToDecimals(convertMpsToKnots(speedMps), 3);
}

function predictPoint(
  point: PredictionPoint,
  { from, to, limit }: Options,
): Omit<CurrentsReport, keyof Target> {
  const { speedMps, directionDeg } = getCurrent(point, from);
  return {
    current: {
      speedKn: toRoundedKnots(speedMps),
      directionDeg: roundToDecimals(wrapDegrees(roundToDecimals(directionDeg, 1)), 1),
    },
    slacks: findSlacks(point, from, to, convertKnotsToMps(limit))
      .filter(({ type }) => type !== 'lull')
      .map(({ timeMs, type, window }) => ({
        time: formatIsoTime(timeMs),
        type,
        windowStart: formatEdge(window?.startTimeMs),
        windowEnd: formatEdge(window?.endTimeMs),
      })),
    peaks: findPeaks(point, from, to).map(({ timeMs, signedSpeedMps }) => ({
      time: formatIsoTime(timeMs),
      signedSpeedKn: toRoundedKnots(signedSpeedMps),
    })),
    tides: findTideEvents(point, from, to).map(({ timeMs, type, heightM }) => ({
      time: formatIsoTime(timeMs),
      type,
      heightM: roundToDecimals(heightM, 3),
    })),
  };
}

/** The output of `predict-currents` for its command-line arguments. */
export function createCurrentsReport(model: TidalModel, args: string[]): CurrentsReport[] {
  const options = parseOptions(args, optionsSchema);
  const rangeDays = (options.to - options.from) / DAY_MS;
  if (rangeDays < 0) throw new Error('--to must not be before --from.');
  if (rangeDays > MAX_RANGE_DAYS) {
    throw new Error(`The range is ${Math.ceil(rangeDays)} days; the limit is ${MAX_RANGE_DAYS}.`);
  }
  return selectTargets(options).map(({ id, lat, lon }) => ({
    id,
    lat,
    lon,
    ...predictPoint(requirePredictionPoint(model, { lat, lon }), options),
  }));
}
