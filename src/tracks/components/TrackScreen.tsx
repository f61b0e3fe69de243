import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNowMs } from '@/services/clockStore';
import { useStoredValue } from '@/storage/useStoredValue';
import { formatDateTime, formatTimeWithDay } from '@/time/formatTime';
import { ActionButton } from '@/ui/ActionButton';
import { Callout } from '@/ui/Callout';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { formatCount } from '@/units/count';
import { formatDistance } from '@/units/length';

import { type Track, tracksRecord } from '../trackStore';
import { formatTrackDuration } from '../trackText';
import { getUnsavedName } from '../unsavedName';
import { useViewedTrackPath } from '../useViewedTrackPath';
import { TrackActions } from './TrackActions';
import { TrackNameForm } from './TrackNameForm';
import { TrackStatistic } from './TrackStatistic';

function openTrackList(): void {
  router.replace('/tracks');
}

function TrackSheet({ track }: { track: Track }): ReactElement {
  const nowMs = useNowMs();
  const [pathState, retryRead] = useViewedTrackPath(track.id);
  const { resume, from } = useLocalSearchParams<{ resume?: string; from?: string }>();
  const isOpenedFromList = from === 'list';
  // The initial text of the name form, or null while the form is closed.
  const [formText, setFormText] = useState(() => getUnsavedName(resume));
  const { name, startTimeMs, distanceM, durationMs } = track;
  const gapCount =
    pathState.status === 'ready'
      ? pathState.path.segments.filter(({ length }) => length > 1).length - 1
      : 0;

  return (
    <Sheet
      title={name}
      subtitle={formatDateTime(startTimeMs, nowMs)}
      actions={
        !isOpenedFromList && <IconButton icon="list" label="All tracks" onPress={openTrackList} />
      }
      onClose={isOpenedFromList ? openTrackList : undefined}
    >
      {formText !== null ? (
        <TrackNameForm track={track} initialText={formText} onClose={() => setFormText(null)} />
      ) : (
        <>
          <Card isPadded style={styles.statistics}>
            <TrackStatistic label="Distance" value={formatDistance(distanceM)} />
            <TrackStatistic label="Time" value={formatTrackDuration(durationMs)} />
            <TrackStatistic
              label="Finished"
              value={formatTimeWithDay(startTimeMs + durationMs, startTimeMs)}
            />
          </Card>
          {pathState.status === 'failed' && (
            <Callout
              tone="error"
              message="This track’s points could not be read."
              action={{ label: 'Try again', onPress: retryRead }}
            />
          )}
          <TrackActions track={track} pathState={pathState} onRename={() => setFormText(name)} />
          {gapCount > 0 && (
            <Callout
              message={`This track has ${formatCount(gapCount, 'gap')} with no GPS position. Distance covered in a gap is not counted.`}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

export function TrackScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const track = useStoredValue(tracksRecord).find((storedTrack) => storedTrack.id === id);
  if (track) return <TrackSheet key={track.id} track={track} />;
  return (
    <Sheet title="Track">
      <EmptyState
        icon="boat"
        color="track"
        title="Track not found"
        message="It may have been deleted."
      >
        <ActionButton label="See all tracks" onPress={openTrackList} />
      </EmptyState>
    </Sheet>
  );
}

const styles = StyleSheet.create({ statistics: { flexDirection: 'row', flexWrap: 'wrap' } });
