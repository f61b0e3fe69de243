import { z } from 'zod';

import { createStoredRecord } from '@/storage/storedRecord';

const filtersSchema = z.object({
  isDaylightOnly: z.boolean(),
  minLengthMin: z.number().min(0),
  turn: z.enum(['any', 'floodToEbb', 'ebbToFlood']),
});

export type WindowFilters = z.infer<typeof filtersSchema>;

export const NO_FILTERS: WindowFilters = { isDaylightOnly: false, minLengthMin: 0, turn: 'any' };

export const filtersRecord = createStoredRecord<WindowFilters>({
  key: 'plannerFilters',
  version: 1,
  schema: filtersSchema,
  defaultValue: NO_FILTERS,
  label: 'planner filters',
});

export function updateFilters(changes: Partial<WindowFilters>): void {
  void filtersRecord.apply((filters) => ({ ...filters, ...changes }));
}

export function hasFilter({ isDaylightOnly, minLengthMin, turn }: WindowFilters): boolean {
  return isDaylightOnly || minLengthMin > 0 || turn !== 'any';
}
