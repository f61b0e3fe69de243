import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderButton } from '@/alerts/components/ReminderButton';
import { LockedFeatureCard } from '@/billing/components/LockedFeatureCard';
import { useIsAllowed } from '@/billing/entitlementStore';
import { ConfidenceNote } from '@/detail/components/ConfidenceNote';
import { SiteAdvice } from '@/detail/components/SiteAdvice';
import { timeParameterSchema } from '@/detail/useSelectedDay';
import { findSlacks } from '@/prediction/slacks';
import { useNowMs } from '@/services/clockStore';
import { useLimitMps, useSettings } from '@/settings/settingsStore';
import { useSlackOutlook } from '@/slack/useSlackOutlook';
import { type Target, useTarget } from '@/spots/targets';
import { MINUTE_MS } from '@/time/durations';
import { formatRelativeDate } from '@/time/formatTime';
import { getCalendarDate } from '@/time/melbourneTime';
import { ActionButton } from '@/ui/ActionButton';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { formatPosition } from '@/units/coordinates';
import { formatSpeedLimit } from '@/units/speed';

import { formatNextPeak, type WindowDetails } from '../windowText';
import { ShareWindowButtons } from './ShareWindowButtons';
import { WindowSummary } from './WindowSummary';

function openSlackList(): void {
  router.replace('/slack');
}

function WindowNotFound(): ReactElement {
  return (
    <Sheet title="Slack window">
      <EmptyState
        icon="time-outline"
        title="Slack not found"
        message="Its spot may have been moved or deleted, or your current limit changed."
      >
        <ActionButton label="See the next slacks" onPress={openSlackList} />
      </EmptyState>
    </Sheet>
  );
}

function WindowSheet({ details }: { details: WindowDetails }): ReactElement {
  const { target, point, slack, limitMps, speedUnit } = details;
  const today = getCalendarDate(useNowMs());
  const peakText = formatNextPeak(details);
  return (
    <Sheet title={target.name} subtitle={formatRelativeDate(getCalendarDate(slack.timeMs), today)}>
      <WindowSummary details={details} />
      <SiteAdvice point={point} />
      <ReminderButton target={target} slack={slack} />
      <ShareWindowButtons details={details} />
      <RowGroup>
        {peakText && <ListRow title="The peak that follows" subtitle={peakText} />}
        <ListRow title="Your current limit" subtitle={formatSpeedLimit(limitMps, speedUnit)} />
        <ListRow title="Position" subtitle={formatPosition(target)} />
      </RowGroup>
      <ConfidenceNote point={point} />
    </Sheet>
  );
}

/** Without "anyDate", only the next slack opens, and a link reveals nothing about another time. */
function TargetWindow({ target, timeMs }: { target: Target; timeMs: number }): ReactElement {
  const outlook = useSlackOutlook(target);
  const isAnyDateAllowed = useIsAllowed('anyDate');
  const limitMps = useLimitMps();
  const { speedUnit } = useSettings();
  if (!outlook) return <WindowNotFound />;
  if (!isAnyDateAllowed && outlook.slack?.timeMs !== timeMs) {
    return (
      <Sheet title={target.name}>
        <LockedFeatureCard
          feature="anyDate"
          title="Slacks at other times"
          description="The next slack is always free. Plan, share and set reminders for any other."
        />
        <ActionButton kind="plain" label="See the next slacks" onPress={openSlackList} />
      </Sheet>
    );
  }
  const { point } = outlook;
  const [slack] = findSlacks(point, timeMs, timeMs + MINUTE_MS, limitMps);
  return slack ? (
    <WindowSheet details={{ target, point, slack, limitMps, speedUnit }} />
  ) : (
    <WindowNotFound />
  );
}

export function WindowScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ id?: string; timeMs?: string }>();
  const target = useTarget(parameters.id);
  const timeMs = timeParameterSchema.safeParse(parameters.timeMs).data;
  return target && timeMs ? <TargetWindow target={target} timeMs={timeMs} /> : <WindowNotFound />;
}
