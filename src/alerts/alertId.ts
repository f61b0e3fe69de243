import type { PlannedAlert } from './alertPlan';

const SEPARATOR = '_';

/** Equal for the same alert in every plan. A changed lead time gives a new id. */
export function getAlertId({ kind, target, eventTimeMs, fireAtMs }: PlannedAlert): string {
  return [fireAtMs, eventTimeMs, kind, target.id].join(SEPARATOR);
}

/** Whether a pending alert is due while its event is still ahead. Android can deliver late. */
export function isAlertOverdue(id: string, nowMs: number): boolean {
  const [fireAtMs, eventTimeMs] = id.split(SEPARATOR).map(Number);
  return fireAtMs <= nowMs && eventTimeMs > nowMs;
}
