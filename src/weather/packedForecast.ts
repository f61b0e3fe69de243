import { z } from 'zod';

import type { WeatherGrid } from '@/prediction/weather/weatherGrid';

const valueSchema = z.number().nullable();

/** A `WeatherGrid` without its repeated keys and positions, which are most of its size as JSON. */
export const packedForecastSchema = z
  .object({
    runTimeMs: z.number(),
    fetchedAtMs: z.number(),
    positions: z.array(z.object({ lat: z.number(), lon: z.number() })).nonempty(),
    hours: z
      .array(
        z.object({
          validTimeMs: z.number(),
          /** For each position: u, v, gust, CAPE, and swell height, period and direction. */
          rows: z.array(z.array(valueSchema).length(7)),
        }),
      )
      .nonempty(),
  })
  .refine(({ positions, hours }) => hours.every(({ rows }) => rows.length === positions.length));

export type PackedForecast = z.infer<typeof packedForecastSchema>;

export function packForecast({ runTimeMs, fetchedAtMs, hours }: WeatherGrid): PackedForecast {
  return {
    runTimeMs,
    fetchedAtMs,
    positions: hours[0].cells.map(({ lat, lon }) => ({ lat, lon })),
    hours: hours.map(({ validTimeMs, cells }) => ({
      validTimeMs,
      rows: cells.map((cell) => [
        cell.u10Mps,
        cell.v10Mps,
        cell.gustMps,
        cell.capeJPerKg,
        cell.swellHeightM,
        cell.swellPeriodS,
        cell.swellFromDeg,
      ]),
    })),
  };
}

export function unpackForecast({ positions, hours, ...times }: PackedForecast): WeatherGrid {
  return {
    ...times,
    hours: hours.map(({ validTimeMs, rows }) => ({
      validTimeMs,
      cells: rows.map((row, index) => ({
        lat: positions[index].lat,
        lon: positions[index].lon,
        u10Mps: row[0],
        v10Mps: row[1],
        gustMps: row[2],
        capeJPerKg: row[3],
        swellHeightM: row[4],
        swellPeriodS: row[5],
        swellFromDeg: row[6],
      })),
    })),
  };
}
