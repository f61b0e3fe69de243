import { getTermCount } from '@/prediction/astronomy';
import type { Position } from '@/prediction/geometry';
import { getGridPosition } from '@/prediction/gridSearch';

import type { CurrentGridSource } from '../encoding/tidalModelSource';
import { CURRENT_CONSTITUENTS } from '../harmonics/constituents';
import { type Phasor, readPhasor } from '../harmonics/phasor';
import { findFloodDirectionDeg } from '../harmonics/principalAxis';
import type { CurrentNode, CurrentNodes } from './currentNodes';
import { packTerms } from './subgrid';

const M2_INDEX = CURRENT_CONSTITUENTS.indexOf('M2');

/** `bayM2` is the M2 of the level inside the bay, whose rise defines the flood. */
export function packCurrentGrid(
  currentNodes: CurrentNodes,
  bayM2: Phasor,
  getSlackSpreadMin: (position: Position) => number,
): CurrentGridSource {
  const { lons, lats, nodes } = currentNodes;
  const mapNodes = (getValue: (node: CurrentNode, gridIndex: number) => number): number[] =>
    nodes.map((node, gridIndex) => (node ? getValue(node, gridIndex) : 0));
  const packComponent = (component: 'east' | 'north'): Float64Array =>
    packTerms(
      nodes.map((node) => node?.terms[component]),
      getTermCount(CURRENT_CONSTITUENTS),
    );
  return {
    lons,
    lats,
    isWet: mapNodes(() => 1),
    depthsM: mapNodes((node) => node.depthM),
    depthQualityCodes: mapNodes((node) => node.depthQualityCode),
    floodDirectionsDeg: mapNodes(({ terms: { east, north } }) =>
      findFloodDirectionDeg(readPhasor(east, M2_INDEX), readPhasor(north, M2_INDEX), bayM2),
    ),
    slackUncertaintiesMin: mapNodes((_, gridIndex) =>
      getSlackSpreadMin(getGridPosition(currentNodes, gridIndex)),
    ),
    eastTerms: packComponent('east'),
    northTerms: packComponent('north'),
  };
}
