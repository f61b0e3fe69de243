import { type ReactElement, useState } from 'react';

import { LockedFeatureCard } from '@/billing/components/LockedFeatureCard';
import { useIsAllowed } from '@/billing/entitlementStore';
import { useNowMs } from '@/services/clockStore';
import { useServices } from '@/services/services';
import { formatDateTime } from '@/time/formatTime';
import { getCalendarDate, getInstantMs, getTimeOfDay } from '@/time/melbourneTime';
import { ActionButton } from '@/ui/ActionButton';
import { Card } from '@/ui/Card';
import { SectionTitle } from '@/ui/SectionTitle';
import { Sheet } from '@/ui/Sheet';
import { closeSheet } from '@/ui/sheetNavigation';

import { jumpToMapTime, useMapTime } from '../mapTimeStore';

export function MapTimeScreen(): ReactElement {
  const { DatePicker } = useServices();
  const { timeMs: mapTimeMs } = useMapTime();
  const nowMs = useNowMs();
  const isAllowed = useIsAllowed('anyDate');
  const [date, setDate] = useState(() => getCalendarDate(mapTimeMs));
  const [timeOfDay, setTimeOfDay] = useState(() => getTimeOfDay(mapTimeMs));
  const chosenTimeMs = getInstantMs(date, timeOfDay);

  function showChosenTime(): void {
    jumpToMapTime(chosenTimeMs);
    closeSheet();
  }

  if (!isAllowed) {
    return (
      <Sheet title="Map time" subtitle="Melbourne time">
        <LockedFeatureCard
          feature="anyDate"
          title="Any date and time"
          description="See the current across both bays on the day you plan to go."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Map time"
      subtitle="Melbourne time"
      toolbar={
        <ActionButton
          label={`Show ${formatDateTime(chosenTimeMs, nowMs)}`}
          onPress={showChosenTime}
        />
      }
    >
      <SectionTitle>Date</SectionTitle>
      <Card isPadded>
        <DatePicker mode="date" value={date} onChange={setDate} />
      </Card>
      <SectionTitle>Time</SectionTitle>
      <Card isPadded>
        <DatePicker mode="time" value={timeOfDay} onChange={setTimeOfDay} />
      </Card>
    </Sheet>
  );
}
