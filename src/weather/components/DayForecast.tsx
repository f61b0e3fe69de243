import { type ReactElement, useMemo } from 'react';

import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { Conditions } from '@/prediction/weather/conditions';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { findWindAgainstCurrentSpans } from '@/prediction/weather/windAgainstCurrent';
import { formatDateTime } from '@/time/formatTime';
import type { DayRange } from '@/time/melbourneTime';
import { ListRow } from '@/ui/ListRow';

import { getForecastEndMs } from '../forecastAge';
import { describeWindEpisode } from '../windEpisodes';
import { ForecastStrip } from './ForecastStrip';
import { OpposingWindSummary } from './OpposingWindSummary';

interface DayForecastProps {
  point: PredictionPoint;
  dayRange: DayRange;
  grid: WeatherGrid;
  /** The hours of `grid` within `dayRange`. */
  hours: Conditions[];
}

/** One day's chart and its spells of wind against current. */
export function DayForecast({ point, dayRange, grid, hours }: DayForecastProps): ReactElement {
  const { startTimeMs, endTimeMs } = dayRange;
  const episodes = useMemo(
    () =>
      findWindAgainstCurrentSpans(point, grid, startTimeMs, endTimeMs).map((span) =>
        describeWindEpisode(point, grid, span),
      ),
    [point, grid, startTimeMs, endTimeMs],
  );

  if (hours.length === 0) {
    return (
      <ListRow
        icon="calendar-outline"
        iconColor="secondaryText"
        title="No forecast for this day"
        subtitle={`The forecast runs until ${formatDateTime(getForecastEndMs(grid))}.`}
      />
    );
  }
  return (
    <>
      <ForecastStrip hours={hours} dayRange={dayRange} />
      <OpposingWindSummary hours={hours} episodes={episodes} dayRange={dayRange} />
    </>
  );
}
