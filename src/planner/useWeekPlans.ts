import { useEffect, useState } from 'react';

import { getTidalModel } from '@/services/tidalModelStore';
import { useLimitMps } from '@/settings/settingsStore';
import type { Target } from '@/spots/targets';
import { forEachYielding } from '@/time/forEachYielding';
import type { CalendarDate } from '@/time/melbourneTime';

import { findDaySpans } from './daySpans';
import type { PlanDay } from './planDay';
import type { TargetPlan } from './plannedWindows';

export type PlansByDate = Partial<Record<CalendarDate, TargetPlan[]>>;

/** About half a frame of predictions on Hermes. */
const TARGET_BATCH_SIZE = 7;
const NO_PLANS: PlansByDate = {};

/**
 * Predicts one day at a time between frames, `selectedDay` first. A date is absent from the result
 * until it is complete. `targets` and `days` must keep their identity between renders.
 */
export function useWeekPlans(
  targets: Target[],
  days: PlanDay[],
  selectedDay: PlanDay,
): PlansByDate {
  const limitMps = useLimitMps();
  const [computed, setComputed] = useState({ targets, days, limitMps, plansByDate: NO_PLANS });
  const isCurrent =
    computed.targets === targets && computed.days === days && computed.limitMps === limitMps;
  const plansByDate = isCurrent ? computed.plansByDate : NO_PLANS;
  const missingDay = [selectedDay, ...days].find(({ date }) => !plansByDate[date]);

  useEffect(() => {
    if (!missingDay) return;
    const controller = new AbortController();
    const plans: TargetPlan[] = [];
    const addPlan = (target: Target): void => {
      plans.push({ target, spans: findDaySpans(getTidalModel(), target, missingDay, limitMps) });
    };
    void forEachYielding(targets, TARGET_BATCH_SIZE, addPlan, controller.signal).then(() => {
      if (controller.signal.aborted) return;
      const newPlansByDate = { ...plansByDate, [missingDay.date]: plans };
      setComputed({ targets, days, limitMps, plansByDate: newPlansByDate });
    });
    return () => controller.abort();
  }, [targets, days, limitMps, plansByDate, missingDay]);

  return plansByDate;
}
