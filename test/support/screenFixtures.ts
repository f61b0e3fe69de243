import * as tidalModelStore from '@/services/tidalModelStore';

import { createUniformTidalModel, type SyntheticNode } from './tidalModels';

export function createSpot(values = {}) {
  return {
    id: 'reef-a',
    name: 'Reef A',
    lat: -38.29,
    lon: 144.72,
    isHidden: false,
    source: 'map',
    createdAtMs: 0,
    ...values,
  };
}

/** Gives the screens the same synthetic tide everywhere, until `jest.restoreAllMocks`. */
export function mockTidalModel(node: SyntheticNode) {
  const model = createUniformTidalModel(node);
  jest.spyOn(tidalModelStore, 'getTidalModel').mockReturnValue(model);
  return model;
}
