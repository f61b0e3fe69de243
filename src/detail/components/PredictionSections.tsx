import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { AlertToggle } from '@/alerts/components/AlertToggle';
import { useIsAllowed } from '@/billing/entitlementStore';
import { useLimitMps } from '@/settings/settingsStore';
import type { LiveOutlook } from '@/slack/useSlackOutlook';
import type { Target } from '@/spots/targets';
import { getDayRange } from '@/time/melbourneTime';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { HourlyForecast } from '@/weather/components/HourlyForecast';

import { createDaySummary } from '../daySummary';
import { useSelectedDay } from '../useSelectedDay';
import { ConfidenceNote } from './ConfidenceNote';
import { CurrentReadout } from './CurrentReadout';
import { DateBar } from './DateBar';
import { DayChart } from './DayChart';
import { DayWindowList } from './DayWindowList';
import { LockedDayChart } from './LockedDayChart';
import { NextSlackCard } from './NextSlackCard';
import { PositionSection } from './PositionSection';
import { SiteAdvice } from './SiteAdvice';
import { TideAndSunSection } from './TideAndSunSection';

/** In a shorter window, the half-height sheet cannot show both the readout and the next slack. */
const MIN_TALL_WINDOW_HEIGHT = 700;

interface PredictionSectionsProps {
  target: Target;
  outlook: LiveOutlook;
  /** The route's `timeMs`, not yet validated. */
  timeParameter: string | undefined;
}

export function PredictionSections({
  target,
  outlook,
  timeParameter,
}: PredictionSectionsProps): ReactElement {
  const { point } = outlook;
  const selectedDay = useSelectedDay(timeParameter);
  const isDayCurveAllowed = useIsAllowed('dayCurve');
  const limitMps = useLimitMps();
  const dayRange = useMemo(() => getDayRange(selectedDay.date), [selectedDay.date]);
  const day = useMemo(
    () => (isDayCurveAllowed ? createDaySummary(point, dayRange, limitMps) : null),
    [isDayCurveAllowed, point, dayRange, limitMps],
  );
  const { height, fontScale } = useWindowDimensions();
  const isSlackFirst = height < MIN_TALL_WINDOW_HEIGHT * fontScale;
  return (
    <>
      {!isSlackFirst && <CurrentReadout outlook={outlook} />}
      <NextSlackCard
        targetId={target.id}
        outlook={outlook}
        linkedTimeMs={selectedDay.linkedTimeMs}
      />
      <SiteAdvice point={point} />
      {isSlackFirst && <CurrentReadout outlook={outlook} />}
      <Card>
        <DateBar selectedDay={selectedDay} />
        <Divider inset={0} />
        {day ? <DayChart point={point} day={day} selectedDay={selectedDay} /> : <LockedDayChart />}
      </Card>
      <HourlyForecast point={point} dayRange={dayRange}>
        {day && <DayWindowList targetId={target.id} day={day} confidence={point.confidence} />}
        <AlertToggle target={target} />
        <ConfidenceNote point={point} />
        <TideAndSunSection point={point} selectedDay={selectedDay} />
      </HourlyForecast>
      <PositionSection point={point} />
    </>
  );
}
