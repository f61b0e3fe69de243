import { memo, type ReactElement } from 'react';

import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { TimeSpan } from '@/prediction/timeSpan';
import { useLimitMps } from '@/settings/settingsStore';
import { createCardCurve } from '@/slack/cardCurve';
import { CurrentCurve } from '@/ui/CurrentCurve';

import { CURVE_HEIGHT } from './cardLayout';

interface PointCurveProps extends TimeSpan {
  point: PredictionPoint;
}

/** Memoised, so that scrubbing moves the cursor without predicting the curve again. */
export const PointCurve = memo(function PointCurve({
  point,
  ...range
}: PointCurveProps): ReactElement {
  return <CurrentCurve {...createCardCurve(point, range, useLimitMps())} height={CURVE_HEIGHT} />;
});
