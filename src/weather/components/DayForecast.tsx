import { type ReactElement, useMemo } from 'react';

import type { PredictionPoint } from '@/prediction/predictionPoint';
import { getHourlyConditions } from '@/prediction/weather/conditions';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { findWindAgainstCurrentSpans } from '@/prediction/weather/windAgainstCurrent';
import { formatDateTime } from '@/time/formatTime';
import type { DayRange } from '@/time/melbourneTime';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';

import { getFetchTable } from '../fetchTableStore';
import { getForecastEndMs } from '../forecastAge';
import { describeWindEpisode } from '../windEpisodes';
import { ForecastStrip } from './ForecastStrip';
import { ForecastTable } from './ForecastTable';
import { OpposingWindSummary } from './OpposingWindSummary';

export interface DayForecastProps {
  point: PredictionPoint;
  dayRange: DayRange;
  grid: WeatherGrid;
}

export function DayForecast({ point, dayRange, grid }: DayForecastProps): ReactElement {
  const { startTimeMs, endTimeMs } = dayRange;
  const { hours, episodes } = useMemo(
    () => ({
      hours: getHourlyConditions(point, getFetchTable(), grid, startTimeMs, endTimeMs),
      episodes: findWindAgainstCurrentSpans(point, grid, startTimeMs, endTimeMs).map((span) =>
        describeWindEpisode(point, grid, span),
      ),
    }),
    [point, grid, startTimeMs, endTimeMs],
  );

  if (hours.length === 0) {
    return (
      <>
        <ListRow
          icon="calendar-outline"
          iconColor="secondaryText"
          title="No forecast for this day"
          subtitle={`The forecast runs until ${formatDateTime(getForecastEndMs(grid))}.`}
        />
        <Divider inset={0} />
      </>
    );
  }
  return (
    <>
      <ForecastStrip hours={hours} dayRange={dayRange} />
      <OpposingWindSummary hours={hours} episodes={episodes} dayRange={dayRange} />
      <ForecastTable key={startTimeMs} hours={hours} dayRange={dayRange} />
      <Divider inset={0} />
    </>
  );
}
