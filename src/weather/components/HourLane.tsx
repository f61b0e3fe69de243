import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { Conditions } from '@/prediction/weather/conditions';
import { AppText } from '@/ui/AppText';
import { applyOpacity, type ColorRole, type Palette } from '@/ui/palette';
import { usePalette } from '@/ui/theme';

export interface HourSlot {
  timeMs: number;
  /** Null outside the forecast. */
  conditions: Conditions | null;
  isLabelled: boolean;
}

interface HourLaneProps {
  slots: HourSlot[];
  height: number;
  /** The height to which hours with wind against current are hatched. */
  patternHeight?: number;
  renderHour(conditions: Conditions, isLabelled: boolean): ReactNode;
}

interface HourBarProps {
  color: string;
  height: number;
  /** A paler extension, for gusts. */
  peakHeight?: number;
}

/** A known value always has a bar, so that calm differs from unknown. */
const MIN_BAR_HEIGHT = 2;
export const PEAK_OPACITY = 0.3;

export function getMissingHourColor(palette: Palette): string {
  return applyOpacity(palette.fill, 0.6);
}

function HazardPattern({ slots, height }: { slots: HourSlot[]; height: number }): ReactElement {
  const { danger } = usePalette();
  const patternId = useId().replace(/\W/g, '');
  const slotPercent = 100 / slots.length;
  return (
    <Svg width="100%" height={height} style={styles.pattern}>
      <Defs>
        <Pattern id={patternId} width={8} height={8} patternUnits="userSpaceOnUse">
          <Path d="M-2 2L2 -2M0 8L8 0M6 10L10 6" stroke={danger} strokeOpacity={0.6} />
        </Pattern>
      </Defs>
      {slots.map(
        ({ timeMs, conditions }, index) =>
          conditions?.isWindAgainstCurrent && (
            <Rect
              key={timeMs}
              x={`${index * slotPercent}%`}
              width={`${slotPercent}%`}
              height="100%"
              fill={`url(#${patternId})`}
            />
          ),
      )}
    </Svg>
  );
}

/** One equal column for each hour of a day. Hours outside the forecast are greyed. */
export function HourLane({
  slots,
  height,
  patternHeight,
  renderHour,
}: HourLaneProps): ReactElement {
  const palette = usePalette();
  const missingStyle = { backgroundColor: getMissingHourColor(palette) };
  const hazardStyle = patternHeight !== undefined && {
    backgroundColor: applyOpacity(palette.danger, 0.08),
  };
  return (
    <View style={[styles.lane, { height, borderColor: palette.separator }]}>
      {patternHeight !== undefined && <HazardPattern slots={slots} height={patternHeight} />}
      {slots.map(({ timeMs, conditions, isLabelled }) => (
        <View
          key={timeMs}
          style={[
            styles.slot,
            !conditions && missingStyle,
            conditions?.isWindAgainstCurrent && hazardStyle,
          ]}
        >
          {conditions && renderHour(conditions, isLabelled)}
        </View>
      ))}
    </View>
  );
}

export function HourBar({ color, height, peakHeight = 0 }: HourBarProps): ReactElement {
  return (
    <View
      style={[
        styles.bar,
        { height: peakHeight, backgroundColor: applyOpacity(color, PEAK_OPACITY) },
      ]}
    >
      <View
        style={[
          styles.solidBar,
          { height: Math.max(MIN_BAR_HEIGHT, height), backgroundColor: color },
        ]}
      />
    </View>
  );
}

/** Centred on its column, and wider than it. The table carries the values at large text sizes. */
export function HourLabel({ text, color }: { text: string; color?: ColorRole }): ReactElement {
  return (
    <AppText variant="caption" color={color} allowFontScaling={false} style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  pattern: { position: 'absolute', bottom: 0 },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { position: 'absolute', bottom: 0, left: '12%', right: '12%', borderRadius: 2 },
  solidBar: { position: 'absolute', bottom: 0, width: '100%', borderRadius: 2 },
  label: { minWidth: 48, textAlign: 'center' },
});
