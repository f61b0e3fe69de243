import { getCurrent } from '@/prediction/current';
import { getFlowSeries, type PredictionPoint } from '@/prediction/predictionPoint';
import { RELATIVE_PROMINENCE } from '@/prediction/speedExtrema';
import { DAY_MS, MINUTE_MS } from '@/time/durations';

/** The turns in a range, found by evaluating every minute and sharing no code with the search. */
export function findTurnsByStepping(
  point: PredictionPoint,
  startTimeMs: number,
  endTimeMs: number,
) {
  const prominenceMps = RELATIVE_PROMINENCE * getFlowSeries(point).oscillationRmsMps;
  let extreme = getCurrent(point, startTimeMs - DAY_MS);
  let isRising = true;
  const extremes = [];
  for (let timeMs = extreme.timeMs; timeMs < endTimeMs + DAY_MS; timeMs += MINUTE_MS) {
    const current = getCurrent(point, timeMs);
    const advanceMps = (current.speedMps - extreme.speedMps) * (isRising ? 1 : -1);
    if (advanceMps <= -prominenceMps) {
      extremes.push({ ...extreme, isMaximum: isRising });
      isRising = !isRising;
      extreme = current;
    } else if (advanceMps > 0) {
      extreme = current;
    }
  }
  return extremes.flatMap(({ timeMs, isMaximum }, index, all) => {
    const [before, after] = [all[index - 1], all[index + 1]];
    if (isMaximum || timeMs < startTimeMs || timeMs >= endTimeMs) return [];
    if (!before || !after || before.stream === after.stream) return [];
    return { timeMs, type: before.stream === 'flood' ? 'floodToEbb' : 'ebbToFlood' };
  });
}

export function listMinutes(startTimeMs: number, endTimeMs: number) {
  const length = (endTimeMs - startTimeMs) / MINUTE_MS;
  return Array.from({ length }, (_, index) => startTimeMs + index * MINUTE_MS);
}
