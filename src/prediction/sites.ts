import type { BayId, Position } from '@/prediction/geometry';

export interface Site extends Position {
  id: string;
  name: string;
  bay: BayId;
}

/** The only site with an official table of tidal streams. */
export const RIP_SITE: Site = {
  id: 'the-rip',
  name: 'The Rip',
  bay: 'PP',
  lat: -38.303,
  lon: 144.626,
};

export const SITES: readonly Site[] = [
  RIP_SITE,
  { id: 'lonsdale-wall', name: 'Lonsdale Wall', bay: 'PP', lat: -38.293732, lon: 144.625467 },
  { id: 'popes-eye', name: "Pope's Eye", bay: 'PP', lat: -38.275849, lon: 144.698548 },
  { id: 'portsea-hole', name: 'Portsea Hole', bay: 'PP', lat: -38.3114, lon: 144.71085 },
  { id: 'hurricane-wreck', name: 'Hurricane wreck', bay: 'PP', lat: -38.340917, lon: 144.8718 },
  { id: 'portsea-pier', name: 'Portsea Pier', bay: 'PP', lat: -38.31845, lon: 144.713383 },
  { id: 'queenscliff-pier', name: 'Queenscliff Pier', bay: 'PP', lat: -38.26836, lon: 144.66858 },
  { id: 'blairgowrie-pier', name: 'Blairgowrie Pier', bay: 'PP', lat: -38.356783, lon: 144.7736 },
  { id: 'rye-pier', name: 'Rye Pier', bay: 'PP', lat: -38.366133, lon: 144.822967 },
  { id: 'western-entrance', name: 'Western Entrance', bay: 'WP', lat: -38.45266, lon: 145.17434 },
  { id: 'cowes-jetty', name: 'Cowes Jetty', bay: 'WP', lat: -38.4462, lon: 145.2398 },
  { id: 'stony-point-jetty', name: 'Stony Point Jetty', bay: 'WP', lat: -38.373, lon: 145.2233 },
  { id: 'san-remo-bridge', name: 'San Remo Bridge', bay: 'WP', lat: -38.51865, lon: 145.36452 },
  { id: 'san-remo-jetty', name: 'San Remo Jetty', bay: 'WP', lat: -38.520561, lon: 145.364778 },
];

export function findSiteById(id: string): Site | undefined {
  return SITES.find((site) => site.id === id);
}
