import { z } from 'zod';

import { SLACK_LEAD_RANGE_MIN } from '@/settings/settingsStore';
import { createStoredRecord } from '@/storage/storedRecord';
import { useStoredValue } from '@/storage/useStoredValue';
import { MINUTE_MS } from '@/time/durations';

import type { AlertPlan, Reminder } from './alertPlan';

export const remindersRecord = createStoredRecord<Reminder[]>({
  key: 'reminders',
  version: 1,
  schema: z.array(
    z.object({ targetId: z.string(), slackTimeMs: z.number(), fireAtMs: z.number() }),
  ),
  defaultValue: [],
  label: 'reminders',
});

function isSameSlack(reminder: Reminder, targetId: string, slackTimeMs: number): boolean {
  return reminder.targetId === targetId && reminder.slackTimeMs === slackTimeMs;
}

/** Falls back to the shortest lead time when `leadMin` has passed. Null when that has passed too. */
export function getReminderFireAtMs(
  slackTimeMs: number,
  leadMin: number,
  nowMs: number,
): number | null {
  const candidatesMs = [leadMin, SLACK_LEAD_RANGE_MIN.min].map(
    (candidateMin) => slackTimeMs - candidateMin * MINUTE_MS,
  );
  return candidatesMs.find((fireAtMs) => fireAtMs > nowMs) ?? null;
}

export function addReminder(reminder: Reminder): Promise<boolean> {
  return remindersRecord.save((reminders) => [
    ...reminders.filter((other) => !isSameSlack(other, reminder.targetId, reminder.slackTimeMs)),
    reminder,
  ]);
}

export function removeReminder(targetId: string, slackTimeMs: number): Promise<boolean> {
  return remindersRecord.save((reminders) =>
    reminders.filter((reminder) => !isSameSlack(reminder, targetId, slackTimeMs)),
  );
}

/** Drops the reminders that are due, and moves the others to `leadMin` where that is still ahead. */
export async function updateReminders(leadMin: number, nowMs: number): Promise<void> {
  const updateReminders = (reminders: Reminder[]): Reminder[] =>
    reminders
      .filter(({ fireAtMs }) => fireAtMs > nowMs)
      .map((reminder) => {
        const fireAtMs = reminder.slackTimeMs - leadMin * MINUTE_MS;
        return fireAtMs > nowMs ? { ...reminder, fireAtMs } : reminder;
      });
  const reminders = remindersRecord.state.value;
  if (JSON.stringify(updateReminders(reminders)) !== JSON.stringify(reminders)) {
    await remindersRecord.apply(updateReminders);
  }
}

/** Stores the new time of each reminder whose slack has moved, so that every screen agrees. */
export async function storeMovedReminders({ alerts }: AlertPlan): Promise<void> {
  const replacements = new Map<Reminder, Reminder>();
  for (const alert of alerts) {
    const reminder = alert.kind === 'slack' && alert.reminder;
    if (!reminder || reminder.slackTimeMs === alert.eventTimeMs) continue;
    replacements.set(reminder, {
      ...reminder,
      slackTimeMs: alert.eventTimeMs,
      fireAtMs: alert.fireAtMs,
    });
  }
  if (replacements.size === 0) return;
  await remindersRecord.apply((reminders) =>
    reminders.map((reminder) => replacements.get(reminder) ?? reminder),
  );
}

export function useReminder(targetId: string, slackTimeMs: number): Reminder | undefined {
  return useStoredValue(remindersRecord).find((reminder) =>
    isSameSlack(reminder, targetId, slackTimeMs),
  );
}

export function useHasReminder(targetId: string, slackTimeMs: number): boolean {
  return useReminder(targetId, slackTimeMs) !== undefined;
}
