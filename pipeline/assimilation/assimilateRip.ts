import { getPlanarDistanceM } from '@/prediction/geometry';
import { findSiteGridIndex, getGridPosition } from '@/prediction/gridSearch';
import { RIP_SITE } from '@/prediction/sites';

import { projectTerms } from '../harmonics/principalAxis';
import type { CurrentNodes } from '../output/currentNodes';
import type { StreamEvent } from '../references/referenceTables';
import { createRipCorrection } from './ripCorrection';
import { fitRipTable, RIP_AXIS_DEG } from './ripFit';

export interface RipAssimilation {
  currentNodes: CurrentNodes;
  /** The solver's flow along the Rip's axis, before assimilation. */
  solverAlongTerms: Float64Array;
}

/** Corrects Port Phillip's currents so that the Rip's node follows the table's `events`. */
export function assimilateRip(
  currentNodes: CurrentNodes,
  events: readonly StreamEvent[],
): RipAssimilation {
  const { nodes } = currentNodes;
  const ripIndex = findSiteGridIndex(
    currentNodes,
    RIP_SITE,
    (index) => nodes[index]?.depthM ?? NaN,
  );
  const ripNode = nodes[ripIndex];
  if (!ripNode) throw new Error('The current grid has no node at the Rip.');

  const solverAlongTerms = projectTerms(ripNode.terms, RIP_AXIS_DEG);
  const fit = fitRipTable(events, solverAlongTerms);
  const correctTerms = createRipCorrection(fit, ripNode.terms, solverAlongTerms);
  const ripPosition = getGridPosition(currentNodes, ripIndex);
  const correctedNodes = nodes.map((node, index) => {
    const distanceM = getPlanarDistanceM(ripPosition, getGridPosition(currentNodes, index));
    return node && { ...node, terms: correctTerms(node.terms, distanceM) };
  });
  return { currentNodes: { ...currentNodes, nodes: correctedNodes }, solverAlongTerms };
}
