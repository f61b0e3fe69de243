import type { DaySummary } from './daySummary';

export const PLOT_HEIGHT = 196;
export const AXIS_Y = PLOT_HEIGHT / 2;
/** Room for a peak's label above the highest flood and below the lowest ebb. */
const LABEL_MARGIN = 26;

export interface ChartScale {
  width: number;
  /** The speed at the plot's top edge. */
  maxSpeedMps: number;
  getX(timeMs: number): number;
  getY(signedSpeedMps: number): number;
  getTimeMs(x: number): number;
}

/** Time is linear over the full `width`. The speed axis is symmetric and includes the limit. */
export function createChartScale(day: DaySummary, limitMps: number, width: number): ChartScale {
  const speedsMps = [...day.curve, ...day.peaks].map((point) => Math.abs(point.signedSpeedMps));
  const maxSpeedMps = (Math.max(limitMps, ...speedsMps) * AXIS_Y) / (AXIS_Y - LABEL_MARGIN);
  const durationMs = day.endTimeMs - day.startTimeMs;
  return {
    width,
    maxSpeedMps,
    getX: (timeMs) => ((timeMs - day.startTimeMs) / durationMs) * width,
    getY: (signedSpeedMps) => AXIS_Y * (1 - signedSpeedMps / maxSpeedMps),
    getTimeMs: (x) => day.startTimeMs + (x / width) * durationMs,
  };
}

/** The left edge of a label that is centred on `x` as far as the plot's edges allow. */
export function getLabelLeft(x: number, labelWidth: number, plotWidth: number): number {
  return Math.min(Math.max(0, x - labelWidth / 2), plotWidth - labelWidth);
}

/** As `getLabelLeft`, but a label that spans `cursorX` moves to the nearer side that has room. */
export function getLabelLeftBesideCursor(
  x: number,
  labelWidth: number,
  plotWidth: number,
  cursorX: number,
): number {
  const left = getLabelLeft(x, labelWidth, plotWidth);
  if (cursorX <= left || cursorX >= left + labelWidth) return left;
  const hasRoomBefore = cursorX >= labelWidth;
  const hasRoomAfter = cursorX + labelWidth <= plotWidth;
  return hasRoomBefore && (x < cursorX || !hasRoomAfter) ? cursorX - labelWidth : cursorX;
}
