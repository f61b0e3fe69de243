import { type ReactElement, useMemo } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { updateSettings, useLimitMps, useSettings } from '@/settings/settingsStore';
import { BAY_NAMES, useTargets } from '@/spots/targets';
import { ActionButton } from '@/ui/ActionButton';
import { EmptyState } from '@/ui/EmptyState';
import { SectionTitle } from '@/ui/SectionTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useSheetScrollProps } from '@/ui/Sheet';
import { SheetTitleBar } from '@/ui/SheetTitleBar';
import { formatSpeedLimit } from '@/units/speed';

import { createSlackListRows, type SlackListRow } from '../listRows';
import { SlackCard } from './SlackCard';

const FILTER_OPTIONS = [
  { value: false, label: 'All' },
  { value: true, label: 'Followed' },
];
const FIRST_SCREEN_ROW_COUNT = 6;
/** In viewport heights. Only mounted cards make predictions. */
const RENDER_WINDOW_SIZE = 7;

function renderRow({ item: row }: ListRenderItemInfo<SlackListRow>): ReactElement {
  if (row.type === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionTitle>{row.bay ? BAY_NAMES[row.bay] : 'Your spots'}</SectionTitle>
      </View>
    );
  }
  const { id, name, lat, lon, kind, isFollowed } = row.target;
  return (
    <SlackCard id={id} name={name} lat={lat} lon={lon} hasStar={kind === 'site' && isFollowed} />
  );
}

function NothingFollowed(): ReactElement {
  return (
    <EmptyState
      icon="star-outline"
      title="Follow a site or spot to see it here."
      message="Open one and tap its star."
    >
      <ActionButton
        label="Show all sites"
        onPress={() => updateSettings({ isListFollowedOnly: false })}
      />
    </EmptyState>
  );
}

export function SlackListScreen(): ReactElement {
  const { isListFollowedOnly, speedUnit } = useSettings();
  const limitMps = useLimitMps();
  const targets = useTargets();
  const scrollProps = useSheetScrollProps(0);
  const rows = useMemo(
    () => createSlackListRows(targets, isListFollowedOnly),
    [targets, isListFollowedOnly],
  );
  return (
    <>
      <SheetTitleBar
        title="Slack water"
        subtitle={`Under ${formatSpeedLimit(limitMps, speedUnit)} · Melbourne time`}
        toolbar={
          <SegmentedControl
            label="Sites and spots to show"
            options={FILTER_OPTIONS}
            value={isListFollowedOnly}
            onChange={(value) => updateSettings({ isListFollowedOnly: value })}
          />
        }
      />
      <FlatList
        {...scrollProps}
        data={rows}
        renderItem={renderRow}
        ListEmptyComponent={NothingFollowed}
        initialNumToRender={FIRST_SCREEN_ROW_COUNT}
        maxToRenderPerBatch={4}
        windowSize={RENDER_WINDOW_SIZE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 8 },
});
