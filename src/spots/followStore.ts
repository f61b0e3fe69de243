import { z } from 'zod';

import { createStoredRecord } from '@/storage/storedRecord';

/** An absent field takes its default: a spot is followed, a site is not, and alerts are off. */
const followStateSchema = z.object({
  isFollowed: z.boolean().optional(),
  isAlertEnabled: z.boolean().optional(),
});

export type FollowState = z.infer<typeof followStateSchema>;

/** Follow state by site or spot id. */
export const followRecord = createStoredRecord<Record<string, FollowState>>({
  key: 'follows',
  version: 1,
  schema: z.record(z.string(), followStateSchema),
  defaultValue: {},
  label: 'followed sites',
});

export function updateFollowState(targetId: string, changes: FollowState): Promise<boolean> {
  return followRecord.save((states) => ({
    ...states,
    [targetId]: { ...states[targetId], ...changes },
  }));
}

export function removeFollowStates(targetIds: ReadonlySet<string>): Promise<boolean> {
  return followRecord.save((states) =>
    Object.fromEntries(Object.entries(states).filter(([id]) => !targetIds.has(id))),
  );
}
