import { getPlanarDistanceM, type Position } from '@/prediction/geometry';
import { findSiteGridIndex } from '@/prediction/gridSearch';
import { type CurrentWeights, findShoreOrWaterWeights } from '@/prediction/gridWeights';
import { type Site, SITES } from '@/prediction/sites';
import type { TidalModel } from '@/prediction/tidalModel';
import { isAtOrBesideWater } from '@/prediction/waterMask';

/** A position this close to a site is predicted as that site. */
const SITE_RADIUS_M = 60;
/** The site's node fades into plain interpolation by this distance, which leaves no step. */
const BLEND_RADIUS_M = 160;

export interface PointWeights extends CurrentWeights {
  /** The site whose prediction this is, if any. */
  site: Site | null;
}

function findNearestSite(position: Position): { site: Site; distanceM: number } {
  let nearest = { site: SITES[0], distanceM: Infinity };
  for (const site of SITES) {
    const distanceM = getPlanarDistanceM(position, site);
    if (distanceM < nearest.distanceM) nearest = { site, distanceM };
  }
  return nearest;
}

function findSiteWeights(model: TidalModel, site: Site): PointWeights | null {
  const bayIndex = model.bays.findIndex(({ bay }) => bay === site.bay);
  if (bayIndex < 0) return null;
  const grid = model.bays[bayIndex].currents;
  const gridIndex = findSiteGridIndex(
    grid,
    site,
    (index) => grid.depthsM[grid.nodeIndexes[index]] ?? NaN,
  );
  if (gridIndex < 0) return null;
  return { bayIndex, nodes: [grid.nodeIndexes[gridIndex]], weights: [1], site };
}

/** One node at a site, and bilinear weights elsewhere. Null where there is no data. */
export function findPointWeights(model: TidalModel, position: Position): PointWeights | null {
  const { site, distanceM } = findNearestSite(position);
  const atSite = distanceM < BLEND_RADIUS_M ? findSiteWeights(model, site) : null;
  if (atSite && distanceM <= SITE_RADIUS_M) return atSite;
  if (!isAtOrBesideWater(model.waterMask, position)) return null;

  const interpolated = findShoreOrWaterWeights(model, position);
  if (!interpolated) return atSite && { ...atSite, site: null };
  if (!atSite) return { ...interpolated, site: null };
  const siteShare = (BLEND_RADIUS_M - distanceM) / (BLEND_RADIUS_M - SITE_RADIUS_M);
  return {
    bayIndex: interpolated.bayIndex,
    nodes: [...atSite.nodes, ...interpolated.nodes],
    weights: [siteShare, ...interpolated.weights.map((weight) => weight * (1 - siteShare))],
    site: null,
  };
}
