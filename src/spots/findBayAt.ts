import type { BayId, Position } from '@/prediction/geometry';
import { findPointWeights } from '@/prediction/pointWeights';
import { getTidalModel } from '@/services/tidalModelStore';

/**
 * Null on land and outside the model. Unlike `getPredictionPoint`, it leaves the prediction cache
 * alone, so it suits a dragged pin and long lists.
 */
export function findBayAt(position: Position): BayId | null {
  const model = getTidalModel();
  const weights = findPointWeights(model, position);
  return weights && model.bays[weights.bayIndex].bay;
}
