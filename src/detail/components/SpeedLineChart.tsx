import type { ReactElement } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

import type { CurvePoint } from '@/prediction/current';
import { usePalette } from '@/ui/theme';

import { AXIS_Y, type ChartScale, PLOT_HEIGHT } from '../chartScale';

/** LineChart's SVG has this much padding above `maxValue`. */
const SVG_TOP_PADDING = 10;
/** With this `yAxisExtraHeight`, `maxValue` lies on the top edge of the chart's container. */
const ALIGNING_EXTRA_HEIGHT = 1;

interface SpeedLineChartProps {
  /** Evenly spaced over the scale's whole width. */
  curve: CurvePoint[];
  scale: ChartScale;
}

/** LineChart would otherwise mount an empty Text for each sample. */
function renderNoLabel(): null {
  return null;
}

/** The signed-speed line and its area, in the flood colour above the axis and the ebb below. */
export function SpeedLineChart({ curve, scale }: SpeedLineChartProps): ReactElement {
  const { flood, ebb } = usePalette();

  function renderGradient(id: string, edgeOpacity: number, axisOpacity: number): ReactElement {
    return (
      <LinearGradient
        id={id}
        gradientUnits="userSpaceOnUse"
        x1={0}
        x2={0}
        y1={SVG_TOP_PADDING}
        y2={SVG_TOP_PADDING + PLOT_HEIGHT}
      >
        <Stop offset={0} stopColor={flood} stopOpacity={edgeOpacity} />
        <Stop offset={0.499} stopColor={flood} stopOpacity={axisOpacity} />
        <Stop offset={0.501} stopColor={ebb} stopOpacity={axisOpacity} />
        <Stop offset={1} stopColor={ebb} stopOpacity={edgeOpacity} />
      </LinearGradient>
    );
  }

  return (
    <LineChart
      data={curve.map(({ signedSpeedMps }) => ({
        value: signedSpeedMps,
        labelComponent: renderNoLabel,
      }))}
      width={scale.width}
      spacing={scale.width / (curve.length - 1)}
      initialSpacing={0}
      endSpacing={0}
      height={AXIS_Y}
      maxValue={scale.maxSpeedMps}
      mostNegativeValue={-scale.maxSpeedMps}
      noOfSections={1}
      noOfSectionsBelowXAxis={1}
      yAxisExtraHeight={ALIGNING_EXTRA_HEIGHT}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      hideAxesAndRules
      hideDataPoints
      disableScroll
      thickness={2.5}
      lineGradient
      lineGradientId="speedLine"
      lineGradientComponent={() => renderGradient('speedLine', 1, 1)}
      areaChart
      areaGradientId="speedArea"
      areaGradientComponent={() => renderGradient('speedArea', 0.42, 0.08)}
    />
  );
}
