import { getConstituentSpeedDegPerHour, getTermCount } from '@/prediction/astronomy';

import type { ForcingAnchor } from '../bays/bayConfiguration';
import { FORCING_CONSTITUENTS } from '../harmonics/constituents';
import { addPhasor, createPhasor, multiplyPhasors } from '../harmonics/phasor';
import { getStationPhasor, type TideStation, type TideStations } from '../references/tideStations';
import type { BayGrid } from './bayGrid';

/** The tide at one anchor, and its share of each open-boundary cell's level. */
export interface ForcingComponent {
  /** Over `FORCING_CONSTITUENTS`, in metres. */
  terms: Float64Array;
  weights: Float64Array;
}

/** Returns the station's terms over `FORCING_CONSTITUENTS`, scaled and delayed. */
export function createForcingTerms(
  station: TideStation,
  amplitudeFactor = 1,
  delayMin = 0,
): Float64Array {
  const terms = new Float64Array(getTermCount(FORCING_CONSTITUENTS));
  FORCING_CONSTITUENTS.forEach((name, index) => {
    const delayDeg = (getConstituentSpeedDegPerHour(name) * delayMin) / 60;
    const gain = createPhasor(amplitudeFactor, delayDeg);
    addPhasor(terms, index, multiplyPhasors(getStationPhasor(station, name), gain));
  });
  return terms;
}

function getAnchorWeight(anchors: readonly ForcingAnchor[], index: number, lon: number): number {
  const anchor = anchors[index];
  const neighbour: ForcingAnchor | undefined = anchors[lon < anchor.lon ? index - 1 : index + 1];
  return neighbour ? Math.max(0, (neighbour.lon - lon) / (neighbour.lon - anchor.lon)) : 1;
}

export function createBoundaryForcing(
  anchors: readonly ForcingAnchor[],
  grid: BayGrid,
  stations: TideStations,
): ForcingComponent[] {
  return anchors.map(({ stationId, amplitudeFactor, delayMin }, anchorIndex) => ({
    terms: createForcingTerms(stations[stationId], amplitudeFactor, delayMin),
    weights: Float64Array.from(grid.boundaryIndexes, (index) =>
      getAnchorWeight(anchors, anchorIndex, grid.lons[index % grid.lons.length]),
    ),
  }));
}
