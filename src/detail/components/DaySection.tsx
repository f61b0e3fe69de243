import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { PredictionPoint } from '@/prediction/predictionPoint';
import { useLimitMps } from '@/settings/settingsStore';
import { getDaylight } from '@/time/daylight';
import { getDayRange } from '@/time/melbourneTime';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';

import { createDaySummary } from '../daySummary';
import type { SelectedDay } from '../useSelectedDay';
import { DateBar } from './DateBar';
import { DayChart } from './DayChart';
import { DayWindowList } from './DayWindowList';

interface DaySectionProps {
  targetId: string;
  point: PredictionPoint;
  selectedDay: SelectedDay;
  /** Placed directly under the curve, to share its time axis. */
  children?: ReactNode;
}

export function DaySection({
  targetId,
  point,
  selectedDay,
  children,
}: DaySectionProps): ReactElement {
  const { date } = selectedDay;
  const limitMps = useLimitMps();
  const day = useMemo(
    () => createDaySummary(point, getDayRange(date), limitMps),
    [point, date, limitMps],
  );
  const daylight = useMemo(() => getDaylight(date, point.position), [date, point]);
  return (
    <>
      <Card>
        <DateBar selectedDay={selectedDay} />
        <Divider inset={0} />
        <DayChart point={point} day={day} daylight={daylight} selectedDay={selectedDay} />
      </Card>
      {children}
      <DayWindowList targetId={targetId} day={day} confidence={point.confidence} />
    </>
  );
}
