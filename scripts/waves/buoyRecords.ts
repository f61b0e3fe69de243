import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { Position } from '@/prediction/geometry';
import type { Wind } from '@/prediction/weather/weatherSample';
import { SECOND_MS } from '@/time/durations';

import { createNumberSchema, timeSchema } from '../parseOptions';

interface Buoy extends Position {
  name: string;
}

/** The wave buoys in Port Phillip. */
const BUOYS: readonly Buoy[] = [
  { name: 'Sandringham', lat: -37.98, lon: 144.99 },
  { name: 'Werribee', lat: -37.985, lon: 144.775 },
  { name: 'Central', lat: -38.062, lon: 144.867 },
  { name: 'Indented Head', lat: -38.136, lon: 144.753 },
  { name: 'Mt Eliza', lat: -38.1628, lon: 145.0543 },
  { name: 'Rosebud', lat: -38.3017, lon: 144.8724 },
];

const unixTimeSchema = createNumberSchema(1e9, 1e10).transform((seconds) => seconds * SECOND_MS);

/** The ranges also reject the fill values, such as -9999, that mark a missing measurement. */
const rowSchema = z.object({
  time: z.union([timeSchema, unixTimeSchema]),
  hsig: createNumberSchema(0, 20),
  tp: createNumberSchema(0, 30),
  windspeed: createNumberSchema(0, 75),
  winddirect: createNumberSchema(0, 360),
});

interface BuoyRecord {
  timeMs: number;
  heightM: number;
  periodS: number;
  wind: Wind;
}

export interface BuoyFile {
  buoy: Buoy;
  records: BuoyRecord[];
  /** Rows with a missing or impossible value. */
  skippedCount: number;
}

function findBuoyForFile(filePath: string): Buoy {
  const normaliseName = (text: string): string => text.toLowerCase().replace(/[^a-z]/g, '');
  const fileName = normaliseName(path.basename(filePath));
  const buoy = BUOYS.find(({ name }) => fileName.includes(normaliseName(name)));
  if (buoy) return buoy;
  const names = BUOYS.map(({ name }) => name).join(', ');
  throw new Error(`The name of "${filePath}" must contain one of these buoys: ${names}.`);
}

export function parseBuoyFile(filePath: string, text: string): BuoyFile {
  const buoy = findBuoyForFile(filePath);
  const rows = parse(text, {
    bom: true,
    trim: true,
    skip_empty_lines: true,
    columns: (header: string[]) => header.map((name) => name.toLowerCase()),
  });
  const records = rows.flatMap((row) => {
    const { data } = rowSchema.safeParse(row);
    if (!data) return [];
    const wind = { speedMps: data.windspeed, fromDeg: data.winddirect };
    return { timeMs: data.time, heightM: data.hsig, periodS: data.tp, wind };
  });
  if (records.length === 0) {
    const columns = Object.keys(rowSchema.shape).join(', ');
    throw new Error(`"${filePath}" has no row with valid values for all of ${columns}.`);
  }
  return { buoy, records, skippedCount: rows.length - records.length };
}
