import type { NodeWeights } from '@/prediction/gridWeights';
import {
  type CurrentGrid,
  DEPTH_QUALITIES,
  type DepthQuality,
  type RipSlackError,
} from '@/prediction/tidalModel';
import { MINUTE_MS } from '@/time/durations';

/** A model's spread is only a lower bound on its error, so no unchecked claim is tighter. */
const MIN_UNCHECKED_UNCERTAINTY_MIN = 30;
const UNCHECKED_STEP_MIN = 15;
const CHECKED_STEP_MIN = 5;

export interface SlackConfidence {
  /** True only at the Rip. */
  isCheckedAgainstTable: boolean;
  /** If checked, 80% of slacks are this close to the table. Otherwise, the model's spread. */
  uncertaintyMin: number;
  depthQuality: DepthQuality;
}

function roundUpToMultiple(value: number, step: number): number {
  return Math.max(1, Math.ceil(value / step)) * step;
}

/** Takes the least favourable of the nodes. `tableError` is null where nothing was checked. */
export function getSlackConfidence(
  grid: CurrentGrid,
  { nodes }: NodeWeights,
  tableError: RipSlackError | null,
): SlackConfidence {
  const qualities = nodes.map((node) => DEPTH_QUALITIES[grid.depthQualityCodes[node]]);
  const spreadMin = Math.max(...nodes.map((node) => grid.slackUncertaintiesMin[node]));
  return {
    isCheckedAgainstTable: tableError !== null,
    uncertaintyMin: tableError
      ? roundUpToMultiple(tableError.percentile80Min, CHECKED_STEP_MIN)
      : roundUpToMultiple(Math.max(MIN_UNCHECKED_UNCERTAINTY_MIN, spreadMin), UNCHECKED_STEP_MIN),
    depthQuality:
      qualities.find((quality) => quality === 'estimated') ??
      qualities.find((quality) => quality === 'deeperThanSurvey') ??
      'surveyed',
  };
}

/** False without a window, and for a window with an open edge, which lasts over 12 hours. */
export function isUncertaintyLongerThanWindow(
  { uncertaintyMin }: SlackConfidence,
  window: { startTimeMs: number | null; endTimeMs: number | null } | null,
): boolean {
  if (!window || window.startTimeMs === null || window.endTimeMs === null) return false;
  return uncertaintyMin * MINUTE_MS > window.endTimeMs - window.startTimeMs;
}
