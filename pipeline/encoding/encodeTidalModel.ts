import { getTermCount } from '@/prediction/astronomy';
import { wrapDegrees } from '@/prediction/geometry';
import {
  type CurrentGrid,
  type LevelGrid,
  type NodeGrid,
  type QuantisedTerms,
  TIDAL_MODEL_FORMAT,
  type TidalModel,
} from '@/prediction/tidalModel';

import { encodeContainer } from './encodeContainer';
import { encodeWaterMask } from './encodeWaterMask';
import type {
  CurrentGridSource,
  GridSource,
  LevelGridSource,
  TidalModelSource,
} from './tidalModelSource';

/** The mean and the first ten constituents. */
const MAJOR_TERM_COUNT = 21;
const INT16_MAX = 32_767;
const INT8_MAX = 127;
const UINT8_MAX = 255;

function readFiniteValue(values: ArrayLike<number>, index: number): number {
  if (!Number.isFinite(values[index])) {
    throw new Error(`Expected a finite value at index ${index}, found ${values[index]}.`);
  }
  return values[index];
}

function indexNodes({ lons, lats, isWet }: GridSource): { grid: NodeGrid; gridIndexes: number[] } {
  const nodeIndexes = new Int32Array(lons.length * lats.length).fill(-1);
  const gridIndexes: number[] = [];
  for (let gridIndex = 0; gridIndex < nodeIndexes.length; gridIndex++) {
    if (isWet[gridIndex]) nodeIndexes[gridIndex] = gridIndexes.push(gridIndex) - 1;
  }
  return { grid: { lons, lats, nodeIndexes }, gridIndexes };
}

function quantiseTerms(
  terms: ArrayLike<number>,
  termCount: number,
  gridIndexes: number[],
): QuantisedTerms {
  const majorTermCount = Math.min(MAJOR_TERM_COUNT, termCount);
  const minorTermCount = termCount - majorTermCount;
  const quantiseGroup = (
    output: Int16Array | Int8Array,
    firstTerm: number,
    groupSize: number,
    maxInteger: number,
  ): Float32Array =>
    Float32Array.from(gridIndexes, (gridIndex, node) => {
      const values = Array.from({ length: groupSize }, (_, term) =>
        readFiniteValue(terms, gridIndex * termCount + firstTerm + term),
      );
      const scale = Math.max(0, ...values.map(Math.abs)) / maxInteger;
      const integers = values.map((value) => (scale === 0 ? 0 : Math.round(value / scale)));
      output.set(integers, node * groupSize);
      return scale;
    });

  const majorValues = new Int16Array(gridIndexes.length * majorTermCount);
  const minorValues = new Int8Array(gridIndexes.length * minorTermCount);
  const majorScales = quantiseGroup(majorValues, 0, majorTermCount, INT16_MAX);
  const minorScales = quantiseGroup(minorValues, majorTermCount, minorTermCount, INT8_MAX);
  return { majorTermCount, minorTermCount, majorValues, minorValues, majorScales, minorScales };
}

function encodeCurrentGrid(source: CurrentGridSource, termCount: number): CurrentGrid {
  const { grid, gridIndexes } = indexNodes(source);
  const selectNodes = (values: ArrayLike<number>): number[] =>
    gridIndexes.map((gridIndex) => readFiniteValue(values, gridIndex));
  return {
    ...grid,
    depthsM: Float32Array.from(selectNodes(source.depthsM)),
    depthQualityCodes: Uint8Array.from(selectNodes(source.depthQualityCodes)),
    floodDirectionsDeg: Uint16Array.from(selectNodes(source.floodDirectionsDeg), (directionDeg) =>
      wrapDegrees(Math.round(directionDeg)),
    ),
    slackUncertaintiesMin: Uint8Array.from(selectNodes(source.slackUncertaintiesMin), (minutes) =>
      Math.min(UINT8_MAX, Math.ceil(minutes)),
    ),
    eastTerms: quantiseTerms(source.eastTerms, termCount, gridIndexes),
    northTerms: quantiseTerms(source.northTerms, termCount, gridIndexes),
  };
}

function encodeLevelGrid(source: LevelGridSource, termCount: number): LevelGrid {
  const { grid, gridIndexes } = indexNodes(source);
  return { ...grid, levelTerms: quantiseTerms(source.levelTerms, termCount, gridIndexes) };
}

/** Returns the content of `assets/data/currents.bin`. Throws on a non-finite value at a wet node. */
export function encodeTidalModel(source: TidalModelSource): Uint8Array {
  const { currentConstituents, levelConstituents, ripSlackError, bays } = source;
  const model: TidalModel = {
    currentConstituents,
    levelConstituents,
    ripSlackError,
    waterMask: encodeWaterMask(
      bays.map((bay) => bay.currents),
      source.isWaterAt,
    ),
    bays: bays.map(({ bay, currents, levels }) => ({
      bay,
      currents: encodeCurrentGrid(currents, getTermCount(currentConstituents)),
      levels: encodeLevelGrid(levels, getTermCount(levelConstituents)),
    })),
  };
  return encodeContainer(model, TIDAL_MODEL_FORMAT);
}
