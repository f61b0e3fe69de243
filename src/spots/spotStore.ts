import { z } from 'zod';

import { createStoredRecord } from '@/storage/storedRecord';

/**
 * All spots share one AsyncStorage entry, which Android cannot read beyond 2 MB. A spot takes at
 * most 315 bytes, with a name of 40 four-byte characters and rounded coordinates.
 */
export const MAX_SPOT_COUNT = 6000;

const spotSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  isHidden: z.boolean(),
  source: z.enum(['map', 'gpx']),
  createdAtMs: z.number(),
});

export type Spot = z.infer<typeof spotSchema>;

export const spotsRecord = createStoredRecord<Spot[]>({
  key: 'spots',
  version: 1,
  schema: z.array(spotSchema),
  defaultValue: [],
  label: 'spots',
});
