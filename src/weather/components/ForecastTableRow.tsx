import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conditions } from '@/prediction/weather/conditions';
import { formatForSpeech } from '@/slack/slackText';
import { formatHour } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { applyOpacity } from '@/ui/palette';
import { GUTTER, usePalette } from '@/ui/theme';
import { formatCompassAbbreviation } from '@/units/direction';
import { formatHeight } from '@/units/length';
import { formatSpeedValue, type SpeedUnit } from '@/units/speed';

import {
  formatConditions,
  formatOpposingWind,
  formatStormRisk,
  STORM_RISK_NAMES,
} from '../conditionsText';

interface ForecastTableRowProps {
  conditions: Conditions;
  speedUnit: SpeedUnit;
  isCurrentHour: boolean;
  /** Sentences in place of columns, for large text. */
  isStacked: boolean;
}

const UNKNOWN_TEXT = '?';

export function ForecastTableHeader({ speedUnit }: { speedUnit: SpeedUnit }): ReactElement {
  const columns = [
    { title: 'Time', style: styles.time },
    { title: `Wind\n${speedUnit}`, style: styles.wind },
    { title: `Gust\n${speedUnit}`, style: styles.gust },
    { title: 'Waves,\nperiod', style: styles.waves },
    { title: 'Storm\nrisk', style: styles.storm },
  ];
  return (
    <View aria-hidden style={[styles.columns, styles.header]}>
      {columns.map(({ title, style }) => (
        <AppText key={title} variant="caption" color="secondaryText" style={style}>
          {title}
        </AppText>
      ))}
    </View>
  );
}

function Columns({ conditions, speedUnit, isCurrentHour }: ForecastTableRowProps): ReactElement {
  const { timeMs, wind, gustMps, waves, stormRisk } = conditions;
  const isStormRiskRaised = stormRisk === 'moderate' || stormRisk === 'high';
  return (
    <View style={styles.columns}>
      <AppText
        variant="caption"
        color={isCurrentHour ? 'accent' : 'secondaryText'}
        isBold={isCurrentHour}
        style={styles.time}
      >
        {formatHour(timeMs)}
      </AppText>
      <AppText variant="secondary" isBold style={styles.wind}>
        {wind
          ? `${formatCompassAbbreviation(wind.fromDeg)} ${formatSpeedValue(wind.speedMps, speedUnit, 0)}`
          : UNKNOWN_TEXT}
      </AppText>
      <AppText variant="secondary" style={styles.gust}>
        {gustMps === null ? UNKNOWN_TEXT : formatSpeedValue(gustMps, speedUnit, 0)}
      </AppText>
      <AppText variant="secondary" style={styles.waves}>
        {waves ? formatHeight(waves.heightM) : UNKNOWN_TEXT}
        <AppText variant="caption" color="secondaryText">
          {waves && ` ${Math.round(waves.periodS)}\u00A0s`}
        </AppText>
      </AppText>
      <AppText
        variant="caption"
        color={isStormRiskRaised ? 'warning' : 'secondaryText'}
        isBold={isStormRiskRaised}
        style={styles.storm}
      >
        {stormRisk ? STORM_RISK_NAMES[stormRisk].replace('Moderate', 'Mod.') : UNKNOWN_TEXT}
      </AppText>
    </View>
  );
}

export const ForecastTableRow = memo(function ForecastTableRow(
  props: ForecastTableRowProps,
): ReactElement {
  const palette = usePalette();
  const { conditions, speedUnit, isStacked } = props;
  const { timeMs, waves, stormRisk, current, isWindAgainstCurrent } = conditions;
  const periodText = waves ? ` every ${Math.round(waves.periodS)} seconds` : '';
  const sentence = `${formatHour(timeMs)}: ${formatConditions(conditions, speedUnit)}${periodText}. ${formatStormRisk(stormRisk)}.`;
  const flagText = isWindAgainstCurrent ? formatOpposingWind(current.stream) : '';

  return (
    <View
      accessible
      aria-label={formatForSpeech(`${sentence} ${flagText}`.trim())}
      style={[
        styles.row,
        { borderColor: palette.separator },
        isWindAgainstCurrent && { backgroundColor: applyOpacity(palette.danger, 0.08) },
      ]}
    >
      {isStacked ? <AppText variant="secondary">{sentence}</AppText> : <Columns {...props} />}
      {isWindAgainstCurrent && (
        <View style={styles.flag}>
          <Icon name="warning" size={13} color="danger" />
          <AppText variant="caption" color="danger" isBold style={styles.flagText}>
            {flagText}
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
  row: {
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  columns: { flexDirection: 'row', alignItems: 'baseline' },
  time: { flex: 46 },
  wind: { flex: 58 },
  gust: { flex: 38 },
  waves: { flex: 76 },
  storm: { flex: 40, textAlign: 'right' },
  flag: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  flagText: { flex: 1 },
});
