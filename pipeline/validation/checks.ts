import { getPredictionPoint, type PredictionPoint } from '@/prediction/predictionPoint';
import type { Position } from '@/prediction/geometry';
import { findSiteById } from '@/prediction/sites';
import type { TidalModel } from '@/prediction/tidalModel';

import type { Chart } from './drawCharts';

/** One measured figure. */
export interface Check {
  name: string;
  figure: string;
  target?: { description: string; isMet: boolean };
}

export interface ValidationSection {
  title: string;
  /** A missed target fails the validation. False where the reference is itself an estimate. */
  isRequired: boolean;
  checks: Check[];
  charts: Chart[];
}

export function createLimitCheck(
  name: string,
  value: number,
  limit: number,
  unit: string,
  decimalCount: number,
): Check {
  return {
    name,
    figure: `${value.toFixed(decimalCount)} ${unit}`,
    target: { description: `at most ${limit}`, isMet: value <= limit },
  };
}

export function createRangeCheck(
  name: string,
  value: number,
  [min, max]: [number, number],
  unit: string,
  decimalCount: number,
): Check {
  return {
    name,
    figure: `${value.toFixed(decimalCount)} ${unit}`,
    target: { description: `${min} to ${max}`, isMet: value >= min && value <= max },
  };
}

export function formatSection({ title, checks }: ValidationSection): string {
  const lines = checks.map(({ name, figure, target }) => {
    const verdict = target ? `${target.isMet ? 'met' : 'MISSED'} (${target.description})` : '';
    return `  ${name.padEnd(44)} ${figure.padEnd(20)} ${verdict}`.trimEnd();
  });
  return [title, ...lines, ''].join('\n');
}

export function requirePoint(model: TidalModel, position: Position): PredictionPoint {
  const point = getPredictionPoint(model, position);
  if (!point) throw new Error(`The model has no data at ${position.lat}, ${position.lon}.`);
  return point;
}

export function requireSitePoint(model: TidalModel, siteId: string): PredictionPoint {
  const site = findSiteById(siteId);
  if (!site) throw new Error(`Unknown site "${siteId}".`);
  return requirePoint(model, site);
}
