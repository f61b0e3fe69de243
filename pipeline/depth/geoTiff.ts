import { fromFile, type GeoTIFFImage } from 'geotiff';
import proj4 from 'proj4';

import { METRES_PER_DEGREE_LON } from '@/prediction/geometry';

import { getCellCount, getColumnLon, getRowLat, type Grid } from './grid';

/** Projection is computed at every 32nd column and is linear to within centimetres between them. */
const PROJECTION_COLUMN_STEP = 32;
/** EPSG codes of MGA zone 55 (GDA94, GDA2020), which is within 2 m of WGS84 UTM zone 55S. */
const MGA_ZONE_55_CODES = [28355, 7855];

export interface ResampledRaster {
  /** One array per band; NaN outside the file's extent and at its nodata value. */
  bands: Float32Array[];
  /** Approximate pixel size of the source file. */
  resolutionM: number;
}

/** Reads the part of a north-up GeoTIFF that covers `grid`, and resamples it to the cell centres. */
export async function resampleGeoTiff(
  path: string,
  grid: Grid,
  method: 'nearest' | 'bilinear',
): Promise<ResampledRaster> {
  const file = await fromFile(path);
  try {
    const image = await file.getImage();
    const { xs, ys } = computePixelCoordinates(image, grid, getProjectionName(image, path));
    const [left, right] = getPixelRange(xs, image.getWidth());
    const [top, bottom] = getPixelRange(ys, image.getHeight());
    if (left >= right || top >= bottom) throw new Error(`${path} does not overlap the depth grid`);

    const rasters = await image.readRasters({ window: [left, top, right, bottom] });
    const noData = Math.fround(image.getGDALNoData() ?? NaN);
    const samplePixels = method === 'nearest' ? sampleNearest : sampleBilinear;
    const bands = (rasters as ArrayLike<number>[]).map((raster) => {
      const values = new Float32Array(raster).map((value) => (value === noData ? NaN : value));
      const pixels = { values, width: right - left, height: bottom - top };
      return xs.map((x, index) => samplePixels(pixels, x - left, ys[index] - top));
    });
    const isProjected = image.getGeoKeys().ProjectedCSTypeGeoKey !== undefined;
    return {
      bands,
      resolutionM: image.getResolution()[0] * (isProjected ? 1 : METRES_PER_DEGREE_LON),
    };
  } finally {
    await file.close();
  }
}

function getProjectionName(image: GeoTIFFImage, path: string): string {
  const geoKeys = image.getGeoKeys();
  if (!geoKeys) throw new Error(`${path} has no GeoTIFF keys`);
  // The geographic datums in use here (WGS84, GDA94, GDA2020) agree to within 2 m.
  const code: number = geoKeys.ProjectedCSTypeGeoKey ?? 4326;
  const name = `EPSG:${MGA_ZONE_55_CODES.includes(code) ? 32755 : code}`;
  if (!proj4.defs(name)) {
    throw new Error(`${path} uses unsupported ${name}; reproject it to EPSG:4326`);
  }
  return name;
}

/** The fractional pixel coordinates of each cell centre; pixel centres are integers. */
function computePixelCoordinates(
  image: GeoTIFFImage,
  grid: Grid,
  projectionName: string,
): { xs: Float32Array; ys: Float32Array } {
  const projection = proj4('EPSG:4326', projectionName);
  const [originX, originY] = image.getOrigin();
  const [stepX, stepY] = image.getResolution();
  const centreOffset = image.pixelIsArea() ? 0.5 : 0;
  const projectCell = (column: number, row: number): number[] => {
    const [x, y] = projection.forward([getColumnLon(grid, column), getRowLat(grid, row)]);
    return [(x - originX) / stepX - centreOffset, (y - originY) / stepY - centreOffset];
  };

  const xs = new Float32Array(getCellCount(grid));
  const ys = new Float32Array(xs.length);
  for (let row = 0; row < grid.rowCount; row++) {
    for (let start = 0; start < grid.columnCount; start += PROJECTION_COLUMN_STEP) {
      const end = Math.min(grid.columnCount, start + PROJECTION_COLUMN_STEP);
      const [startX, startY] = projectCell(start, row);
      const [endX, endY] = projectCell(end, row);
      for (let column = start; column < end; column++) {
        const fraction = (column - start) / (end - start);
        xs[row * grid.columnCount + column] = startX + fraction * (endX - startX);
        ys[row * grid.columnCount + column] = startY + fraction * (endY - startY);
      }
    }
  }
  return { xs, ys };
}

function getPixelRange(coordinates: Float32Array, pixelCount: number): [number, number] {
  let [minimum, maximum] = [Infinity, -Infinity];
  for (let index = 0; index < coordinates.length; index++) {
    minimum = Math.min(minimum, coordinates[index]);
    maximum = Math.max(maximum, coordinates[index]);
  }
  return [Math.max(0, Math.floor(minimum)), Math.min(pixelCount, Math.floor(maximum) + 2)];
}

interface Pixels {
  values: Float32Array;
  width: number;
  height: number;
}

function sampleNearest({ values, width, height }: Pixels, x: number, y: number): number {
  const column = Math.round(x);
  const row = Math.round(y);
  const isInside = column >= 0 && column < width && row >= 0 && row < height;
  return isInside ? values[row * width + column] : NaN;
}

/** Bilinear interpolation over the valid neighbours; NaN where the nearest pixel is invalid. */
function sampleBilinear(pixels: Pixels, x: number, y: number): number {
  if (Number.isNaN(sampleNearest(pixels, x, y))) return NaN;
  let weightedSum = 0;
  let weightSum = 0;
  for (let row = Math.floor(y); row <= y + 1; row++) {
    for (let column = Math.floor(x); column <= x + 1; column++) {
      const value = sampleNearest(pixels, column, row);
      if (Number.isNaN(value)) continue;
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      weightedSum += weight * value;
      weightSum += weight;
    }
  }
  return weightedSum / weightSum;
}
