import { findPeaks } from '@/prediction/peaks';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE, type Site, SITES } from '@/prediction/sites';
import { findSlacks } from '@/prediction/slacks';
import type { TidalModel } from '@/prediction/tidalModel';
import { findTideEvents } from '@/prediction/tides';
import { DAY_MS, MINUTE_MS } from '@/time/durations';
import { convertMpsToKnots } from '@/units/speed';

import { type Check, requirePoint, requireSitePoint, type ValidationSection } from './checks';
import { LIMIT_MPS } from './ripScore';
import { type ErrorSummary, summariseErrors } from './statistics';

export const SAMPLE_START_TIME_MS = Date.UTC(2026, 0, 21);
const SAMPLE_END_TIME_MS = SAMPLE_START_TIME_MS + 59 * DAY_MS;

export function measurePeakSpeedsKn(point: PredictionPoint): ErrorSummary {
  const peaks = findPeaks(point, SAMPLE_START_TIME_MS, SAMPLE_END_TIME_MS);
  return summariseErrors(peaks.map((peak) => convertMpsToKnots(peak.signedSpeedMps)));
}

function listTurnTimesMs(point: PredictionPoint, type: 'floodToEbb' | 'ebbToFlood'): number[] {
  return findSlacks(point, SAMPLE_START_TIME_MS, SAMPLE_END_TIME_MS, LIMIT_MPS)
    .filter((slack) => slack.type === type)
    .map((slack) => slack.timeMs);
}

/** Formats the median time from the nearest reference event to each turn. */
function formatLag(timesMs: number[], referenceTimesMs: number[]): string {
  if (timesMs.length === 0) return 'none';
  const lagsMin = timesMs
    .map((timeMs) =>
      referenceTimesMs
        .map((referenceMs) => (timeMs - referenceMs) / MINUTE_MS)
        .reduce((nearest, lag) => (Math.abs(lag) < Math.abs(nearest) ? lag : nearest)),
    )
    .sort((first, second) => first - second);
  return `${lagsMin[lagsMin.length >> 1]} min`;
}

/** Port Phillip's turns are timed from the Rip's, and Western Port's from Stony Point's tides. */
function listReferenceTimesMs(
  model: TidalModel,
  site: Site,
  type: 'floodToEbb' | 'ebbToFlood',
): number[] {
  if (site.bay === RIP_SITE.bay) return listTurnTimesMs(requirePoint(model, RIP_SITE), type);
  const stonyPoint = requireSitePoint(model, 'stony-point-jetty');
  return findTideEvents(stonyPoint, SAMPLE_START_TIME_MS, SAMPLE_END_TIME_MS)
    .filter((tide) => tide.type === (type === 'floodToEbb' ? 'high' : 'low'))
    .map((tide) => tide.timeMs);
}

function describeSite(model: TidalModel, site: Site): Check {
  const point = requirePoint(model, site);
  const { median, percentile95 } = measurePeakSpeedsKn(point);
  const [ebbLag, floodLag] = (['floodToEbb', 'ebbToFlood'] as const).map((type) =>
    formatLag(listTurnTimesMs(point, type), listReferenceTimesMs(model, site, type)),
  );
  const { bayIndex, nodes } = point.weights;
  const spreadMin = model.bays[bayIndex].currents.slackUncertaintiesMin[nodes[0]];
  return {
    name: site.name,
    figure:
      `depth ${point.depthM.toFixed(1)} m; peak ${median.toFixed(1)} kn, springs ${percentile95.toFixed(1)} kn; ` +
      `ebb begins ${ebbLag}, flood begins ${floodLag}; ` +
      `spread ${spreadMin} min, shown as ${point.confidence.uncertaintyMin} min`,
  };
}

export function describeSites(model: TidalModel): ValidationSection {
  return {
    title: "Sites (turns timed from the Rip's, or from high and low water at Stony Point)",
    isRequired: false,
    checks: SITES.map((site) => describeSite(model, site)),
    charts: [],
  };
}
