import { useState } from 'react';
import { z } from 'zod';

import { useIsAllowed } from '@/billing/entitlementStore';
import { useNowMs } from '@/services/clockStore';
import { type CalendarDate, floorToMinute, getCalendarDate } from '@/time/melbourneTime';

const FIRST_DATE = '2000-01-01';
const LAST_DATE = '2099-12-31';

export const timeParameterSchema = z.coerce
  .number()
  .min(Date.parse(FIRST_DATE))
  .max(Date.parse(LAST_DATE))
  .transform(floorToMinute);

export interface SelectedDay {
  date: CalendarDate;
  today: CalendarDate;
  /** The instant that the link named, until the user returns to now. */
  linkedTimeMs: number | null;
  selectDate(date: CalendarDate): void;
  returnToNow(): void;
}

/** The day that Site Detail shows. A tier without "anyDate" gets today, whatever the link says. */
export function useSelectedDay(timeParameter: string | undefined): SelectedDay {
  const today = getCalendarDate(useNowMs());
  const isAllowed = useIsAllowed('anyDate');
  const [linkedTimeMs, setLinkedTimeMs] = useState(
    () => timeParameterSchema.safeParse(timeParameter).data ?? null,
  );
  // Null follows today across midnight.
  const [date, setDate] = useState(linkedTimeMs === null ? null : getCalendarDate(linkedTimeMs));
  return {
    date: isAllowed ? (date ?? today) : today,
    today,
    linkedTimeMs: isAllowed ? linkedTimeMs : null,
    selectDate(newDate) {
      if (newDate >= FIRST_DATE && newDate <= LAST_DATE) setDate(newDate);
    },
    returnToNow() {
      setDate(null);
      setLinkedTimeMs(null);
    },
  };
}
