export interface DataCredit {
  publisher: string;
  contribution: string;
  /** Present where the licence asks for a link. */
  url?: string;
}

export const BUREAU_CONDITIONS_URL = 'https://www.bom.gov.au/other/copyright.shtml';

export const DATA_CREDITS: DataCredit[] = [
  {
    publisher: 'Bureau of Meteorology',
    contribution: 'Tidal streams at the Rip and tides at Stony Point. © Commonwealth of Australia.',
  },
  { publisher: 'TICON-4, through Neaps', contribution: 'Tide gauge harmonics. CC BY 4.0.' },
  {
    publisher: 'State of Victoria',
    contribution: 'Depths and contours from DEECA CoastKit. Shoreline from Vicmap, CC BY 4.0.',
  },
  { publisher: 'Seamap Australia (IMAS)', contribution: 'Seabed habitat, generalised.' },
  {
    publisher: 'OpenStreetMap contributors',
    contribution: 'Tidal flats, piers, seamarks and place names. ODbL.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    publisher: 'Copernicus',
    contribution: 'Western Port’s banks, from modified Sentinel-2 data of 2021.',
  },
  {
    publisher: 'CSIRO',
    contribution: 'The COMPAS tidal model, for comparison only. CC BY-SA 4.0.',
  },
  { publisher: 'Open-Meteo, ECMWF and NOAA', contribution: 'Wind and swell forecasts. CC BY 4.0.' },
  { publisher: 'MapLibre', contribution: 'Map rendering. BSD 3-Clause.' },
];
