import { z } from 'zod';

import type { Position } from '@/prediction/geometry';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { FORECAST_HORIZON_MS } from '@/prediction/weather/weatherSample';
import { HOUR_MS, SECOND_MS } from '@/time/durations';
import { getWindComponents } from '@/weather/windComponents';

/** One grid step. A reply further than this from the requested point is for another point. */
const MAX_CELL_OFFSET_DEG = 0.25;

/** A value outside its physical range, such as a -999 fill value, is unknown. */
function createSeriesSchema(max: number): z.ZodType<(number | null)[]> {
  const valueSchema = z.number().nullable();
  return z.array(
    valueSchema.transform((value) => (value !== null && value >= 0 && value <= max ? value : null)),
  );
}

const timesSchema = z
  .array(z.number())
  .refine(
    (timesS) => timesS.every((timeS, index) => (timeS - timesS[0]) * SECOND_MS === index * HOUR_MS),
    'hourly.time is not in steps of 3600 s',
  );

function hasEqualLengths(hourly: Record<string, unknown[] | undefined>): boolean {
  return Object.values(hourly).every((series) => !series || series.length === hourly.time?.length);
}

const locationSchema = z.object({
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
});

const windLocationSchema = locationSchema.extend({
  hourly_units: z.object({
    wind_speed_10m: z.literal('m/s'),
    wind_gusts_10m: z.literal('m/s').optional(),
  }),
  hourly: z
    .object({
      time: timesSchema,
      wind_speed_10m: createSeriesSchema(100),
      wind_direction_10m: createSeriesSchema(360),
      wind_gusts_10m: createSeriesSchema(150).optional(),
      cape: createSeriesSchema(20_000).optional(),
    })
    .refine(hasEqualLengths, 'hourly arrays differ in length'),
});

const swellLocationSchema = locationSchema.extend({
  hourly_units: z.object({ swell_wave_height: z.literal('m') }),
  hourly: z
    .object({
      time: timesSchema,
      swell_wave_height: createSeriesSchema(30),
      swell_wave_period: createSeriesSchema(40),
      swell_wave_direction: createSeriesSchema(360),
    })
    .refine(hasEqualLengths, 'hourly arrays differ in length'),
});

const metadataSchema = z.object({ last_run_initialisation_time: z.number().positive() });

export type WindSeries = z.infer<typeof windLocationSchema>['hourly'];
export type SwellSeries = z.infer<typeof swellLocationSchema>['hourly'];

/** Parses one entry for each requested position. A reply for a single position is not an array. */
function parseLocations<Location extends z.infer<typeof locationSchema>>(
  schema: z.ZodType<Location>,
  body: unknown,
  positions: Position[],
): Location[] {
  const locations = z.array(schema).length(positions.length).parse([body].flat());
  locations.forEach(({ latitude, longitude }, index) => {
    const { lat, lon } = positions[index];
    const offsetsDeg = [(latitude ?? lat) - lat, (longitude ?? lon) - lon];
    if (offsetsDeg.some((offsetDeg) => Math.abs(offsetDeg) >= MAX_CELL_OFFSET_DEG)) {
      throw new Error(`Location ${index} is ${latitude},${longitude}, expected ${lat},${lon}`);
    }
  });
  return locations;
}

export function parseWindReply(body: unknown, positions: Position[]): WindSeries[] {
  return parseLocations(windLocationSchema, body, positions).map(({ hourly }) => hourly);
}

export function parseSwellReply(body: unknown, positions: Position[]): SwellSeries[] {
  return parseLocations(swellLocationSchema, body, positions).map(({ hourly }) => hourly);
}

export function parseRunTimeMs(body: unknown): number {
  return metadataSchema.parse(body).last_run_initialisation_time * SECOND_MS;
}

interface ForecastReplies {
  runTimeMs: number;
  fetchedAtMs: number;
  positions: Position[];
  /** Parallel to `positions`. */
  winds: WindSeries[];
  swells: Map<Position, SwellSeries>;
}

/** Joins the replies by time, keeping the hours from the run to its horizon. */
export function createWeatherGrid(replies: ForecastReplies): WeatherGrid {
  const { runTimeMs, fetchedAtMs, positions, winds, swells } = replies;
  const hours = winds[0].time
    .filter((timeS) => {
      const leadMs = timeS * SECOND_MS - runTimeMs;
      return leadMs >= 0 && leadMs <= FORECAST_HORIZON_MS;
    })
    .map((timeS) => ({
      validTimeMs: timeS * SECOND_MS,
      cells: positions.map((position, positionIndex) => {
        const wind = winds[positionIndex];
        const windIndex = wind.time.indexOf(timeS);
        const swell = swells.get(position);
        const swellIndex = swell?.time.indexOf(timeS) ?? -1;
        return {
          ...position,
          ...getWindComponents(
            wind.wind_speed_10m[windIndex] ?? null,
            wind.wind_direction_10m[windIndex] ?? null,
          ),
          gustMps: wind.wind_gusts_10m?.[windIndex] ?? null,
          capeJPerKg: wind.cape?.[windIndex] ?? null,
          swellHeightM: swell?.swell_wave_height[swellIndex] ?? null,
          swellPeriodS: swell?.swell_wave_period[swellIndex] ?? null,
          swellFromDeg: swell?.swell_wave_direction[swellIndex] ?? null,
        };
      }),
    }));
  return { runTimeMs, fetchedAtMs, hours };
}
