import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { SliderRow } from '@/ui/SliderRow';
import { formatSpeedLimit } from '@/units/speed';

import { LIMIT_RANGE_KN, updateSettings, useLimitMps, useSettings } from '../settingsStore';
import { LimitExample } from './LimitExample';

const UNIT_OPTIONS = [
  { value: 'kn', label: 'Knots' },
  { value: 'm/s', label: 'm/s' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'automatic', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const limitMps = useLimitMps();
  return (
    <Sheet title="Settings">
      <RowGroup
        title="Slack window"
        footnote="A window lasts while the current stays at or under your limit."
      >
        <SliderRow
          title="Current limit"
          valueText={formatSpeedLimit(limitMps, settings.speedUnit)}
          value={settings.limitKn}
          {...LIMIT_RANGE_KN}
          onChange={(limitKn) => updateSettings({ limitKn })}
        />
        <LimitExample />
      </RowGroup>
      <RowGroup
        title="Speed"
        footnote="Depths and heights are in metres. Times are Melbourne time."
      >
        <View style={styles.control}>
          <SegmentedControl
            label="Speed unit"
            options={UNIT_OPTIONS}
            value={settings.speedUnit}
            onChange={(speedUnit) => updateSettings({ speedUnit })}
          />
        </View>
      </RowGroup>
      <RowGroup title="Appearance" footnote="Automatic turns dark when the sun sets over the bays.">
        <View style={styles.control}>
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={settings.appearance}
            onChange={(appearance) => updateSettings({ appearance })}
          />
        </View>
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="warning"
          iconColor="warning"
          title="Disclaimer"
          onPress={() => router.push('/disclaimer')}
        />
        <ListRow
          icon="shield-checkmark"
          iconColor="slack"
          title="Privacy"
          onPress={() => router.push('/privacy')}
        />
        <ListRow icon="information-circle" title="About" onPress={() => router.push('/about')} />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ control: { padding: 10 } });
