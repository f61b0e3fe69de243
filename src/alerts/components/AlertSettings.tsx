import type { ReactElement } from 'react';

import { useIsAllowed } from '@/billing/entitlementStore';
import {
  SLACK_LEAD_RANGE_MIN,
  updateSettings,
  useSettings,
  WIND_LEAD_RANGE_MIN,
} from '@/settings/settingsStore';
import { MINUTE_MS } from '@/time/durations';
import { formatDuration } from '@/time/formatTime';
import { RowGroup } from '@/ui/RowGroup';
import { SliderRow } from '@/ui/SliderRow';
import { SwitchRow } from '@/ui/SwitchRow';

import { LockedWindAlertsCard } from './LockedWindAlertsCard';

export function AlertSettings(): ReactElement {
  const settings = useSettings();
  const areWindAlertsAllowed = useIsAllowed('windAlerts');
  return (
    <>
      <RowGroup
        title="Slack"
        footnote="The time counts back from the turn. The window opens earlier, so allow for that and for gearing up."
      >
        <SliderRow
          {...SLACK_LEAD_RANGE_MIN}
          title="Time before slack"
          value={settings.slackLeadMin}
          valueText={formatDuration(settings.slackLeadMin * MINUTE_MS)}
          onChange={(slackLeadMin) => updateSettings({ slackLeadMin })}
        />
        <SwitchRow
          title="Daylight slacks only"
          subtitle="Reminders still arrive at night"
          isOn={settings.areSlackAlertsDaylightOnly}
          onChange={(areSlackAlertsDaylightOnly) => updateSettings({ areSlackAlertsDaylightOnly })}
        />
      </RowGroup>
      {areWindAlertsAllowed ? (
        <RowGroup
          title="Wind against current"
          footnote="One alert for each spell of 10 kn or more against a current of at least 0.5 kn, at the same sites and spots. It uses the forecast from when Bayturn was last open."
        >
          <SwitchRow
            title="Wind alerts"
            isOn={settings.areWindAlertsEnabled}
            onChange={(areWindAlertsEnabled) => updateSettings({ areWindAlertsEnabled })}
          />
          {settings.areWindAlertsEnabled && (
            <SliderRow
              {...WIND_LEAD_RANGE_MIN}
              title="Time before it starts"
              value={settings.windLeadMin}
              valueText={formatDuration(settings.windLeadMin * MINUTE_MS)}
              onChange={(windLeadMin) => updateSettings({ windLeadMin })}
            />
          )}
        </RowGroup>
      ) : (
        <LockedWindAlertsCard />
      )}
    </>
  );
}
