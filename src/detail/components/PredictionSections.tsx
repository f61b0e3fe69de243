import type { ReactElement } from 'react';

import { useIsAllowed } from '@/billing/entitlementStore';
import type { LiveOutlook } from '@/slack/useSlackOutlook';
import type { Target } from '@/spots/targets';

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
  return (
    <>
      <CurrentReadout current={current} />
      <NextSlackCard
        targetId={target.id}
        outlook={outlook}
        linkedTimeMs={selectedDay.linkedTimeMs}
      />
      {isDayCurveAllowed ? (
        <DaySection targetId={target.id} point={point} selectedDay={selectedDay} />
      ) : (
        <LockedDaySection selectedDay={selectedDay} />
      )}
      <ConfidenceNote point={point} />
      <TideAndSunSection point={point} selectedDay={selectedDay} />
      <PositionSection point={point} />
    </>
  );
}
