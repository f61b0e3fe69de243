import { readFileSync, writeFileSync } from 'node:fs';

import type { M2Error } from '../harmonics/phasor';

const REPORT_PATH = 'pipeline/results/solver-report.json';
const SIGNIFICANT_DIGIT_COUNT = 5;

/** Figures of the depth model and of the runs before assimilation, so validation needs neither. */
export interface SolverReport {
  stationErrors: Record<string, M2Error>;
  /** The flow along the Rip's axis, over `CURRENT_CONSTITUENTS`. */
  ripAlongTerms: number[];
  westernPortDryingAreaKm2: number;
}

export function writeSolverReport(report: SolverReport): void {
  const roundNumber = (_key: string, value: unknown): unknown =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value;
  writeFileSync(REPORT_PATH, `${JSON.stringify(report, roundNumber, 2)}\n`);
}

export function readSolverReport(): SolverReport {
  return JSON.parse(readFileSync(REPORT_PATH, 'utf8')) as SolverReport;
}
