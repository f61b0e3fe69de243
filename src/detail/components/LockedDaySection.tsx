import type { ReactElement } from 'react';

import { LockedFeatureCard } from '@/billing/components/LockedFeatureCard';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';

import type { SelectedDay } from '../useSelectedDay';
import { DateBar } from './DateBar';

export function LockedDaySection({ selectedDay }: { selectedDay: SelectedDay }): ReactElement {
  return (
    <Card>
      <DateBar selectedDay={selectedDay} />
      <Divider inset={0} />
      <LockedFeatureCard
        feature="dayCurve"
        title="The whole day, on any date"
        description="The full curve with every slack window, peak, and high and low water."
      />
    </Card>
  );
}
