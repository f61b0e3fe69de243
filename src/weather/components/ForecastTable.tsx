import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Conditions } from '@/prediction/weather/conditions';
import { useNowMs } from '@/services/clockStore';
import { useSettings } from '@/settings/settingsStore';
import { HOUR_MS } from '@/time/durations';
import type { DayRange } from '@/time/melbourneTime';
import { ActionButton } from '@/ui/ActionButton';

import { ForecastTableHeader, ForecastTableRow } from './ForecastTableRow';

interface ForecastTableProps {
  hours: Conditions[];
  dayRange: DayRange;
}

const COLLAPSED_ROW_COUNT = 6;
const MORNING_OFFSET_MS = 6 * HOUR_MS;
/** Above this system text size the columns no longer fit a narrow phone. */
const MAX_COLUMN_FONT_SCALE = 1.15;

/** Collapsed, it starts at the present hour, or in the morning of another day. */
export function ForecastTable({ hours, dayRange }: ForecastTableProps): ReactElement {
  const nowMs = useNowMs();
  const { speedUnit } = useSettings();
  const isStacked = useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
  const [isExpanded, setIsExpanded] = useState(false);

  const isToday = nowMs >= dayRange.startTimeMs && nowMs < dayRange.endTimeMs;
  const anchorMs = isToday ? nowMs : dayRange.startTimeMs + MORNING_OFFSET_MS;
  const passedCount = hours.filter(({ timeMs }) => timeMs + HOUR_MS <= anchorMs).length;
  const firstIndex = Math.max(0, Math.min(passedCount, hours.length - COLLAPSED_ROW_COUNT));
  const rows = isExpanded ? hours : hours.slice(firstIndex, firstIndex + COLLAPSED_ROW_COUNT);

  return (
    <View>
      {!isStacked && <ForecastTableHeader speedUnit={speedUnit} />}
      {rows.map((conditions) => (
        <ForecastTableRow
          key={conditions.timeMs}
          conditions={conditions}
          speedUnit={speedUnit}
          isCurrentHour={nowMs >= conditions.timeMs && nowMs < conditions.timeMs + HOUR_MS}
          isStacked={isStacked}
        />
      ))}
      {hours.length > COLLAPSED_ROW_COUNT && (
        <ActionButton
          kind="plain"
          label={isExpanded ? 'Show fewer hours' : `Show all ${hours.length} hours`}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 46 } });
