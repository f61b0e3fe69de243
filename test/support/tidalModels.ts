import { BOTH_BAYS_BOUNDS, RADIANS_PER_DEGREE } from '@/prediction/geometry';
import { getGridPosition } from '@/prediction/gridSearch';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { decodeTidalModel, DEPTH_QUALITIES, type DepthQuality } from '@/prediction/tidalModel';

import { encodeTidalModel } from '../../pipeline/encoding/encodeTidalModel';
import { readBundledTidalModel } from '../../scripts/bundledData';

export { readBundledFetchTable as loadBundledFetchTable } from '../../scripts/bundledData';

/** A mean, and `[amplitude, Greenwich phase in degrees]` for each constituent. */
export interface Harmonics {
  mean?: number;
  [constituent: string]: number | [number, number] | undefined;
}

export interface SyntheticNode {
  /** m/s. The flood runs east unless `floodDirectionDeg` says otherwise. */
  east?: Harmonics;
  north?: Harmonics;
  level?: Harmonics;
  depthM?: number;
  depthQuality?: DepthQuality;
  floodDirectionDeg?: number;
  slackUncertaintyMin?: number;
}

const DEFAULT_NODE: Required<SyntheticNode> = {
  east: { M2: [1.5, 0], S2: [0.3, 120] },
  north: {},
  level: { mean: 1, M2: [0.6, 90], S2: [0.15, 210] },
  depthM: 12,
  depthQuality: 'surveyed',
  floodDirectionDeg: 90,
  slackUncertaintyMin: 10,
};

/** Open water in Port Phillip, far from every site. */
export const OPEN_WATER = { lat: -38.1, lon: 144.85 };

let bundledModel: ReturnType<typeof decodeTidalModel> | undefined;

export function loadBundledTidalModel() {
  bundledModel ??= readBundledTidalModel();
  return bundledModel;
}

function listConstituents(harmonics: Harmonics[]) {
  const names = new Set(['M2', 'S2', ...harmonics.flatMap(Object.keys)]);
  return [...names].filter((name) => name !== 'mean');
}

function toTerms(harmonics: Harmonics, names: string[]) {
  const pairs = names.flatMap((name) => {
    const [amplitude, phaseDeg] = (harmonics[name] ?? [0, 0]) as [number, number];
    const phaseRad = phaseDeg * RADIANS_PER_DEGREE;
    return [amplitude * Math.cos(phaseRad), amplitude * Math.sin(phaseRad)];
  });
  return [harmonics.mean ?? 0, ...pairs];
}

interface SyntheticModelOptions {
  lons: number[];
  lats: number[];
  /** Null for a grid point without data. */
  getNode: (position: { lat: number; lon: number }) => SyntheticNode | null;
  isWaterAt?: (position: { lat: number; lon: number }) => boolean;
}

/** Encodes and decodes a model in which both bays have the same grid. */
export function createSyntheticTidalModel(options: SyntheticModelOptions) {
  const axes = { lons: Float64Array.from(options.lons), lats: Float64Array.from(options.lats) };
  const given = Array.from({ length: axes.lons.length * axes.lats.length }, (_, index) =>
    options.getNode(getGridPosition(axes, index)),
  );
  const nodes = given.map((node) => ({ ...DEFAULT_NODE, ...node }));
  const currentConstituents = listConstituents(nodes.flatMap((node) => [node.east, node.north]));
  const levelConstituents = listConstituents(nodes.map((node) => node.level));
  const grid = { ...axes, isWet: given.map((node) => (node ? 1 : 0)) };
  const currents = {
    ...grid,
    depthsM: nodes.map((node) => node.depthM),
    depthQualityCodes: nodes.map((node) => DEPTH_QUALITIES.indexOf(node.depthQuality)),
    floodDirectionsDeg: nodes.map((node) => node.floodDirectionDeg),
    slackUncertaintiesMin: nodes.map((node) => node.slackUncertaintyMin),
    eastTerms: nodes.flatMap((node) => toTerms(node.east, currentConstituents)),
    northTerms: nodes.flatMap((node) => toTerms(node.north, currentConstituents)),
  };
  const levelTerms = nodes.flatMap((node) => toTerms(node.level, levelConstituents));
  const bytes = encodeTidalModel({
    currentConstituents,
    levelConstituents,
    ripSlackError: { medianMin: 2.3, percentile80Min: 4.4, percentile95Min: 6.6 },
    isWaterAt: options.isWaterAt ?? (() => true),
    bays: (['PP', 'WP'] as const).map((bay) => ({
      bay,
      currents,
      levels: { ...grid, levelTerms },
    })),
  });
  return decodeTidalModel(bytes);
}

function createSmallModel(node: SyntheticNode) {
  const { lat, lon } = OPEN_WATER;
  return createSyntheticTidalModel({
    lons: [lon - 0.001, lon + 0.001],
    lats: [lat - 0.001, lat + 0.001],
    getNode: () => node,
  });
}

/** The same tide everywhere in both bays' bounding box, with no land. */
export function createUniformTidalModel(node: SyntheticNode = {}) {
  const { west, south, east, north } = BOTH_BAYS_BOUNDS;
  const model = createSmallModel(node);
  // Stretching a small model avoids rasterising a shoreline of 100 km in every test.
  const axes = { lons: Float64Array.of(west, east), lats: Float64Array.of(south, north) };
  return {
    ...model,
    waterMask: { ...model.waterMask, bounds: BOTH_BAYS_BOUNDS },
    bays: model.bays.map(({ bay, currents, levels }) => ({
      bay,
      currents: { ...currents, ...axes },
      levels: { ...levels, ...axes },
    })),
  };
}

export function createSyntheticPoint(node: SyntheticNode = {}) {
  return getPredictionPoint(createSmallModel(node), OPEN_WATER)!;
}
