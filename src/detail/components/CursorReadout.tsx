import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Current } from '@/prediction/current';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { Slack } from '@/prediction/slacks';
import { getTideLevel } from '@/prediction/tides';
import { useSettings } from '@/settings/settingsStore';
import { formatSlackType, formatStream } from '@/slack/slackText';
import { getStreamColor } from '@/slack/streamColor';
import { formatTime } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { applyOpacity } from '@/ui/palette';
import { GUTTER, MIN_TOUCH_SIZE, RADII, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { formatHeight } from '@/units/length';
import { formatSpeed } from '@/units/speed';

interface CursorReadoutProps {
  point: PredictionPoint;
  current: Current;
  /** The slack under the cursor. */
  slack: Slack | undefined;
  /** Absent while the cursor follows the clock. */
  onReturnToNow?(): void;
}

// Each line keeps its height, so that the plot never moves under the user's finger.
const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

export function CursorReadout({
  point,
  current,
  slack,
  onReturnToNow,
}: CursorReadoutProps): ReactElement {
  const { speedUnit } = useSettings();
  const backgroundColor = applyOpacity(usePalette().accent, 0.1);
  const { heightM } = getTideLevel(point, current.timeMs);
  return (
    <View style={styles.readout}>
      <View style={styles.text}>
        <AppText variant="caption" color="secondaryText" {...SINGLE_LINE_PROPS}>
          <AppText isBold maxFontSizeMultiplier={SINGLE_LINE_PROPS.maxFontSizeMultiplier}>
            {formatTime(current.timeMs)} · {formatSpeed(current.speedMps, speedUnit)}
          </AppText>
          {` · tide ${formatHeight(heightM)}`}
        </AppText>
        <AppText
          variant="secondary"
          color={slack ? 'slack' : getStreamColor(current)}
          isBold
          {...SINGLE_LINE_PROPS}
        >
          {slack ? formatSlackType(slack.type) : formatStream(current)}
        </AppText>
      </View>
      {onReturnToNow && (
        <Touchable aria-label="Return to now" onPress={onReturnToNow} style={styles.button}>
          <View style={[styles.pill, { backgroundColor }]}>
            <AppText variant="secondary" color="accent" isBold maxFontSizeMultiplier={1.3}>
              Now
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: GUTTER,
    paddingRight: 10,
  },
  text: { flex: 1, gap: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: { paddingHorizontal: 8, paddingVertical: 6, borderRadius: RADII.pill },
});
