import { type ReactElement, useMemo } from 'react';

import { AlertToggle } from '@/alerts/components/AlertToggle';
import { useIsAllowed } from '@/billing/entitlementStore';
import type { LiveOutlook } from '@/slack/useSlackOutlook';
import type { Target } from '@/spots/targets';
import { getDayRange } from '@/time/melbourneTime';
import { Card } from '@/ui/Card';
import { HourlyForecast } from '@/weather/components/HourlyForecast';

import { useSelectedDay } from '../useSelectedDay';
import { ConfidenceNote } from './ConfidenceNote';
import { CurrentReadout } from './CurrentReadout';
import { DaySection } from './DaySection';
import { LockedDaySection } from './LockedDaySection';
import { NextSlackCard } from './NextSlackCard';
import { PositionSection } from './PositionSection';
import { TideAndSunSection } from './TideAndSunSection';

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
  const { point, current } = outlook;
  const selectedDay = useSelectedDay(timeParameter);
  const isDayCurveAllowed = useIsAllowed('dayCurve');
  const isWeatherAllowed = useIsAllowed('weather');
  const dayRange = useMemo(() => getDayRange(selectedDay.date), [selectedDay.date]);
  const forecast = <HourlyForecast point={point} dayRange={dayRange} />;
  return (
    <>
      <CurrentReadout current={current} />
      <NextSlackCard
        targetId={target.id}
        outlook={outlook}
        linkedTimeMs={selectedDay.linkedTimeMs}
      />
      {isDayCurveAllowed ? (
        <DaySection targetId={target.id} point={point} selectedDay={selectedDay}>
          {isWeatherAllowed && forecast}
        </DaySection>
      ) : (
        <LockedDaySection selectedDay={selectedDay} />
      )}
      <Card>
        <AlertToggle target={target} />
      </Card>
      <ConfidenceNote point={point} />
      <TideAndSunSection point={point} selectedDay={selectedDay} />
      {!isWeatherAllowed && forecast}
      <PositionSection point={point} />
    </>
  );
}
