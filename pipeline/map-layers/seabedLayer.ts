import { join } from 'node:path';

import type { Feature } from 'geojson';

import { computeDistancesM } from '../depth/distanceField';
import { resampleGeoTiff } from '../depth/geoTiff';
import { createMask, getCellCentre, type Grid } from '../depth/grid';
import { blurRaster } from '../depth/smoothing';
import { createPolygonFeatures } from './features';
import { traceOutlines } from './outlines';

/** Values of habitat-classes.json. Every other class says nothing of the substrate, so is mixed. */
const HABITAT_CLASSES = { mud: 2, sand: 3, reef: 4, seagrass: 6 };

const DETAILED_RADIUS_M = 70;
const REGIONAL_RADIUS_M = 350;
/** The detailed raster replaces the regional one over this distance from its edge. */
const BLEND_DISTANCE_M = 700;
/** Half the width of the straight strips that shipping channels leave in the source. */
const MUD_GAP_RADIUS_M = 2000;
const UNMAPPED_GAP_RADIUS_M = 800;
/** The shipping lane that runs north to Melbourne through the mud basin. */
const SHIPPING_LANE = { westLon: 144.86, eastLon: 144.97 };
/** Below one half, so that smoothing does not erase narrow reefs and seagrass beds. */
const MIN_COVER_FRACTION = 0.42;
const OUTLINE_OPTIONS = { minAreaM2: 60_000, toleranceM: 12 };

export interface HabitatRasters {
  /** Class values; NaN where unmapped. */
  detailed: Float32Array;
  regional: Float32Array;
}

export async function readHabitat(dataDirectory: string, grid: Grid): Promise<HabitatRasters> {
  const readClasses = async (fileName: string): Promise<Float32Array> =>
    (await resampleGeoTiff(join(dataDirectory, 'geo', fileName), grid, 'nearest')).bands[0];
  return {
    detailed: await readClasses('habitat-south-port-phillip-34m.tif'),
    regional: await readClasses('habitat-regional-620m.tif'),
  };
}

/** Polygons in painting order: the whole mapped area as "mixed", then each specific kind. */
export function buildSeabedLayer(
  grid: Grid,
  { detailed, regional }: HabitatRasters,
  isLand: Uint8Array,
): Feature[] {
  const isRegionalOnly = createMask(
    grid,
    (index) => Number.isNaN(detailed[index]) && !Number.isNaN(regional[index]) && !isLand[index],
  );
  const regionalDistancesM = computeDistancesM(
    grid,
    openMask(grid, isRegionalOnly, REGIONAL_RADIUS_M),
  );
  const classes = detailed.map((value, index) => (Number.isNaN(value) ? regional[index] : value));

  const createFeatures = (kind: string, mask: Uint8Array, detailedRadiusM: number): Feature[] => {
    const regionalCover = blurRaster(grid, mask, REGIONAL_RADIUS_M);
    const cover = blurRaster(grid, mask, detailedRadiusM).map((detailedCover, index) => {
      const weight = Math.min(1, regionalDistancesM[index] / BLEND_DISTANCE_M);
      return regionalCover[index] + weight * (detailedCover - regionalCover[index]);
    });
    return createPolygonFeatures(traceOutlines(grid, cover, MIN_COVER_FRACTION, OUTLINE_OPTIONS), {
      kind,
    });
  };
  const selectClass = (value: number): Uint8Array =>
    createMask(grid, (index) => classes[index] === value);
  const isMapped = createMask(
    grid,
    (index) => isLand[index] === 1 || !Number.isNaN(classes[index]),
  );

  return [
    ...createFeatures('mixed', closeMask(grid, isMapped, UNMAPPED_GAP_RADIUS_M), REGIONAL_RADIUS_M),
    ...createFeatures(
      'mud',
      fillShippingLane(grid, selectClass(HABITAT_CLASSES.mud)),
      REGIONAL_RADIUS_M,
    ),
    ...createFeatures('sand', selectClass(HABITAT_CLASSES.sand), DETAILED_RADIUS_M),
    ...createFeatures('seagrass', selectClass(HABITAT_CLASSES.seagrass), DETAILED_RADIUS_M),
    ...createFeatures('reef', selectClass(HABITAT_CLASSES.reef), DETAILED_RADIUS_M),
  ];
}

function fillShippingLane(grid: Grid, isMud: Uint8Array): Uint8Array {
  const isClosedMud = closeMask(grid, isMud, MUD_GAP_RADIUS_M);
  return isMud.map((value, index) => {
    const [lon] = getCellCentre(grid, index);
    return lon > SHIPPING_LANE.westLon && lon < SHIPPING_LANE.eastLon ? isClosedMud[index] : value;
  });
}

/** The cells further than `radiusM` from every set cell. */
function selectDistantCells(grid: Grid, mask: Uint8Array, radiusM: number): Uint8Array {
  const distancesM = computeDistancesM(grid, mask);
  return createMask(grid, (index) => distancesM[index] > radiusM);
}

/** Morphological closing: fills gaps narrower than twice `radiusM`. */
function closeMask(grid: Grid, mask: Uint8Array, radiusM: number): Uint8Array {
  return selectDistantCells(grid, selectDistantCells(grid, mask, radiusM), radiusM);
}

/** Morphological opening: removes parts narrower than twice `radiusM`. */
function openMask(grid: Grid, mask: Uint8Array, radiusM: number): Uint8Array {
  const invert = (values: Uint8Array): Uint8Array => values.map((value) => 1 - value);
  return invert(closeMask(grid, invert(mask), radiusM));
}
