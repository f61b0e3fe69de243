import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { PNG } from 'pngjs';

import { METRES_PER_DEGREE_LAT, METRES_PER_DEGREE_LON } from '@/prediction/geometry';
import { findAxisIndex } from '@/prediction/gridSearch';
import type { GridAxes } from '@/prediction/tidalModel';

const PIXEL_SIZE_M = 50;
const LAND_COLOR = [225, 220, 205];
const COLOR_RAMP = [
  [30, 20, 80],
  [40, 110, 230],
  [30, 210, 190],
  [160, 240, 60],
  [255, 170, 40],
  [200, 20, 10],
];

function getColor(fraction: number): number[] {
  if (Number.isNaN(fraction)) return LAND_COLOR;
  const position = Math.min(0.999, Math.max(0, fraction)) * (COLOR_RAMP.length - 1);
  const [start, end] = COLOR_RAMP.slice(Math.floor(position));
  return start.map((channel, index) => channel + (end[index] - channel) * (position % 1));
}

/** Writes a map of `getFraction`, dark blue at 0 to red at 1 and land at NaN, as a PNG file. */
export function drawField(
  path: string,
  { lons, lats }: GridAxes,
  getFraction: (gridIndex: number) => number,
): void {
  const lonStepDeg = PIXEL_SIZE_M / METRES_PER_DEGREE_LON;
  const latStepDeg = PIXEL_SIZE_M / METRES_PER_DEGREE_LAT;
  const northLat = lats[lats.length - 1];
  const image = new PNG({
    width: Math.floor((lons[lons.length - 1] - lons[0]) / lonStepDeg),
    height: Math.floor((northLat - lats[0]) / latStepDeg),
  });
  const colours = Array.from({ length: lons.length * lats.length }, (_, index) => [
    ...getColor(getFraction(index)),
    255,
  ]);
  for (let y = 0; y < image.height; y++) {
    const row = findAxisIndex(lats, northLat - y * latStepDeg);
    for (let x = 0; x < image.width; x++) {
      const column = findAxisIndex(lons, lons[0] + x * lonStepDeg);
      image.data.set(colours[row * lons.length + column], 4 * (y * image.width + x));
    }
  }
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, PNG.sync.write(image));
}
