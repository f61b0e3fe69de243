import { useMemo } from 'react';

import { type Current, getCurrent } from '@/prediction/current';
import type { Position } from '@/prediction/geometry';
import { getPredictionPoint, type PredictionPoint } from '@/prediction/predictionPoint';
import { getSlackOutlook, type SlackOutlook } from '@/prediction/slacks';
import { useNowMs } from '@/services/clockStore';
import { getTidalModel } from '@/services/tidalModelStore';
import { useLimitMps } from '@/settings/settingsStore';

export interface LiveOutlook extends SlackOutlook {
  point: PredictionPoint;
  current: Current;
  nowMs: number;
}

/** The current and the next slack under the user's limit, each minute. Null without data. */
export function useSlackOutlook({ lat, lon }: Position): LiveOutlook | null {
  const nowMs = useNowMs();
  const limitMps = useLimitMps();
  return useMemo(() => {
    const point = getPredictionPoint(getTidalModel(), { lat, lon });
    if (!point) return null;
    const current = getCurrent(point, nowMs);
    return { point, current, nowMs, ...getSlackOutlook(point, nowMs, limitMps) };
  }, [lat, lon, nowMs, limitMps]);
}
