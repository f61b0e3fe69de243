import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { convertKnotsToMps } from '@/units/speed';

import { createPhasor, type Phasor } from '../harmonics/phasor';

export interface StreamEvent {
  timeMs: number;
  type: 'peak' | 'floodToEbb' | 'ebbToFlood';
  /** Flood is positive. */
  signedSpeedMps: number;
}

export interface TableTide {
  timeMs: number;
  type: 'high' | 'low';
  heightM: number;
}

/** A station of a constituent table. Phasors are in the table's unit. */
export interface ConstituentTableEntry {
  name: string;
  lat: number;
  lon: number;
  axisDeg: number;
  phasors: Record<string, Phasor>;
}

const timeMs = z.string().transform(Date.parse).pipe(z.number());
const decimal = z.coerce.number();

function readTable<Row>(dataDirectory: string, fileName: string, schema: z.ZodType<Row>): Row[] {
  const text = readFileSync(join(dataDirectory, 'reference', fileName), 'utf8');
  return z.array(schema).parse(parse(text, { columns: true }));
}

/** Reads the official slacks and peaks at the Rip, in time order. */
export function readRipEvents(dataDirectory: string): StreamEvent[] {
  const schema = z.object({
    utc: timeMs,
    event: z.enum(['peak', 'floodToEbb', 'ebbToFlood']),
    signed_speed_kn: decimal,
  });
  return readTable(dataDirectory, 'rip-streams-2026-odd-months.csv', schema).map((row) => ({
    timeMs: row.utc,
    type: row.event,
    signedSpeedMps: convertKnotsToMps(row.signed_speed_kn),
  }));
}

/** Reads the official high and low waters at Stony Point, in time order. */
export function readStonyPointTides(dataDirectory: string): TableTide[] {
  const schema = z.object({
    utc: timeMs,
    event: z.enum(['high', 'low']),
    height_m_above_lat: decimal,
  });
  return readTable(dataDirectory, 'stony-point-tides-2026-odd-months.csv', schema).map((row) => ({
    timeMs: row.utc,
    type: row.event,
    heightM: row.height_m_above_lat,
  }));
}

/** Reads the stations of a constituent table whose phases refer to Greenwich. */
function readConstituentTable(dataDirectory: string, fileName: string): ConstituentTableEntry[] {
  const schema = z.object({
    station: z.string(),
    latitude: decimal,
    longitude: decimal,
    phase_meridian: z.string(),
    major_axis_deg_true: decimal,
    constituent: z.string(),
    amplitude: decimal,
    phase_deg: decimal,
  });
  const entries = new Map<string, ConstituentTableEntry>();
  for (const row of readTable(dataDirectory, fileName, schema)) {
    if (row.phase_meridian !== '+00:00') continue;
    const entry = entries.get(row.station) ?? {
      name: row.station,
      lat: row.latitude,
      lon: row.longitude,
      axisDeg: row.major_axis_deg_true,
      phasors: {},
    };
    entry.phasors[row.constituent] = createPhasor(row.amplitude, row.phase_deg);
    entries.set(row.station, entry);
  }
  return [...entries.values()];
}

/** Heights in metres. */
export function readSecondaryPorts(dataDirectory: string): ConstituentTableEntry[] {
  return readConstituentTable(dataDirectory, 'secondary-port-height-constituents.csv');
}

/** Currents in knots along `axisDeg`. */
export function readCompasPoints(dataDirectory: string): ConstituentTableEntry[] {
  return readConstituentTable(dataDirectory, 'compas-current-constituents.csv');
}
