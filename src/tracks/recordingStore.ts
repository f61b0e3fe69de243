import { proxy } from 'valtio';

import type { Position } from '@/prediction/geometry';

export type RecordingNotice =
  | 'permissionDenied'
  | 'locationDisabled'
  | 'approximateLocation'
  | 'startFailed'
  | 'storageFull'
  | 'foregroundOnly'
  | 'noPoints'
  | 'interrupted';

export interface RecordingProgress {
  startTimeMs: number;
  distanceM: number;
  /** Null until the first point. */
  position: Position | null;
  /** By the app's clock, which a fix's own time need not agree with. Null until a fix arrives. */
  lastFixReceivedAtMs: number | null;
}

interface RecordingState {
  /** Null when nothing is being recorded. */
  progress: RecordingProgress | null;
  notice: RecordingNotice | null;
}

/** What the screens show of the recorder. */
export const recordingStore = proxy<RecordingState>({ progress: null, notice: null });

export function dismissRecordingNotice(): void {
  recordingStore.notice = null;
}
