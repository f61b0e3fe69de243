import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';

import { usePalette } from './theme';
import { useLayoutWidth } from './useLayoutWidth';

interface CurveSpan {
  startTimeMs: number;
  endTimeMs: number;
}

interface CurrentCurveProps extends CurveSpan {
  /** Evenly spaced samples from `startTimeMs` to `endTimeMs` inclusive. Flood is positive. */
  signedSpeedsMps: ArrayLike<number>;
  windows: readonly CurveSpan[];
  height: number;
  /** The spoken summary. Without it the curve is hidden from screen readers. */
  label?: string;
  markerTimeMs?: number;
}

const MARKER_RADIUS = 5.5;
const VERTICAL_PADDING = MARKER_RADIUS + 2;
const MIN_WINDOW_WIDTH = 3;
/** Keeps a nearly still site from being drawn as tall as a strong one. */
const MIN_SCALE_MPS = 0.25;

/** A compact signed-speed curve: flood above the axis, ebb below it, slack windows shaded. */
export const CurrentCurve = memo(function CurrentCurve({
  startTimeMs,
  endTimeMs,
  signedSpeedsMps,
  windows,
  height,
  label,
  markerTimeMs,
}: CurrentCurveProps): ReactElement {
  const palette = usePalette();
  const [width, handleLayout] = useLayoutWidth();
  const clipId = useId().replace(/\W/g, '');

  const speedsMps = Array.from(signedSpeedsMps);
  const lastIndex = speedsMps.length - 1;
  const axisY = height / 2;
  const scaleMps = Math.max(MIN_SCALE_MPS, ...speedsMps.map(Math.abs));
  const getY = (speedMps: number): number =>
    axisY - (speedMps / scaleMps) * (axisY - VERTICAL_PADDING);
  const getFraction = (timeMs: number): number =>
    Math.min(1, Math.max(0, (timeMs - startTimeMs) / (endTimeMs - startTimeMs)));
  const getYAt = (timeMs: number): number => {
    const position = getFraction(timeMs) * lastIndex;
    const [before, after] = [speedsMps[Math.floor(position)], speedsMps[Math.ceil(position)]];
    return getY(before + (after - before) * (position % 1));
  };
  const linePath = `M${speedsMps
    .map(
      (speedMps, index) =>
        `${((index / lastIndex) * width).toFixed(1)} ${getY(speedMps).toFixed(1)}`,
    )
    .join('L')}`;
  const halves = [
    { id: `${clipId}flood`, y: 0, color: palette.flood },
    { id: `${clipId}ebb`, y: axisY, color: palette.ebb },
  ];

  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      onLayout={handleLayout}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Defs>
            {halves.map(({ id, y }) => (
              <ClipPath key={id} id={id}>
                <Rect x={0} y={y} width={width} height={axisY} />
              </ClipPath>
            ))}
          </Defs>
          {windows.map((window) => {
            const x = getFraction(window.startTimeMs) * width;
            const windowWidth = Math.max(
              MIN_WINDOW_WIDTH,
              getFraction(window.endTimeMs) * width - x,
            );
            return (
              <Rect
                key={window.startTimeMs}
                x={x}
                width={windowWidth}
                height={height}
                rx={3}
                fill={palette.slack}
                fillOpacity={0.24}
              />
            );
          })}
          <Line x1={0} x2={width} y1={axisY} y2={axisY} stroke={palette.separator} />
          {halves.map(({ id, color }) => (
            <G key={id} clipPath={`url(#${id})`}>
              <Path d={`${linePath}V${axisY}H0Z`} fill={color} fillOpacity={0.16} />
              <Path
                d={linePath}
                fill="none"
                stroke={color}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </G>
          ))}
          {markerTimeMs !== undefined && (
            <Circle
              cx={getFraction(markerTimeMs) * width}
              cy={getYAt(markerTimeMs)}
              r={MARKER_RADIUS}
              fill={palette.text}
              stroke={palette.card}
              strokeWidth={2}
            />
          )}
        </Svg>
      )}
    </View>
  );
});
