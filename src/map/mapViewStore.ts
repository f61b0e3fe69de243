import { z } from 'zod';

import { createStoredRecord } from '@/storage/storedRecord';

import {
  cameraSchema,
  currentModeSchema,
  type MapCamera,
  weatherLayerSchema,
} from './protocol/messages';

const layerChoicesSchema = z.object({
  currentMode: currentModeSchema,
  weatherLayer: weatherLayerSchema,
  isSeabedVisible: z.boolean(),
  areDryingBanksVisible: z.boolean(),
});

export type LayerChoices = z.infer<typeof layerChoicesSchema>;

export const layerChoicesRecord = createStoredRecord<LayerChoices>({
  key: 'mapLayers',
  version: 1,
  schema: layerChoicesSchema,
  defaultValue: {
    currentMode: 'arrows',
    weatherLayer: 'none',
    isSeabedVisible: false,
    areDryingBanksVisible: true,
  },
  label: 'map layers',
});

/** A null camera is the default view of the Heads. */
export const cameraRecord = createStoredRecord<{ camera: MapCamera | null }>({
  key: 'mapCamera',
  version: 1,
  schema: z.object({ camera: cameraSchema.nullable() }),
  defaultValue: { camera: null },
  label: 'map view',
});

export function updateLayerChoices(changes: Partial<LayerChoices>): void {
  void layerChoicesRecord.apply((choices) => ({ ...choices, ...changes }));
}

export function storeCamera(camera: MapCamera): void {
  void cameraRecord.apply(() => ({ camera }));
}
