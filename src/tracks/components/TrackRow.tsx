import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatTime } from '@/time/formatTime';
import { type CalendarDate, getCalendarDate } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { joinUnits } from '@/ui/joinUnits';
import { Touchable } from '@/ui/Touchable';
import { formatDistance } from '@/units/length';

import type { Track } from '../trackStore';
import { formatTrackDuration } from '../trackText';
import { TrackThumbnail } from './TrackThumbnail';

interface TrackRowProps {
  track: Track;
  today: CalendarDate;
}

export const TrackRow = memo(function TrackRow({ track, today }: TrackRowProps): ReactElement {
  const { id, name, startTimeMs, durationMs, distanceM, thumbnail } = track;
  const dateText = `${formatDate(getCalendarDate(startTimeMs), today)}, ${formatTime(startTimeMs)}`;
  return (
    <Card>
      {/* The track's sheet replaces the list, which would otherwise cover the map behind it. */}
      <Touchable
        onPress={() => router.replace({ pathname: '/track/[id]', params: { id, from: 'list' } })}
        style={styles.row}
      >
        <TrackThumbnail coordinates={thumbnail} />
        <View style={styles.text}>
          <AppText isBold>{name}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {joinUnits(dateText)}
          </AppText>
          <AppText variant="secondary">
            {joinUnits(`${formatDistance(distanceM)} · ${formatTrackDuration(durationMs)}`)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  text: { flex: 1, gap: 1 },
});
