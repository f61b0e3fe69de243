import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { Current } from '@/prediction/current';
import { hasDirection } from '@/slack/slackText';
import { AppText } from '@/ui/AppText';
import { usePalette } from '@/ui/theme';

const SIZE = 84;
const RADIUS = SIZE / 2;
/** North has its letter in place of a tick. */
const TICK_ANGLES_DEG = [45, 90, 135, 180, 225, 270, 315];
const NEEDLE_PATH = 'M0 -22L10 17L0 10L-10 17Z';

/** A north-up compass whose needle points where the water goes. */
export function DirectionDial({ current }: { current: Current }): ReactElement {
  const palette = usePalette();
  const color = palette[current.stream];
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}>
        <Circle r={RADIUS} fill={palette.card} />
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={5 - RADIUS}
            y2={(angleDeg % 90 === 0 ? 11 : 8) - RADIUS}
            stroke={palette.secondaryText}
            strokeOpacity={0.6}
            strokeWidth={1.5}
            strokeLinecap="round"
            transform={`rotate(${angleDeg})`}
          />
        ))}
        {hasDirection(current) ? (
          <Path
            d={NEEDLE_PATH}
            fill={color}
            stroke={color}
            strokeWidth={3}
            strokeLinejoin="round"
            transform={`rotate(${current.directionDeg})`}
          />
        ) : (
          <Circle r={5} fill={palette.secondaryText} />
        )}
      </Svg>
      <AppText
        variant="caption"
        color="secondaryText"
        isBold
        allowFontScaling={false}
        style={styles.north}
      >
        N
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  north: { position: 'absolute', top: 2, width: SIZE, textAlign: 'center' },
});
