import { type ReactElement, useMemo } from 'react';

import { useIsAllowed } from '@/billing/entitlementStore';
import { useLimitMps } from '@/settings/settingsStore';
import { CurrentCurve } from '@/ui/CurrentCurve';

import { createCardCurve, getCardCurveRange } from '../cardCurve';
import type { LiveOutlook } from '../useSlackOutlook';

const CURVE_HEIGHT = 52;

export function SlackCardCurve({ outlook }: { outlook: LiveOutlook }): ReactElement {
  const { point, slack, nowMs } = outlook;
  const limitMps = useLimitMps();
  const { startTimeMs, endTimeMs } = getCardCurveRange(nowMs, slack, useIsAllowed('dayCurve'));
  const curve = useMemo(
    () => createCardCurve(point, { startTimeMs, endTimeMs }, limitMps),
    [point, startTimeMs, endTimeMs, limitMps],
  );
  return <CurrentCurve {...curve} height={CURVE_HEIGHT} markerTimeMs={nowMs} />;
}
