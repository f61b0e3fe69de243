import type { ColorRamp } from '@/map/protocol/legends';

import { clamp } from '../geometry/clamp';

/** Red, green and blue from 0 to 255. */
export type Rgb = number[];

export function parseHexColor(color: string): Rgb {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

export function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  return from.map((channel, index) => Math.round(channel + (to[index] - channel) * fraction));
}

export function getRampMaximum(ramp: ColorRamp): number {
  return ramp[ramp.length - 1].value;
}

/** Interpolates `ramp` linearly in sRGB, as the legend's gradient does. */
export function sampleRamp(ramp: ColorRamp, value: number): Rgb {
  const clampedValue = clamp(value, 0, getRampMaximum(ramp));
  const upperIndex = ramp.findIndex((stop, index) => index > 0 && stop.value >= clampedValue);
  const [lower, upper] = [ramp[upperIndex - 1], ramp[upperIndex]];
  const fraction = (clampedValue - lower.value) / (upper.value - lower.value);
  return mixColors(parseHexColor(lower.color), parseHexColor(upper.color), fraction);
}
