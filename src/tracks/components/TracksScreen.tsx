import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSnapshot } from 'valtio';

import { useNowMs } from '@/services/clockStore';
import { useServices } from '@/services/services';
import { useStoredValue } from '@/storage/useStoredValue';
import { getCalendarDate } from '@/time/melbourneTime';
import { ActionButton } from '@/ui/ActionButton';
import { Callout } from '@/ui/Callout';
import { EmptyState } from '@/ui/EmptyState';
import { useSheetScrollProps } from '@/ui/Sheet';
import { returnToMap } from '@/ui/sheetNavigation';
import { SheetTitleBar } from '@/ui/SheetTitleBar';
import { formatCount } from '@/units/count';
import { formatDistance } from '@/units/length';

import { startRecording } from '../recorder';
import { recordingStore } from '../recordingStore';
import { type Track, tracksRecord } from '../trackStore';
import { TrackRow } from './TrackRow';

function formatTotals(tracks: Track[]): string {
  const totalM = tracks.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
  return `${formatCount(tracks.length, 'track')} · ${formatDistance(totalM)}`;
}

export function TracksScreen(): ReactElement {
  const services = useServices();
  const tracks = useStoredValue(tracksRecord);
  const today = getCalendarDate(useNowMs());
  const isRecording = useSnapshot(recordingStore).progress !== null;
  const scrollProps = useSheetScrollProps(10);

  function handleRecord(): void {
    returnToMap();
    void startRecording(services);
  }

  return (
    <>
      <SheetTitleBar
        title="Tracks"
        subtitle={tracks.length > 0 ? formatTotals(tracks) : undefined}
      />
      <FlatList
        {...scrollProps}
        data={tracks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TrackRow track={item} today={today} />}
        windowSize={7}
        ListHeaderComponent={
          isRecording ? (
            <Callout
              message="A track is being recorded. It will appear here when you stop."
              action={{ label: 'Back to the map', onPress: returnToMap }}
            />
          ) : null
        }
        ListEmptyComponent={
          isRecording ? null : (
            <EmptyState
              icon="boat"
              color="track"
              title="No tracks yet"
              message="Record where you paddle, drift or sail, then export it as GPX. Tracks stay on your phone."
            >
              <ActionButton label="Start recording" onPress={handleRecord} />
            </EmptyState>
          )
        }
      />
    </>
  );
}
