import { z } from 'zod';

import { createStoredRecord } from '@/storage/storedRecord';
import { DAY_MS } from '@/time/durations';

import type { AnnouncedEpisode, PlannedAlert } from './alertPlan';

/** Longer than any extension that a newer forecast can give an episode. */
const RETENTION_MS = DAY_MS;

/** Stored so that an episode alerts once, across relaunches and forecast refreshes. */
export const announcedEpisodesRecord = createStoredRecord<AnnouncedEpisode[]>({
  key: 'announcedEpisodes',
  version: 1,
  schema: z.array(
    z.object({
      targetId: z.string(),
      startTimeMs: z.number(),
      endTimeMs: z.number(),
      fireAtMs: z.number(),
    }),
  ),
  defaultValue: [],
  label: 'wind alert history',
});

/** Keeps the episodes shown by `nowMs`, and replaces the others with those of `scheduledAlerts`. */
export async function recordAnnouncedEpisodes(
  scheduledAlerts: PlannedAlert[],
  nowMs: number,
): Promise<void> {
  const newEpisodes = scheduledAlerts
    .flatMap((alert) => (alert.kind === 'windAgainst' ? [alert, ...alert.mergedAlerts] : []))
    .map(({ target, span, fireAtMs }) => ({ targetId: target.id, ...span, fireAtMs }));
  if (newEpisodes.length === 0 && announcedEpisodesRecord.state.value.length === 0) return;
  await announcedEpisodesRecord.apply((episodes) => [
    ...episodes.filter(
      ({ fireAtMs, endTimeMs }) => fireAtMs <= nowMs && endTimeMs > nowMs - RETENTION_MS,
    ),
    ...newEpisodes,
  ]);
}
