import * as fc from 'fast-check';

import { createView } from '../../map-page/geometry/mercator';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

export const PHONE_VIEW = createView({ lat: -38.3, lon: 144.68, zoom: 11 }, 390, 844);

export const cameraArbitrary = fc.record({
  lat: fc.double({ min: -40, max: -36, noNaN: true }),
  lon: fc.double({ min: 143, max: 147, noNaN: true }),
  zoom: fc.double({ min: 5, max: 17, noNaN: true }),
});

export function createBoxRing(west, south, east, north) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}
