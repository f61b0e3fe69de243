import { stationsById } from '@neaps/tide-database';

import type { Position } from '@/prediction/geometry';

import { createPhasor, type Phasor } from '../harmonics/phasor';
import { readSecondaryPorts } from './referenceTables';

/** Ids in `@neaps/tide-database` (TICON-4). */
const GAUGE_IDS = {
  lorne: 'ticon/lorne-60790-aus-bom',
  'point-lonsdale': 'ticon/point_lonsdale-60730-aus-bom',
  queenscliff: 'ticon/queenscliff-60732-aus-bom',
  'west-channel-pile': 'ticon/west_channel_pile-60739-aus-bom',
  'hovell-pile': 'ticon/hovell_pile-60721-aus-bom',
  'point-richards': 'ticon/point_richards_corio_bay-60757-aus-bom',
  geelong: 'ticon/geelong-60770-aus-bom',
  williamstown: 'ticon/melbourne_williamstown-60780-aus-bom',
  'stony-point': 'ticon/western_port_stony_point-60710-aus-bom',
};

/**
 * The database puts Point Lonsdale on land at the foot of its jetty, where the nearest wet cell is
 * on the ocean side of the point. The jetty's head (OpenStreetMap) is on the bay side.
 */
const GAUGE_POSITIONS: Record<string, Position | undefined> = {
  'point-lonsdale': { lat: -38.291621, lon: 144.616819 },
};

/** Station names in the secondary ports' table. */
const SECONDARY_PORT_NAMES = {
  flinders: 'Flinders Jetty',
  cowes: 'Cowes Jetty',
  'san-remo': 'San Remo',
  tooradin: 'Tooradin (Western Port)',
};

/** The sources' spellings that differ from the model's. */
const CONSTITUENT_RENAMES: Record<string, string> = {
  LDA2: 'LAMBDA2',
  EPS2: 'EP2',
  SGM: 'SIGMA1',
  SIG1: 'SIGMA1',
};

export type StationId = keyof typeof GAUGE_IDS | keyof typeof SECONDARY_PORT_NAMES;

export interface TideStation extends Position {
  id: StationId;
  /** Water level in metres, by constituent name. */
  phasors: Record<string, Phasor>;
}

export type TideStations = Record<StationId, TideStation>;

function createStation(id: string, position: Position, phasors: [string, Phasor][]): TideStation {
  return {
    id: id as StationId,
    lat: position.lat,
    lon: position.lon,
    phasors: Object.fromEntries(
      phasors.map(([name, phasor]) => [CONSTITUENT_RENAMES[name] ?? name, phasor]),
    ),
  };
}

export function readTideStations(dataDirectory: string): TideStations {
  const gauges = Object.entries(GAUGE_IDS).map(([id, databaseId]) => {
    const gauge = stationsById.get(databaseId);
    if (!gauge) throw new Error(`@neaps/tide-database has no station "${databaseId}".`);
    return createStation(
      id,
      GAUGE_POSITIONS[id] ?? { lat: gauge.latitude, lon: gauge.longitude },
      gauge.harmonic_constituents.map(({ name, amplitude, phase }) => [
        name,
        createPhasor(amplitude, phase),
      ]),
    );
  });
  const table = readSecondaryPorts(dataDirectory);
  const ports = Object.entries(SECONDARY_PORT_NAMES).map(([id, name]) => {
    const port = table.find((entry) => entry.name === name);
    if (!port) throw new Error(`The secondary ports' table has no station "${name}".`);
    return createStation(id, port, Object.entries(port.phasors));
  });
  return Object.fromEntries(
    [...gauges, ...ports].map((station) => [station.id, station]),
  ) as TideStations;
}

export function getStationPhasor(station: TideStation, name: string): Phasor {
  const phasor: Phasor | undefined = station.phasors[name];
  if (!phasor) throw new Error(`Station "${station.id}" has no constituent "${name}".`);
  return phasor;
}
