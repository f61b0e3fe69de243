import { z } from 'zod';

import { createStoredRecord } from '@/storage/storedRecord';
import { useStoredValue } from '@/storage/useStoredValue';
import { convertKnotsToMps } from '@/units/speed';

export const LIMIT_RANGE_KN = { min: 0.1, max: 2, step: 0.1 } as const;
export const SLACK_LEAD_RANGE_MIN = { min: 5, max: 120, step: 5 } as const;
export const WIND_LEAD_RANGE_MIN = { min: 30, max: 360, step: 15 } as const;

/** Raising this asks every user to accept the disclaimer again. */
export const DISCLAIMER_VERSION = 1;

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodNumber {
  return z.number().min(min).max(max);
}

const settingsSchema = z.object({
  limitKn: createRangeSchema(LIMIT_RANGE_KN),
  speedUnit: z.enum(['kn', 'm/s']),
  appearance: z.enum(['automatic', 'light', 'dark']),
  slackLeadMin: createRangeSchema(SLACK_LEAD_RANGE_MIN),
  windLeadMin: createRangeSchema(WIND_LEAD_RANGE_MIN),
  areWindAlertsEnabled: z.boolean(),
  areSlackAlertsDaylightOnly: z.boolean(),
  isListFollowedOnly: z.boolean(),
  acceptedDisclaimerVersion: z.number(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsRecord = createStoredRecord<Settings>({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  defaultValue: {
    limitKn: 0.5,
    speedUnit: 'kn',
    appearance: 'automatic',
    slackLeadMin: 30,
    windLeadMin: 120,
    areWindAlertsEnabled: true,
    areSlackAlertsDaylightOnly: false,
    isListFollowedOnly: false,
    acceptedDisclaimerVersion: 0,
  },
  label: 'settings',
});

export function updateSettings(changes: Partial<Settings>): void {
  void settingsRecord.apply((settings) => ({ ...settings, ...changes }));
}

export function useSettings(): Settings {
  return useStoredValue(settingsRecord);
}

export function useLimitMps(): number {
  return convertKnotsToMps(useSettings().limitKn);
}
