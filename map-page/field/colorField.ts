import { getGridPosition } from '@/prediction/gridSearch';
import { memoiseByObject } from '@/prediction/memoise';
import type { GridAxes, TidalModel } from '@/prediction/tidalModel';
import { isWaterAt } from '@/prediction/waterMask';

import { clamp } from '../geometry/clamp';
import type { Rgb } from './colorRamp';
import { createEdgeFade } from './edgeFade';

/** The number of values that one byte of a texel distinguishes. */
export const COLOR_TABLE_SIZE = 256;

/** A quantity on a rectilinear grid, ready for upload as textures. */
export interface ColorField {
  axes: GridAxes;
  /** RGBA per grid point: the value as a fraction of the scale, is known, opacity, has water. */
  texels: Uint8Array;
  /** `COLOR_TABLE_SIZE` RGBA colours from 0 to the scale's maximum, not premultiplied. */
  colorTable: Uint8Array;
  /** True for a field of 0 and 1 that is drawn as hatching where it is 1. */
  isHatched: boolean;
}

export interface ColorScale {
  maxValue: number;
  getColor(value: number): Rgb;
  getOpacity(value: number): number;
  isHatched?: boolean;
}

/** Returns the value at an index: NaN if it is unknown, and null where there is no water. */
type GridSampler = (index: number) => number | null;

/** `edgeFade` holds the opacity of each grid point; see `createEdgeFade`. */
export function createColorField(
  axes: GridAxes,
  edgeFade: Uint8Array,
  scale: ColorScale,
  getValue: GridSampler,
): ColorField {
  const texels = new Uint8Array(4 * edgeFade.length);
  for (let gridIndex = 0; gridIndex < edgeFade.length; gridIndex++) {
    const value = getValue(gridIndex);
    if (value === null) continue;
    texels[4 * gridIndex + 2] = edgeFade[gridIndex];
    texels[4 * gridIndex + 3] = 255;
    if (Number.isNaN(value)) continue;
    texels[4 * gridIndex] = Math.round(255 * clamp(value / scale.maxValue, 0, 1));
    texels[4 * gridIndex + 1] = 255;
  }
  return { axes, texels, colorTable: getColorTable(scale), isHatched: scale.isHatched ?? false };
}

const getEdgeFades = memoiseByObject(({ bays, waterMask }: TidalModel) =>
  bays.map(({ currents }) =>
    createEdgeFade(
      currents,
      (index) => isWaterAt(waterMask, getGridPosition(currents, index)),
      (index) => currents.nodeIndexes[index] >= 0,
    ),
  ),
);

/** Like `createColorField`, for values at the wet nodes of one bay's current grid. */
export function createNodeColorField(
  model: TidalModel,
  bayIndex: number,
  scale: ColorScale,
  getNodeValue: GridSampler,
): ColorField {
  const grid = model.bays[bayIndex].currents;
  const { nodeIndexes } = grid;
  return createColorField(grid, getEdgeFades(model)[bayIndex], scale, (gridIndex) =>
    nodeIndexes[gridIndex] < 0 ? null : getNodeValue(nodeIndexes[gridIndex]),
  );
}

const getColorTable = memoiseByObject(({ maxValue, getColor, getOpacity }: ColorScale) => {
  const table = new Uint8Array(4 * COLOR_TABLE_SIZE);
  for (let index = 0; index < COLOR_TABLE_SIZE; index++) {
    const value = (maxValue * index) / (COLOR_TABLE_SIZE - 1);
    table.set(getColor(value), 4 * index);
    table[4 * index + 3] = Math.round(255 * getOpacity(value));
  }
  return table;
});
