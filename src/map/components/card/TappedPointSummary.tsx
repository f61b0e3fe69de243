import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCurrent } from '@/prediction/current';
import type { Position } from '@/prediction/geometry';
import { NO_CURRENT_DATA_MESSAGE, type PredictionPoint } from '@/prediction/predictionPoint';
import { useSettings } from '@/settings/settingsStore';
import { formatStream } from '@/slack/slackText';
import { AppText } from '@/ui/AppText';
import { DirectionArrow } from '@/ui/DirectionArrow';
import { IconButton } from '@/ui/IconButton';
import { formatPosition } from '@/units/coordinates';
import { formatSpeed } from '@/units/speed';

import { openNewSpot } from '../../mapGestures';
import { setTappedPosition } from '../../mapMarkerStore';
import { useMapTime } from '../../mapTimeStore';
import { CARD_FONT_SCALE_LIMIT } from './cardLayout';

interface TappedPointSummaryProps {
  position: Position;
  point: PredictionPoint | null;
}

function CurrentReadout({ point }: { point: PredictionPoint }): ReactElement {
  const { speedUnit } = useSettings();
  const current = getCurrent(point, useMapTime().timeMs);
  const color = current.stream === 'flood' ? 'flood' : 'ebbText';
  const isDepthEstimated = point.confidence.depthQuality === 'estimated';
  return (
    <>
      <View style={styles.line}>
        <AppText variant="figure" maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}>
          {formatSpeed(current.speedMps, speedUnit)}
        </AppText>
        {!current.isDry && (
          <DirectionArrow directionDeg={current.directionDeg} color={color} size={24} />
        )}
      </View>
      <AppText
        variant="secondary"
        color={current.isDry ? 'secondaryText' : color}
        isBold
        maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
      >
        {formatStream(current)}
      </AppText>
      <AppText
        variant="secondary"
        color="secondaryText"
        maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
      >
        {isDepthEstimated ? 'Modelled on estimated depths' : 'Modelled tide only'}
      </AppText>
    </>
  );
}

export function TappedPointSummary({ position, point }: TappedPointSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.text} aria-live="polite">
        <AppText
          variant="caption"
          color="secondaryText"
          isBold
          maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
        >
          {formatPosition(position)}
        </AppText>
        {point ? (
          <CurrentReadout point={point} />
        ) : (
          <AppText variant="headline">{NO_CURRENT_DATA_MESSAGE}</AppText>
        )}
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="close"
          label="Close readout"
          background="fill"
          onPress={() => setTappedPosition(null)}
        />
        {point && (
          <IconButton
            icon="add"
            label="Save as a spot"
            color="onAccent"
            background="accent"
            onPress={() => openNewSpot(position)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 8, paddingBottom: 8 },
  text: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  actions: { gap: 6, marginTop: -4, marginRight: -6 },
});
