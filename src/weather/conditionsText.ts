import type { Stream } from '@/prediction/current';
import type { Conditions } from '@/prediction/weather/conditions';
import type { StormRisk } from '@/prediction/weather/hazards';
import type { Wind } from '@/prediction/weather/weatherSample';
import { formatCompassAbbreviation } from '@/units/direction';
import { formatHeight } from '@/units/length';
import { formatSpeed, formatSpeedValue, type SpeedUnit } from '@/units/speed';

export const STORM_RISK_NAMES: Record<StormRisk, string> = {
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
};

/** Joins each figure to the word before it and to its unit with no-break spaces. */
export function preventFigureBreaks(text: string): string {
  return text.replace(/ (?=\d|(kn|m)\b)/g, '\u00A0');
}

/** "SW 15 kn" */
export function formatWind({ fromDeg, speedMps }: Wind, unit: SpeedUnit): string {
  return `${formatCompassAbbreviation(fromDeg)} ${formatSpeed(speedMps, unit, 0)}`;
}

/** "Wind SW 15 kn, gusts 21 · waves 0.8 m". A missing wind or wave height is named as unknown. */
export function formatConditions({ wind, gustMps, waves }: Conditions, unit: SpeedUnit): string {
  const windText = wind ? formatWind(wind, unit) : 'unknown';
  const gustText = gustMps === null ? '' : `, gusts ${formatSpeedValue(gustMps, unit, 0)}`;
  return `Wind ${windText}${gustText} · waves ${waves ? formatHeight(waves.heightM) : 'unknown'}`;
}

/** "Wind against the ebb", or "Wind against the current" for no single stream. */
export function formatOpposingWind(stream: Stream | null): string {
  return `Wind against the ${stream ?? 'current'}`;
}

/** "High storm risk (not a warning)" */
export function formatStormRisk(risk: StormRisk | null): string {
  return `${risk ? STORM_RISK_NAMES[risk] : 'Unknown'} storm risk (not a warning)`;
}
